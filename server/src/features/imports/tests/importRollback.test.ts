import { importSettingsSchema } from '@kosmark/domain';
import {
  buildRegisterCsv,
  REGISTER_SETTINGS,
} from '../../../../../dev/testing/server/importBuilders';
import { listItems } from '../../../../../dev/testing/server/recordReaders';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { importProjects } from '../application/importProjects';
import parseImportFile from '../parseImportFile.worker';

const server = setUpTestServer('postgres');

function runWithFailingSecondBatch(operation) {
  return server.persistence.runInTransaction(transaction => {
    const insertOpeningRecords = jest
      .fn()
      .mockImplementationOnce(transaction.imports.insertOpeningRecords)
      .mockRejectedValue(new Error('Simulated write failure'));
    return operation({ ...transaction, imports: { ...transaction.imports, insertOpeningRecords } });
  });
}

test('importProjects stores no project when its second batch fails', async () => {
  const actor = await server.createUser('admin');
  const context = {
    actor,
    device: null,
    now: new Date().toISOString(),
    runInTransaction: runWithFailingSecondBatch,
  };
  const upload = {
    fileName: 'register.csv',
    content: Buffer.from(buildRegisterCsv(300)),
    settings: importSettingsSchema.parse(REGISTER_SETTINGS),
  };

  await expect(importProjects(context, parseImportFile, upload)).rejects.toThrow(
    'Simulated write failure',
  );

  expect(await listItems(actor, '/projects')).toEqual([]);
});
