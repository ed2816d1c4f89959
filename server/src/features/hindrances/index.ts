export type { HindranceStore } from './application/HindranceStore';
export { createPostgresHindranceStore } from './infrastructure/createPostgresHindranceStore';
export { registerHindranceRoutes } from './routes';
