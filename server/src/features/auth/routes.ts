import { credentialsSchema, refreshRequestSchema, sessionResponseSchema } from '@kosmark/domain';
import type { ServerContext } from '../../Context';
import { readDeviceHeader, type Router } from '../../shared/http/routing';
import { refreshSession } from './application/refreshSession';
import { signIn } from './application/signIn';
import { signOut } from './application/signOut';

export function registerSignInRoutes(router: Router, context: ServerContext): void {
  router.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in',
        body: credentialsSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    request => signIn(context, request.body, readDeviceHeader(request)),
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
