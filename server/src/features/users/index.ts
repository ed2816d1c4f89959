export { recordUserAudit } from './application/accountWrites';
export { bootstrapAdmin } from './application/bootstrapAdmin';
export type { Account, AccountChanges, UserStore } from './application/UserStore';
export { createPostgresUserStore, USER_COLUMNS } from './infrastructure/createPostgresUserStore';
export { registerUserRoutes } from './routes';
