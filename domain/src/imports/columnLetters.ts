const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** 0 gives `A`, and 26 gives `AA`. */
export function formatColumnLetters(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}

/** `A` gives 0, and `AA` gives 26. */
export function parseColumnLetters(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * LETTERS.length + LETTERS.indexOf(letter) + 1;
  }
  return columnNumber - 1;
}
