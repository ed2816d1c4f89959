import { getEffectiveTimestamp, getEvidenceFlags, measurePosition } from '../evidence';

const SITE = { lat: 18, lng: 74, siteRadiusM: 300, alignmentPoints: [] };
const NO_POSITION = { lat: null, lng: null, accuracyM: null, distanceM: null };
const POSITION = { lat: 18.001, lng: 74, accuracyM: 8, distanceM: 111, isMockLocation: false };
const EVIDENCE = {
  capturedAt: '2027-01-08T04:00:00.000Z',
  receivedAt: '2027-01-08T05:00:00.000Z',
  position: POSITION,
  cameraPhotoPositions: [],
  hasDuplicatePhoto: false,
};

describe('measurePosition', () => {
  test('adds the distance to a fix with an accuracy of 100 m', () => {
    expect(measurePosition({ lat: 18.001, lng: 74, accuracyM: 100 }, SITE)).toEqual({
      lat: 18.001,
      lng: 74,
      accuracyM: 100,
      distanceM: 111,
    });
  });

  test.each([{ accuracyM: 100.1 }, { accuracyM: null }, { lat: null, lng: null }])(
    'clears all four fields for %j',
    changes => {
      expect(measurePosition({ ...POSITION, ...changes }, SITE)).toEqual(NO_POSITION);
    },
  );
});

describe('getEvidenceFlags', () => {
  test.each([
    ['a distance equal to the radius', [], { position: { ...POSITION, distanceM: 300 } }],
    ['a distance above the radius', ['off_site'], { position: { ...POSITION, distanceM: 301 } }],
    [
      'an off-site camera photo',
      ['off_site'],
      { cameraPhotoPositions: [{ ...POSITION, distanceM: 2000 }] },
    ],
    ['a camera photo without a fix', [], { cameraPhotoPositions: [NO_POSITION] }],
    ['no fix', ['location_unavailable'], { position: NO_POSITION }],
    ['a mock fix', ['mock_location'], { position: { ...POSITION, isMockLocation: true } }],
    ['a reused photo', ['duplicate_photo'], { hasDuplicatePhoto: true }],
    ['a capture 10 minutes after receipt', [], { capturedAt: '2027-01-08T05:10:00.000Z' }],
    [
      'a capture over 10 minutes after receipt',
      ['clock_skew'],
      { capturedAt: '2027-01-08T05:10:00.001Z' },
    ],
    ['a capture 90 days before receipt', [], { capturedAt: '2026-10-10T05:00:00.000Z' }],
    [
      'a capture over 90 days before receipt',
      ['clock_skew'],
      { capturedAt: '2026-10-10T04:59:59.999Z' },
    ],
  ])('for %s returns %j', (_name, expectedFlags, changes) => {
    expect(getEvidenceFlags({ ...EVIDENCE, ...changes }, SITE)).toEqual(expectedFlags);
  });

  test('returns site_location_missing for a site without a location', () => {
    const evidence = { ...EVIDENCE, position: { ...POSITION, distanceM: null } };

    expect(getEvidenceFlags(evidence, { ...SITE, lat: null, lng: null })).toEqual([
      'site_location_missing',
    ]);
  });
});

describe('getEffectiveTimestamp', () => {
  test('returns capturedAt for a plausible clock', () => {
    expect(getEffectiveTimestamp(EVIDENCE)).toBe('2027-01-08T04:00:00.000Z');
  });

  test('returns receivedAt for a clock in 1970', () => {
    expect(getEffectiveTimestamp({ ...EVIDENCE, capturedAt: '1970-01-01T00:00:00.000Z' })).toBe(
      '2027-01-08T05:00:00.000Z',
    );
  });
});
