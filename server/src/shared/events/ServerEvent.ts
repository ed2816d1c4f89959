import type { RecordChange } from '@kosmark/domain';

export interface Audience {
  /** `all_project_readers` is every role that reads a project without being assigned to it. */
  group: 'all_project_readers' | 'admins' | null;
  userIds: string[];
}

/** Crosses server instances. Its JSON must fit PostgreSQL's NOTIFY limit of 8,000 bytes. */
export type ServerEvent =
  | { type: 'record_changed'; change: RecordChange; audience: Audience }
  /** The audience must catch up, because too many records changed to name them. */
  | { type: 'sync_required'; audience: Audience }
  /** The user's role, status or sessions changed, so their sockets must be authorised again. */
  | { type: 'access_changed'; userId: string };

export interface EventPublisher {
  /** Subscribers receive the events, in order, when the surrounding transaction commits. */
  publishEvents(events: ServerEvent[]): void;
}

export interface EventSubscriber {
  onEvent(event: ServerEvent): void;
  /** The subscription has resumed after an interruption, during which events were lost. */
  onResume(): void;
}
