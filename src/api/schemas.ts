import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type User = ApiSchemas['User'];
