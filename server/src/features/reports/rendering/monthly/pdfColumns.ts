import {
  formatDate,
  formatFinancialPct,
  formatLakh,
  PROJECT_STATUS_LABELS,
  type Amount,
  type ReportFigures,
  type ReportRow,
} from '@kosmark/domain';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { buildText } from '../pdfText';
import { COLORS } from '../reportStyle';

// A4 is too narrow for 19 columns, so related texts and the three dates share a cell.
export const COLUMN_WIDTHS = [18, 131, 72, 45, 45, 43, 21, 21, 45, 45, 40, 45, 29, 107];

const SPANNED_CELL: TableCell = {};

export function buildHeaderRows(): TableCell[][] {
  const buildHeader = (text: string, span: { rowSpan?: number; colSpan?: number }): TableCell => ({
    text,
    ...span,
    bold: true,
    alignment: 'center',
    fillColor: COLORS.headerFill,
  });
  const headers: [title: string, ...subtitles: string[]][] = [
    ['Sr. no.'],
    ['Code and name of work'],
    ['Contractor and officers'],
    ['Sanctioned cost (₹ lakh)', 'Original', 'Revised'],
    ['Start\nTarget\nExtended'],
    ['Physical', 'Last month', 'This month'],
    ['Spent (₹ lakh)', 'Up to last March', 'This year', 'This month', 'In all'],
    ['Financial'],
    ['Status and remarks'],
  ];
  return [
    headers.flatMap(([title, ...subtitles]) =>
      subtitles.length > 0
        ? spanColumns(buildHeader(title, { colSpan: subtitles.length }), subtitles.length)
        : [buildHeader(title, { rowSpan: 2 })],
    ),
    headers.flatMap(([, ...subtitles]) =>
      subtitles.length > 0 ? subtitles.map(subtitle => buildHeader(subtitle, {})) : [SPANNED_CELL],
    ),
  ];
}

/** pdfmake requires a placeholder for each column that `cell` covers. */
function spanColumns(cell: TableCell, columnCount: number): TableCell[] {
  return [cell, ...Array<TableCell>(columnCount - 1).fill(SPANNED_CELL)];
}

function listFigureTexts(figures: ReportFigures): { costs: string[]; progress: string[] } {
  const formatAmounts = (...amounts: Amount[]): string[] => amounts.map(formatLakh);
  const { spentUpToLastMarch, spentThisYear, spentThisMonth, spentInAll } = figures;
  return {
    costs: formatAmounts(figures.originalCost, figures.revisedCost),
    progress: [
      `${figures.physicalPctLastMonth}%`,
      `${figures.physicalPctThisMonth}%`,
      ...formatAmounts(spentUpToLastMarch, spentThisYear, spentThisMonth, spentInAll),
      formatFinancialPct(figures.financialPct),
    ],
  };
}

function buildDateLines({ startDate, originalTargetDate, extendedTargetDate }: ReportRow): Content {
  return {
    stack: [
      { text: formatDate(startDate), color: COLORS.secondaryText },
      formatDate(originalTargetDate),
      ...(extendedTargetDate ? [{ text: formatDate(extendedTargetDate), bold: true }] : []),
    ],
    alignment: 'right',
  };
}

export function buildSchemeRow(scheme: string): TableCell[] {
  const style = { bold: true, fontSize: 7.5, color: COLORS.accent, fillColor: COLORS.accentFill };
  const colSpan = COLUMN_WIDTHS.length;
  return spanColumns({ ...buildText(scheme, style), colSpan }, colSpan);
}

export function buildProjectRow(row: ReportRow): TableCell[] {
  const { costs, progress } = listFigureTexts(row);
  const buildFigure = (text: string): TableCell => ({ text, alignment: 'right' });
  const statusColor = row.status === 'stalled' ? COLORS.danger : COLORS.text;
  return [
    buildFigure(String(row.serial)),
    [buildText(row.code, { bold: true }), buildText(row.name)],
    [
      buildText(row.contractor ?? '–'),
      buildText(row.officerNames.join(', '), { color: COLORS.secondaryText }),
    ],
    ...costs.map(buildFigure),
    buildDateLines(row),
    ...progress.map(buildFigure),
    [
      { text: PROJECT_STATUS_LABELS[row.status], bold: true, color: statusColor },
      ...row.remarks.map(remark => buildText(remark, { marginTop: 1.5 })),
    ],
  ];
}

export function buildTotalRow(
  label: string,
  figures: ReportFigures,
  fillColor: string,
): TableCell[] {
  const { costs, progress } = listFigureTexts(figures);
  const style = { bold: true, alignment: 'right', fillColor } as const;
  return [
    ...spanColumns({ text: label, colSpan: 3, ...style }, 3),
    ...[...costs, '', ...progress, ''].map(text => ({ text, ...style })),
  ];
}
