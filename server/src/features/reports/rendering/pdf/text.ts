import { sumBy } from 'es-toolkit';
import { COLORS } from '../reportStyle';
import type { Alignment, PdfDocument, TextDirection, TextStyle } from './elements';
import { getFontSource, splitFontRuns, type FontRun } from './fontRuns';
import { listVisualSegments } from './textDirection';

/** The share of a width that lies to the left of the alignment point. */
export const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

interface TextLine extends TextStyle {
  text: string;
  /** That of the line's paragraph. The default is `ltr`. */
  direction?: TextDirection;
  alignment: Alignment;
  /** The point that `alignment` refers to. */
  x: number;
  baselineY: number;
}

function selectFont(document: PdfDocument, run: FontRun, style: TextStyle): PdfDocument {
  return document.font(getFontSource(run, style.isBold), style.fontSize);
}

function measureRuns(document: PdfDocument, runs: FontRun[], style: TextStyle): number {
  return sumBy(runs, run => selectFont(document, run, style).widthOfString(run.text));
}

export function measureTextWidth(document: PdfDocument, text: string, style: TextStyle): number {
  return measureRuns(document, splitFontRuns(text), style);
}

export function drawTextLine(document: PdfDocument, line: TextLine): void {
  const runs = listVisualSegments(line.text, line.direction ?? 'ltr').flatMap(splitFontRuns);
  let x = line.x - measureRuns(document, runs, line) * ALIGNMENT_FRACTIONS[line.alignment];
  document.fillColor(line.color ?? COLORS.text);
  for (const run of runs) {
    selectFont(document, run, line);
    document.text(run.text, x, line.baselineY, { lineBreak: false, baseline: 'alphabetic' });
    x += document.widthOfString(run.text);
  }
}
