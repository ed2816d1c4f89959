import { randomUUID } from 'node:crypto';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import {
  clearProjectLocation,
  createTestProject,
  editTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { listAuditEntries } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { openAuthenticatedSocket } from '../../../../../dev/testing/server/TestSocket';

const ORDER = { orderNo: 'EE/2025/41', orderDate: '2025-11-03', reason: 'Extended monsoon' };

describe.each(PERSISTENCE_KINDS)('PATCH /projects/:id on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  test('keeps the fields that the body omits', async () => {
    const { admin } = await createDivision();
    const fields = { contractor: 'Shree Constructions', siteRadiusM: 900 };
    const project = await createTestProject(admin, fields);

    const editedProject = await editTestProject(admin, project, { name: 'Renamed work' });

    expect(editedProject).toMatchObject({ ...fields, name: 'Renamed work' });
  });

  test('keeps the overwritten value and the device in the audit log', async () => {
    const { admin, project } = await createDivision();
    await editTestProject(admin, project, { name: 'First name' });
    const headers = { 'x-device': 'Pixel%208' };

    await admin.api.sendRequest('PATCH', `/projects/${project.id}`, { name: 'Last name' }, headers);

    expect((await listAuditEntries(admin, project))[0]).toMatchObject({
      previousValues: { name: 'First name' },
      newValues: { name: 'Last name' },
      device: 'Pixel 8',
    });
  });

  test('keeps the version when no value differs', async () => {
    const { admin, project } = await createDivision();

    expect((await editTestProject(admin, project, { sanctionedCost: '10000000' })).version).toBe(1);
  });

  test('derives financialPct from a new sanctionedCost', async () => {
    const { admin, project } = await createDivision();
    await createTestEntry(admin, project, { amount: '3000000' });

    const editedProject = await editTestProject(admin, project, { sanctionedCost: '12000000' });

    expect(editedProject.financialPct).toBe(25);
  });

  test("rejects another project's code as duplicate_code", async () => {
    const { admin, project } = await createDivision();
    const { code } = await createTestProject(admin);

    const response = await admin.api.patch(`/projects/${project.id}`, { code });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_code' } });
  });

  test('accepts a name of 1,000 and a code of 64 Devanagari characters', async () => {
    const { admin, project } = await createDivision();
    const changes = { name: 'क'.repeat(1000), code: 'ख'.repeat(64) };

    expect(await editTestProject(admin, project, changes)).toMatchObject(changes);
  });

  test.each([
    ['a name of 1,001 characters', { name: 'x'.repeat(1001) }, 'name'],
    ['a code of 65 characters', { code: 'x'.repeat(65) }, 'code'],
    ['a startDate after the stored targetDate', { startDate: '2027-05-01' }, 'targetDate'],
    ['an unknown officer', { assignedOfficerIds: [randomUUID()] }, 'assignedOfficerIds'],
    ['a null location', { lat: null, lng: null }, 'lat'],
    ['an alignment of one point', { alignmentPoints: [{ lat: 18, lng: 74 }] }, 'alignmentPoints'],
    [
      'a milestone after the stored targetDate',
      { milestones: [{ name: 'Surfacing', date: '2027-05-01', cumulativePct: 90 }] },
      'milestones.0.date',
    ],
    [
      'a time extension to an earlier date',
      { targetDate: '2027-01-31', timeExtension: ORDER },
      'timeExtension',
    ],
    [
      'an order dated in the future',
      { sanctionedCost: '5', revisedSanction: { ...ORDER, orderDate: '2099-01-01' } },
      'revisedSanction',
    ],
  ])('rejects %s as validation_failed', async (_condition, changes, field) => {
    const { admin, project } = await createDivision();

    const response = await admin.api.patch(`/projects/${project.id}`, changes);

    expect(response.body).toMatchObject({ code: 'validation_failed', field });
  });

  test('rejects lat without lng on a project that has no location', async () => {
    const { server, admin, project } = await createDivision();
    await clearProjectLocation(server, project);

    const response = await admin.api.patch(`/projects/${project.id}`, { lat: 18 });

    expect(response.body.rule).toBe('incomplete_coordinates');
  });

  test('records each order as a revision with the previous value', async () => {
    const { admin, project } = await createDivision();

    const { revisions } = await editTestProject(admin, project, {
      targetDate: '2027-08-31',
      timeExtension: ORDER,
      sanctionedCost: '12000000',
      revisedSanction: ORDER,
    });

    expect(revisions).toEqual([
      { ...ORDER, kind: 'time_extension', previousValue: '2027-04-30', newValue: '2027-08-31' },
      { ...ORDER, kind: 'revised_sanction', previousValue: '10000000.00', newValue: '12000000.00' },
    ]);
  });

  test('records a replayed order once', async () => {
    const { admin, project } = await createDivision();
    const changes = { targetDate: '2027-08-31', timeExtension: ORDER };
    await editTestProject(admin, project, changes);

    expect((await editTestProject(admin, project, changes)).revisions).toHaveLength(1);
  });

  test('records no revision for a correction', async () => {
    const { admin, project } = await createDivision();

    const editedProject = await editTestProject(admin, project, { targetDate: '2027-08-31' });

    expect(editedProject).toMatchObject({ targetDate: '2027-08-31', revisions: [] });
  });

  test('keeps a disabled officer who is already assigned', async () => {
    const { admin, officer, reviewer, project } = await createDivision();
    await requireSuccess(admin.api.patch(`/users/${officer.id}`, { active: false }));
    const changes = { assignedOfficerIds: [officer.id, reviewer.id] };

    expect(await editTestProject(admin, project, changes)).toMatchObject(changes);
  });

  test('sends the project event to the officer whom it unassigns', async () => {
    const { admin, officer, project } = await createDivision();
    const socket = await openAuthenticatedSocket(officer.api);

    await editTestProject(admin, project, { assignedOfficerIds: [] });

    expect((await socket.waitForMessage({ entity: 'project' })).id).toBe(project.id);
  });

  test('rejects a reviewer as forbidden', async () => {
    const { reviewer, project } = await createDivision();

    expect((await reviewer.api.patch(`/projects/${project.id}`, { name: 'x' })).status).toBe(403);
  });
});
