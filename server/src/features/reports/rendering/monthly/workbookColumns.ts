import {
  convertToLakh,
  PROJECT_STATUS_LABELS,
  type Amount,
  type CalendarDate,
  type ReportFigures,
  type ReportRow,
} from '@kosmark/domain';
import type { CellObject } from 'write-excel-file/node';

// Excel's own grouping follows the computer's locale, so the format spells out the Indian one.
const LAKH_FORMAT = String.raw`[>=10000000]##\,##\,##\,##0.00;[>=100000]##\,##\,##0.00;#,##0.00`;
// LibreOffice drops the minus sign under a format with conditions.
const NEGATIVE_LAKH_FORMAT = '#,##0.00';

interface WorkbookColumn {
  title: string;
  /** In characters. */
  width: number;
  buildCell: (row: ReportRow) => CellObject;
  buildTotalCell?: (figures: ReportFigures, label: string) => CellObject;
}

/** The text format keeps a value such as `=1+1` from becoming a formula, even when it is edited. */
export function buildTextCell(value: string): CellObject {
  return { type: String, value, format: '@' };
}

function defineTextColumn(
  title: string,
  width: number,
  getText: (row: ReportRow) => string,
): WorkbookColumn {
  return { title, width, buildCell: row => ({ wrap: true, ...buildTextCell(getText(row)) }) };
}

function defineDateColumn(
  title: string,
  getDate: (row: ReportRow) => CalendarDate | null,
): WorkbookColumn {
  const buildCell = (row: ReportRow): CellObject => {
    const date = getDate(row);
    return date ? { type: Date, value: new Date(date), format: 'd mmm yyyy' } : {};
  };
  return { title, width: 11, buildCell };
}

function defineAmountColumn(
  title: string,
  getAmount: (figures: ReportFigures) => Amount,
): WorkbookColumn {
  const buildCell = (figures: ReportFigures): CellObject => {
    const value = convertToLakh(getAmount(figures));
    return { value, format: value < 0 ? NEGATIVE_LAKH_FORMAT : LAKH_FORMAT };
  };
  return { title: `${title} (₹ lakh)`, width: 12.5, buildCell, buildTotalCell: buildCell };
}

function definePctColumn(
  title: string,
  format: string,
  getPct: (figures: ReportFigures) => number,
): WorkbookColumn {
  const buildCell = (figures: ReportFigures): CellObject => ({
    value: Math.min(getPct(figures), 100),
    format,
  });
  return { title, width: 9, buildCell, buildTotalCell: buildCell };
}

export const WORKBOOK_COLUMNS: WorkbookColumn[] = [
  { title: 'Sr. no.', width: 5, buildCell: row => ({ value: row.serial, align: 'center' }) },
  defineTextColumn('Code', 14, row => row.code),
  {
    ...defineTextColumn('Name of work', 38, row => row.name),
    buildTotalCell: (_figures, label) => buildTextCell(label),
  },
  defineTextColumn('Contractor', 15, row => row.contractor ?? ''),
  defineTextColumn('Officers', 13, row => row.officerNames.join(', ')),
  defineAmountColumn('Original cost', figures => figures.originalCost),
  defineAmountColumn('Revised cost', figures => figures.revisedCost),
  defineDateColumn('Start', row => row.startDate),
  defineDateColumn('Original target', row => row.originalTargetDate),
  defineDateColumn('Extended target', row => row.extendedTargetDate),
  definePctColumn('Physical % last month', '0', figures => figures.physicalPctLastMonth),
  definePctColumn('Physical % this month', '0', figures => figures.physicalPctThisMonth),
  defineAmountColumn('Spent up to last March', figures => figures.spentUpToLastMarch),
  defineAmountColumn('Spent this year', figures => figures.spentThisYear),
  defineAmountColumn('Spent this month', figures => figures.spentThisMonth),
  defineAmountColumn('Spent in all', figures => figures.spentInAll),
  definePctColumn('Financial %', '0.00', figures => figures.financialPct),
  {
    title: 'Status',
    width: 11,
    buildCell: row => ({ value: PROJECT_STATUS_LABELS[row.status], align: 'center' }),
  },
  defineTextColumn('Remarks', 30, row => row.remarks.join('\n')),
];
