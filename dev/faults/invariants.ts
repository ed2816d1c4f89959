import { MAX_PAGE_SIZE, type Project } from '@kosmark/domain';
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

type PhoneCopy = UpdateCopy & Pick<OutboxRecord, 'state' | 'rejection'>;

interface ExpectedUpdate extends UpdateCopy {
  /** False when the save failed or was interrupted, so the app never confirmed it to the officer. */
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
    limit: MAX_PAGE_SIZE,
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

async function listPhoneCopies(device: FakeDevice, authorId: string): Promise<PhoneCopy[]> {
  const outbox = new Outbox(device, authorId);
  await outbox.loadRecords();
  const { records, unreadableRows } = outbox.store.getState();
  assert.deepEqual(unreadableRows, [], `The outbox of user ${authorId} has unreadable rows`);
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

function assertStoredOnce(expectedUpdate: ExpectedUpdate, copies: UpdateCopy[]): void {
  const { remarks, authorId, fileDigests, isAcknowledged } = expectedUpdate;
  assert.ok(copies.length <= 1, `Duplicated: "${remarks}" has ${copies.length} copies`);
  if (isAcknowledged) {
    const [copy] = copies;
    assert.ok(copy, `Lost: "${remarks}" is neither on the server nor in an outbox`);
    assert.equal(copy.authorId, authorId, `"${remarks}" has authorId ${copy.authorId}`);
    assert.deepEqual(copy.fileDigests, fileDigests, `"${remarks}" has different fileDigests`);
  }
}

function assertRetainedForReason(
  { remarks, isMovedToDrafts }: ExpectedUpdate,
  { state, rejection }: PhoneCopy,
  hasBeenUnassigned: boolean,
): void {
  const hasReason =
    state === 'draft' ? isMovedToDrafts : rejection === 'not_found' && hasBeenUnassigned;
  assert.ok(hasReason, `Undelivered: "${remarks}" has state ${state} and rejection ${rejection}`);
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

  for (const expectedUpdate of expectedUpdates) {
    const isCopy = (copy: UpdateCopy): boolean => copy.remarks === expectedUpdate.remarks;
    assertStoredOnce(expectedUpdate, [...serverCopies, ...phoneCopies].filter(isCopy));
    const phoneCopy = phoneCopies.find(isCopy);
    if (phoneCopy && expectedUpdate.isAcknowledged) {
      assertRetainedForReason(expectedUpdate, phoneCopy, hasBeenUnassigned);
    }
  }
  const referencedFileCount = phoneCopies.flatMap(copy => copy.fileDigests).length;
  assert.equal(
    localFilePaths.length,
    referencedFileCount,
    `Leaked: ${localFilePaths.length} local files for ${referencedFileCount} attachments`,
  );
  return { submittedCount: serverCopies.length, retainedCount: phoneCopies.length };
}
