import { zipWith } from 'es-toolkit';
import { buildSpacer, buildTextBlock } from '../pdf/commonElements';
import type { Alignment, PdfElement, Row, Section } from '../pdf/elements';
import { PAGE_FORMATS } from '../pdf/renderPdf';
import { COLORS } from '../reportStyle';

export const CONTENT_WIDTH = PAGE_FORMATS.portrait.contentWidth;
export const FONT_SIZE = 8.5;
export const TABLE_STYLE = { fontSize: FONT_SIZE, paddingX: 5, paddingY: 3, hasBorders: true };

interface TableColumn {
  title: string;
  /** A percentage of `CONTENT_WIDTH`. */
  widthPct: number;
  alignment?: Alignment;
}

interface Table {
  heading: string;
  columns: TableColumn[];
  rows: string[][];
  totalRow?: string[];
}

export function buildHeading(text: string): PdfElement[] {
  return [
    buildSpacer(13),
    buildTextBlock(CONTENT_WIDTH, 10.5, [{ text, isBold: true }]),
    buildSpacer(4),
  ];
}

/** A table without rows is omitted, with its heading. */
export function buildTableSection({ heading, columns, rows, totalRow }: Table): Section {
  if (rows.length === 0) {
    return { groups: [] };
  }
  const buildRow = (texts: string[]): Row => ({
    ...TABLE_STYLE,
    cells: zipWith(columns, texts, ({ widthPct, alignment }, text) => ({
      width: (CONTENT_WIDTH * widthPct) / 100,
      alignment,
      paragraphs: [{ text }],
    })),
  });
  const titleRow = buildRow(columns.map(column => column.title));
  const groups = rows.map(row => [buildRow(row)]);
  if (totalRow) {
    groups.at(-1)?.push({ ...buildRow(totalRow), isBold: true, fillColor: COLORS.subtleFill });
  }
  return {
    header: [...buildHeading(heading), { ...titleRow, isBold: true, fillColor: COLORS.headerFill }],
    groups,
  };
}

export function buildEmptySection(heading: string, message: string): Section {
  const paragraph = { text: message, color: COLORS.secondaryText };
  return {
    header: buildHeading(heading),
    groups: [[buildTextBlock(CONTENT_WIDTH, FONT_SIZE, [paragraph])]],
  };
}
