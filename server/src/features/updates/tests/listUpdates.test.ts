import { DAY_MS } from '@kosmark/domain';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  createTestProject,
  editTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import {
  approveTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

describe.each(PERSISTENCE_KINDS)('GET /updates on %s', kind => {
  const createDivision = setUpTestDivisions(kind);
  let division;
  let listPath;

  async function listPercentages(reader, path) {
    return (await listItems(reader, path)).map(update => update.physicalPct);
  }

  beforeAll(async () => {
    division = await createDivision();
    const { admin, officer, unassignedOfficer, project } = division;
    const submitWithAge = (author, ageDays, overrides) =>
      submitTestUpdate(author, project, {
        capturedAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
        ...overrides,
      });
    listPath = `/updates?projectId=${project.id}`;

    await editTestProject(admin, project, { assignedOfficerIds: [officer.id, admin.id] });
    await submitWithAge(officer, 1, { physicalPct: 30, isMockLocation: true });
    await approveTestUpdate(admin, await submitWithAge(officer, 3, { physicalPct: 10 }));
    await submitWithAge(admin, 2, { physicalPct: 20 });
    const otherProject = await createTestProject(admin, {
      assignedOfficerIds: [unassignedOfficer.id],
    });
    await submitTestUpdate(unassignedOfficer, otherProject, { physicalPct: 99 });
  });

  test.each([
    ['lists the newest capture first', '', [30, 20, 10]],
    ['lists the review queue with the oldest capture first', '&state=submitted', [20, 30]],
    ['filters by state', '&state=approved', [10]],
    ['filters flagged updates', '&isFlagged=true', [30]],
    ['filters updates without flags', '&isFlagged=false', [20, 10]],
  ])('%s', async (_title, query, expectedPercentages) => {
    expect(await listPercentages(division.reviewer, listPath + query)).toEqual(expectedPercentages);
  });

  test('filters by author', async () => {
    const { reviewer, officer } = division;

    expect(await listPercentages(reviewer, `/updates?authorId=${officer.id}`)).toEqual([30, 10]);
  });

  test('covers every project for a viewer', async () => {
    expect(await listPercentages(division.viewer, '/updates')).toEqual([99, 30, 20, 10]);
  });

  test('covers only assigned projects for a field officer', async () => {
    expect(await listPercentages(division.officer, '/updates')).toEqual([30, 20, 10]);
  });

  test('answers 404 for the projectId of an unassigned project', async () => {
    expect((await division.unassignedOfficer.api.get(listPath)).status).toBe(404);
  });

  test.each([
    ['timeline', '', [20, 10]],
    ['review queue', '&state=submitted', [30]],
  ])('continues the %s after nextCursor', async (_list, query, expectedPercentages) => {
    const { reviewer } = division;
    const { body } = await reviewer.api.get(`${listPath}${query}&limit=1`);

    const nextPagePath = `${listPath}${query}&cursor=${body.nextCursor}`;

    expect(await listPercentages(reviewer, nextPagePath)).toEqual(expectedPercentages);
  });
});
