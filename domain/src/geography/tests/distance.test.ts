import { calculateDistanceToSite, calculateLineLength, formatDistance } from '../distance';

// 0.001° is 111 m of latitude, and 106 m of longitude at 18° north.
const PIN = { lat: 18, lng: 74 };
const SITE = { ...PIN, siteRadiusM: 300, alignmentPoints: [] };
const ROAD_POINTS = [PIN, { lat: 18.05, lng: 74 }, { lat: 18.05, lng: 74.05 }];

describe('calculateDistanceToSite', () => {
  test('measures to the pin of a site without an alignment', () => {
    expect(calculateDistanceToSite({ lat: 18.001, lng: 74 }, SITE)).toBe(111);
  });

  test('returns null for a site without a location', () => {
    expect(calculateDistanceToSite(PIN, { ...SITE, lat: null, lng: null })).toBeNull();
  });

  test.each([
    ['4 km along the alignment', 0, { lat: 18.036, lng: 74 }],
    ['beside the first segment', 106, { lat: 18.02, lng: 74.001 }],
    ['beside the second segment', 111, { lat: 18.051, lng: 74.03 }],
    ['before the first point', 111, { lat: 17.999, lng: 74 }],
    ['past the last point', 106, { lat: 18.05, lng: 74.051 }],
  ])('measures a position %s as %i m', (_name, expectedM, position) => {
    expect(calculateDistanceToSite(position, { ...SITE, alignmentPoints: ROAD_POINTS })).toBe(
      expectedM,
    );
  });

  test('measures to an alignment whose points coincide', () => {
    expect(
      calculateDistanceToSite({ lat: 18.001, lng: 74 }, { ...SITE, alignmentPoints: [PIN, PIN] }),
    ).toBe(111);
  });
});

test.each([
  [0, []],
  [217, [PIN, { lat: 18.001, lng: 74 }, { lat: 18.001, lng: 74.001 }]],
])('calculateLineLength sums the segments to %i m', (expectedM, points) => {
  expect(calculateLineLength(points)).toBe(expectedM);
});

test.each([
  [42.4, '42 m'],
  [999.6, '1.0 km'],
  [2040, '2.0 km'],
])('formatDistance formats %d as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
