import { InMemoryFileSystem } from '../../../../dev/adapters/InMemoryFileSystem';
import { convertToDraft } from '../application/convertToDraft';
import { OutboxFiles } from '../infrastructure/OutboxFiles';
import record from './fixtures/version1.json';

describe('convertToDraft', () => {
  const files = new OutboxFiles(new InMemoryFileSystem(), 'user');

  test('keeps the id of an inherited attachment', async () => {
    const { attachments } = await convertToDraft(record, files);

    expect(attachments).toEqual([record.attachments[1]]);
  });

  test('detaches the draft from an update that has another replacement', async () => {
    const draft = await convertToDraft({ ...record, rejection: 'already_replaced' }, files);

    expect(draft).toMatchObject({ replacesUpdateId: null, returnReason: null, attachments: [] });
  });
});
