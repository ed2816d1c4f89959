import type { Timestamp, User } from '@kosmark/domain';
import type { EventSubscriber } from './shared/events/ServerEvent';
import type { AccessTokens } from './shared/security/accessTokens';
import type { MediaStorage } from './shared/media/MediaStorage';
import type { Stores, Transaction } from './Stores';

export interface Persistence {
  /** For reads outside a transaction. Never use them inside one, which would take a second connection. */
  stores: Stores;
  /** Commits when `operation` resolves, and rolls back when it rejects. */
  runInTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Delivers the events of every server instance to one subscriber, until `close`. */
  subscribeToEvents: (subscriber: EventSubscriber) => Promise<void>;
  /** Rejects when the database is unreachable. */
  checkHealth: () => Promise<void>;
  close: () => Promise<void>;
}

export interface ServerContext extends Pick<Persistence, 'stores' | 'runInTransaction'> {
  accessTokens: AccessTokens;
  mediaStorage: MediaStorage;
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
}

/** The user, device and time of a request. */
export interface Caller {
  actor: User;
  device: string | null;
  now: Timestamp;
}

/** The first parameter of every use case that requires a session. */
export interface RequestContext extends ServerContext, Caller {
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on the routes that require a session. */
    callerContext: RequestContext;
  }
}
