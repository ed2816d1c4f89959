export type { Account, UserStore } from './application/UserStore';
export { createPostgresUserStore, USER_COLUMNS } from './infrastructure/createPostgresUserStore';
