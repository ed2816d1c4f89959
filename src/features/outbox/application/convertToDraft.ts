import { v4 as createId } from 'uuid';
import type { OutboxFiles } from '../infrastructure/OutboxFiles';
import type { OutboxAttachment, OutboxRecord } from './outboxRecord';

/**
 * Gives a rejected record new ids, because the server binds an id to the content that it first
 * received. Drops what can never be sent: lost files, and the link to an update that has another
 * replacement, with the files inherited from it.
 */
export async function convertToDraft(
  record: OutboxRecord,
  files: OutboxFiles,
): Promise<OutboxRecord> {
  const canReplace = record.rejection !== 'already_replaced';
  const attachments: OutboxAttachment[] = [];
  for (const attachment of record.attachments) {
    if (await files.findIntactPath(attachment)) {
      attachments.push({ ...attachment, id: createId(), remoteKey: null, uploaded: false });
    } else if (attachment.localUri === null && canReplace) {
      attachments.push(attachment);
    }
  }
  return {
    ...record,
    updateId: createId(),
    state: 'draft',
    rejection: null,
    attachments,
    replacesUpdateId: canReplace ? record.replacesUpdateId : null,
    returnReason: canReplace ? record.returnReason : null,
  };
}
