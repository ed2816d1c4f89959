import {
  ApiError,
  formatDate,
  isImportFileRule,
  type ImportField,
  type ImportFileRule,
  type RowCause,
  type RowIssue,
} from '@kosmark/domain';
import { getErrorMessage } from '../../../shared/ui';

export const FIELD_LABELS: Record<ImportField, string> = {
  code: 'Code',
  name: 'Name of work',
  workType: 'Work type',
  scheme: 'Scheme',
  sanctionedCost: 'Sanctioned cost',
  startDate: 'Start date',
  targetDate: 'Target date',
  contractor: 'Contractor',
  lat: 'Latitude',
  lng: 'Longitude',
  physicalPct: 'Physical progress',
  spentUpToLastMarch: 'Spent up to last March',
  spentThisYear: 'Spent this year',
};

const FILE_MESSAGES: Record<ImportFileRule, string> = {
  file_not_utf8:
    'This is not an Excel workbook or a UTF-8 CSV file. Open it in Excel and save it as Excel Workbook (.xlsx) or CSV UTF-8.',
  file_legacy_workbook:
    'This is an old .xls file, or it has a password. Open it in Excel and save it as Excel Workbook (.xlsx) without a password.',
  file_invalid_workbook:
    'This file is damaged or is not an Excel workbook. Open it and save it again as Excel Workbook (.xlsx).',
  file_invalid_quotes:
    'A quotation mark (") is out of place. Remove it, or open the file in Excel and save it as Excel Workbook (.xlsx).',
  file_uncalculated_formula:
    'A formula has never been calculated. Open the workbook in Excel and save it again.',
  file_empty: 'This file is empty. Choose the file that holds the register.',
  file_too_many_rows:
    'A sheet has more than 20,000 rows. Split it into smaller files, and delete the unused rows below the register.',
  file_too_many_columns:
    'There are more than 100 columns. Delete the columns that you do not need.',
  file_too_many_sheets:
    'This workbook has more than 50 sheets. Copy the register into a workbook of its own.',
  file_expansion_too_large:
    'This workbook holds too much data. Save the register alone as CSV UTF-8.',
};

/** Names the cause and the fix when a whole file is refused. */
export function getFileErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError) || !isImportFileRule(error.details.rule)) {
    return getErrorMessage(error);
  }
  const message = FILE_MESSAGES[error.details.rule];
  return error.details.rowNumber ? `Row ${error.details.rowNumber}: ${message}` : message;
}

/** `subject` names the field and quotes its cell. */
type IssueFormatter = (subject: string, issue: RowIssue) => string;

const ISSUE_FORMATTERS: Record<RowCause, IssueFormatter> = {
  value_missing: (subject, { field }) =>
    field === 'code' || field === 'name'
      ? `${subject} is blank. Fill it in.`
      : `${subject} is blank. Fill it in, or set a default.`,
  formula_error: subject => `${subject} is a formula error. Correct the formula.`,
  ditto_mark: subject => `${subject} refers to another row. Write the value in full.`,
  text_too_long: subject => `${subject} is too long. Shorten it.`,
  text_corrupted: subject =>
    `${subject} has lost some letters. Save the original workbook as .xlsx or CSV UTF-8.`,
  code_converted: subject =>
    `${subject} was changed by Excel into a date or a rounded number. Format the column as Text and type it again.`,
  code_repeated: (_subject, { relatedRowNumber }) =>
    `Row ${relatedRowNumber} has the same code. Change it, or choose to number repeated codes.`,
  work_type_unknown: subject =>
    `${subject} is not one of Road, Bridge, Building, Drainage or Other. Change it, or set a default.`,
  amount_format: subject => `${subject} is not a clear amount. Write it like 5,55,26,000.50.`,
  amount_not_positive: subject => `${subject} is not above zero. Correct the amount.`,
  amount_too_large: subject => `${subject} comes to ₹1,00,000 crore or more. Check the unit.`,
  amount_in_rupees: subject =>
    `${subject} looks like rupees, but the column is not. Write it in the column’s unit, without “/-”.`,
  amount_scaled: subject =>
    `${subject} is shown in another unit by Excel. Format the column as Number, and check its unit.`,
  amount_merged: subject =>
    `${subject} is merged across several rows. Unmerge it, and give each work one row with its own amount.`,
  date_format: subject =>
    `${subject} is not a complete date. Make the cell show it like 25/05/2026.`,
  date_serial: subject => `${subject} is a number, not a date. Format the column as Date in Excel.`,
  date_swapped: (subject, { relatedRowNumber }) =>
    `${subject} may have its day and month swapped, because Excel did not recognise the day-first date in row ${relatedRowNumber}. Type every date again like 7 June 2026.`,
  date_impossible: subject => `${subject} is not a real date from 1950 to 2099. Correct it.`,
  date_month_first: subject => `${subject} has the month first. Write the day first.`,
  date_ambiguous: (subject, { relatedRowNumber }) =>
    `${subject} can be read two ways, because row ${relatedRowNumber} has the month first. Write the day first in every row.`,
  target_before_start: (_subject, { text = '' }) =>
    `The target date, ${formatDate(text)}, is before the start date. Correct one of them.`,
  percentage_format: subject =>
    `${subject} is not a whole percentage from 0 to 100. Round it, or check how progress is written.`,
  percentage_ambiguous: subject =>
    `${subject} can be read two ways, because Excel stores 100% as 1. Choose Excel percentages, or type it in words, like “1 percent”.`,
  location_invalid: (_subject, { text }) =>
    `Location “${text}” is not a latitude and longitude in India. Write them like 17.9012 and 73.9481, or leave both blank.`,
  extra_cells: () =>
    'This row has more cells than the headings. Put quotation marks around any value that contains a comma or a semicolon.',
  missing_cells: () =>
    'This row has too few cells, so its values may be under the wrong headings. Check it in Excel, and save the file as Excel Workbook (.xlsx).',
  hidden_row: () => 'This row is hidden or filtered out in Excel. Show it if you want it imported.',
  code_exists: () => 'A project with this code already exists. It is left unchanged.',
  subtotal_row: () => 'This is a total.',
  heading_row: () => 'Only one cell is filled, as in a section heading or a note.',
  continuation_row: () => 'This row is merged with the one above and has nothing more to import.',
  header_row: () => 'This repeats or numbers the column headings.',
};

export function describeIssue(issue: RowIssue): string {
  const label = issue.field ? FIELD_LABELS[issue.field] : '';
  return ISSUE_FORMATTERS[issue.cause](issue.text ? `${label} “${issue.text}”` : label, issue);
}
