import { sumBy } from 'es-toolkit';
import { COLORS } from '../reportStyle';
import type { Alignment, PdfDocument, TextStyle } from './elements';

/** Has Devanagari, Latin, and digits of equal width. */
const PRIMARY_FONT = {
  regular:
    require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'),
};
/** Has the symbols that `PRIMARY_FONT` lacks, such as Φ, ² and ½. */
const FALLBACK_FONT = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

/** Matches a run of Devanagari, a run of Latin, or one other character. */
const SCRIPT_RUN = /[\p{scx=Devanagari}\p{Join_Control}]+|[ -~À-ÿ₹·•–−‘’“”]+|(?<other>.)/gu;

/** The share of a width that lies to the left of the alignment point. */
export const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

interface FontRun {
  text: string;
  fontPath: string;
}

export interface TextLine extends TextStyle {
  text: string;
  alignment: Alignment;
  /** The point that `alignment` refers to. */
  x: number;
  baselineY: number;
}

/** PDFKit shapes a word by its first script, and has no font fallback of its own. */
function splitByScript(text: string, { isBold }: TextStyle): FontRun[] {
  return Array.from(text.matchAll(SCRIPT_RUN), match => {
    const font = match.groups?.other ? FALLBACK_FONT : PRIMARY_FONT;
    return { text: match[0], fontPath: isBold ? font.bold : font.regular };
  });
}

export function measureTextWidth(document: PdfDocument, text: string, style: TextStyle): number {
  return sumBy(splitByScript(text, style), run =>
    document.font(run.fontPath, style.fontSize).widthOfString(run.text),
  );
}

export function drawTextLine(document: PdfDocument, line: TextLine): void {
  const width = measureTextWidth(document, line.text, line);
  let x = line.x - width * ALIGNMENT_FRACTIONS[line.alignment];
  document.fillColor(line.color ?? COLORS.text);
  for (const run of splitByScript(line.text, line)) {
    document
      .font(run.fontPath, line.fontSize)
      .text(run.text, x, line.baselineY, { lineBreak: false, baseline: 'alphabetic' });
    x += document.widthOfString(run.text);
  }
}
