import type { ImportSettings, ImportSummary } from '@kosmark/domain';
import { range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './startTestServer';
import type { TestResponse } from './TestClient';

export const REGISTER_HEADER =
  'Code,Name of work,Cost (Rs. lakh),Start date,Target date,Physical %,Spent up to March,Spent this year';

/** The mapping of `REGISTER_HEADER`. */
export const REGISTER_SETTINGS: Partial<ImportSettings> = {
  headerRowNumber: 1,
  columns: {
    code: 0,
    name: 1,
    sanctionedCost: 2,
    startDate: 3,
    targetDate: 4,
    physicalPct: 5,
    spentUpToLastMarch: 6,
    spentThisYear: 7,
  },
  units: { sanctionedCost: 'lakh', spentUpToLastMarch: 'lakh', spentThisYear: 'lakh' },
  defaults: { workType: 'road', scheme: 'State Road Fund' },
  asOfDate: '2025-11-30',
};

/** In ₹ lakh, each row costs 100 and has spent 30 up to March and 12.5 since. It is 60% complete. */
export function buildRegisterCsv(rowCount = 1, codePrefix: string = randomUUID()): string {
  const rows = range(1, rowCount + 1).map(
    serial => `${codePrefix}/${serial},Widening of Wai road,100,07.06.2024,31.03.2026,60,30,12.5`,
  );
  return [REGISTER_HEADER, ...rows].join('\n');
}

/** Builds a workbook from the `<row>` elements of its sheet, for cells that no library writes. */
export function buildRawWorkbook(rowsXml: string): Uint8Array {
  const relationshipsUri = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync(
    {
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${relationshipsUri}"><sheets><sheet name="Works" sheetId="1" r:id="rId1"/></sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships><Relationship Id="rId1" Type="${relationshipsUri}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
      ),
      'xl/worksheets/sheet1.xml': strToU8(
        `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
      ),
    },
    { level: 1 },
  );
}

export function buildImportForm(
  content: string | Uint8Array = buildRegisterCsv(),
  overrides: Partial<ImportSettings> = {},
): FormData {
  const form = new FormData();
  form.append('settings', JSON.stringify({ ...REGISTER_SETTINGS, ...overrides }));
  form.append('file', new Blob([Buffer.from(content)]), 'register.csv');
  return form;
}

export function sendImport(
  admin: TestUser,
  content: string | Uint8Array,
  overrides?: Partial<ImportSettings>,
): Promise<TestResponse<ImportSummary>> {
  return admin.api.post('/imports', buildImportForm(content, overrides));
}
