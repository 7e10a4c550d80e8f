export * from './context';
export * from './createPersistence';
export { type Documents, serializeDocuments } from './documents';
export { migrateDocuments, SCHEMA_VERSION } from './migrations';
