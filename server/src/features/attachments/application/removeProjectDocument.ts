import { isOfficeUser } from '@kosmark/domain';
import { pick } from 'es-toolkit';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { recordAudit } from '../../audit';
import {
  assertProjectOpen,
  incrementProjectVersion,
  lockReadableRecord,
  publishProjectEvent,
} from '../../projects';

/** Removing a removed document succeeds and changes nothing, so a retry is safe. */
export function removeProjectDocument(context: RequestContext, remoteKey: string): Promise<void> {
  const { actor, now } = context;
  return context.runInTransaction(async transaction => {
    const { project, record: document } = await lockReadableRecord(transaction, actor, {
      entity: 'attachment',
      id: remoteKey,
      findRecord: key => transaction.attachments.findAttachmentByKey(key),
    });
    assertPermitted(isOfficeUser(actor), actor, 'remove a project document');
    assertPermitted(document.updateId === null, actor, 'remove an attachment of an update');
    if (document.deletedAt) {
      return;
    }
    assertProjectOpen(project);

    await transaction.attachments.markAttachmentDeleted(document.id, now);
    await incrementProjectVersion(transaction, project);
    await recordAudit(transaction, context, {
      action: 'delete',
      entity: 'attachment',
      entityId: document.id,
      entityLabel: document.fileName,
      projectId: project.id,
      previousValues: pick(document, ['fileName', 'sizeBytes']),
    });
    publishProjectEvent(transaction, project, 'attachment', document.id);
  });
}
