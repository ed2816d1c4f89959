const AFTER_WORD_SEPARATOR = /(?<=[ /–-])/;
const GRAPHEME_SEGMENTER = new Intl.Segmenter();

type TextMeasurer = (text: string) => number;

function splitGraphemes(word: string): string[] {
  return Array.from(GRAPHEME_SEGMENTER.segment(word), ({ segment }) => segment);
}

function wrapLine(line: string, maxWidth: number, measureWidth: TextMeasurer): string[] {
  if (measureWidth(line) <= maxWidth) {
    return [line];
  }
  const words = line
    .split(AFTER_WORD_SEPARATOR)
    .flatMap(word => (measureWidth(word.trimEnd()) > maxWidth ? splitGraphemes(word) : word));
  const fullLines: string[] = [];
  let currentLine = '';
  let currentWidth = 0;
  for (const word of words) {
    if (currentLine && currentWidth + measureWidth(word.trimEnd()) > maxWidth) {
      fullLines.push(currentLine.trimEnd());
      currentLine = '';
      currentWidth = 0;
    }
    currentLine += word;
    currentWidth += measureWidth(word);
  }
  return [...fullLines, currentLine];
}

/** Keeps line breaks, drops blank lines, and collapses other whitespace and control characters. */
export function wrapText(text: string, maxWidth: number, measureWidth: TextMeasurer): string[] {
  return text
    .split('\n')
    .map(line => line.replace(/[\s\p{Control}]+/gu, ' ').trim())
    .filter(line => line !== '')
    .flatMap(line => wrapLine(line, maxWidth, measureWidth));
}
