export {
  authenticateAccessToken,
  type AuthenticatedSession,
} from './application/authenticateAccessToken';
export {
  removeExpiredSessions,
  removeExpiredSignInFailures,
} from './application/removeExpiredRecords';
export type { SessionStore } from './application/SessionStore';
export type { SignInFailureStore } from './application/SignInFailureStore';
export { createPostgresSessionStore } from './infrastructure/createPostgresSessionStore';
export { createPostgresSignInFailureStore } from './infrastructure/createPostgresSignInFailureStore';
export { requireSession } from './requireSession';
export { registerSignInRoutes } from './routes';
