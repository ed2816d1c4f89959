import type { Timestamp } from '@kosmark/domain';
import { compact, sortBy } from 'es-toolkit';
import type {
  AttachmentLink,
  AttachmentStore,
  PhotoUse,
  StoredAttachment,
} from '../../../server/src/features/attachments';
import type { PageRange } from '../../../server/src/shared/pagination';
import { getUserName, selectPage, updateRow, type Row, type Tables } from './tables';

export class InMemoryAttachmentStore implements AttachmentStore {
  constructor(private readonly tables: Tables) {}

  async findAttachmentByKey(remoteKey: string): Promise<StoredAttachment | null> {
    const row = this.listRows().find(attachment => attachment.remoteKey === remoteKey);
    return row ? this.convertRow(row) : null;
  }

  async listAttachmentsByIds(ids: string[]): Promise<StoredAttachment[]> {
    return compact(ids.map(id => this.tables.attachments.get(id))).map(row => this.convertRow(row));
  }

  lockAttachments(ids: string[]): Promise<StoredAttachment[]> {
    return this.listAttachmentsByIds(ids);
  }

  /** In-memory transactions already run one at a time. */
  lockDigests(): Promise<void> {
    return Promise.resolve();
  }

  async findFirstUse(sha256: string, excludedUpdateIds: string[]): Promise<PhotoUse | null> {
    const copies = this.listRows().filter(row => row.sha256 === sha256);
    for (const { projectId, updateId } of sortBy(copies, ['createdAt'])) {
      const project = projectId && this.tables.projects.get(projectId);
      const update = updateId && this.tables.progressUpdates.get(updateId);
      if (project && update && !excludedUpdateIds.includes(updateId)) {
        return { updateId, projectId, projectCode: project.code, effectiveAt: update.effectiveAt };
      }
    }
    return null;
  }

  async listDocuments(projectId: string, range: PageRange): Promise<StoredAttachment[]> {
    const rows = this.listRows().filter(
      row => row.projectId === projectId && row.kind === 'document' && row.deletedAt === null,
    );
    return selectPage(rows, 'createdAt', 'descending', range).map(row => this.convertRow(row));
  }

  async insertAttachment(attachment: Row<'attachments'>): Promise<void> {
    this.tables.attachments.set(attachment.id, attachment);
  }

  async linkAttachment(id: string, link: AttachmentLink): Promise<void> {
    updateRow(this.tables.attachments, id, link);
  }

  async markAttachmentDeleted(id: string, deletedAt: Timestamp): Promise<void> {
    updateRow(this.tables.attachments, id, { deletedAt });
  }

  async deleteUnlinkedAttachments(createdBefore: Timestamp): Promise<Row<'attachments'>[]> {
    const rows = this.listRows().filter(
      row => row.projectId === null && row.createdAt < createdBefore,
    );
    for (const row of rows) {
      this.tables.attachments.delete(row.id);
    }
    return rows;
  }

  private listRows(): Row<'attachments'>[] {
    return [...this.tables.attachments.values()];
  }

  private convertRow(row: Row<'attachments'>): StoredAttachment {
    return { ...row, uploaderName: getUserName(this.tables, row.uploaderId) };
  }
}
