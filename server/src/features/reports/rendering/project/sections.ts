import type { Alignment, Content, TableCell } from 'pdfmake/interfaces';
import { createGridLayout } from '../pdfDocument';
import { buildText } from '../pdfText';
import { COLORS } from '../reportStyle';

interface TableColumn {
  title: string;
  /** A share of the page's width, such as `20%`. Unlike `*`, a long word cannot widen it. */
  width: string;
  alignment?: Alignment;
}

interface TableSection {
  heading: string;
  columns: TableColumn[];
  rows: string[][];
  total?: { label: string; value: string };
}

export function buildHeading(heading: string): Content {
  return { text: heading, fontSize: 10.5, bold: true, margin: [0, 14, 0, 5] };
}

function buildSpanningCells(content: Content, colSpan: number): TableCell[] {
  return [{ stack: [content], colSpan }, ...Array.from({ length: colSpan - 1 }, () => ({}))];
}

/** The heading is a header row, so it stays with the table and repeats after a page break. */
export function buildTableSection({ heading, columns, rows, total }: TableSection): Content {
  const buildRow = (texts: string[], isBold = false): TableCell[] =>
    texts.map((text, index) =>
      buildText(text, { alignment: columns[index]?.alignment, bold: isBold }),
    );
  const body = [
    buildSpanningCells({ stack: [buildHeading(heading)], margin: [-5, -3] }, columns.length),
    buildRow(
      columns.map(column => column.title),
      true,
    ),
    ...rows.map(row => buildRow(row)),
  ];
  if (total) {
    const style = { bold: true, alignment: 'right' } as const;
    body.push([
      ...buildSpanningCells({ text: total.label, ...style }, columns.length - 1),
      { text: total.value, ...style },
    ]);
  }
  return {
    layout: {
      ...createGridLayout(5),
      hLineWidth: lineIndex => (lineIndex < 2 ? 0 : 0.4),
      vLineWidth: () => 0,
      fillColor: rowIndex => (rowIndex === 1 ? COLORS.headerFill : null),
    },
    table: {
      widths: columns.map(column => column.width),
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body,
    },
  };
}

export function buildEmptySection(heading: string, message: string): Content {
  return {
    stack: [buildHeading(heading), { text: message, color: COLORS.secondaryText }],
    unbreakable: true,
  };
}
