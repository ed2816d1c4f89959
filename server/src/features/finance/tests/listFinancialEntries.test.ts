import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import { listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('GET /financial-entries on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createEntries(dates) {
    const division = await createDivision();
    const { reviewer, project } = division;
    const entries = await Promise.all(
      dates.map(date => createTestEntry(reviewer, project, { date })),
    );
    return { ...division, entries, listPath: `/financial-entries?projectId=${project.id}` };
  }

  test('lists the newest date first', async () => {
    const { viewer, listPath } = await createEntries(['2025-03-31', '2025-06-01', '2025-04-01']);

    const entries = await listItems(viewer, listPath);

    expect(entries.map(entry => entry.date)).toEqual(['2025-06-01', '2025-04-01', '2025-03-31']);
  });

  test('pages through entries of one date without a repeat or gap', async () => {
    const { viewer, entries, listPath } = await createEntries(Array(3).fill('2025-03-31'));

    const { body: firstPage } = await viewer.api.get(`${listPath}&limit=2`);
    const remainingEntries = await listItems(viewer, `${listPath}&cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...remainingEntries].map(entry => entry.id);
    expect(listedIds.sort()).toEqual(entries.map(entry => entry.id).sort());
  });

  test('lists the latest entry of one date first, across pages', async () => {
    const { server, reviewer, project, listPath } = await createEntries([]);
    for (const refNo of ['RA-1', 'RA-2', 'RA-3', 'RA-4', 'RA-5']) {
      await createTestEntry(reviewer, project, { date: '2025-03-31', refNo });
      server.advanceTime(1000);
    }

    const { body: firstPage } = await reviewer.api.get(`${listPath}&limit=2`);
    const lastEntries = await listItems(reviewer, `${listPath}&cursor=${firstPage.nextCursor}`);

    const refNos = [...firstPage.items, ...lastEntries].map(entry => entry.refNo);
    expect(refNos).toEqual(['RA-5', 'RA-4', 'RA-3', 'RA-2', 'RA-1']);
  });

  test('omits a deleted entry', async () => {
    const { reviewer, entries, listPath } = await createEntries(['2025-03-31']);
    await reviewer.api.delete(`/financial-entries/${entries[0].id}`);

    expect(await listItems(reviewer, listPath)).toEqual([]);
  });

  test('covers only assigned projects for a field officer', async () => {
    await createEntries(['2025-03-31']);
    const { officer, entries } = await createEntries(['2025-03-31']);

    expect(await listItems(officer, '/financial-entries')).toEqual(entries);
  });

  test('answers 404 for the projectId of an unassigned project', async () => {
    const { unassignedOfficer, listPath } = await createEntries([]);

    expect((await unassignedOfficer.api.get(listPath)).status).toBe(404);
  });
});
