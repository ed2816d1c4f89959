import { range } from 'es-toolkit';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import {
  createApprovedUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';
import { downloadProjectText } from './reportDownloads';

const CAPTURE_TIME = '2026-12-20T11:00:00+05:30';

describe.each(PERSISTENCE_KINDS)('GET /projects/:id/report on %s', kind => {
  const createDivision = setUpTestDivisions(kind);
  let admin, officer, project, mediaStorage;

  beforeEach(async () => {
    const { server, ...division } = await createDivision();
    server.setTime('2027-01-08T06:00:00Z');
    admin = await server.signIn(division.admin);
    officer = await server.signIn(division.officer);
    project = division.project;
    mediaStorage = server.context.mediaStorage;
  });

  function approveUpdate(overrides) {
    return createApprovedUpdate(officer, admin, project, {
      capturedAt: CAPTURE_TIME,
      ...overrides,
    });
  }

  /** Resolves the physical percentage in the caption of each photo. */
  async function listPhotoPercentages() {
    const text = await downloadProjectText(officer, project);
    return text.match(/\d+(?=% on )/g).map(Number);
  }

  test('shows physical, planned and financial progress', async () => {
    await approveUpdate({ physicalPct: 40 });
    await createTestEntry(admin, project, { date: '2026-11-12', amount: '3000000' });

    expect(await downloadProjectText(officer, project)).toContain(
      'Physical progress 40% Planned progress 63% Financial progress 30.00%',
    );
  });

  test('shows the original cost beside a revised sanction', async () => {
    const revisedSanction = { orderNo: 'RS/41', orderDate: '2026-08-12', reason: 'Culverts.' };
    await requireSuccess(
      admin.api.patch(`/projects/${project.id}`, { sanctionedCost: '12500000', revisedSanction }),
    );

    expect(await downloadProjectText(officer, project)).toContain(
      'Sanctioned cost ₹1,25,00,000 (originally ₹1,00,00,000)',
    );
  });

  test('charts the period from the start date to the target date', async () => {
    expect(await downloadProjectText(officer, project)).toContain(
      'Planned Physical Financial 1 Jul 2026 15 Sep 2026 30 Nov 2026 13 Feb 2027 30 Apr 2027',
    );
  });

  test('lists payments by date with their net total', async () => {
    await createTestEntry(admin, project, {
      date: '2027-01-04',
      amount: '250000',
      type: 'deduction',
      refNo: 'REC-1',
    });
    await createTestEntry(admin, project, { date: '2026-11-12', amount: '1000000.50' });

    expect(await downloadProjectText(officer, project)).toContain(
      '12 Nov 2026 Running bill RA-1 Meera Joshi ₹10,00,000.50 4 Jan 2027 Deduction REC-1 Meera Joshi −₹2,50,000 Spent in all ₹7,50,000.50',
    );
  });

  test('captions a camera photo with its own time and position', async () => {
    const position = { lat: 17.9015, lng: 73.9483, accuracyM: 5 };
    await approveUpdate({
      photos: [{ source: 'camera', capturedAt: '2026-12-20T10:55:00+05:30', ...position }],
    });

    expect(await downloadProjectText(officer, project)).toContain(
      'Taken 20 Dec 2026, 10:55 Position: 17.9015, 73.9483 · 40 m from site',
    );
  });

  test("captions a gallery photo with its source and its update's time and position", async () => {
    await approveUpdate({ photos: [{ source: 'gallery' }] });

    expect(await downloadProjectText(officer, project)).toContain(
      '40% on 20 Dec 2026, 11:00 · Anil Patil From the gallery Position of the update: 17.9012, 73.9481',
    );
  });

  test('omits the photos of an update that awaits review', async () => {
    await submitTestUpdate(officer, project, { capturedAt: CAPTURE_TIME });

    expect(await downloadProjectText(officer, project)).toContain(
      'No approved update has photos yet.',
    );
  });

  test('omits a photo whose file is missing and keeps the others', async () => {
    const { attachments } = await approveUpdate({ physicalPct: 30 });
    await approveUpdate({ physicalPct: 40 });
    await mediaStorage.removeFile(attachments[0].remoteKey);

    expect(await listPhotoPercentages()).toEqual([40]);
  });

  test('keeps the ten newest photos', async () => {
    const photos = range(6).map(() => ({}));
    await approveUpdate({ physicalPct: 30, capturedAt: '2026-11-20T06:00:00Z', photos });
    await approveUpdate({ physicalPct: 40, photos });

    expect(await listPhotoPercentages()).toEqual([40, 40, 40, 40, 40, 40, 30, 30, 30, 30]);
  });

  test('does not count a document among the ten photos', async () => {
    const photos = range(9).map(() => ({}));
    await approveUpdate({ physicalPct: 30, capturedAt: '2026-11-20T06:00:00Z' });
    await approveUpdate({ physicalPct: 40, photos, documents: [{}] });

    expect(await listPhotoPercentages()).toContain(30);
  });
});
