import { createFileRefusal } from '@kosmark/domain';
import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { assertPositionInRange } from './sheetRows';

const MAX_EXPANDED_BYTES = 64 * 1024 * 1024;
const XML_PART_NAME = /\.xml(\.rels)?$/;

/** A cell with content: its column letters, its row number and its element up to the closing tag. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>\s*<(?!\/).*?<\/(?:\w+:)?c>/gs;
const FORMULA = /<(\w+:)?f\b/;
const CACHED_VALUE = /<(\w+:)?v>[^<]| t="(str|inlineStr)"/;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;

/** fflate allocates only the declared size of a part, so the limit holds before any inflation. */
export function unzipXmlParts(content: Uint8Array): Unzipped {
  let expandedBytes = 0;
  return unzipSync(content, {
    filter({ name, size, originalSize }) {
      const isXmlPart = XML_PART_NAME.test(name);
      expandedBytes += isXmlPart ? Math.max(size, originalSize) : 0;
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw createFileRefusal('file_expansion_too_large');
      }
      return isXmlPart;
    },
  });
}

export function parseColumnLetters(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function prepareWorksheet(xml: string): string {
  for (const [element, letters = '', rowNumber] of xml.matchAll(FILLED_CELL)) {
    assertPositionInRange(Number(rowNumber), parseColumnLetters(letters));
    if (FORMULA.test(element) && !CACHED_VALUE.test(element)) {
      throw createFileRefusal('file_uncalculated_formula', Number(rowNumber));
    }
  }
  return xml.replace(ERROR_CELL_TYPE, '$1"str"');
}

/**
 * Guards read-excel-file, which inflates without a limit, pads every row to the farthest cell, and
 * reads errors and uncalculated formulas as blanks. In the result, an error such as `#REF!` is text.
 */
export function prepareWorkbook(parts: Unzipped): Uint8Array {
  const preparedParts = mapValues(parts, (part, name) =>
    String(name).includes('worksheets/') ? strToU8(prepareWorksheet(strFromU8(part))) : part,
  );
  return zipSync(preparedParts, { level: 0 });
}
