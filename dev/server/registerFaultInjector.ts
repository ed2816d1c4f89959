import type { FastifyInstance } from 'fastify';
import { STATUS_CODES } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { FAULTS_PATH, faultsSchema } from './faults';

/** Adds `GET` and `PUT /dev/faults`, and applies the configured faults to every API route. */
export function registerFaultInjector(server: FastifyInstance): void {
  let faults = faultsSchema.parse({});

  server.get(FAULTS_PATH, async () => faults);
  server.put<{ Body: typeof faults }>(
    FAULTS_PATH,
    { schema: { body: faultsSchema } },
    async request => {
      faults = request.body;
      return faults;
    },
  );

  server.addHook('onRequest', async ({ url, method }, reply) => {
    const { delayMs, status, failureRate, pathPrefix } = faults;
    const isMatch = url.startsWith(pathPrefix) && (faults.method ?? method) === method;
    if (!isMatch || url.startsWith('/dev/')) {
      return;
    }
    if (delayMs > 0) {
      await delay(delayMs);
    }
    if (status !== null && Math.random() < failureRate) {
      await reply.code(status).type('text/html').send(`<h1>${status} ${STATUS_CODES[status]}</h1>`);
    }
  });
}
