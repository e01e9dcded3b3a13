export type * from './attributes';
export type * from './directions';
export type * from './header';
export type * from './notes';
export * from './pitch';
export type * from './score';
export type * from './spanners';
