import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestHindrance } from '../../../../../dev/testing/server/hindranceBuilders';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { downloadMonthlyPages, downloadProjectRow, downloadWorkbook } from './reportDownloads';

const MONTH = '2026-12';
const createDivision = setUpTestDivisions('memory');
let admin, officer;

beforeEach(async () => {
  ({ admin, unassignedOfficer: officer } = await createDivision());
});

function createProject(overrides = {}) {
  return createTestProject(admin, { assignedOfficerIds: [officer.id], ...overrides });
}

async function readWorkbookPart(partPath) {
  return strFromU8(unzipSync(await downloadWorkbook(officer, MONTH))[partPath]);
}

describe('the monthly workbook', () => {
  test.each(['=1+1', '0012', '<b>R&B</b>', 'कृष्णा नदीवरील पूल'])(
    'keeps the name %s as text',
    async name => {
      const project = await createProject({ name });

      expect((await downloadProjectRow(officer, MONTH, project))['Name of work']).toBe(name);
    },
  );

  test('holds no formula when a name starts with =', async () => {
    await createProject({ name: '=1+1', scheme: '=2+2' });

    expect(await readWorkbookPart('xl/worksheets/sheet1.xml')).not.toMatch(/<f[ >]/);
  });

  test('prints in landscape, one page wide', async () => {
    // `fitToWidth` is omitted because its default is 1.
    expect(await readWorkbookPart('xl/worksheets/sheet1.xml')).toMatch(
      /fitToPage="1".*<pageSetup paperSize="9" fitToHeight="0" orientation="landscape"/,
    );
  });

  test('repeats the header row on each printed page', async () => {
    expect(await readWorkbookPart('xl/workbook.xml')).toContain(
      `<definedName name="_xlnm.Print_Titles" localSheetId="0">'December 2026'!$5:$5</definedName>`,
    );
  });
});

describe('the monthly PDF', () => {
  test('prints the cells of a project in column order', async () => {
    await createProject({ code: 'RD/7', name: 'Wai road', contractor: 'Deccan Infra' });

    const [page] = await downloadMonthlyPages(officer, MONTH);

    expect(page).toContain(
      '1 RD/7 Wai road Deccan Infra Vikram Shinde 100.00 100.00 1 Jul 2026 30 Apr 2027 0% 0% 0.00 0.00 0.00 0.00 0.00% Not started',
    );
  });

  test('repeats the scheme and the column titles on each page', async () => {
    await Promise.all(range(20).map(() => createProject()));

    const header = expect.stringMatching(/State Road Fund Work .* Status and remarks/);
    expect(await downloadMonthlyPages(officer, MONTH)).toEqual([header, header]);
  });

  test('continues a row that is taller than a page', async () => {
    const remarks = range(1, 71)
      .map(lineNumber => `Plot ${lineNumber}`)
      .join('\n');
    await createTestHindrance(officer, await createProject(), { startDate: '2025-01-01', remarks });

    expect(await downloadMonthlyPages(officer, MONTH)).toEqual([
      expect.stringContaining('Plot 2 Plot 3'),
      expect.stringContaining('Plot 69 Plot 70'),
    ]);
  });
});
