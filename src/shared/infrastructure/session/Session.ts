import { hasErrorCode, sessionResponseSchema, type SessionResponse } from '@kosmark/domain';
import type { HttpClient } from '../api/HttpClient';
import { ConnectionError, parseResponseBody } from '../api/responses';

export type SessionRefusal = 'expired' | 'disabled';

interface SessionOptions {
  /** Made on this phone at sign-in. It prefixes the session's cached data. */
  id: string;
  userId: string;
  accessToken: string | null;
  refreshToken: string;
  onRefresh: (response: SessionResponse) => Promise<void>;
  onRefusal: (refusal: SessionRefusal) => void;
}

/** The tokens of one sign-in. Services hold their own session, so none can act as a later user. */
export class Session {
  readonly id: string;
  readonly userId: string;
  refreshToken: string;
  private accessToken: string | null;
  private pendingRefresh: Promise<string> | null = null;
  private readonly abortController = new AbortController();
  private readonly endListeners: (() => void)[] = [];

  constructor(
    private readonly httpClient: HttpClient,
    private readonly options: SessionOptions,
  ) {
    this.id = options.id;
    this.userId = options.userId;
    this.accessToken = options.accessToken;
    this.refreshToken = options.refreshToken;
  }

  /** Aborts when the session ends. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  onEnd(...listeners: (() => void)[]): void {
    this.endListeners.push(...listeners);
  }

  endSession(): void {
    this.abortController.abort();
    this.endListeners.forEach(listener => listener());
  }

  /** Concurrent callers share one refresh. */
  async getAccessToken(): Promise<string> {
    if (this.signal.aborted) {
      throw new ConnectionError(`The session of user ${this.userId} has ended`);
    }
    if (this.accessToken) {
      return this.accessToken;
    }
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Makes the next caller refresh, unless a refresh has already replaced `rejectedToken`. */
  invalidateAccessToken(rejectedToken: string): void {
    if (this.accessToken === rejectedToken) {
      this.accessToken = null;
    }
  }

  /** Repeats `request` once with a refreshed token. Only that refresh can end the session. */
  async runWithAccessToken<Result>(
    request: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await request(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized', 'account_disabled')) {
        throw error;
      }
      this.invalidateAccessToken(accessToken);
      return request(await this.getAccessToken());
    }
  }

  private async refreshTokens(): Promise<string> {
    try {
      const response = await this.httpClient.sendRequest({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: this.refreshToken },
        signal: this.signal,
      });
      const tokens = parseResponseBody(response, sessionResponseSchema);
      this.accessToken = tokens.accessToken;
      this.refreshToken = tokens.refreshToken;
      await this.options.onRefresh(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized', 'account_disabled')) {
        this.options.onRefusal(error.code === 'unauthorized' ? 'expired' : 'disabled');
      }
      throw error;
    }
  }
}
