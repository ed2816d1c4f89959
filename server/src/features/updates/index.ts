export type {
  NewUpdate,
  StoredUpdate,
  UpdateChanges,
  UpdateFilter,
  UpdateStore,
} from './application/UpdateStore';
export { formatUpdateLabel } from './application/formatUpdateLabel';
export { getReadableUpdate, lockReadableUpdate } from './application/updateAccess';
export { createPostgresUpdateStore } from './infrastructure/createPostgresUpdateStore';
export { registerUpdateRoutes } from './routes';
