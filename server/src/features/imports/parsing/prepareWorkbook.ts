import { createFileRefusal, parseColumnLetters } from '@kosmark/domain';
import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';
import { assertPositionInRange } from './sheetRows';

/** A cell with content: its column letters, its row number and its element up to the closing tag. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>\s*<(?!\/).*?<\/(?:\w+:)?c>/gs;
const FORMULA = /<(\w+:)?f\b/;
const CACHED_VALUE = /<(\w+:)?v>[^<]| t="(str|inlineStr)"/;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;

function prepareWorksheet(xml: string): string {
  for (const [element, letters = '', rowNumber] of xml.matchAll(FILLED_CELL)) {
    assertPositionInRange(Number(rowNumber), parseColumnLetters(letters) + 1);
    if (FORMULA.test(element) && !CACHED_VALUE.test(element)) {
      throw createFileRefusal('file_uncalculated_formula', Number(rowNumber));
    }
  }
  return xml.replace(ERROR_CELL_TYPE, '$1"str"');
}

/**
 * Validates `parts` and zips them for read-excel-file, which pads every row to the last column and
 * reads errors and uncalculated formulas as blanks. In the result, an error such as `#REF!` is text.
 */
export function prepareWorkbook(parts: Unzipped): Uint8Array {
  const preparedParts = mapValues(parts, (part, name) =>
    String(name).includes('worksheets/') ? strToU8(prepareWorksheet(strFromU8(part))) : part,
  );
  return zipSync(preparedParts, { level: 0 });
}
