import {
  formatMonth,
  type MonthlyReport,
  type ReportFigures,
  type ReportRow,
  type SchemeGroup,
} from '@kosmark/domain';
import { sumBy, zipWith } from 'es-toolkit';
import writeExcelFile, { type CellObject, type Row } from 'write-excel-file/node';
import type { ReportOrigin } from '../../application/ReportTask';
import { COLORS, DEPARTMENT_NAME, formatOrigin, SIGNATURE_LABELS } from '../reportStyle';
import { createPrintSetup } from './createPrintSetup';
import {
  formatTitle,
  formatWorkCount,
  listNotes,
  listSubtitles,
  NO_WORKS_MESSAGE,
} from './monthlyWording';
import { buildTextCell, WORKBOOK_COLUMNS } from './workbookColumns';

const GRID_STYLE = {
  borderStyle: 'thin',
  borderColor: COLORS.border,
  alignVertical: 'top',
} as const;
const BOLD_STYLE = { fontWeight: 'bold' } as const;
const COLUMNS_PER_SIGNATURE = 7;

// In points. The maximum is Excel's.
const LINE_HEIGHT = 13;
const ROW_PADDING = 5;
const MAX_ROW_HEIGHT = 409;

function buildNoteRow(note: string): Row {
  return [{ ...buildTextCell(note), textColor: COLORS.secondaryText }];
}

function buildTitleRows({ period }: MonthlyReport, origin: ReportOrigin): Row[] {
  return [
    [{ value: DEPARTMENT_NAME, ...BOLD_STYLE, fontSize: 12, height: 18, textColor: COLORS.accent }],
    [{ value: formatTitle(period), ...BOLD_STYLE, fontSize: 18, height: 26 }],
    buildNoteRow(listSubtitles(period, origin).join(' · ')),
    [],
  ];
}

function buildHeaderRow(): Row {
  return WORKBOOK_COLUMNS.map(({ title }) => ({
    value: title,
    ...GRID_STYLE,
    ...BOLD_STYLE,
    align: 'center',
    alignVertical: 'center',
    wrap: true,
    height: 3 * LINE_HEIGHT + ROW_PADDING,
    backgroundColor: COLORS.headerFill,
  }));
}

// The name overflows into the empty cells beside it; merged cells would prevent sorting.
function buildSchemeRow(scheme: string): Row {
  return WORKBOOK_COLUMNS.map((_column, index) => ({
    ...(index === 0 && buildTextCell(scheme)),
    ...BOLD_STYLE,
    textColor: COLORS.accent,
    backgroundColor: COLORS.accentFill,
    alignVertical: 'center',
    height: 20,
  }));
}

function estimateLineCount({ value }: CellObject, columnWidth: number): number {
  return typeof value === 'string'
    ? sumBy(value.split('\n'), paragraph => Math.ceil(paragraph.length / columnWidth))
    : 1;
}

// The height is explicit, because some viewers do not fit a row to its wrapped text.
function buildProjectRow(row: ReportRow): Row {
  const cells = WORKBOOK_COLUMNS.map(column => column.buildCell(row));
  const lineCounts = zipWith(cells, WORKBOOK_COLUMNS, (cell, { width }) =>
    estimateLineCount(cell, width),
  );
  const height = Math.min(Math.max(...lineCounts) * LINE_HEIGHT + ROW_PADDING, MAX_ROW_HEIGHT);
  return cells.map(cell => ({ height, ...GRID_STYLE, ...cell }));
}

function buildTotalRow(label: string, figures: ReportFigures, backgroundColor: string): Row {
  return WORKBOOK_COLUMNS.map(column => ({
    ...column.buildTotalCell?.(figures, label),
    ...GRID_STYLE,
    ...BOLD_STYLE,
    height: LINE_HEIGHT + ROW_PADDING,
    backgroundColor,
  }));
}

function buildGroupRows({ scheme, rows, subtotal }: SchemeGroup): Row[] {
  return [
    buildSchemeRow(scheme),
    ...rows.map(buildProjectRow),
    buildTotalRow(`Subtotal, ${formatWorkCount(rows.length)}`, subtotal, COLORS.subtleFill),
  ];
}

function buildSignatureRow(): Row {
  const gap = Array<null>(COLUMNS_PER_SIGNATURE).fill(null);
  const cells = SIGNATURE_LABELS.flatMap(label => [
    { value: label, ...BOLD_STYLE, height: 70 },
    ...gap,
  ]);
  return [null, null, ...cells].slice(0, WORKBOOK_COLUMNS.length);
}

function buildBodyRows({ period, groups, projectCount, total }: MonthlyReport): Row[] {
  if (projectCount === 0) {
    return [buildNoteRow(NO_WORKS_MESSAGE)];
  }
  return [
    ...groups.flatMap(buildGroupRows),
    buildTotalRow(`Grand total, ${formatWorkCount(projectCount)}`, total, COLORS.headerFill),
    [],
    ...listNotes(period).map(buildNoteRow),
    buildSignatureRow(),
  ];
}

export function renderMonthlyWorkbook(
  report: MonthlyReport,
  origin: ReportOrigin,
): Promise<Buffer> {
  const sheetName = formatMonth(report.period.month);
  const headingRows = [...buildTitleRows(report, origin), buildHeaderRow()];
  return writeExcelFile(
    [...headingRows, ...buildBodyRows(report), [], buildNoteRow(formatOrigin(origin))],
    {
      sheet: sheetName,
      columns: WORKBOOK_COLUMNS.map(({ width }) => ({ width })),
      orientation: 'landscape',
      showGridLines: false,
      stickyRowsCount: headingRows.length,
    },
    {
      fontFamily: 'Calibri',
      fontSize: 10,
      features: [createPrintSetup(sheetName, headingRows.length)],
    },
  ).toBuffer();
}
