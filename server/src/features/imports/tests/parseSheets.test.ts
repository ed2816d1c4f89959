import { zipSync } from 'fflate';
import { buildRawWorkbook } from '../../../../../dev/testing/server/importBuilders';
import { parseSheets } from '../parsing/parseSheets';
import { buildWorkbook } from './buildWorkbook';

async function parseRows(content) {
  const [sheet] = await parseSheets(Buffer.from(content));
  return sheet.rows;
}

describe('parseSheets of a CSV file', () => {
  test.each([
    ['commas', 'Code,Name of work,Cost\nA,वाई road,"5,55,26,000"'],
    ['a byte-order mark', '\uFEFF"Code",Name of work,Cost\nA,वाई road,"5,55,26,000"'],
    ['semicolons', 'Code;Name of work;Cost\r\nA;वाई road;5,55,26,000\r\n'],
    ['tabs', 'Code\tName of work\tCost\nA\t"वाई road"\t5,55,26,000'],
    ['a line break in a title', 'Code,"Name\r\nof work",Cost\nA,वाई road,"5,55,26,000"'],
    ['non-breaking spaces', 'Code,Name\u00A0of work,Cost\nA\u00A0,वाई\u00A0road, "5,55,26,000"'],
  ])('with %s gives the same cells', async (_name, text) => {
    expect((await parseRows(text)).map(row => row.cells)).toEqual([
      ['Code', 'Name of work', 'Cost'],
      ['A', 'वाई road', '5,55,26,000'],
    ]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const rows = await parseRows('Title\n\nCode,"Name\nof work"\n,\nA,Road');

    expect(rows.map(row => row.rowNumber)).toEqual([1, 3, 5]);
  });

  test('with an unclosed quote names its row', async () => {
    await expect(parseRows('Code,Name\n\nA,"Road\nB,Bridge')).rejects.toMatchObject({
      details: { rule: 'file_invalid_quotes', rowNumber: 3 },
    });
  });
});

describe('parseSheets of a workbook', () => {
  test('keeps numbers and dates typed', async () => {
    const date = { value: new Date('2022-06-07'), type: Date, format: 'mm/dd/yyyy' };
    const workbook = await buildWorkbook([{ data: [[2026014, date, 0.45]] }]);

    expect((await parseRows(workbook))[0].cells).toEqual([2026014, new Date('2022-06-07'), 0.45]);
  });

  test('reads a percentage cell as unrounded text', async () => {
    const workbook = await buildWorkbook([{ data: [[{ value: 0.996, format: '0%' }]] }]);

    expect((await parseRows(workbook))[0].cells).toEqual(['99.6%']);
  });

  test('marks a hidden row', async () => {
    const workbook = buildRawWorkbook('<row r="1" hidden="1"><c r="A1"><v>7</v></c></row>');

    expect(await parseRows(workbook)).toEqual([{ rowNumber: 1, cells: [7], isHidden: true }]);
  });

  test('omits empty sheets', async () => {
    const workbook = await buildWorkbook([
      { sheet: 'Roads', data: [['Code']] },
      { sheet: 'Sheet2', data: [[null]] },
      { sheet: 'Bridges', data: [['Code']] },
    ]);

    expect((await parseSheets(workbook)).map(sheet => sheet.name)).toEqual(['Roads', 'Bridges']);
  });

  test('reads an error cell as its text', async () => {
    const workbook = buildRawWorkbook('<row r="2"><c r="A2" t="e"><f>Z9</f><v>#REF!</v></c></row>');

    expect(await parseRows(workbook)).toEqual([{ rowNumber: 2, cells: ['#REF!'] }]);
  });
});

test.each([
  ['Windows-1252 text', 'file_not_utf8', Buffer.from('Wai\x96Pachwad', 'latin1')],
  ['UTF-16 text', 'file_not_utf8', Buffer.from('Code,Name', 'utf16le')],
  ['an XLS file', 'file_legacy_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['an HTML table', 'file_legacy_workbook', '<table><tr><td>Code</td></tr></table>'],
  ['another ZIP archive', 'file_invalid_workbook', zipSync({ 'content.xml': new Uint8Array(1) })],
  ['a truncated workbook', 'file_invalid_workbook', buildRawWorkbook('').subarray(0, 200)],
  [
    'a formula without a value',
    'file_uncalculated_formula',
    buildRawWorkbook('<row r="1"><c r="A1"><f>2+2</f><v/></c></row>'),
  ],
  ['blank rows', 'file_empty', ',,\n\n'],
  ['101 columns', 'file_too_many_columns', `Code,Name${',x'.repeat(99)}`],
])('parseSheets refuses %s as %s', async (_name, rule, content) => {
  await expect(parseRows(content)).rejects.toMatchObject({ details: { rule } });
});
