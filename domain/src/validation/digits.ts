const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function convertDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, digit => String(DEVANAGARI_DIGITS.indexOf(digit)));
}
