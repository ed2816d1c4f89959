import {
  fileOutlineSchema,
  importSummarySchema,
  MAX_FILE_NAME_LENGTH,
  type FileOutline,
  type ImportSettings,
  type ImportSummary,
} from '@kosmark/domain';
import type { PickedDocument } from '../../../shared/application/ports';
import type { ApiClient } from '../../../shared/infrastructure';

/** The server determines the format from the content. */
const MIME = 'application/octet-stream';

export type Register = PickedDocument & FileOutline;

export async function loadRegister(api: ApiClient, file: PickedDocument): Promise<Register> {
  const upload = { path: file.path, mime: MIME, fields: {} };
  return { ...file, ...(await api.uploadFile('/imports/outline', fileOutlineSchema, upload)) };
}

function sendRegister(
  api: ApiClient,
  url: string,
  { path, fileName }: PickedDocument,
  settings: ImportSettings,
): Promise<ImportSummary> {
  return api.uploadFile(url, importSummarySchema, {
    path,
    mime: MIME,
    fields: { fileName: fileName.slice(-MAX_FILE_NAME_LENGTH), settings: JSON.stringify(settings) },
  });
}

export function previewImport(
  api: ApiClient,
  file: PickedDocument,
  settings: ImportSettings,
): Promise<ImportSummary> {
  return sendRegister(api, '/imports/preview', file, settings);
}

export function commitImport(
  api: ApiClient,
  file: PickedDocument,
  settings: ImportSettings,
): Promise<ImportSummary> {
  return sendRegister(api, '/imports', file, settings);
}
