import type { Project } from '@kosmark/domain';
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ServerContext } from '../../server/src/Context';
import type { OutboxRecord } from '../../src/features/outbox';
import { Outbox } from '../../src/features/outbox/application/Outbox';
import type { FakeDevice } from '../adapters/FakeDevice';
import type { SimulatedDivision } from './startSimulatedDivision';

/** What an update consists of. `remarks` is unique, so it identifies the update under any id. */
interface UpdateCopy {
  remarks: string;
  authorId: string;
  fileDigests: string[];
}

interface ExpectedUpdate extends UpdateCopy {
  /** False when the save failed or was interrupted, so the officer was never told it is safe. */
  isAcknowledged: boolean;
  isMovedToDrafts: boolean;
}

export interface ExpectedState {
  project: Project;
  expectedUpdates: ExpectedUpdate[];
  hasBeenUnassigned: boolean;
}

async function listServerCopies(
  { stores, mediaStorage }: ServerContext,
  projectId: string,
): Promise<UpdateCopy[]> {
  const updates = await stores.updates.listUpdates({ projectId }, 'ascending', {
    after: null,
    limit: 500,
  });
  const copies: UpdateCopy[] = [];
  for (const { remarks, authorId, attachmentIds } of updates) {
    const attachments = await stores.attachments.listAttachmentsByIds(attachmentIds);
    const fileDigests = attachmentIds
      .flatMap(id => attachments.filter(attachment => attachment.id === id))
      .map(({ remoteKey }) => hash('sha256', readFileSync(mediaStorage.getFilePath(remoteKey))));
    copies.push({ remarks, authorId, fileDigests });
  }
  return copies;
}

async function listPhoneCopies(
  device: FakeDevice,
  authorId: string,
): Promise<(UpdateCopy & Pick<OutboxRecord, 'state' | 'rejection'>)[]> {
  const outbox = new Outbox(device, authorId);
  await outbox.loadRecords();
  const { records, unreadableRows } = outbox.store.getState();
  assert.deepEqual(unreadableRows, [], 'A row is unreadable');
  return records.map(({ remarks, state, rejection, attachments }) => ({
    remarks,
    authorId,
    state,
    rejection,
    fileDigests: attachments.map(({ localUri }) =>
      hash('sha256', device.fileSystem.readFile(outbox.files.getPath(localUri ?? ''))),
    ),
  }));
}

/**
 * Call after every outbox has drained without faults. Asserts that each acknowledged update exists
 * exactly once: on the server, or in its author's outbox for a reason that the schedule caused.
 */
export async function assertInvariants(
  { server, officers }: SimulatedDivision,
  device: FakeDevice,
  { project, expectedUpdates, hasBeenUnassigned }: ExpectedState,
): Promise<{ submittedCount: number; retainedCount: number }> {
  const localFilePaths = device.fileSystem.listDescendantPaths(device.fileSystem.documentDirectory);
  const serverCopies = await listServerCopies(server.context, project.id);
  const phoneCopies = (
    await Promise.all(officers.map(({ id }) => listPhoneCopies(device, id)))
  ).flat();

  for (const {
    remarks,
    authorId,
    fileDigests,
    isAcknowledged,
    isMovedToDrafts,
  } of expectedUpdates) {
    const copies = [...serverCopies, ...phoneCopies].filter(copy => copy.remarks === remarks);
    assert.ok(copies.length <= 1, `Duplicated: "${remarks}" exists ${copies.length} times`);
    assert.ok(copies.length === 1 || !isAcknowledged, `Lost: "${remarks}" exists nowhere`);
    if (!isAcknowledged) {
      continue;
    }
    assert.equal(copies[0]?.authorId, authorId, `"${remarks}" has another author`);
    assert.deepEqual(copies[0]?.fileDigests, fileDigests, `"${remarks}" has other files`);

    const retained = phoneCopies.find(copy => copy.remarks === remarks);
    const hasReason =
      retained?.state === 'draft'
        ? isMovedToDrafts
        : retained?.rejection === 'not_found' && hasBeenUnassigned;
    assert.ok(
      !retained || hasReason,
      `Undelivered:  "${remarks}" is ${retained?.state} without a reason`,
    );
  }
  const referencedFileCount = phoneCopies.flatMap(copy => copy.fileDigests).length;
  assert.equal(localFilePaths.length, referencedFileCount, 'Leaked: a local file has no record');
  return { submittedCount: serverCopies.length, retainedCount: phoneCopies.length };
}
