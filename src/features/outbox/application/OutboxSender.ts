import { sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { limitAsync } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import type { DeviceAdapters } from '../../../shared/application/ports';
import type {
  ApiClient,
  LiveConnection,
  Session,
  Synchronizer,
} from '../../../shared/infrastructure';
import { deliverRecord, findRejection, type UploadProgress } from './deliverRecord';
import type { Outbox } from './Outbox';
import type { OutboxRecord } from './outboxRecord';
import { RetrySchedule } from './RetrySchedule';

/** With two, a stalled upload blocks no other record. More would only divide the bandwidth. */
const MAX_CONCURRENT_ATTEMPTS = 2;

interface Dependencies extends Pick<DeviceAdapters, 'appLifecycle' | 'clock' | 'connectivity'> {
  api: ApiClient;
  session: Session;
  outbox: Outbox;
  liveConnection: Pick<LiveConnection, 'onMessage'>;
  synchronizer: Pick<Synchronizer, 'applyChanges'>;
}

/** Decides when the queued records of one session are sent. A record has one attempt at a time. */
export class OutboxSender {
  /** The progress of each running attempt, by record id. */
  readonly progressStore = createStore<Record<string, UploadProgress>>(() => ({}));
  readonly retrySchedule: RetrySchedule;
  private readonly pendingAttempts = new Map<string, Promise<void>>();
  private readonly enqueueAttempt = limitAsync(
    (id: string) => this.runAttempt(id),
    MAX_CONCURRENT_ATTEMPTS,
  );
  private drainCount = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.retrySchedule = new RetrySchedule(dependencies.clock);
  }

  startSending(): void {
    const { appLifecycle, connectivity, liveConnection, outbox, session } = this.dependencies;
    const requestDrain = (): void => void this.drainOutbox();
    session.onEnd(
      outbox.store.subscribe(() => this.enqueueDueRecords()),
      this.retrySchedule.store.subscribe(() => this.enqueueDueRecords()),
      appLifecycle.onForeground(requestDrain),
      connectivity.onChange(isOnline => {
        if (isOnline) {
          requestDrain();
        }
      }),
      liveConnection.onMessage(({ type }) => {
        if (type === 'authenticated') {
          requestDrain();
        }
      }),
      () => this.retrySchedule.resetBackoffs(),
    );
    requestDrain();
  }

  /**
   * Attempts every queued record now, whatever its backoff. A concurrent call joins the attempts
   * that are pending. Resolves when none is left, and never rejects.
   */
  async drainOutbox(): Promise<void> {
    this.drainCount += 1;
    this.retrySchedule.resetBackoffs();
    await this.dependencies.outbox.loadRecords();
    this.enqueueDueRecords();
    while (this.pendingAttempts.size > 0) {
      await Promise.all(this.pendingAttempts.values());
    }
  }

  /** The user's Retry, which also applies to a rejected record. */
  async retryRecord(id: string): Promise<void> {
    this.retrySchedule.resetBackoffs([id]);
    await this.dependencies.outbox.requeueRejectedRecord(id);
  }

  private canSend(): boolean {
    const { connectivity, session } = this.dependencies;
    return connectivity.isOnline() && !session.signal.aborted;
  }

  private enqueueDueRecords(): void {
    if (!this.canSend()) {
      return;
    }
    const { records } = this.dependencies.outbox.store.getState();
    for (const { id, state } of sortBy(records, ['capturedAt'])) {
      if (state === 'queued' && this.retrySchedule.isDue(id) && !this.pendingAttempts.has(id)) {
        const attempt = this.enqueueAttempt(id).then(() => {
          this.pendingAttempts.delete(id);
          this.enqueueDueRecords();
        });
        this.pendingAttempts.set(id, attempt);
      }
    }
  }

  private async runAttempt(id: string): Promise<void> {
    const record = this.dependencies.outbox.findRecord(id, 'queued');
    if (!record || !this.canSend()) {
      return;
    }
    const initialDrainCount = this.drainCount;
    try {
      await this.sendRecord(record);
      this.retrySchedule.resetBackoffs([id]);
    } catch {
      // The record stays due if the phone went offline, or a drain was requested, meanwhile.
      if (this.canSend() && this.drainCount === initialDrainCount) {
        this.retrySchedule.recordFailure(id);
      }
    } finally {
      this.progressStore.setState(progressById => omit(progressById, [id]), true);
    }
  }

  /** Resolves when `record` has left the queue, as submitted or rejected. */
  private async sendRecord(record: OutboxRecord): Promise<void> {
    const { api, outbox, synchronizer } = this.dependencies;
    const { id, updateId, projectId } = record;
    const onProgress = (progress: UploadProgress): void =>
      this.progressStore.setState({ [id]: progress });
    try {
      await deliverRecord({ api, outbox, record, onProgress });
    } catch (error) {
      const rejection = findRejection(error);
      if (!rejection) {
        throw error;
      }
      await outbox.markRejected(id, rejection);
      return;
    }
    await outbox.removeSubmittedRecord(id);
    void synchronizer.applyChanges([
      { entity: 'update', id: updateId, projectId },
      { entity: 'project', id: projectId, projectId },
    ]);
  }
}
