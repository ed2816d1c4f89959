import { noop } from 'es-toolkit';
import { COLORS, DEPARTMENT_NAME, SIGNATURE_LABELS } from '../reportStyle';
import type { Cell, Drawing, Paragraph, PdfElement, Row } from './elements';
import { drawTextLine } from './text';

const TILE_GAP = 5;
const SIGNATURE = { width: 140, lineY: 48, labelY: 60 };

export function buildSpacer(height: number): Drawing {
  return { height, drawContent: noop };
}

export function buildTextBlock(width: number, fontSize: number, paragraphs: Paragraph[]): Row {
  return { fontSize, cells: [{ width, paragraphs }] };
}

export function insertGaps(cells: Cell[], gapWidth: number): Cell[] {
  const gap: Cell = { width: gapWidth, paragraphs: [] };
  return cells.flatMap((cell, index) => (index === 0 ? [cell] : [gap, cell]));
}

export function buildLetterhead(width: number, title: string, details: string[]): PdfElement[] {
  const titleRow: Row = {
    fontSize: 8,
    cells: [
      { width: width / 2, paragraphs: [{ text: title, fontSize: 16, isBold: true }] },
      {
        width: width / 2,
        paragraphs: details.map(text => ({ text, color: COLORS.secondaryText })),
        alignment: 'right',
      },
    ],
  };
  return [
    buildTextBlock(width, 8.5, [
      { text: DEPARTMENT_NAME.toUpperCase(), isBold: true, color: COLORS.accent },
    ]),
    titleRow,
    { height: 16, drawContent: document => document.rect(0, 5, width, 1.25).fill(COLORS.accent) },
  ];
}

export function buildStatisticTiles(width: number, valuesByLabel: Record<string, string>): Row {
  const statistics = Object.entries(valuesByLabel);
  const tiles = statistics.map(([label, value]) => ({
    width: (width + TILE_GAP) / statistics.length - TILE_GAP,
    fillColor: COLORS.subtleFill,
    paragraphs: [
      { text: label, color: COLORS.secondaryText },
      { text: value, fontSize: 12, isBold: true },
    ],
  }));
  return { fontSize: 7, paddingX: 8, paddingY: 5.5, cells: insertGaps(tiles, TILE_GAP) };
}

export function buildSignatureLines(width: number): Drawing {
  return {
    height: SIGNATURE.labelY,
    drawContent: document =>
      SIGNATURE_LABELS.forEach((text, index) => {
        const x = (width * (index + 0.5)) / SIGNATURE_LABELS.length;
        document
          .rect(x - SIGNATURE.width / 2, SIGNATURE.lineY, SIGNATURE.width, 0.5)
          .fill(COLORS.text);
        drawTextLine(document, {
          text,
          x,
          baselineY: SIGNATURE.labelY,
          alignment: 'center',
          fontSize: 8,
        });
      }),
  };
}
