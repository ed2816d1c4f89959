import type { Attachment, DuplicatePhoto, MeasuredPosition, Timestamp } from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';

/** A removed project document keeps its row and file, so a replayed upload cannot restore it. */
export interface StoredAttachment extends Attachment {
  deletedAt: Timestamp | null;
}

export type NewAttachment = Omit<StoredAttachment, 'uploaderName'>;

/** The fields that are set on an upload when its update is submitted. */
export interface AttachmentLink extends MeasuredPosition {
  projectId: string;
}

export type PhotoUse = NonNullable<DuplicatePhoto['original']>;

export interface AttachmentStore {
  findAttachmentByKey(remoteKey: string): Promise<StoredAttachment | null>;
  listAttachmentsByIds(ids: string[]): Promise<StoredAttachment[]>;
  /** As `listAttachmentsByIds`, and prevents their deletion until the transaction ends. */
  lockAttachments(ids: string[]): Promise<StoredAttachment[]>;
  /** Waits for other transactions that locked one of the digests, and holds them until the end. */
  lockDigests(sha256Digests: string[]): Promise<void>;
  /** Finds the submitted update with the oldest upload of this content. */
  findFirstUse(sha256: string, excludedUpdateIds: string[]): Promise<PhotoUse | null>;
  /** Sorted by `createdAt`, newest first, without the removed ones. */
  listDocuments(projectId: string, range: PageRange): Promise<StoredAttachment[]>;
  insertAttachment(attachment: NewAttachment): Promise<void>;
  linkAttachment(id: string, link: AttachmentLink): Promise<void>;
  markAttachmentDeleted(id: string, deletedAt: Timestamp): Promise<void>;
  /** Deletes the rows that belong to no project, and resolves them. */
  deleteUnlinkedAttachments(createdBefore: Timestamp): Promise<NewAttachment[]>;
}
