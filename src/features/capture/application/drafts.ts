import type { Attachment, LocationFix, ProgressUpdate, Project } from '@kosmark/domain';
import { pick } from 'es-toolkit/object';
import { v4 as createId } from 'uuid';
import type { OutboxAttachment, OutboxRecord } from '../../outbox';

type ProjectIdentity = Pick<Project, 'id' | 'code' | 'name'>;

export function createDraft(project: ProjectIdentity, currentTime: number): OutboxRecord {
  const timestamp = new Date(currentTime).toISOString();
  return {
    id: createId(),
    updateId: createId(),
    projectId: project.id,
    projectCode: project.code,
    projectName: project.name,
    state: 'draft',
    rejection: null,
    physicalPct: null,
    remarks: '',
    capturedAt: timestamp,
    position: null,
    attachments: [],
    replacesUpdateId: null,
    returnReason: null,
    isPickerOpen: false,
    editedAt: timestamp,
  };
}

function getReportedFix(
  { lat, lng, accuracyM }: Attachment | ProgressUpdate,
  isMockLocation: boolean,
): LocationFix | null {
  return lat === null || lng === null || accuracyM === null
    ? null
    : { lat, lng, accuracyM, isMockLocation };
}

function inheritAttachment(attachment: Attachment): OutboxAttachment {
  return {
    ...pick(attachment, ['id', 'kind', 'fileName', 'sizeBytes', 'sha256', 'source', 'capturedAt']),
    position: getReportedFix(attachment, attachment.isMockLocation),
    localUri: null,
    remoteKey: attachment.remoteKey,
    uploaded: true,
  };
}

/** Has the content, time and position of `update`, and refers to its files on the server. */
export function createCorrectionDraft(
  project: ProjectIdentity,
  update: ProgressUpdate,
  currentTime: number,
): OutboxRecord {
  return {
    ...createDraft(project, currentTime),
    physicalPct: update.physicalPct,
    remarks: update.remarks,
    capturedAt: update.capturedAt,
    position: getReportedFix(update, update.evidenceFlags.includes('mock_location')),
    attachments: update.attachments.map(inheritAttachment),
    replacesUpdateId: update.id,
    returnReason: update.returnReason,
  };
}

export function isDraftBlank({ physicalPct, remarks, attachments }: OutboxRecord): boolean {
  return physicalPct === null && remarks.trim() === '' && attachments.length === 0;
}
