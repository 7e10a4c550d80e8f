export * from './context';
export * from './createPersistence';
export { serializeDocuments } from './documents';
export { migrateDocuments, SCHEMA_VERSION } from './migrations';
