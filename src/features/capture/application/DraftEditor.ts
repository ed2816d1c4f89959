import type { LocationFix } from '@kosmark/domain';
import { partition } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, TimestampedFix } from '../../../shared/application/ports';
import { SerialTask } from '../../../shared/application/SerialTask';
import { isFreshFix } from '../../../shared/hooks';
import type { Outbox, OutboxAttachment, OutboxRecord } from '../../outbox';
import { isDraftBlank } from './drafts';
import { addFixToDraft, findVisitPhoto } from './visitPosition';

export type SaveStatus = 'unsaved' | 'saved' | 'failed';

interface EditorState {
  draft: OutboxRecord;
  saveStatus: SaveStatus;
}

/** The draft of one open form. Every change is saved; after a failed write it stays in memory. */
export class DraftEditor {
  readonly store: StoreApi<EditorState>;
  private readonly saveTask = new SerialTask(() => this.saveDraft());
  private latestFix: TimestampedFix | null = null;
  private isQueued = false;

  constructor(
    private readonly outbox: Outbox,
    private readonly clock: Clock,
    draft: OutboxRecord,
  ) {
    const saveStatus = outbox.findRecord(draft.id) ? 'saved' : 'unsaved';
    this.store = createStore<EditorState>(() => ({ draft, saveStatus }));
  }

  getDraft(): OutboxRecord {
    return this.store.getState().draft;
  }

  /** Resolves after the write, and never rejects; `store` holds the outcome. */
  editDraft(changes: Partial<OutboxRecord>): Promise<void> {
    const currentTime = this.clock.getTime();
    const editedAt = new Date(currentTime).toISOString();
    const draft = this.getDraft();
    // The visit starts with the first input, because a blank form can stay open for hours.
    const visitStart = isDraftBlank(draft) ? { capturedAt: editedAt, position: null } : {};
    const editedDraft = { ...draft, ...visitStart, ...changes, editedAt };
    this.store.setState({ draft: addFixToDraft(editedDraft, this.getFreshFix(), currentTime) });
    return this.saveTask.requestRun();
  }

  addAttachment(attachment: OutboxAttachment): Promise<void> {
    return this.replaceAttachments([...this.getDraft().attachments, attachment], attachment);
  }

  removeAttachment(attachmentId: string): Promise<void> {
    const [[removed], remaining] = partition(
      this.getDraft().attachments,
      ({ id }) => id === attachmentId,
    );
    return this.replaceAttachments(remaining, removed);
  }

  receiveFix(fix: TimestampedFix): void {
    this.latestFix = fix;
    const draft = this.getDraft();
    if (!isDraftBlank(draft) && addFixToDraft(draft, fix, this.clock.getTime()) !== draft) {
      void this.editDraft({});
    }
  }

  /** Rejects if the write fails. Once it has succeeded, the editor writes nothing more. */
  async queueUpdate(fields: { physicalPct: number; remarks: string }): Promise<void> {
    if (this.isQueued) {
      return;
    }
    this.isQueued = true;
    try {
      await this.outbox.saveDraft({ ...this.getDraft(), ...fields }, 'queued');
      this.store.setState({ saveStatus: 'saved' });
    } catch (error) {
      this.isQueued = false;
      this.store.setState({ saveStatus: 'failed' });
      throw error;
    }
  }

  private replaceAttachments(
    attachments: OutboxAttachment[],
    changedAttachment: OutboxAttachment | undefined,
  ): Promise<void> {
    const photo = changedAttachment?.source === 'camera' ? findVisitPhoto(attachments) : undefined;
    const visit = photo?.capturedAt
      ? { capturedAt: photo.capturedAt, position: photo.position }
      : {};
    return this.editDraft({ attachments, ...visit });
  }

  private getFreshFix(): LocationFix | null {
    const fix = this.latestFix;
    return fix && isFreshFix(fix, this.clock.getTime()) ? omit(fix, ['timestamp']) : null;
  }

  private async saveDraft(): Promise<void> {
    if (this.isQueued) {
      return;
    }
    const draft = this.getDraft();
    const shouldStore = draft.isPickerOpen || !isDraftBlank(draft);
    try {
      await (shouldStore ? this.outbox.saveDraft(draft) : this.outbox.deleteDraft(draft.id));
      this.store.setState({ saveStatus: shouldStore ? 'saved' : 'unsaved' });
    } catch {
      this.store.setState({ saveStatus: 'failed' });
    }
  }
}
