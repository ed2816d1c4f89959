import { detectHeader, splitTable } from '../header';
import { suggestColumns } from '../suggestColumns';
import { suggestPercentageScale, suggestUnit } from '../suggestUnits';
import { buildRows } from './buildRows';

const MERGED_HEADER = buildRows('Code|Name|Expenditure||Remarks', '||Up to March|This year|');

describe('detectHeader', () => {
  test('skips title rows and blank rows', () => {
    const rows = buildRows('Scheme-wise cost of works', '', 'Code|Name of work|Cost', 'A|Road|5');

    expect(detectHeader(rows)).toMatchObject({ headerRowNumber: 3, headerRowCount: 1 });
  });

  test('includes the subtitles beneath a merged title', () => {
    expect(detectHeader(MERGED_HEADER)).toMatchObject({ headerRowNumber: 1, headerRowCount: 2 });
  });

  test('excludes a section heading beneath the titles', () => {
    expect(detectHeader(buildRows('Code|Name|Cost', '|Scheme: NABARD|')).headerRowCount).toBe(1);
  });

  test('takes the first wide row when no title is recognised', () => {
    expect(detectHeader(buildRows('Register', 'P|Q|R', 'A|B|5')).headerRowNumber).toBe(2);
  });
});

test('splitTable prefixes each subtitle with its merged title', () => {
  expect(splitTable(MERGED_HEADER, { headerRowNumber: 1, headerRowCount: 2 }).titles).toEqual([
    'Code',
    'Name',
    'Expenditure Up to March',
    'Expenditure This year',
    'Remarks',
  ]);
});

describe('suggestColumns', () => {
  test.each([
    ['Name of Contractor', 'contractor'],
    ['Name of the Scheme', 'scheme'],
    ['tender/value/amount', 'sanctionedCost'],
    ['Exp. upto 31.03.2026', 'spentUpToLastMarch'],
    ['Expenditure during the year', 'spentThisYear'],
    ['Stipulated date of completion', 'targetDate'],
    ['कामाचे नाव', 'name'],
  ])('maps %s to %s', (title, field) => {
    expect(suggestColumns(['Sr. No.', title])).toEqual({ [field]: 1 });
  });

  test.each(['Total expenditure amount', 'Actual date of completion'])('does not map %s', title => {
    expect(suggestColumns([title])).toEqual({});
  });

  test('maps the first of two equal titles', () => {
    expect(suggestColumns(['Cost', 'Cost'])).toEqual({ sanctionedCost: 0 });
  });
});

test.each([
  ['Register', 'Cost (Rs. in Lakhs)', 'lakh'],
  ['(Rs. in crore)', 'Cost', 'crore'],
  ['(Rs. in crore)', 'Cost (₹)', 'rupees'],
  ['Register', 'Cost (Rs. in thousands)', null],
  ['Register', 'Cost', null],
])('suggestUnit under the title %s for %s gives %s', (sheetTitle, title, expected) => {
  const table = splitTable(buildRows(sheetTitle, title), { headerRowNumber: 2, headerRowCount: 1 });

  expect(suggestUnit(table, 0)).toBe(expected);
});

test.each([
  [['0.45', '1', '0'], 'fraction'],
  [['45', '1', '0'], 'percent'],
  [['45%', '1'], 'percent'],
])('suggestPercentageScale of %p gives %s', (cells, expected) => {
  const table = splitTable(buildRows('%', ...cells), { headerRowNumber: 1, headerRowCount: 1 });

  expect(suggestPercentageScale(table, 0)).toBe(expected);
});
