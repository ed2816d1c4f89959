import {
  canReadAllProjects,
  type Actor,
  type Attachment,
  type ProgressUpdate,
} from '@kosmark/domain';
import { compact, difference, keyBy } from 'es-toolkit';
import { getProjectScope } from '../../../shared/projectScope';
import type { Stores } from '../../../Stores';
import type { StoredUpdate } from './UpdateStore';

interface RelatedRecords {
  attachmentsById: Record<string, Attachment>;
  /** The projects that `duplicatePhotos` name and the reader may not see. */
  hiddenProjectIds: string[];
}

async function listHiddenProjectIds(
  stores: Stores,
  reader: Actor,
  updates: StoredUpdate[],
): Promise<string[]> {
  const duplicatePhotos = updates.flatMap(update => update.duplicatePhotos);
  const namedProjectIds = compact(duplicatePhotos.map(photo => photo.original?.projectId));
  if (namedProjectIds.length === 0 || canReadAllProjects(reader)) {
    return [];
  }
  const readableProjects = await stores.projects.listVersions(getProjectScope(reader));
  return difference(
    namedProjectIds,
    readableProjects.map(project => project.id),
  );
}

async function loadRelatedRecords(
  stores: Stores,
  reader: Actor,
  updates: StoredUpdate[],
): Promise<RelatedRecords> {
  const attachmentIds = updates.flatMap(update => update.attachmentIds);
  const attachments = await stores.attachments.listAttachmentsByIds(attachmentIds);
  return {
    attachmentsById: keyBy(attachments, attachment => attachment.id),
    hiddenProjectIds: await listHiddenProjectIds(stores, reader, updates),
  };
}

function buildProgressUpdate(
  update: StoredUpdate,
  { attachmentsById, hiddenProjectIds }: RelatedRecords,
): ProgressUpdate {
  return {
    ...update,
    attachments: compact(update.attachmentIds.map(id => attachmentsById[id])),
    duplicatePhotos: update.duplicatePhotos.map(({ attachmentId, original }) => ({
      attachmentId,
      original: original && hiddenProjectIds.includes(original.projectId) ? null : original,
    })),
  };
}

/** Embeds the attachments, and hides photo uses in projects that `reader` may not read. */
export async function presentUpdates(
  stores: Stores,
  reader: Actor,
  updates: StoredUpdate[],
): Promise<ProgressUpdate[]> {
  const relatedRecords = await loadRelatedRecords(stores, reader, updates);
  return updates.map(update => buildProgressUpdate(update, relatedRecords));
}

export async function presentUpdate(
  stores: Stores,
  reader: Actor,
  update: StoredUpdate,
): Promise<ProgressUpdate> {
  return buildProgressUpdate(update, await loadRelatedRecords(stores, reader, [update]));
}
