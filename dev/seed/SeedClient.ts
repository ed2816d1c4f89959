import { DEVICE_HEADER, type SessionResponse } from '@kosmark/domain';
import { asyncNoop } from 'es-toolkit';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { v5 as createNameBasedId } from 'uuid';
import { createServer, type ServerOptions } from '../../server/src/createServer';
import type { DemoUser } from './demoUsers';

const DEVICE_DESCRIPTION = encodeURIComponent('Samsung SM-A146B, Android 15, Kosmark 1.0.0 (1)');

/** Returns the same id for the same `name` on every run. */
export function createSeedId(name: string): string {
  return createNameBasedId(name, createNameBasedId.URL);
}

/** Calls the routes of a private server instance whose clock is `time`. */
export class SeedClient {
  time = Date.now();
  private readonly server: FastifyInstance;
  private readonly accessTokens = new Map<DemoUser, string>();

  constructor(readonly options: ServerOptions) {
    this.server = createServer({
      ...options,
      // The caller goes on to serve from the same persistence.
      persistence: { ...options.persistence, close: asyncNoop },
      getTime: () => this.time,
    });
  }

  /** Signs in at the present time, so that the token has not expired at any past `time`. */
  async signIn(user: DemoUser, password: string): Promise<void> {
    const pastTime = this.time;
    this.time = Date.now();
    const session = await this.post<SessionResponse>(user, '/auth/login', {
      email: user.email,
      password,
    });
    this.accessTokens.set(user, session.accessToken);
    this.time = pastTime;
  }

  async sendRequest<Body>(user: DemoUser, request: InjectOptions): Promise<Body> {
    const headers = {
      authorization: `Bearer ${this.accessTokens.get(user)}`,
      [DEVICE_HEADER]: DEVICE_DESCRIPTION,
    };
    const { statusCode, body } = await this.server.inject({ ...request, headers });
    if (statusCode >= 300) {
      throw new Error(
        `Seed request ${request.method} ${request.url} failed with status ${statusCode}: ${body}`,
      );
    }
    return JSON.parse(body || 'null') as Body;
  }

  post<Body>(user: DemoUser, url: string, payload: object = {}): Promise<Body> {
    return this.sendRequest(user, { method: 'POST', url, payload });
  }

  patch<Body>(user: DemoUser, url: string, payload: object): Promise<Body> {
    return this.sendRequest(user, { method: 'PATCH', url, payload });
  }

  closeServer(): Promise<void> {
    return this.server.close();
  }
}
