export type {
  NewUpdate,
  StoredUpdate,
  UpdateChanges,
  UpdateFilter,
  UpdateStore,
} from './application/UpdateStore';
export {
  formatUpdateLabel,
  getReadableUpdate,
  lockReadableUpdate,
} from './application/updateAccess';
export { createPostgresUpdateStore } from './infrastructure/createPostgresUpdateStore';
export { registerUpdateRoutes } from './routes';
