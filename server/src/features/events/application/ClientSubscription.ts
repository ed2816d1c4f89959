import {
  canAdminister,
  canReadAllProjects,
  hasErrorCode,
  type Actor,
  type ServerMessage,
} from '@kosmark/domain';
import type { Audience, ServerEvent } from '../../../shared/events/ServerEvent';
import type { AuthenticatedSession } from '../../auth';

export interface EventClient {
  sendMessage(message: ServerMessage): void;
  closeAsUnauthorized(): void;
  closeOnServerError(error: unknown): void;
}

interface Dependencies {
  client: EventClient;
  authenticateToken: (accessToken: string) => Promise<AuthenticatedSession>;
  getTime: () => number;
}

type SubscriptionEvent = ServerEvent | { type: 'events_lost' };

type State =
  | { status: 'unauthenticated' | 'closed' }
  /** Events are queued while the session is read, so none is sent on outdated permissions. */
  | { status: 'verifying'; queuedEvents: SubscriptionEvent[] }
  | { status: 'active'; accessToken: string; session: AuthenticatedSession };

function isInAudience(actor: Actor, { group, userIds }: Audience): boolean {
  return (
    (group === 'all_project_readers' && canReadAllProjects(actor)) ||
    (group === 'admins' && canAdminister(actor)) ||
    userIds.includes(actor.id)
  );
}

/** Sends one client the events that its user may read, for as long as its session is valid. */
export class ClientSubscription {
  private state: State = { status: 'unauthenticated' };

  constructor(private readonly dependencies: Dependencies) {}

  /** Only the first call has an effect. */
  authenticateClient(accessToken: string): void {
    if (this.state.status === 'unauthenticated') {
      void this.verifySession(accessToken, null);
    }
  }

  /** Closes the subscription unless it has an access token that is still valid. */
  enforceAuthentication(): void {
    const { state } = this;
    const isExpired =
      state.status === 'active' && state.session.expiryTime <= this.dependencies.getTime();
    if (isExpired || state.status === 'unauthenticated') {
      this.closeAsUnauthorized();
    }
  }

  handleEvent(event: SubscriptionEvent): void {
    if (this.state.status === 'active') {
      this.enforceAuthentication();
    }
    const { state } = this;
    if (state.status === 'verifying') {
      state.queuedEvents.push(event);
    } else if (state.status === 'active') {
      this.dispatchEvent(event, state.accessToken, state.session.user);
    }
  }

  private dispatchEvent(event: SubscriptionEvent, accessToken: string, actor: Actor): void {
    if (event.type === 'events_lost') {
      // The lost events can include an `access_changed`.
      void this.verifySession(accessToken, actor);
      this.handleEvent({ type: 'sync_required', audience: { group: null, userIds: [actor.id] } });
    } else if (event.type === 'access_changed') {
      if (event.userId === actor.id) {
        void this.verifySession(accessToken, actor);
      }
    } else if (isInAudience(actor, event.audience)) {
      this.dependencies.client.sendMessage(
        event.type === 'record_changed'
          ? { type: 'record.changed', ...event.change }
          : { type: 'sync.required' },
      );
    }
  }

  /** A changed role closes the subscription, so that the client refreshes its user and catches up. */
  private async verifySession(accessToken: string, previousActor: Actor | null): Promise<void> {
    const { client, authenticateToken } = this.dependencies;
    const queuedEvents: SubscriptionEvent[] = [];
    this.state = { status: 'verifying', queuedEvents };
    try {
      const session = await authenticateToken(accessToken);
      this.state = { status: 'active', accessToken, session };
      if (!previousActor) {
        client.sendMessage({ type: 'authenticated' });
      } else if (session.user.role !== previousActor.role) {
        this.closeAsUnauthorized();
      }
      queuedEvents.forEach(event => this.handleEvent(event));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized', 'account_disabled')) {
        this.closeAsUnauthorized();
      } else {
        this.state = { status: 'closed' };
        client.closeOnServerError(error);
      }
    }
  }

  private closeAsUnauthorized(): void {
    this.state = { status: 'closed' };
    this.dependencies.client.closeAsUnauthorized();
  }
}
