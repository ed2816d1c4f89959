import { strFromU8, type Unzipped } from 'fflate';
import path from 'node:path';
import { SaxesParser } from 'saxes';

/** A workbook does not define its built-in formats. The others do not change a value's meaning. */
const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%', 17: 'mmm-yy' };

type Attributes = Record<string, string | undefined>;
type ElementHandlers = Record<string, (attributes: Attributes) => void>;

/** The properties of a sheet that read-excel-file does not return. */
export interface SheetFormatting {
  /** By cell address, such as `B7`. */
  numberFormats: Map<string, string>;
  /** Such as `B7:B9`. */
  mergedRanges: string[];
  hiddenRowNumbers: Set<number>;
}

/** Calls the handler that has each element's local name. */
function visitElements(part: Uint8Array | undefined, handlers: ElementHandlers): void {
  if (part) {
    const parser = new SaxesParser();
    parser.on('opentag', tag => handlers[tag.name.replace(/^\w+:/, '')]?.(tag.attributes));
    parser.write(strFromU8(part)).close();
  }
}

/** Returns the number format at each style index. */
function readStyleFormats(parts: Unzipped): (string | undefined)[] {
  const formatsById: Attributes = { ...BUILT_IN_FORMATS };
  let styleFormats: (string | undefined)[] = [];
  visitElements(parts['xl/styles.xml'], {
    numFmt({ numFmtId = '', formatCode }) {
      formatsById[numFmtId] = formatCode?.toLowerCase() === 'general' ? undefined : formatCode;
    },
    // The `xf` elements before `cellXfs` are named styles, which cells do not index.
    cellXfs() {
      styleFormats = [];
    },
    xf: ({ numFmtId = '' }) => styleFormats.push(formatsById[numFmtId]),
  });
  return styleFormats;
}

function readWorksheet(
  part: Uint8Array | undefined,
  styleFormats: (string | undefined)[],
): SheetFormatting {
  const numberFormats = new Map<string, string>();
  const mergedRanges: string[] = [];
  const hiddenRowNumbers = new Set<number>();
  let currentCell: Attributes = {};
  visitElements(part, {
    c(attributes) {
      currentCell = attributes;
    },
    // Only cells with a value are recorded, because millions of blank ones may have a format.
    v() {
      const { r: address, s: styleIndex = '0' } = currentCell;
      const numberFormat = styleFormats[Number(styleIndex)];
      if (address && numberFormat) {
        numberFormats.set(address, numberFormat);
      }
    },
    row({ r: rowNumber, hidden }) {
      if (hidden === '1' || hidden === 'true') {
        hiddenRowNumbers.add(Number(rowNumber));
      }
    },
    mergeCell: ({ ref = '' }) => mergedRanges.push(ref),
  });
  return { numberFormats, mergedRanges, hiddenRowNumbers };
}

/** Returns the formatting by sheet name. */
export function readSheetFormatting(parts: Unzipped): Map<string, SheetFormatting> {
  const styleFormats = readStyleFormats(parts);
  const partsById = new Map<string, Uint8Array | undefined>();
  const formattingByName = new Map<string, SheetFormatting>();
  visitElements(parts['xl/_rels/workbook.xml.rels'], {
    Relationship: ({ Id: id = '', Target: target = '' }) =>
      partsById.set(id, parts[path.posix.resolve('/xl', target).slice(1)]),
  });
  visitElements(parts['xl/workbook.xml'], {
    sheet: ({ name = '', 'r:id': id = '' }) =>
      formattingByName.set(name, readWorksheet(partsById.get(id), styleFormats)),
  });
  return formattingByName;
}
