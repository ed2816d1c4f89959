import { randomUUID } from 'node:crypto';
import {
  buildImportForm,
  buildRegisterCsv,
  REGISTER_HEADER,
  sendImport,
} from '../../../../../dev/testing/server/importBuilders';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { listAuditEntries, listItems } from '../../../../../dev/testing/server/recordReaders';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket } from '../../../../../dev/testing/server/TestSocket';
import { downloadProjectRow } from '../../reports/tests/reportDownloads';

describe.each(PERSISTENCE_KINDS)('the import routes on %s', kind => {
  const server = setUpTestServer(kind);
  let admin, codePrefix;

  beforeEach(async () => {
    admin = await server.createUser('admin');
    codePrefix = randomUUID();
  });

  async function listTestProjects() {
    const projects = await listItems(admin, '/projects?limit=500');
    return projects.filter(project => project.code.toLowerCase().startsWith(codePrefix));
  }

  async function importProject(csv = buildRegisterCsv(1, codePrefix)) {
    await requireSuccess(sendImport(admin, csv));
    return (await listTestProjects())[0];
  }

  function importOpeningFigures(figures) {
    return importProject(`${REGISTER_HEADER}\n${codePrefix},Road,100,7/6/24,7/6/25,${figures}`);
  }

  test('an outline holds the row count and the leading rows', async () => {
    const { body } = await admin.api.post(
      '/imports/outline',
      buildImportForm('Code;Name\n\nA;Road'),
    );

    expect(body).toEqual({
      sheets: [
        {
          name: '',
          rowCount: 2,
          leadingRows: [
            { rowNumber: 1, cells: ['Code', 'Name'] },
            { rowNumber: 3, cells: ['A', 'Road'] },
          ],
        },
      ],
    });
  });

  test('a preview stores nothing', async () => {
    await requireSuccess(
      admin.api.post('/imports/preview', buildImportForm(buildRegisterCsv(1, codePrefix))),
    );

    expect(await listTestProjects()).toEqual([]);
  });

  test('a preview equals the summary of the import', async () => {
    await importProject();
    const csv = `${buildRegisterCsv(2, codePrefix)}\nX,Road,0`;

    const preview = await requireSuccess(admin.api.post('/imports/preview', buildImportForm(csv)));

    expect((await sendImport(admin, csv)).body).toEqual(preview);
  });

  test('an imported project derives its status and totals from the opening figures', async () => {
    expect(await importProject()).toMatchObject({
      sanctionedCost: '10000000.00',
      startDate: '2024-06-07',
      lat: null,
      status: 'in_progress',
      physicalPct: 60,
      spentAmount: '4250000.00',
      financialPct: 42.5,
    });
  });

  test('opening progress of 100% completes the project', async () => {
    expect((await importOpeningFigures('100,,')).status).toBe('completed');
  });

  test('opening progress becomes one approved update at the start of asOfDate', async () => {
    const project = await importProject();

    expect(await listItems(admin, `/updates?projectId=${project.id}`)).toMatchObject([
      {
        physicalPct: 60,
        state: 'approved',
        isImported: true,
        effectiveAt: '2025-11-29T18:30:00.000Z',
      },
    ]);
  });

  test('opening expenditure becomes entries on asOfDate and the preceding 31 March', async () => {
    const project = await importProject();

    expect(await listItems(admin, `/financial-entries?projectId=${project.id}`)).toMatchObject([
      { date: '2025-11-30', amount: '1250000.00', isImported: true },
      { date: '2025-03-31', amount: '3000000.00', isImported: true },
    ]);
  });

  test.each(['/updates', '/financial-entries'])(
    'opening figures of zero add nothing to %s',
    async path => {
      const project = await importOpeningFigures('0,0,0');

      expect(await listItems(admin, `${path}?projectId=${project.id}`)).toEqual([]);
    },
  );

  test('the report of the month of asOfDate counts opening figures only in totals', async () => {
    expect(await downloadProjectRow(admin, '2025-11', await importProject())).toMatchObject({
      'Physical % last month': 60,
      'Physical % this month': 60,
      'Spent this year (₹ lakh)': 12.5,
      'Spent this month (₹ lakh)': 0,
      'Spent in all (₹ lakh)': 42.5,
    });
  });

  test("the report of March does not count the balance up to March as the month's own", async () => {
    expect(await downloadProjectRow(admin, '2025-03', await importProject())).toMatchObject({
      'Spent this month (₹ lakh)': 0,
      'Spent in all (₹ lakh)': 30,
    });
  });

  test('the audit entry names the file and the row', async () => {
    expect(await listAuditEntries(admin, await importProject())).toMatchObject([
      { action: 'import', userId: admin.id, newValues: { fileName: 'register.csv', rowNumber: 2 } },
    ]);
  });

  test('an import sends one sync.required message to a viewer', async () => {
    const socket = await openAuthenticatedSocket((await server.createUser('viewer')).api);

    await sendImport(admin, buildRegisterCsv(3));

    await socket.waitForMessage({ type: 'sync.required' });
    expect(socket.messages).toEqual([{ type: 'sync.required' }]);
  });

  test('an import skips a code that exists in another case', async () => {
    await createTestProject(admin, { code: `${codePrefix.toUpperCase()}/1` });

    const { body } = await sendImport(admin, buildRegisterCsv(2, codePrefix));

    expect(body.omittedRows).toMatchObject([{ rowNumber: 2, outcome: 'skipped' }]);
  });

  test('a repeated import adds no entries', async () => {
    const project = await importProject();

    await importProject();

    expect(await listItems(admin, `/financial-entries?projectId=${project.id}`)).toHaveLength(2);
  });

  test('concurrent imports of one file add each project once', async () => {
    const csv = buildRegisterCsv(300, codePrefix);

    const responses = await Promise.all([sendImport(admin, csv), sendImport(admin, csv)]);

    expect(responses.map(({ body }) => body.totals.imported.rowCount).sort()).toEqual([0, 300]);
  });

  test.each([
    ['asOfDate', { asOfDate: '2099-01-01' }],
    ['settings.sheetIndex', { sheetIndex: 1 }],
    ['settings.headerRowNumber', { headerRowNumber: 9 }],
    ['settings.units.sanctionedCost', { units: {} }],
  ])('an invalid %s is validation_failed', async (field, overrides) => {
    const { body } = await sendImport(admin, buildRegisterCsv(), overrides);

    expect(body).toMatchObject({ code: 'validation_failed', field });
  });
});
