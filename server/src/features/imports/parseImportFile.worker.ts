import {
  ApiError,
  outlineSheet,
  readRegister,
  type ImportSettings,
  type RegisterRow,
  type Sheet,
} from '@kosmark/domain';
import { createValidationError } from '../../shared/errors/validation';
import type { ImportTask, ParsedFile } from './application/ImportTask';
import { parseSheets } from './parsing/parseSheets';

/** A thrown `ApiError` would lose its class between threads, so a refusal is returned as data. */
export type WorkerResult = ParsedFile | Pick<ApiError, 'code' | 'message' | 'details'>;

function readSelectedSheet(sheets: Sheet[], settings: ImportSettings): RegisterRow[] {
  const sheet = sheets[settings.sheetIndex];
  if (!sheet) {
    const cause = `must be less than the ${sheets.length} non-empty sheets of file`;
    throw createValidationError({ settings }, 'settings.sheetIndex', cause);
  }
  if (!sheet.rows.some(row => row.rowNumber === settings.headerRowNumber)) {
    throw createValidationError({ settings }, 'settings.headerRowNumber', 'names a blank row');
  }
  return readRegister(sheet.rows, settings);
}

export default async function parseImportFile({
  content,
  settings,
}: ImportTask): Promise<WorkerResult> {
  try {
    const sheets = await parseSheets(content);
    return {
      sheets: sheets.map(outlineSheet),
      rows: settings ? readSelectedSheet(sheets, settings) : [],
    };
  } catch (error) {
    if (error instanceof ApiError) {
      return { code: error.code, message: error.message, details: error.details };
    }
    throw error;
  }
}
