import type { MonthlyReport, ReportFigures, ReportRow, SchemeGroup } from '@kosmark/domain';
import { sumBy, zip } from 'es-toolkit';
import type { Format } from 'wasm-xlsxwriter';
import type { ReportOrigin } from '../../application/ReportTask';
import { DEPARTMENT_NAME, formatOrigin, SIGNATURE_LABELS } from '../reportStyle';
import {
  formatGrandTotalLabel,
  formatSubtotalLabel,
  formatTitle,
  listNotes,
  listSubtitles,
  NO_WORKS_MESSAGE,
} from './monthlyWording';
import { WORKBOOK_COLUMNS, type TableCell } from './workbookColumns';
import { FORMATS, type TableFormats } from './workbookFormats';

const SIGNATURE_COLUMN_INDEXES = [2, 10, 18];

// In points. The maximum is Excel's.
const LINE_HEIGHT = 13;
const ROW_PADDING = 5;
const MAX_ROW_HEIGHT = 409;

export interface WorkbookRow {
  height: number;
  cells: { value: TableCell['value']; format: Format }[];
}

function buildUniformRow(
  values: TableCell['value'][],
  format: Format,
  height = LINE_HEIGHT,
): WorkbookRow {
  return { height, cells: values.map(value => ({ value, format })) };
}

function buildNoteRow(note?: string): WorkbookRow {
  return buildUniformRow([note], FORMATS.note);
}

function estimateLineCount({ value }: TableCell, columnIndex: number): number {
  const width = WORKBOOK_COLUMNS[columnIndex]?.width ?? Infinity;
  return typeof value === 'string'
    ? sumBy(value.split('\n'), paragraph => Math.ceil(paragraph.length / width))
    : 1;
}

// The height is explicit, because some viewers do not fit a row to its wrapped text.
function buildTableRow(cells: TableCell[], formats: TableFormats): WorkbookRow {
  const lineCount = Math.max(...cells.map(estimateLineCount));
  return {
    height: Math.min(lineCount * LINE_HEIGHT + ROW_PADDING, MAX_ROW_HEIGHT),
    cells: cells.map(({ value, kind }) => ({ value, format: formats[kind] })),
  };
}

function buildProjectRow(row: ReportRow): WorkbookRow {
  const cells = WORKBOOK_COLUMNS.map(column => column.buildCell(row));
  return buildTableRow(cells, FORMATS.project);
}

function buildTotalRow(label: string, figures: ReportFigures, formats: TableFormats): WorkbookRow {
  const cells = WORKBOOK_COLUMNS.map(
    (column): TableCell => column.buildTotalCell?.(figures, label) ?? { kind: 'text' },
  );
  return buildTableRow(cells, formats);
}

function buildGroupRows({ scheme, rows, subtotal }: SchemeGroup): WorkbookRow[] {
  // The name overflows into the empty cells beside it; merged cells would prevent sorting.
  const schemeValues = WORKBOOK_COLUMNS.map((_column, index) => (index === 0 ? scheme : undefined));
  return [
    buildUniformRow(schemeValues, FORMATS.scheme, 20),
    ...rows.map(buildProjectRow),
    buildTotalRow(formatSubtotalLabel(rows.length), subtotal, FORMATS.subtotal),
  ];
}

function buildSignatureRow(): WorkbookRow {
  const labelsByColumn = new Map(zip(SIGNATURE_COLUMN_INDEXES, SIGNATURE_LABELS));
  const values = WORKBOOK_COLUMNS.map((_column, columnIndex) => labelsByColumn.get(columnIndex));
  return buildUniformRow(values, FORMATS.signature, 70);
}

/** The last row holds the column titles. */
export function buildHeadingRows({ period }: MonthlyReport, origin: ReportOrigin): WorkbookRow[] {
  const columnTitles = WORKBOOK_COLUMNS.map(column => column.title);
  return [
    buildUniformRow([DEPARTMENT_NAME], FORMATS.department, 18),
    buildUniformRow([formatTitle(period)], FORMATS.title, 26),
    buildNoteRow(listSubtitles(period, origin).join(' · ')),
    buildNoteRow(),
    buildUniformRow(columnTitles, FORMATS.header, 3 * LINE_HEIGHT + ROW_PADDING),
  ];
}

export function buildBodyRows(
  { period, groups, projectCount, total }: MonthlyReport,
  origin: ReportOrigin,
): WorkbookRow[] {
  const originRows = [buildNoteRow(), buildNoteRow(formatOrigin(origin))];
  if (projectCount === 0) {
    return [buildNoteRow(NO_WORKS_MESSAGE), ...originRows];
  }
  return [
    ...groups.flatMap(buildGroupRows),
    buildTotalRow(formatGrandTotalLabel(projectCount), total, FORMATS.total),
    buildNoteRow(),
    ...listNotes(period).map(buildNoteRow),
    buildSignatureRow(),
    ...originRows,
  ];
}
