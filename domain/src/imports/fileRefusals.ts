import { ApiError, type ErrorCode } from '../api/errors';
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SHEET_COUNT } from './sheet';

/** Why a whole file is refused, with the API's code and message. The app has its own text for each. */
const FILE_RULES = {
  file_not_utf8: ['unsupported_file_type', 'must be an XLSX workbook or UTF-8 encoded CSV'],
  file_legacy_workbook: ['unsupported_file_type', 'must not be an XLS, HTML or encrypted workbook'],
  file_invalid_workbook: ['unsupported_file_type', 'is a ZIP archive but no valid XLSX workbook'],
  file_invalid_quotes: ['validation_failed', 'has an unbalanced quotation mark'],
  file_uncalculated_formula: ['validation_failed', 'has a formula without a cached value'],
  file_empty: ['validation_failed', 'has no rows'],
  file_too_many_rows: ['file_too_large', `exceeds ${MAX_IMPORT_ROW_COUNT} rows`],
  file_too_many_columns: ['file_too_large', `exceeds ${MAX_IMPORT_COLUMN_COUNT} columns`],
  file_too_many_sheets: ['file_too_large', `exceeds ${MAX_IMPORT_SHEET_COUNT} sheets`],
  file_expansion_too_large: ['file_too_large', 'exceeds the size limit when decompressed'],
} satisfies Record<string, [ErrorCode, string]>;

export type ImportFileRule = keyof typeof FILE_RULES;

export function isImportFileRule(value: unknown): value is ImportFileRule {
  return typeof value === 'string' && value in FILE_RULES;
}

export function createFileRefusal(rule: ImportFileRule, rowNumber?: number): ApiError {
  const [code, cause] = FILE_RULES[rule];
  const position = rowNumber === undefined ? '' : ` at row ${rowNumber}`;
  return new ApiError(code, `file ${cause}${position}`, { field: 'file', rule, rowNumber });
}
