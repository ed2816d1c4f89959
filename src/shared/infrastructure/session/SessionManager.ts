import { sessionResponseSchema, userSchema, type Credentials, type User } from '@kosmark/domain';
import { noop } from 'es-toolkit/function';
import { v4 as createId } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../application/createSerialQueue';
import type { SecureStorage } from '../../application/ports';
import type { HttpClient } from '../api/HttpClient';
import { parseJson, parseResponseBody } from '../api/responses';
import { Session, type SessionRefusal } from './Session';

const storedSessionSchema = z.object({
  id: z.string(),
  user: userSchema,
  refreshToken: z.string(),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

interface SessionState {
  session: Session | null;
  /** The user of the current session or, after it has ended, of the last one. */
  user: User | null;
  /** Why the server ended the last session. Null after a sign-out. */
  refusal: SessionRefusal | null;
}

/** Starts, stores and ends the phone's one session. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ session: null, user: null, refusal: null }));
  private storedSecret: string | null = null;
  /** A write that completed after the removal at sign-out would store the token again. */
  private readonly runInOrder = createSerialQueue();

  constructor(
    private readonly httpClient: HttpClient,
    private readonly secureStorage: SecureStorage,
  ) {}

  /** Needs no network, so the app opens offline. */
  async restoreSession(): Promise<void> {
    this.storedSecret = await this.secureStorage.getSecret();
    const storedSession = parseJson(this.storedSecret ?? '', storedSessionSchema);
    if (storedSession) {
      this.startSession(storedSession, null);
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    const response = await this.httpClient.sendRequest({
      method: 'POST',
      url: '/auth/login',
      data: credentials,
    });
    const { user, accessToken, refreshToken } = parseResponseBody(response, sessionResponseSchema);
    const storedSession = { id: createId(), user, refreshToken };
    await this.saveSession(storedSession);
    this.startSession(storedSession, accessToken);
  }

  /** Works offline: the stored token is deleted even if the server cannot revoke it. */
  async signOut(): Promise<void> {
    const { session } = this.store.getState();
    if (session) {
      const data = { refreshToken: session.refreshToken };
      this.httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data }).catch(noop);
      await this.endSession(session, null);
    }
  }

  /** Stores `user` with the current refresh token of `session`. */
  async updateUser(session: Session, user: User): Promise<void> {
    if (session.signal.aborted) {
      return;
    }
    this.store.setState({ user });
    // If the write fails, the previous token stays valid until the next refresh, which writes again.
    await this.saveSession({ id: session.id, user, refreshToken: session.refreshToken }).catch(
      noop,
    );
  }

  private async saveSession(storedSession: StoredSession): Promise<void> {
    const secret = JSON.stringify(storedSession);
    if (secret !== this.storedSecret) {
      await this.runInOrder(() => this.secureStorage.setSecret(secret));
      this.storedSecret = secret;
    }
  }

  private startSession(
    { id, user, refreshToken }: StoredSession,
    accessToken: string | null,
  ): void {
    const session: Session = new Session(this.httpClient, {
      id,
      userId: user.id,
      accessToken,
      refreshToken,
      onRefresh: response => this.updateUser(session, response.user),
      onRefusal: refusal => void this.endSession(session, refusal),
    });
    this.store.setState({ session, user, refusal: null });
  }

  private async endSession(session: Session, refusal: SessionRefusal | null): Promise<void> {
    if (!session.signal.aborted) {
      session.endSession();
      this.store.setState({ session: null, refusal });
      await this.runInOrder(() => this.secureStorage.removeSecret());
    }
  }
}
