import { z } from 'zod';
import type { Persistence } from '../../Context';
import { createUnavailableError } from '../../shared/errors/databaseErrors';
import type { Router } from '../../shared/http/routing';

export function registerHealthRoutes(router: Router, persistence: Persistence): void {
  router.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server reaches its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async request => {
      try {
        await persistence.checkHealth();
      } catch (error) {
        request.log.error({ err: error }, 'The database health check failed');
        throw createUnavailableError();
      }
      return { status: 'ok' as const };
    },
  );
}
