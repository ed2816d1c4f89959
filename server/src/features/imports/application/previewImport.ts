import { normalizeProjectCode, summarizeImport, type ImportSummary } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import type { FileParser, RegisterUpload } from './ImportTask';

export async function previewImport(
  { stores }: RequestContext,
  parseFile: FileParser,
  upload: RegisterUpload,
): Promise<ImportSummary> {
  const { rows } = await parseFile(upload);
  const existingCodes = new Set(await stores.imports.listNormalizedCodes());
  return summarizeImport(rows, code => existingCodes.has(normalizeProjectCode(code)));
}
