import {
  createFileRefusal,
  detectHeader,
  LEADING_ROW_COUNT,
  listFilledTexts,
  MAX_IMPORT_COLUMN_COUNT,
  type Sheet,
  type SheetRow,
} from '@kosmark/domain';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { attempt, orderBy } from 'es-toolkit';
import { appendRow } from './sheetRows';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 32_768;

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  skip_empty_lines: true,
} satisfies Options;

interface DelimiterScore {
  delimiter: string;
  fieldCount: number;
  textCellCount: number;
}

function decodeText(content: Uint8Array): string {
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(content));
  if (text === null || text.includes('\0')) {
    throw createFileRefusal('file_not_utf8');
  }
  return text;
}

function scoreDelimiter(sample: string, delimiter: string): DelimiterScore {
  const records = parse(sample, {
    ...CSV_OPTIONS,
    delimiter,
    to: LEADING_ROW_COUNT,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  const rows = records.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.slice(0, MAX_IMPORT_COLUMN_COUNT),
  }));
  return {
    delimiter,
    fieldCount: detectHeader(rows).fieldCount,
    textCellCount: rows.flatMap(listFilledTexts).filter(text => /\p{L}/u.test(text)).length,
  };
}

// The parser's `delimiter_auto` throws on non-ASCII text, and counts the commas of `5,55,26,000`.
function selectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  return orderBy(scores, ['fieldCount', 'textCellCount'], ['desc', 'desc'])[0]?.delimiter;
}

export function parseCsv(content: Uint8Array): Sheet {
  const text = decodeText(content);
  const rows: SheetRow[] = [];
  try {
    // Quotes stay strict, because a stray one would otherwise merge rows without an error.
    parse(text, {
      ...CSV_OPTIONS,
      delimiter: selectDelimiter(text),
      trim: true,
      on_record(cells, info) {
        appendRow(rows, info.records + info.empty_lines, cells);
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
      throw createFileRefusal('file_invalid_quotes', rowNumber);
    }
    throw error;
  }
  return { name: '', rows };
}
