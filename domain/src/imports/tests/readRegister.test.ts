import { importSettingsSchema } from '../importSettings';
import { readRegister } from '../readRegister';
import { summarizeImport } from '../summarizeImport';
import { buildRows } from './buildRows';

const HEADER = 'Code|Name|Cost|Start|Target|Type';
const SETTINGS = {
  headerRowNumber: 1,
  columns: { code: 0, name: 1, sanctionedCost: 2, startDate: 3, targetDate: 4, workType: 5 },
  units: { sanctionedCost: 'rupees' },
  defaults: {
    workType: 'other',
    scheme: 'NABARD',
    startDate: '2022-04-01',
    targetDate: '2024-03-31',
  },
  asOfDate: '2026-12-31',
};

/** Appends the blank cells that `line` lacks for the columns of `HEADER`. */
function padLine(line) {
  const missingCount = HEADER.split('|').length - line.split('|').length;
  return line + '|'.repeat(Math.max(missingCount, 0));
}

/** The code `STORED` belongs to an existing project. */
function summarizeRows(rows, overrides = {}) {
  const settings = importSettingsSchema.parse({ ...SETTINGS, ...overrides });
  return summarizeImport(readRegister(rows, settings), code => code === 'STORED');
}

function summarizeLines(lines, overrides) {
  return summarizeRows(buildRows(HEADER, ...lines.map(padLine)), overrides);
}

function listSuffixedCodes(lines) {
  return summarizeLines(lines, { repeatedCodePolicy: 'suffix' }).sampleRows.map(row => row.code);
}

describe('readRegister', () => {
  test.each([
    ['|Sub-total|500', 'subtotal_row'],
    ['12|Total for NABARD|500', 'subtotal_row'],
    ['एकूण||500', 'subtotal_row'],
    ['||500', 'subtotal_row'],
    ['NABARD works', 'heading_row'],
    [HEADER, 'header_row'],
    ['1|2|3|4|5|6', 'header_row'],
  ])('ignores %s as a %s', (line, cause) => {
    expect(summarizeLines([line]).omittedRows).toMatchObject([
      { outcome: 'ignored', issues: [{ cause }] },
    ]);
  });

  test('imports a project whose name starts with Total', () => {
    expect(summarizeLines(['A|Total station survey|500']).omittedRows).toEqual([]);
  });

  test('counts blank rows in the number of a rejected row', () => {
    expect(summarizeLines(['', 'A|Road|five']).omittedRows).toMatchObject([{ rowNumber: 3 }]);
  });

  test('reports every issue of a rejected row', () => {
    expect(summarizeLines(['|Road|five|31/02/2022']).omittedRows).toMatchObject([
      {
        issues: [
          { cause: 'value_missing', field: 'code' },
          { cause: 'amount_format', field: 'sanctionedCost', text: 'five' },
          { cause: 'date_impossible', field: 'startDate', text: '31/02/2022' },
        ],
      },
    ]);
  });

  test('rejects a targetDate before the startDate', () => {
    const [row] = summarizeLines(['A|Road|500|7/6/22|6/6/22']).omittedRows;

    expect(row.issues).toMatchObject([{ cause: 'target_before_start' }]);
  });

  test('rejects an ambiguous date when a later row has the month first', () => {
    const [row] = summarizeLines(['A|Road|500|7/6/22', 'B|Road|500|6/25/22']).omittedRows;

    expect(row.issues).toMatchObject([{ cause: 'date_ambiguous', relatedRowNumber: 3 }]);
  });

  test('rejects a row with a value beyond the last title', () => {
    expect(summarizeLines(['A|Road|5||||x']).omittedRows[0].issues).toEqual([
      { cause: 'extra_cells' },
    ]);
  });

  test('rejects a longer row whose extra cell is blank', () => {
    const { omittedRows } = summarizeLines(['A|Road|5|||', 'B|Road|5|||', 'C|Road km 4|5||||']);

    expect(omittedRows).toMatchObject([{ code: 'C', issues: [{ cause: 'extra_cells' }] }]);
  });

  test('applies a default to a cell that holds a blank marker', () => {
    expect(summarizeLines(['A|Road|500|N.A.']).sampleRows[0].startDate).toBe('2022-04-01');
  });

  test.each(['Pmgsy', 'PMGSY.'])(
    'gives the scheme %s the spelling of its first occurrence',
    scheme => {
      const columns = { code: 0, name: 1, sanctionedCost: 2, scheme: 3 };

      const { sampleRows } = summarizeLines(['A|Road|5|PMGSY', `B|Road|5|${scheme}`], { columns });

      expect(sampleRows.map(row => row.scheme)).toEqual(['PMGSY', 'PMGSY']);
    },
  );

  test('rejects a formula error instead of applying the default', () => {
    expect(summarizeLines(['A|Road|5|#REF!']).omittedRows[0].issues).toEqual([
      { cause: 'formula_error', field: 'startDate', text: '#REF!' },
    ]);
  });

  test('rejects a formula error in the work type despite a default', () => {
    expect(summarizeLines(['A|Road|5|||#REF!']).omittedRows).toMatchObject([
      { issues: [{ cause: 'formula_error', field: 'workType' }] },
    ]);
  });

  test.each(['-do-', '"', '--"--', 'Same as above', 'वरीलप्रमाणे'])(
    'rejects the ditto mark %s',
    text => {
      expect(summarizeLines([`A|${text}|5`]).omittedRows).toMatchObject([
        { issues: [{ cause: 'ditto_mark', field: 'name' }] },
      ]);
    },
  );

  test('rejects a physicalPct of 1 among fractions despite a row of column numbers', () => {
    const columns = { code: 0, name: 1, sanctionedCost: 2, physicalPct: 3 };

    const { omittedRows } = summarizeLines(['1|2|3|4|5|6', 'A|Road|5|1', 'B|Road|5|0.45'], {
      columns,
    });

    expect(omittedRows.find(row => row.code === 'A')).toMatchObject({
      issues: [{ cause: 'percentage_ambiguous' }],
    });
  });

  test('rejects a hidden row', () => {
    const [header, row] = buildRows(HEADER, 'A|Road|5|||');

    const { omittedRows } = summarizeRows([header, { ...row, isHidden: true }]);

    expect(omittedRows).toMatchObject([{ outcome: 'rejected', issues: [{ cause: 'hidden_row' }] }]);
  });

  test('rejects a code that repeats in another case', () => {
    expect(summarizeLines(['RD/1|Road|5', 'rd/1|Road|5']).omittedRows).toMatchObject([
      { rowNumber: 3, issues: [{ cause: 'code_repeated', relatedRowNumber: 2 }] },
    ]);
  });

  test('suffixes repeated codes in row order', () => {
    expect(listSuffixedCodes(['A|Road|5', 'A|Road|5', 'A|Road|5'])).toEqual([
      'A',
      'A (2)',
      'A (3)',
    ]);
  });

  test('reserves a suffix for a rejected row', () => {
    expect(listSuffixedCodes(['A|Road|5', 'A|Road|0', 'A|Road|5'])).toEqual(['A', 'A (3)']);
  });

  test('skips a suffix that another row has as its code', () => {
    expect(listSuffixedCodes(['A|Road|5', 'A|Road|5', 'A (2)|Road|5'])).toEqual([
      'A',
      'A (3)',
      'A (2)',
    ]);
  });
});

describe('summarizeImport', () => {
  test('totals the cost of each outcome to the paisa', () => {
    const lines = ['A|Road|0.10', 'B|Road|0.20', 'C||7.05', 'STORED|Road|11.01', '|Total|18.36'];

    expect(summarizeLines(lines).totals).toEqual({
      imported: { rowCount: 2, amount: '0.30' },
      rejected: { rowCount: 1, amount: '7.05' },
      skipped: { rowCount: 1, amount: '11.01' },
      ignored: { rowCount: 1, amount: '0.00' },
    });
  });

  test('counts the rows that take each default', () => {
    const lines = ['A|Road|5|7/6/22||Civil Works', 'B|Road|5|7/6/22||Roads'];

    expect(summarizeLines(lines).appliedDefaults).toEqual([
      { field: 'workType', rowCount: 1 },
      { field: 'scheme', rowCount: 2 },
      { field: 'targetDate', rowCount: 2 },
    ]);
  });
});

test.each([
  ['columns.code', { columns: { name: 1, sanctionedCost: 2 } }],
  ['units.sanctionedCost', { units: {} }],
  ['defaults.scheme', { defaults: {} }],
])('importSettingsSchema requires %s', (expectedPath, overrides) => {
  const { error } = importSettingsSchema.safeParse({ ...SETTINGS, ...overrides });

  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([expectedPath]);
});
