import { importSettingsSchema, summarizeImport } from '@kosmark/domain';
import parseImportFile from '../parseImportFile.worker';
import { buildWorkbook } from './buildWorkbook';

const HEADER = ['Code', 'Name', 'Cost', 'Scheme', 'Start', 'Remarks'];
const SETTINGS = {
  headerRowNumber: 1,
  columns: { code: 0, name: 1, sanctionedCost: 2, scheme: 3, startDate: 4 },
  units: { sanctionedCost: 'lakh' },
  defaults: {
    workType: 'road',
    scheme: 'State Road Fund',
    startDate: '2022-04-01',
    targetDate: '2024-03-31',
  },
  asOfDate: '2026-12-31',
};

async function summarizeFile(content, overrides = {}) {
  const settings = importSettingsSchema.parse({ ...SETTINGS, ...overrides });
  const { rows } = await parseImportFile({ content: Buffer.from(content), settings });
  return summarizeImport(rows, () => false);
}

function summarizeCsv(...lines) {
  return summarizeFile([HEADER.join(), ...lines].join('\n'));
}

async function summarizeWorkbook(...rows) {
  return summarizeFile(await buildWorkbook([{ data: [HEADER, ...rows] }]));
}

function buildMergedCell(value) {
  return { value, rowSpan: 2 };
}

function buildDateCell(date, format = 'm/d/yyyy') {
  return { value: new Date(date), type: Date, format };
}

describe('parseImportFile with a number format', () => {
  test.each([
    ['000', '007'],
    ['"RD/"0000', 'RD/0007'],
  ])('reads the code 7 in the format %s as %s', async (format, expectedCode) => {
    const { sampleRows } = await summarizeWorkbook([{ value: 7, format }, 'Road', 5]);

    expect(sampleRows).toMatchObject([{ code: expectedCode }]);
  });

  test('applies the formats of the selected sheet', async () => {
    const workbook = await buildWorkbook([
      { sheet: 'Drains', data: [HEADER, [{ value: 7, format: '00' }, 'Drain', 5]] },
      { sheet: 'R&B', data: [HEADER, [{ value: 7, format: '0000' }, 'Road', 5]] },
    ]);

    const { sampleRows } = await summarizeFile(workbook, { sheetIndex: 1 });

    expect(sampleRows).toMatchObject([{ code: '0007' }]);
  });

  test('keeps the decimals of an amount that is displayed rounded', async () => {
    const { sampleRows } = await summarizeWorkbook(['A', 'Road', { value: 0.55, format: '000' }]);

    expect(sampleRows).toMatchObject([{ sanctionedCost: '55000.00' }]);
  });

  test.each([
    [1250000, '0\\.00,'],
    [2.5, '0.00" Cr"'],
  ])('rejects the amount %d, which %s displays in another unit', async (value, format) => {
    const { omittedRows } = await summarizeWorkbook(['A', 'Road', { value, format }]);

    expect(omittedRows).toMatchObject([{ issues: [{ cause: 'amount_scaled' }] }]);
  });

  test('rejects a code that is a date without its day', async () => {
    const { omittedRows } = await summarizeWorkbook([
      buildDateCell('2022-03-01', 'mmm-yy'),
      'Road',
      5,
    ]);

    expect(omittedRows).toMatchObject([{ issues: [{ cause: 'code_converted' }] }]);
  });

  test('rejects a date that is displayed without its day', async () => {
    const startDate = buildDateCell('2022-06-01', 'mmm-yy');

    const { omittedRows } = await summarizeWorkbook(['A', 'Road', 5, null, startDate]);

    expect(omittedRows).toMatchObject([{ issues: [{ cause: 'date_format', text: '2022-06' }] }]);
  });
});

describe('parseImportFile with vertically merged cells', () => {
  const MERGED_COST_ROWS = [
    ['A', 'Road', buildMergedCell(5)],
    ['B', 'Drain', null],
  ];

  test('gives a merged scheme to its rows only', async () => {
    const { sampleRows } = await summarizeWorkbook(
      ['A', 'Road', 5, buildMergedCell('NABARD')],
      ['B', 'Road', 5, null],
      ['C', 'Road', 5, null],
    );

    expect(sampleRows.map(row => row.scheme)).toEqual(['NABARD', 'NABARD', 'State Road Fund']);
  });

  test('applies the number format of a merged scheme to each row', async () => {
    const { sampleRows } = await summarizeWorkbook(
      ['A', 'Road', 5, { ...buildMergedCell(54), format: '0000' }],
      ['B', 'Road', 5, null],
    );

    expect(sampleRows.map(row => row.scheme)).toEqual(['0054', '0054']);
  });

  test('rejects every work that shares a merged cost', async () => {
    expect((await summarizeWorkbook(...MERGED_COST_ROWS)).omittedRows).toMatchObject([
      { code: 'A', issues: [{ cause: 'amount_merged', field: 'sanctionedCost' }] },
      { code: 'B', issues: [{ cause: 'amount_merged', field: 'sanctionedCost' }] },
    ]);
  });

  test('counts a merged cost once in the rejected total', async () => {
    const { totals } = await summarizeWorkbook(...MERGED_COST_ROWS);

    expect(totals.rejected).toEqual({ rowCount: 2, amount: '500000.00' });
  });

  test('imports a work that spans two rows once', async () => {
    const summary = await summarizeWorkbook(
      [...['A', 'Road', 5].map(buildMergedCell), null, null, 'First remark'],
      [null, null, null, null, null, 'Second remark'],
    );

    expect(summary).toMatchObject({
      sampleRows: [{ code: 'A', sanctionedCost: '500000.00' }],
      omittedRows: [{ outcome: 'ignored', issues: [{ cause: 'continuation_row' }] }],
    });
  });
});

describe('parseImportFile with date cells beside the text 25/6/2022', () => {
  const ROWS = [
    ['A', 'Road', 5, null, buildDateCell('2022-07-06')],
    ['B', 'Road', 5, null, '25/6/2022'],
  ];

  test('rejects a date cell whose day and month may be swapped', async () => {
    expect((await summarizeWorkbook(...ROWS)).omittedRows).toMatchObject([
      { code: 'A', issues: [{ cause: 'date_swapped', relatedRowNumber: 3 }] },
    ]);
  });

  test('accepts the date cells when one has a day above 12', async () => {
    const row = ['C', 'Road', 5, null, buildDateCell('2022-07-13')];

    expect((await summarizeWorkbook(...ROWS, row)).omittedRows).toEqual([]);
  });
});

describe('parseImportFile of a CSV file', () => {
  test('rejects a row with fewer cells than the header', async () => {
    expect((await summarizeCsv('A,Road,5,7/6/22,')).omittedRows).toMatchObject([
      { rowNumber: 2, issues: [{ cause: 'missing_cells' }] },
    ]);
  });

  test('rejects a short row among rows with a trailing delimiter', async () => {
    const { omittedRows } = await summarizeCsv('A,Road,5,,,,', 'B,Road,5,,,,', 'C,Road,5,,,');

    expect(omittedRows).toMatchObject([{ code: 'C', issues: [{ cause: 'missing_cells' }] }]);
  });

  test('accepts a trailing delimiter in the header alone', async () => {
    expect((await summarizeFile(`${HEADER.join()},\nA,Road,5,,,`)).omittedRows).toEqual([]);
  });
});
