import multipart from '@fastify/multipart';
import { registerProjectRoutes } from './features/projects';
import type { Router } from './shared/http/routing';

/** Registers every route that requires a session. */
export async function registerProtectedRoutes(router: Router): Promise<void> {
  await router.register(multipart);
  registerProjectRoutes(router);
}
