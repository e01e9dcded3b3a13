export * from './deviceTables';
export * from './recordTables';
