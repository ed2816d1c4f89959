export type { ImportStore, OpeningRecords } from './application/ImportStore';
export { createPostgresImportStore } from './infrastructure/createPostgresImportStore';
export { registerImportRoutes } from './routes';
