import type { SheetTable } from './header';
import type { AmountUnit, PercentageScale } from './importSettings';
import { inferPercentageScale } from './percentageCells';
import { getCell, listFilledTexts } from './sheet';
import { normalizeTitle } from './suggestColumns';

const LAKH_PATTERN = /\b(lakhs?|lacs?)\b|लाख|लक्ष/;
const CRORE_PATTERN = /\b(crores?|crs?)\b|कोटी|करोड/;
const RUPEES_PATTERN = /\b(rs|inr|rupees)\b|₹|रुपये/;
const UNSUPPORTED_UNIT_PATTERN = /\b(thousands?|millions?|000s?)\b|हजार/;
const UNIT_PATTERNS = [LAKH_PATTERN, CRORE_PATTERN, RUPEES_PATTERN, UNSUPPORTED_UNIT_PATTERN];

/** Returns null unless `text` names exactly one unit. `Rs. in lakh` names lakh. */
function findUnit(text: string): AmountUnit | null {
  if (
    UNSUPPORTED_UNIT_PATTERN.test(text) ||
    (LAKH_PATTERN.test(text) && CRORE_PATTERN.test(text))
  ) {
    return null;
  }
  if (LAKH_PATTERN.test(text)) {
    return 'lakh';
  }
  if (CRORE_PATTERN.test(text)) {
    return 'crore';
  }
  return RUPEES_PATTERN.test(text) ? 'rupees' : null;
}

/** Takes the unit from the column's title or, if that names none, from the rows above the header. */
export function suggestUnit(
  { titles, titleRows }: SheetTable,
  columnIndex: number,
): AmountUnit | null {
  const sheetTitle = titleRows.flatMap(listFilledTexts).join(' ');
  const textWithUnit = [titles[columnIndex] ?? '', sheetTitle]
    .map(normalizeTitle)
    .find(text => UNIT_PATTERNS.some(pattern => pattern.test(text)));
  return findUnit(textWithUnit ?? '');
}

export function suggestPercentageScale(
  { bodyRows }: SheetTable,
  columnIndex: number | undefined,
): PercentageScale {
  return inferPercentageScale(bodyRows.map(row => getCell(row, columnIndex)));
}
