import type { ReportFigures, ReportRow } from '@kosmark/domain';
import { sumBy } from 'es-toolkit';
import type { Cell, Row } from '../pdf/elements';
import { COLORS } from '../reportStyle';
import { PDF_COLUMN_GROUPS } from './pdfColumns';

const COLUMNS = PDF_COLUMN_GROUPS.flatMap(group => group.columns);
const TABLE_STYLE = { fontSize: 6.5, paddingX: 3, paddingY: 2.5, hasBorders: true };

function buildHeaderRow(headers: { title: string; width: number }[]): Row {
  const cells = headers.map(({ title, width }): Cell => ({
    width,
    paragraphs: [{ text: title }],
    alignment: 'center',
  }));
  return { ...TABLE_STYLE, cells, isBold: true, fillColor: COLORS.headerFill };
}

export function buildHeaderRows(): Row[] {
  const groupHeaders = PDF_COLUMN_GROUPS.map(({ title, columns }) => ({
    title,
    width: sumBy(columns, column => column.width),
  }));
  return [buildHeaderRow(groupHeaders), buildHeaderRow(COLUMNS)];
}

export function buildProjectRow(row: ReportRow): Row {
  const cells = COLUMNS.map(({ width, alignment, listParagraphs }) => ({
    width,
    alignment,
    paragraphs: listParagraphs(row),
  }));
  return { ...TABLE_STYLE, cells };
}

export function buildTotalRow(label: string, figures: ReportFigures, fillColor: string): Row {
  const cells = COLUMNS.map(({ width, alignment, formatTotal }) => ({
    width,
    alignment,
    paragraphs: formatTotal ? [{ text: formatTotal(figures, label) }] : [],
  }));
  return { ...TABLE_STYLE, cells, isBold: true, fillColor };
}
