import { writeFile } from 'node:fs/promises';
import { runCommand } from '../../server/src/shared/commands';
import { createOpenApiDocument, OPENAPI_DOCUMENT_PATH } from './createOpenApiDocument';

runCommand(async () => {
  await writeFile(OPENAPI_DOCUMENT_PATH, JSON.stringify(await createOpenApiDocument()));
});
