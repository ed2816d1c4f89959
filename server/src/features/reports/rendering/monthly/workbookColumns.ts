import {
  convertToLakh,
  PROJECT_STATUS_LABELS,
  type Amount,
  type CalendarDate,
  type ReportFigures,
  type ReportRow,
} from '@kosmark/domain';
import type { CellKind } from './workbookFormats';

/** Excel's limit. */
const MAX_CELL_LENGTH = 32_767;

export interface TableCell {
  kind: CellKind;
  value?: string | number | Date;
}

interface WorkbookColumn {
  title: string;
  /** In characters. */
  width: number;
  buildCell: (row: ReportRow) => TableCell;
  buildTotalCell?: (figures: ReportFigures, label: string) => TableCell;
}

function defineTextColumn(
  title: string,
  width: number,
  getText: (row: ReportRow) => string,
): WorkbookColumn {
  return {
    title,
    width,
    buildCell: row => ({ kind: 'text', value: getText(row).slice(0, MAX_CELL_LENGTH) }),
  };
}

function defineDateColumn(
  title: string,
  getDate: (row: ReportRow) => CalendarDate | null,
): WorkbookColumn {
  const buildCell = (row: ReportRow): TableCell => {
    const date = getDate(row);
    return { kind: 'date', value: date ? new Date(date) : undefined };
  };
  return { title, width: 11, buildCell };
}

function defineAmountColumn(
  title: string,
  getAmount: (figures: ReportFigures) => Amount,
): WorkbookColumn {
  const buildCell = (figures: ReportFigures): TableCell => {
    const value = convertToLakh(getAmount(figures));
    return { kind: value < 0 ? 'negativeLakh' : 'lakh', value };
  };
  return { title: `${title} (₹ lakh)`, width: 12.5, buildCell, buildTotalCell: buildCell };
}

function definePctColumn(
  title: string,
  kind: 'wholePct' | 'decimalPct',
  getPct: (figures: ReportFigures) => number,
): WorkbookColumn {
  const buildCell = (figures: ReportFigures): TableCell => ({
    kind,
    value: Math.min(getPct(figures), 100),
  });
  return { title, width: 9, buildCell, buildTotalCell: buildCell };
}

export const WORKBOOK_COLUMNS: WorkbookColumn[] = [
  { title: 'Sr. no.', width: 5, buildCell: row => ({ value: row.serial, kind: 'centered' }) },
  defineTextColumn('Code', 14, row => row.code),
  {
    ...defineTextColumn('Name of work', 38, row => row.name),
    buildTotalCell: (_figures, label) => ({ kind: 'text', value: label }),
  },
  defineTextColumn('Contractor', 15, row => row.contractor ?? ''),
  defineTextColumn('Officers', 13, row => row.officerNames.join(', ')),
  defineAmountColumn('Original cost', figures => figures.originalCost),
  defineAmountColumn('Revised cost', figures => figures.revisedCost),
  defineDateColumn('Start', row => row.startDate),
  defineDateColumn('Original target', row => row.originalTargetDate),
  defineDateColumn('Extended target', row => row.extendedTargetDate),
  definePctColumn('Physical % last month', 'wholePct', figures => figures.physicalPctLastMonth),
  definePctColumn('Physical % this month', 'wholePct', figures => figures.physicalPctThisMonth),
  defineAmountColumn('Spent up to last March', figures => figures.spentUpToLastMarch),
  defineAmountColumn('Spent this year', figures => figures.spentThisYear),
  defineAmountColumn('Spent this month', figures => figures.spentThisMonth),
  defineAmountColumn('Spent in all', figures => figures.spentInAll),
  definePctColumn('Financial %', 'decimalPct', figures => figures.financialPct),
  {
    title: 'Status',
    width: 11,
    buildCell: row => ({ value: PROJECT_STATUS_LABELS[row.status], kind: 'centered' }),
  },
  defineTextColumn('Remarks', 30, row => row.remarks.join('\n')),
];
