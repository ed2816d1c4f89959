import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { downloadMonthlyPages, downloadProjectRow, downloadWorkbookRows } from './reportDownloads';

describe.each(PERSISTENCE_KINDS)('the report routes on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test("a field officer's workbook lists and totals only assigned projects", async () => {
    const { admin, officer, project } = await createDivision();
    await createTestProject(admin, { scheme: 'Unassigned scheme' });

    const rows = await downloadWorkbookRows(officer, '2026-12');

    expect(rows.filter(row => row['Revised cost (₹ lakh)'])).toMatchObject([
      { Code: project.code, 'Revised cost (₹ lakh)': 100 },
      { 'Name of work': 'Subtotal, 1 work', 'Revised cost (₹ lakh)': 100 },
      { 'Name of work': 'Grand total, 1 work', 'Revised cost (₹ lakh)': 100 },
    ]);
  });

  test('the PDF of an officer without projects reports no works', async () => {
    const { unassignedOfficer } = await createDivision();

    expect(await downloadMonthlyPages(unassignedOfficer, '2026-12')).toEqual([
      expect.stringContaining('There are no works to report for this month.'),
    ]);
  });

  test("a viewer's workbook lists a project without an assignment", async () => {
    const { viewer, project } = await createDivision();

    expect(await downloadProjectRow(viewer, '2026-12', project)).toMatchObject({
      Status: 'Not started',
    });
  });

  test('the project report answers 404 to an unassigned officer', async () => {
    const { unassignedOfficer, project } = await createDivision();

    const response = await unassignedOfficer.api.get(`/projects/${project.id}/report`);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test.each([
    ['pdf', 'application/pdf'],
    ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ])('format=%s answers with a named attachment of type %s', async (format, mime) => {
    const { officer } = await createDivision();

    const { headers } = await officer.api.get(`/reports/monthly?month=2026-12&format=${format}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': mime,
      'content-disposition': `attachment; filename="Progress report December 2026.${format}"`,
    });
  });

  test.each([
    ['month=2026-13&format=pdf', 'month'],
    ['format=pdf', 'month'],
    ['month=2026-12&format=csv', 'format'],
  ])('the query %s answers 400 naming %s', async (query, field) => {
    const { officer } = await createDivision();

    const response = await officer.api.get(`/reports/monthly?${query}`);

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', field } });
  });
});
