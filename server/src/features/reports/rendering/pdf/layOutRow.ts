import { range, sumBy } from 'es-toolkit';
import { COLORS } from '../reportStyle';
import type { Cell, Drawing, PdfDocument, Row, TextDirection, TextStyle } from './elements';
import { ALIGNMENT_FRACTIONS, drawTextLine, measureTextWidth } from './text';
import { getTextDirection } from './textDirection';
import { wrapText } from './wrapText';

const LINE_HEIGHT_RATIO = 1.3;
const BORDER_WIDTH = 0.4;
/** This many lines fit on a page under its header, at each font size that the reports use. */
const MAX_LINES_PER_DRAWING = 40;

interface WrappedLine {
  text: string;
  direction: TextDirection;
  style: TextStyle;
}

interface WrappedCell {
  cell: Cell;
  lines: WrappedLine[];
}

function getLineHeight(line: WrappedLine): number {
  return line.style.fontSize * LINE_HEIGHT_RATIO;
}

function wrapCell(document: PdfDocument, row: Row, cell: Cell): WrappedCell {
  const maxWidth = cell.width - 2 * (row.paddingX ?? 0);
  const lines = cell.paragraphs.flatMap(paragraph => {
    const { fontSize = row.fontSize, isBold = row.isBold, color = row.color } = paragraph;
    const style = { fontSize, isBold, color };
    const measureWidth = (text: string): number => measureTextWidth(document, text, style);
    const direction = getTextDirection(paragraph.text);
    return wrapText(paragraph.text, maxWidth, measureWidth).map(text => ({
      text,
      direction,
      style,
    }));
  });
  return { cell, lines };
}

function drawCellText(
  document: PdfDocument,
  row: Row,
  { cell, lines }: WrappedCell,
  left: number,
): void {
  const { paddingX = 0, paddingY = 0 } = row;
  const { width, alignment = 'left' } = cell;
  const x = left + paddingX + (width - 2 * paddingX) * ALIGNMENT_FRACTIONS[alignment];
  let top = paddingY;
  for (const line of lines) {
    const { text, direction, style } = line;
    const baselineY = top + style.fontSize;
    drawTextLine(document, { text, direction, alignment, x, baselineY, ...style });
    top += getLineHeight(line);
  }
}

function drawCells(document: PdfDocument, row: Row, cells: WrappedCell[], height: number): void {
  let left = 0;
  document.lineWidth(BORDER_WIDTH).strokeColor(COLORS.border);
  for (const wrappedCell of cells) {
    const { width, fillColor = row.fillColor } = wrappedCell.cell;
    if (fillColor) {
      document.fillColor(fillColor).rect(left, 0, width, height).fill();
    }
    if (row.hasBorders) {
      document.rect(left, 0, width, height).stroke();
    }
    drawCellText(document, row, wrappedCell, left);
    left += width;
  }
}

/** Wraps the text of each cell. A row that could be taller than a page gives several drawings. */
export function layOutRow(document: PdfDocument, row: Row): Drawing[] {
  const wrappedCells = row.cells.map(cell => wrapCell(document, row, cell));
  const lineCount = Math.max(1, ...wrappedCells.map(({ lines }) => lines.length));
  return range(0, lineCount, MAX_LINES_PER_DRAWING).map(startIndex => {
    const cells = wrappedCells.map(({ cell, lines }) => ({
      cell,
      lines: lines.slice(startIndex, startIndex + MAX_LINES_PER_DRAWING),
    }));
    const textHeight = Math.max(...cells.map(({ lines }) => sumBy(lines, getLineHeight)));
    const height = textHeight + 2 * (row.paddingY ?? 0);
    return { height, drawContent: () => drawCells(document, row, cells, height) };
  });
}
