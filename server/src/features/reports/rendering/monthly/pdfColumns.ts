import {
  formatDate,
  formatFinancialPct,
  formatLakh,
  PROJECT_STATUS_LABELS,
  type ReportFigures,
  type ReportRow,
} from '@kosmark/domain';
import type { Alignment, Paragraph } from '../pdf/elements';
import { COLORS } from '../reportStyle';

interface PdfColumn {
  title: string;
  width: number;
  alignment?: Alignment;
  listParagraphs: (row: ReportRow) => Paragraph[];
  formatTotal?: (figures: ReportFigures, label: string) => string;
}

function defineFigureColumn(
  title: string,
  width: number,
  formatFigure: (figures: ReportFigures) => string,
): PdfColumn {
  return {
    title,
    width,
    alignment: 'right',
    listParagraphs: row => [{ text: formatFigure(row) }],
    formatTotal: formatFigure,
  };
}

const WORK_COLUMNS: PdfColumn[] = [
  {
    title: 'Sr. no.',
    width: 27,
    alignment: 'center',
    listParagraphs: row => [{ text: String(row.serial) }],
  },
  {
    title: 'Code and name',
    width: 133,
    listParagraphs: row => [{ text: row.code, isBold: true }, { text: row.name }],
    formatTotal: (_figures, label) => label,
  },
  {
    title: 'Contractor and officers',
    width: 76,
    listParagraphs: row => [
      { text: row.contractor ?? '–' },
      { text: row.officerNames.join(', '), color: COLORS.secondaryText },
    ],
  },
];

const DATES_COLUMN: PdfColumn = {
  title: 'Start, target, extended',
  width: 50,
  alignment: 'right',
  listParagraphs: ({ startDate, originalTargetDate, extendedTargetDate }) => [
    { text: formatDate(startDate), color: COLORS.secondaryText },
    { text: formatDate(originalTargetDate) },
    { text: extendedTargetDate ? formatDate(extendedTargetDate) : '', isBold: true },
  ],
};

const STATUS_COLUMN: PdfColumn = {
  title: 'Status and remarks',
  width: 108,
  listParagraphs: ({ status, remarks }) => [
    {
      text: PROJECT_STATUS_LABELS[status],
      isBold: true,
      color: status === 'stalled' ? COLORS.danger : COLORS.text,
    },
    ...remarks.map(remark => ({ text: `• ${remark}` })),
  ],
};

/** A4 is too narrow for the workbook's 19 columns, so related texts and the dates share a cell. */
export const PDF_COLUMN_GROUPS: { title: string; columns: PdfColumn[] }[] = [
  { title: 'Work', columns: WORK_COLUMNS },
  {
    title: 'Sanctioned cost (₹ lakh)',
    columns: [
      defineFigureColumn('Original', 52, figures => formatLakh(figures.originalCost)),
      defineFigureColumn('Revised', 52, figures => formatLakh(figures.revisedCost)),
    ],
  },
  { title: 'Dates', columns: [DATES_COLUMN] },
  {
    title: 'Physical',
    columns: [
      defineFigureColumn('Last month', 28, figures => `${figures.physicalPctLastMonth}%`),
      defineFigureColumn('This month', 28, figures => `${figures.physicalPctThisMonth}%`),
    ],
  },
  {
    title: 'Spent (₹ lakh)',
    columns: [
      defineFigureColumn('Up to last March', 52, figures => formatLakh(figures.spentUpToLastMarch)),
      defineFigureColumn('This year', 52, figures => formatLakh(figures.spentThisYear)),
      defineFigureColumn('This month', 48, figures => formatLakh(figures.spentThisMonth)),
      defineFigureColumn('In all', 52, figures => formatLakh(figures.spentInAll)),
      defineFigureColumn('Financial %', 36, figures => formatFinancialPct(figures.financialPct)),
    ],
  },
  { title: 'Position', columns: [STATUS_COLUMN] },
];
