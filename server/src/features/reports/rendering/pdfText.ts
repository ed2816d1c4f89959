import type { ContentText, Style } from 'pdfmake/interfaces';

const LATIN_REGULAR = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const LATIN_BOLD = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const DEVANAGARI_REGULAR =
  require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
const DEVANAGARI_BOLD =
  require.resolve('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');

export const PDF_FONTS = {
  Latin: { normal: LATIN_REGULAR, bold: LATIN_BOLD },
  Devanagari: { normal: DEVANAGARI_REGULAR, bold: DEVANAGARI_BOLD },
};

const DEVANAGARI_RUN = /(\p{scx=Devanagari}[\p{scx=Devanagari}\p{Join_Control}]*)/u;

/** Every text that a user typed goes through here, because a PDF font has no fallback. */
export function buildText(text: string, style: Style = {}): ContentText {
  // `split` puts the captured runs at the odd indexes.
  const runs = text
    .replace(/(?!\n)\p{Control}/gu, ' ')
    .split(DEVANAGARI_RUN)
    .map((run, index) => (index % 2 === 1 ? { text: run, font: 'Devanagari' } : run));
  return { text: runs, ...style };
}
