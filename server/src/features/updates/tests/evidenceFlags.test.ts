import { DAY_MS, MINUTE_MS } from '@kosmark/domain';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import {
  clearProjectLocation,
  editTestProject,
} from '../../../../../dev/testing/server/projectBuilders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { submitTestUpdate } from '../../../../../dev/testing/server/updateBuilders';

const SITE_PIN = { lat: 17.9012, lng: 73.9481 };
const NORTH_2_KM = { lat: 17.9192, lng: 73.9481 };
const EAST_4_KM = { lat: 17.9012, lng: 73.9859 };
const EAST_5_KM = { lat: 17.9012, lng: 73.9953 };

function buildCameraPhoto(position, overrides = {}) {
  return { source: 'camera', accuracyM: 5, ...position, ...overrides };
}

describe.each(PERSISTENCE_KINDS)('evidence of a submitted update on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function submitUpdate(overrides, projectChanges = {}) {
    const { officer, admin, project } = await createDivision();
    await editTestProject(admin, project, projectChanges);
    return submitTestUpdate(officer, project, overrides);
  }

  test('a position at the pin has no flags', async () => {
    expect(await submitUpdate(SITE_PIN)).toMatchObject({ distanceM: 0, evidenceFlags: [] });
  });

  test('a position 2 km from the pin is off_site', async () => {
    const update = await submitUpdate(NORTH_2_KM);

    expect(update).toMatchObject({ distanceM: 2004, evidenceFlags: ['off_site'] });
  });

  test('a distance equal to siteRadiusM is on site', async () => {
    expect((await submitUpdate(NORTH_2_KM, { siteRadiusM: 2004 })).evidenceFlags).toEqual([]);
  });

  test('a position 4 km along the alignment is on site', async () => {
    const update = await submitUpdate(EAST_4_KM, { alignmentPoints: [SITE_PIN, EAST_5_KM] });

    expect(update).toMatchObject({ distanceM: 0, evidenceFlags: [] });
  });

  test('a position 2 km beside the alignment is off_site', async () => {
    const position = { lat: NORTH_2_KM.lat, lng: EAST_4_KM.lng };

    const update = await submitUpdate(position, { alignmentPoints: [SITE_PIN, EAST_5_KM] });

    expect(update).toMatchObject({ distanceM: 2004, evidenceFlags: ['off_site'] });
  });

  test.each([
    ['no fix', { lat: null, lng: null, accuracyM: null }],
    ['an accuracy of 101 m', { ...NORTH_2_KM, accuracyM: 101 }],
  ])('%s gives location_unavailable and four null fields', async (_condition, position) => {
    expect(await submitUpdate(position)).toMatchObject({
      lat: null,
      lng: null,
      accuracyM: null,
      distanceM: null,
      evidenceFlags: ['location_unavailable'],
    });
  });

  test('an accuracy of 100 m is usable', async () => {
    expect((await submitUpdate({ accuracyM: 100 })).evidenceFlags).toEqual([]);
  });

  test('a project without a location gives site_location_missing', async () => {
    const { server, officer, project } = await createDivision();
    await clearProjectLocation(server, project);

    expect(await submitTestUpdate(officer, project, SITE_PIN)).toMatchObject({
      lat: 17.9012,
      distanceM: null,
      evidenceFlags: ['site_location_missing'],
    });
  });

  test.each([
    ['update', { isMockLocation: true }],
    ['camera photo', { photos: [buildCameraPhoto(SITE_PIN, { isMockLocation: true })] }],
  ])('a simulated position of the %s gives mock_location', async (_source, overrides) => {
    expect((await submitUpdate(overrides)).evidenceFlags).toEqual(['mock_location']);
  });

  test('each camera photo has its own distance', async () => {
    const photos = [
      buildCameraPhoto(SITE_PIN),
      buildCameraPhoto(NORTH_2_KM),
      { source: 'gallery' },
    ];

    const { attachments } = await submitUpdate({ photos });

    expect(attachments.map(photo => photo.distanceM)).toEqual([0, 2004, null]);
  });

  test('one off-site camera photo makes an on-site update off_site', async () => {
    const update = await submitUpdate({ ...SITE_PIN, photos: [{}, buildCameraPhoto(NORTH_2_KM)] });

    expect(update).toMatchObject({ distanceM: 0, evidenceFlags: ['off_site'] });
  });

  test('an inaccurate camera photo loses its position and gives no flag', async () => {
    const photos = [buildCameraPhoto(NORTH_2_KM, { accuracyM: 3000 })];

    expect(await submitUpdate({ photos })).toMatchObject({
      evidenceFlags: [],
      attachments: [{ lat: null, lng: null, accuracyM: null, distanceM: null }],
    });
  });

  test.each([
    ['11 minutes in the future', () => Date.now() + 11 * MINUTE_MS],
    ['91 days in the past', () => Date.now() - 91 * DAY_MS],
    ['in 1970', () => 0],
    ['in 1900', () => Date.parse('1900-01-02')],
  ])('a capturedAt %s gives clock_skew and is dated by receivedAt', async (_condition, getTime) => {
    const capturedAt = new Date(getTime()).toISOString();

    const update = await submitUpdate({ capturedAt });

    expect(update).toMatchObject({
      capturedAt,
      effectiveAt: update.receivedAt,
      evidenceFlags: ['clock_skew'],
    });
  });

  test('a capturedAt 89 days in the past dates the update', async () => {
    const capturedAt = new Date(Date.now() - 89 * DAY_MS).toISOString();

    const update = await submitUpdate({ capturedAt });

    expect(update).toMatchObject({ effectiveAt: capturedAt, evidenceFlags: [] });
  });
});
