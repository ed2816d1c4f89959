import type { AttachmentKind, Project } from '@kosmark/domain';
import { createDraft } from '../../../src/features/capture/application/drafts';
import type { Outbox, OutboxRecord } from '../../../src/features/outbox';
import type { FakeDevice } from '../../adapters/FakeDevice';
import type { Bytes } from '../../adapters/InMemoryFileSystem';
import { createSampleJpeg } from '../../adapters/sampleFiles';

export interface UpdateContent {
  remarks?: string;
  /** Defaults to one photo. */
  files?: { kind: AttachmentKind; bytes: Bytes }[];
}

/** Saves a 40% update with the form's sequence of writes, without the screens. */
export async function queueTestUpdate(
  { clock, fileSystem }: FakeDevice,
  outbox: Outbox,
  project: Project,
  content: UpdateContent = {},
): Promise<OutboxRecord> {
  const {
    remarks = 'Sub-base laid up to chainage 2+400.',
    files = [{ kind: 'photo', bytes: createSampleJpeg() }],
  } = content;
  let draft = { ...createDraft(project, clock.getTime()), physicalPct: 40, remarks };
  for (const { kind, bytes } of files) {
    const attachment = await outbox.importFile(draft.id, {
      path: await fileSystem.writeTemporaryFile(bytes),
      kind,
      fileName: kind,
      source: kind === 'photo' ? 'camera' : null,
      capturedAt: kind === 'photo' ? draft.capturedAt : null,
    });
    draft = { ...draft, attachments: [...draft.attachments, attachment] };
    await outbox.saveDraft(draft);
  }
  await outbox.saveDraft(draft, 'queued');
  return draft;
}
