import type { Role, SessionResponse, User } from '@kosmark/domain';
import { FAULTS_PATH, type Faults } from '../../server/faults';
import type { PersistenceKind, TestUser } from '../server/startTestServer';
import { requireSuccess, TestClient } from '../server/TestClient';
import { addCleanup } from './addCleanup';

/** A real server with an empty division, in another process. */
export interface AppServer {
  url: string;
  /** The user's `api` arranges data, directly or through the builders in dev/testing/server. */
  createUser(role: Role, overrides?: Partial<User>): Promise<TestUser>;
  /** Starts another session, for example after `advanceTime` has expired the previous one. */
  signIn(user: TestUser): Promise<TestUser>;
  /** Applies to every client. `{}` removes the faults. */
  setFaults(faults: Faults): Promise<void>;
  /** Moves the server's clock, which keeps running. */
  setTime(instant: number | string): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
}

/** The server stops when the test ends, so call this in the test or in `beforeEach`. */
export async function startAppServer(kind: PersistenceKind = 'memory'): Promise<AppServer> {
  const host = new TestClient(String(process.env.TEST_SERVER_HOST_URL));
  const { url } = await requireSuccess(host.post<{ url: string }>('/start', { kind }));
  addCleanup(() => requireSuccess(host.post('/stop', { url })));
  const api = new TestClient(url);

  return {
    url,
    async createUser(role, overrides) {
      const user = await requireSuccess(api.post<TestUser>('/dev/users', { role, overrides }));
      return { ...user, api: new TestClient(url, user.api.accessToken) };
    },
    async signIn(user) {
      const { email, password } = user;
      const { accessToken, refreshToken } = await requireSuccess(
        api.post<SessionResponse>('/auth/login', { email, password }),
      );
      return { ...user, refreshToken, api: new TestClient(url, accessToken) };
    },
    setFaults: faults => requireSuccess(api.sendRequest('PUT', FAULTS_PATH, faults)),
    setTime: instant => requireSuccess(api.post('/dev/set-time', { instant })),
    advanceTime: durationMs => requireSuccess(api.post('/dev/advance-time', { durationMs })),
  };
}
