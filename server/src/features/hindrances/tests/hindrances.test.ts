import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  buildHindranceInput,
  createTestHindrance,
} from '../../../../../dev/testing/server/hindranceBuilders';
import { listItems, readTestProject } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';

describe.each(PERSISTENCE_KINDS)('/hindrances on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function createLandHindrance() {
    const division = await createDivision();
    const fields = { cause: 'land', startDate: '2025-06-10' };
    const hindrance = await createTestHindrance(division.officer, division.project, fields);
    return { ...division, hindrance, hindrancePath: `/hindrances/${hindrance.id}` };
  }

  async function readOpenCauses(reader, project) {
    return (await readTestProject(reader, project)).openHindranceCauses;
  }

  test('POST answers 201 with an open hindrance by the caller', async () => {
    const { officer, project } = await createDivision();
    const input = buildHindranceInput(project, { clearedDate: undefined });

    expect(await officer.api.post('/hindrances', input)).toMatchObject({
      status: 201,
      body: { cause: 'land', clearedDate: null, authorName: 'Anil Patil' },
    });
  });

  test('POST answers a replay with 200', async () => {
    const { officer, project } = await createDivision();
    const input = buildHindranceInput(project);
    await officer.api.post('/hindrances', input);

    expect((await officer.api.post('/hindrances', input)).status).toBe(200);
  });

  test.each([
    [{ startDate: '2099-01-01' }, 'startDate'],
    [{ clearedDate: '2099-01-01' }, 'clearedDate'],
    [{ cause: 'strike' }, 'cause'],
    [{ remarks: ' ' }, 'remarks'],
  ])('POST rejects %j as validation_failed', async (overrides, field) => {
    const { officer, project } = await createDivision();

    const response = await officer.api.post('/hindrances', buildHindranceInput(project, overrides));

    expect(response.body).toMatchObject({ code: 'validation_failed', field });
  });

  test('openHindranceCauses holds each open cause once, in a fixed order', async () => {
    const { officer, project } = await createDivision();

    for (const cause of ['weather', 'land', 'weather']) {
      await createTestHindrance(officer, project, { cause });
    }

    expect(await readOpenCauses(officer, project)).toEqual(['land', 'weather']);
  });

  test('clearing the only hindrance of a cause removes it from openHindranceCauses', async () => {
    const { reviewer, project, hindrancePath } = await createLandHindrance();

    await reviewer.api.patch(hindrancePath, { clearedDate: '2025-06-20' });

    expect(await readOpenCauses(reviewer, project)).toEqual([]);
  });

  test('clearing one of two hindrances of a cause keeps it in openHindranceCauses', async () => {
    const { officer, project, hindrancePath } = await createLandHindrance();
    await createTestHindrance(officer, project, { cause: 'land' });

    await requireSuccess(officer.api.patch(hindrancePath, { clearedDate: '2025-06-20' }));

    expect(await readOpenCauses(officer, project)).toEqual(['land']);
  });

  test('PATCH with a null clearedDate opens the hindrance again', async () => {
    const { officer, project, hindrancePath } = await createLandHindrance();
    await requireSuccess(officer.api.patch(hindrancePath, { clearedDate: '2025-06-20' }));

    await officer.api.patch(hindrancePath, { clearedDate: null });

    expect(await readOpenCauses(officer, project)).toEqual(['land']);
  });

  test('PATCH of the remarks keeps clearedDate', async () => {
    const { officer, hindrancePath } = await createLandHindrance();
    await officer.api.patch(hindrancePath, { clearedDate: '2025-06-20' });

    const response = await officer.api.patch(hindrancePath, { remarks: 'Award passed' });

    expect(response.body).toMatchObject({ remarks: 'Award passed', clearedDate: '2025-06-20' });
  });

  test('PATCH rejects a clearedDate before the stored startDate', async () => {
    const { officer, hindrancePath } = await createLandHindrance();

    const response = await officer.api.patch(hindrancePath, { clearedDate: '2025-06-09' });

    expect(response.body).toMatchObject({ field: 'clearedDate', rule: 'cleared_before_start' });
  });

  test("GET lists the project's hindrances with the newest startDate first", async () => {
    const { officer, viewer, project } = await createLandHindrance();
    await createTestHindrance(officer, project, { startDate: '2025-08-01' });
    await createTestHindrance(officer, project, { startDate: '2025-07-01' });

    expect(await listItems(viewer, `/hindrances?projectId=${project.id}`)).toMatchObject([
      { startDate: '2025-08-01' },
      { startDate: '2025-07-01' },
      { startDate: '2025-06-10' },
    ]);
  });

  test('GET answers an unassigned officer with 404', async () => {
    const { unassignedOfficer, project } = await createLandHindrance();

    const response = await unassignedOfficer.api.get(`/hindrances?projectId=${project.id}`);

    expect(response.status).toBe(404);
  });
});
