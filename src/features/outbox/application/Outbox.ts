import { differenceBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../../shared/application/createSerialQueue';
import type { DeviceAdapters } from '../../../shared/application/ports';
import { OutboxFiles, type TemporaryFile } from '../infrastructure/OutboxFiles';
import { OutboxRows } from '../infrastructure/OutboxRows';
import { convertToDraft } from './convertToDraft';
import type { OutboxAttachment, OutboxRecord, Rejection, UnreadableRow } from './outboxRecord';

interface OutboxContent {
  status: 'loading' | 'error' | 'ready';
  records: OutboxRecord[];
  unreadableRows: UnreadableRow[];
}

/**
 * One user's drafts and unsent updates. Operations run in call order, and `store` changes only after
 * a successful write. A transition does nothing to a record that is not in its source state.
 */
export class Outbox {
  readonly store = createStore<OutboxContent>(() => ({
    status: 'loading',
    records: [],
    unreadableRows: [],
  }));
  readonly files: OutboxFiles;
  private readonly rows: OutboxRows;
  private readonly runInOrder = createSerialQueue();

  constructor(adapters: Pick<DeviceAdapters, 'fileSystem' | 'outboxStorage'>, userId: string) {
    this.files = new OutboxFiles(adapters.fileSystem, userId);
    this.rows = new OutboxRows(adapters.outboxStorage, userId);
  }

  findRecord(id: string, state?: OutboxRecord['state']): OutboxRecord | undefined {
    const { records } = this.store.getState();
    return records.find(record => record.id === id && (!state || record.state === state));
  }

  /** Reads the rows that are not in memory yet. Never rejects; `store` holds the outcome. */
  loadRecords(): Promise<void> {
    return this.runInOrder(async () => {
      const rows: (OutboxRecord | UnreadableRow)[] = [];
      for (const id of await this.rows.listIds()) {
        rows.push(this.findRecord(id) ?? (await this.rows.readRow(id)));
      }
      // After the first load, a file without a row can belong to an open form.
      if (this.store.getState().status === 'loading') {
        await this.files.removeOrphanedFiles(rows).catch(noop);
      }
      this.store.setState({
        status: 'ready',
        records: rows.filter(row => row.state !== 'unreadable'),
        unreadableRows: rows.filter(row => row.state === 'unreadable'),
      });
    }).catch(() => this.store.setState({ status: 'error' }));
  }

  /** Moves `file` to durable storage. The caller adds the result to its draft. */
  importFile(draftId: string, file: TemporaryFile): Promise<OutboxAttachment> {
    return this.runInOrder(() => this.files.importFile(draftId, file));
  }

  /** Creates or replaces a draft. With `state` set to `queued`, its content becomes final. */
  saveDraft(draft: OutboxRecord, state: 'draft' | 'queued' = 'draft'): Promise<void> {
    return this.runInOrder(async () => {
      const storedRecord = this.findRecord(draft.id);
      if (!storedRecord || storedRecord.state === 'draft') {
        await this.writeRecord({ ...draft, state });
      }
    });
  }

  deleteDraft(id: string): Promise<void> {
    return this.runTransition(id, 'draft', record => this.removeRecord(record));
  }

  markUploaded(id: string, attachmentId: string, remoteKey: string): Promise<void> {
    return this.runTransition(id, 'queued', record =>
      this.writeRecord({
        ...record,
        attachments: record.attachments.map(attachment =>
          attachment.id === attachmentId
            ? { ...attachment, remoteKey, uploaded: true }
            : attachment,
        ),
      }),
    );
  }

  markRejected(id: string, rejection: Rejection): Promise<void> {
    return this.runTransition(id, 'queued', record =>
      this.writeRecord({ ...record, state: 'failed', rejection }),
    );
  }

  removeSubmittedRecord(id: string): Promise<void> {
    return this.runTransition(id, 'queued', record => this.removeRecord(record));
  }

  requeueRejectedRecord(id: string): Promise<void> {
    return this.runTransition(id, 'failed', record =>
      this.writeRecord({ ...record, state: 'queued', rejection: null }),
    );
  }

  moveToDrafts(id: string): Promise<void> {
    return this.runTransition(id, 'failed', async record =>
      this.writeRecord(await convertToDraft(record, this.files)),
    );
  }

  private async writeRecord(record: OutboxRecord): Promise<void> {
    const previousAttachments = this.findRecord(record.id)?.attachments ?? [];
    await this.rows.writeRow(record);
    this.store.setState({ records: [...this.getOtherRecords(record.id), record] });
    await this.files.removeFiles(
      differenceBy(previousAttachments, record.attachments, ({ localUri }) => localUri),
    );
  }

  // Removes the row first, so that a crash leaves orphaned files and never a row without its files.
  private async removeRecord(record: OutboxRecord): Promise<void> {
    await this.rows.removeRow(record.id);
    this.store.setState({ records: this.getOtherRecords(record.id) });
    await this.files.removeFiles(record.attachments);
  }

  private getOtherRecords(id: string): OutboxRecord[] {
    return this.store.getState().records.filter(record => record.id !== id);
  }

  private runTransition(
    id: string,
    sourceState: OutboxRecord['state'],
    transition: (record: OutboxRecord) => Promise<void>,
  ): Promise<void> {
    return this.runInOrder(async () => {
      const record = this.findRecord(id, sourceState);
      if (record) {
        await transition(record);
      }
    });
  }
}
