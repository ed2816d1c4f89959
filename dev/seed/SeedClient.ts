import { DEVICE_HEADER, MINUTE_MS, type SessionResponse } from '@kosmark/domain';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { v5 as createNameBasedId } from 'uuid';
import { createServer, type ServerOptions } from '../../server/src/createServer';
import { DEMO_PASSWORD, type DemoUser } from './demoUsers';

const SESSION_REUSE_MS = 10 * MINUTE_MS;
const DEVICE = encodeURIComponent('Samsung SM-A146B, Android 15, Kosmark 1.0.0 (1)');

/** Returns the same id for the same `name` on every run. */
export function createSeedId(name: string): string {
  return createNameBasedId(name, createNameBasedId.URL);
}

/** Calls the routes of a private server instance whose clock is `time`. */
export class SeedClient {
  time = Date.now();
  private readonly server: FastifyInstance;
  private readonly sessions = new Map<DemoUser, SessionResponse & { issueTime: number }>();

  constructor(readonly options: ServerOptions) {
    this.server = createServer({
      ...options,
      // The caller goes on to serve from the same persistence.
      persistence: { ...options.persistence, close: async () => {} },
      getTime: () => this.time,
    });
  }

  async sendRequest<Body>(user: DemoUser, request: InjectOptions): Promise<Body> {
    const authorization = `Bearer ${await this.getAccessToken(user)}`;
    return this.injectRequest({ ...request, headers: { authorization } });
  }

  post<Body>(user: DemoUser, url: string, payload: object = {}): Promise<Body> {
    return this.sendRequest(user, { method: 'POST', url, payload });
  }

  patch<Body>(user: DemoUser, url: string, payload: object): Promise<Body> {
    return this.sendRequest(user, { method: 'PATCH', url, payload });
  }

  async signIn(user: DemoUser, password: string = DEMO_PASSWORD): Promise<string> {
    return this.requestSession(user, '/auth/login', { email: user.email, password });
  }

  closeServer(): Promise<void> {
    return this.server.close();
  }

  private async getAccessToken(user: DemoUser): Promise<string> {
    const session = this.sessions.get(user);
    if (!session) {
      return this.signIn(user);
    }
    if (this.time - session.issueTime < SESSION_REUSE_MS) {
      return session.accessToken;
    }
    // Refreshing saves a password hash, but fails after a long gap in the user's activity.
    const { refreshToken } = session;
    return this.requestSession(user, '/auth/refresh', { refreshToken }).catch(() =>
      this.signIn(user),
    );
  }

  private async requestSession(user: DemoUser, url: string, payload: object): Promise<string> {
    const session = await this.injectRequest<SessionResponse>({ method: 'POST', url, payload });
    this.sessions.set(user, { ...session, issueTime: this.time });
    return session.accessToken;
  }

  private async injectRequest<Body>(request: InjectOptions): Promise<Body> {
    const headers = { ...request.headers, [DEVICE_HEADER]: DEVICE };
    const { statusCode, body } = await this.server.inject({ ...request, headers });
    if (statusCode >= 300) {
      throw new Error(`Seed request ${request.method} ${request.url} got ${statusCode}: ${body}`);
    }
    return JSON.parse(body || 'null') as Body;
  }
}
