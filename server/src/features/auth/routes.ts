import { credentialsSchema, refreshRequestSchema, sessionResponseSchema } from '@kosmark/domain';
import type { ServerContext } from '../../Context';
import { createFailureLimiter } from '../../shared/http/createFailureLimiter';
import { readDeviceHeader, type Router } from '../../shared/http/routing';
import { refreshSession } from './application/refreshSession';
import { signIn } from './application/signIn';
import { signOut } from './application/signOut';

// Twice the failures that 100 users behind one address can send before all their accounts lock.
const MAX_FAILURES_PER_ADDRESS = 1000;

export function registerSignInRoutes(router: Router, context: ServerContext): void {
  const limitFailures = createFailureLimiter(router, { max: MAX_FAILURES_PER_ADDRESS });

  router.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in',
        body: credentialsSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    request =>
      limitFailures(request, () => signIn(context, request.body, readDeviceHeader(request))),
  );

  router.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token',
        body: refreshRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    request => refreshSession(context, request.body.refreshToken),
  );

  router.post(
    '/auth/logout',
    { schema: { summary: 'Sign out', body: refreshRequestSchema } },
    async (request, reply) => {
      await signOut(context, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
