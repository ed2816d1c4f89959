import type { Table } from './header';
import type { AmountUnit, PercentageScale } from './importSettings';
import { inferPercentageScale } from './percentageCells';
import { getCell, listFilledTexts } from './sheet';
import { normalizeTitle } from './suggestColumns';

const LAKH = /\b(lakhs?|lacs?)\b|लाख|लक्ष/;
const CRORE = /\b(crores?|crs?)\b|कोटी|करोड/;
const RUPEES = /\b(rs|inr|rupees)\b|₹|रुपये/;
const UNSUPPORTED_UNIT = /\b(thousands?|millions?|000s?)\b|हजार/;

/** Returns null unless `text` names exactly one unit. `Rs. in lakh` names lakh. */
function findUnit(text: string): AmountUnit | null {
  if (UNSUPPORTED_UNIT.test(text) || (LAKH.test(text) && CRORE.test(text))) {
    return null;
  }
  if (LAKH.test(text)) {
    return 'lakh';
  }
  if (CRORE.test(text)) {
    return 'crore';
  }
  return RUPEES.test(text) ? 'rupees' : null;
}

/** Takes the unit from the column's title or, if that names none, from the rows above the header. */
export function suggestUnit({ titles, titleRows }: Table, columnIndex: number): AmountUnit | null {
  const sheetTitle = titleRows.flatMap(listFilledTexts).join(' ');
  const textWithUnit = [titles[columnIndex] ?? '', sheetTitle]
    .map(normalizeTitle)
    .find(text => [LAKH, CRORE, RUPEES, UNSUPPORTED_UNIT].some(pattern => pattern.test(text)));
  return findUnit(textWithUnit ?? '');
}

export function suggestPercentageScale(
  { bodyRows }: Table,
  columnIndex: number | undefined,
): PercentageScale {
  return inferPercentageScale(bodyRows.map(row => getCell(row, columnIndex)));
}
