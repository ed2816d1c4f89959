import { formatMonth, type MonthlyReport } from '@kosmark/domain';
import { Workbook, type Worksheet } from 'wasm-xlsxwriter';
import type { ReportOrigin } from '../../application/ReportTask';
import { WORKBOOK_COLUMNS } from './workbookColumns';
import { buildBodyRows, buildHeadingRows, type WorkbookRow } from './workbookRows';

const A4_PAPER_CODE = 9;
/** Left, right, top, bottom, header and footer. */
const MARGINS_IN_INCHES = [0.3, 0.3, 0.4, 0.6, 0.2, 0.3] as const;

function configurePrinting(sheet: Worksheet, headerRowIndex: number): void {
  sheet
    .setLandscape()
    .setPaperSize(A4_PAPER_CODE)
    .setMargins(...MARGINS_IN_INCHES)
    .setPrintFitToPages(1, 0)
    .setRepeatRows(headerRowIndex, headerRowIndex)
    .setFooter('&RPage &P of &N');
}

function writeRow(sheet: Worksheet, { height, cells }: WorkbookRow, rowIndex: number): void {
  sheet.setRowHeight(rowIndex, height);
  cells.forEach(({ value, format }, columnIndex) =>
    sheet.writeWithFormat(rowIndex, columnIndex, value, format),
  );
}

export function renderMonthlyWorkbook(report: MonthlyReport, origin: ReportOrigin): Uint8Array {
  const headingRows = buildHeadingRows(report, origin);
  const workbook = new Workbook();
  const sheet = workbook
    .addWorksheet()
    .setName(formatMonth(report.period.month))
    .setScreenGridlines(false)
    .setFreezePanes(headingRows.length, 0);
  configurePrinting(sheet, headingRows.length - 1);
  WORKBOOK_COLUMNS.forEach(({ width }, columnIndex) => sheet.setColumnWidth(columnIndex, width));
  [...headingRows, ...buildBodyRows(report, origin)].forEach((row, rowIndex) =>
    writeRow(sheet, row, rowIndex),
  );
  return workbook.saveToBufferSync();
}
