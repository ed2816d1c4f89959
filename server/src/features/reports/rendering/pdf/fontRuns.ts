import type { Font } from 'fontkit';
import { FALLBACK_FONT, FONTS_BY_SCRIPT, PRIMARY_FONT, type FontFamily } from './fonts';
import { openHarfBuzzFont } from './harfBuzzFonts';

export interface FontRun {
  text: string;
  family: FontFamily;
  usesHarfBuzz: boolean;
}

interface FontRule extends Omit<FontRun, 'text'> {
  /** Sticky, so that it matches only at `lastIndex`. */
  pattern: RegExp;
}

function createScriptPattern(script: string): RegExp {
  return new RegExp(String.raw`\p{scx=${script}}[\p{scx=${script}}\p{Join_Control}]*`, 'uy');
}

/**
 * The first rule that matches at an index takes the run. A character that several scripts share,
 * such as the danda, continues the run before it.
 */
const FONT_RULES: FontRule[] = [
  { pattern: /[ -~À-ÿ₹·•–−‘’“”]+/uy, family: PRIMARY_FONT, usesHarfBuzz: false },
  { pattern: createScriptPattern('Devanagari'), family: PRIMARY_FONT, usesHarfBuzz: false },
  ...Object.entries(FONTS_BY_SCRIPT).map(([script, family]) => ({
    pattern: createScriptPattern(script),
    family,
    usesHarfBuzz: true,
  })),
];

function readRun(text: string, startIndex: number): FontRun {
  for (const { pattern, family, usesHarfBuzz } of FONT_RULES) {
    pattern.lastIndex = startIndex;
    const match = pattern.exec(text);
    if (match) {
      return { text: match[0], family, usesHarfBuzz };
    }
  }
  const [character = ''] = text.slice(startIndex);
  return { text: character, family: FALLBACK_FONT, usesHarfBuzz: false };
}

/** PDFKit shapes a word by its first script, and has no font fallback of its own. */
export function splitFontRuns(text: string): FontRun[] {
  const runs: FontRun[] = [];
  let index = 0;
  while (index < text.length) {
    const run = readRun(text, index);
    runs.push(run);
    index += run.text.length;
  }
  return runs;
}

/** Returns the argument for PDFKit's `font`. */
export function getFontSource({ family, usesHarfBuzz }: FontRun, isBold = false): string | Font {
  const filePath = isBold ? family.bold : family.regular;
  return usesHarfBuzz ? openHarfBuzzFont(filePath) : filePath;
}
