import {
  ApiError,
  createFileRefusal,
  MAX_IMPORT_SHEET_COUNT,
  type Sheet,
  type SheetRow,
} from '@kosmark/domain';
import { invariant } from 'es-toolkit';
import readWorkbook from 'read-excel-file/universal';
import { applyFormatting } from './applyFormatting';
import { parseCsv } from './parseCsv';
import { prepareWorkbook } from './prepareWorkbook';
import { readSheetFormatting } from './readSheetFormatting';
import { appendRow } from './sheetRows';
import { unzipXmlParts } from './unzipXmlParts';

const ZIP_SIGNATURE = '504b0304';
/** An OLE container (XLS, or an encrypted XLSX), or the `<` of HTML that a portal exports as XLS. */
const LEGACY_SIGNATURE = /^(d0cf11e0|(efbbbf)?3c)/;

async function parseWorkbook(content: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unzipXmlParts(content);
    const sheets = await readWorkbook(prepareWorkbook(parts));
    const formattingByName = readSheetFormatting(parts);
    return sheets.map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => appendRow(rows, index + 1, cells));
      const formatting = formattingByName.get(sheet);
      invariant(formatting, `xl/workbook.xml has no sheet named ${sheet}`);
      applyFormatting(rows, formatting);
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof ApiError ? error : createFileRefusal('file_invalid_workbook');
  }
}

/** Resolves the sheets that have rows. The format follows from the content, not the file name. */
export async function parseSheets(content: Uint8Array): Promise<Sheet[]> {
  const signature = Buffer.from(content.subarray(0, 4)).toString('hex');
  if (LEGACY_SIGNATURE.test(signature)) {
    throw createFileRefusal('file_legacy_workbook');
  }
  const allSheets =
    signature === ZIP_SIGNATURE ? await parseWorkbook(content) : [parseCsv(content)];
  const sheets = allSheets.filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) {
    throw createFileRefusal('file_empty');
  }
  if (sheets.length > MAX_IMPORT_SHEET_COUNT) {
    throw createFileRefusal('file_too_many_sheets');
  }
  return sheets;
}
