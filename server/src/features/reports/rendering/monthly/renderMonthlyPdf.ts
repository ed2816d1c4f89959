import {
  formatFinancialPct,
  formatLakh,
  type MonthlyReport,
  type SchemeGroup,
} from '@kosmark/domain';
import type { Content, TableCell } from 'pdfmake/interfaces';
import type { ReportOrigin } from '../../application/ReportTask';
import {
  buildLetterhead,
  buildSignatureLines,
  buildStatisticTiles,
  createGridLayout,
  renderPdf,
} from '../pdfDocument';
import { COLORS } from '../reportStyle';
import {
  formatTitle,
  formatWorkCount,
  listNotes,
  listSubtitles,
  NO_WORKS_MESSAGE,
} from './monthlyWording';
import {
  buildHeaderRows,
  buildProjectRow,
  buildSchemeRow,
  buildTotalRow,
  COLUMN_WIDTHS,
} from './pdfColumns';

const CELL_PADDING = 2.9;

function buildOverview({ projectCount, total }: MonthlyReport): Content {
  return buildStatisticTiles([
    { label: 'Works', value: String(projectCount) },
    { label: 'Sanctioned (₹ lakh)', value: formatLakh(total.revisedCost) },
    { label: 'Spent this month', value: formatLakh(total.spentThisMonth) },
    { label: 'Spent this year', value: formatLakh(total.spentThisYear) },
    { label: 'Spent in all', value: formatLakh(total.spentInAll) },
    { label: 'Physical progress', value: `${total.physicalPctThisMonth}%` },
    { label: 'Financial progress', value: formatFinancialPct(total.financialPct) },
  ]);
}

/** Each scheme has its own table, so its name repeats with the column titles on every page. */
function buildSchemeTable(group: SchemeGroup, closingRows: TableCell[][]): Content {
  const { scheme, rows, subtotal } = group;
  const headerRows = [buildSchemeRow(scheme), ...buildHeaderRows()];
  return {
    layout: createGridLayout(CELL_PADDING),
    table: {
      widths: COLUMN_WIDTHS,
      headerRows: headerRows.length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        ...headerRows,
        ...rows.map(buildProjectRow),
        buildTotalRow(`Subtotal, ${formatWorkCount(rows.length)}`, subtotal, COLORS.subtleFill),
        ...closingRows,
      ],
    },
    marginBottom: 10,
  };
}

function buildTables({ groups, projectCount, total }: MonthlyReport): Content {
  const totalRow = buildTotalRow(
    `Grand total, ${formatWorkCount(projectCount)}`,
    total,
    COLORS.headerFill,
  );
  return groups.map(group => buildSchemeTable(group, group === groups.at(-1) ? [totalRow] : []));
}

function buildBody(report: MonthlyReport): Content[] {
  if (report.projectCount === 0) {
    return [{ text: NO_WORKS_MESSAGE, fontSize: 11, alignment: 'center', marginTop: 80 }];
  }
  const notes = { ol: listNotes(report.period), color: COLORS.secondaryText };
  return [
    buildOverview(report),
    buildTables(report),
    { stack: [notes, buildSignatureLines()], unbreakable: true },
  ];
}

export function renderMonthlyPdf(report: MonthlyReport, origin: ReportOrigin): Promise<Buffer> {
  const title = formatTitle(report.period);
  return renderPdf({
    title,
    origin,
    orientation: 'landscape',
    margin: 24,
    fontSize: 6.5,
    content: [buildLetterhead(title, listSubtitles(report.period, origin)), ...buildBody(report)],
  });
}
