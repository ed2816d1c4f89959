import {
  calculateProjectBounds,
  calculateSiteBounds,
  getSiteCircle,
} from '../application/mapBounds';

const SITE = { lat: 17, lng: 74, siteRadiusM: 1_112, alignmentPoints: [] };
const LINE = [
  { lat: 17, lng: 74 },
  { lat: 17.1, lng: 74.2 },
];

test('calculateProjectBounds ignores a project without a location', () => {
  expect(calculateProjectBounds([...LINE, { lat: null, lng: null }])).toEqual({
    southWest: { lat: 17, lng: 74 },
    northEast: { lat: 17.1, lng: 74.2 },
  });
});

test('calculateProjectBounds without a located project returns India', () => {
  expect(calculateProjectBounds([])).toEqual({
    southWest: { lat: 8, lng: 68 },
    northEast: { lat: 36, lng: 97.5 },
  });
});

test('calculateSiteBounds encloses the radius', () => {
  expect(calculateSiteBounds(SITE)?.northEast.lat).toBeCloseTo(17.01, 4);
});

test('calculateSiteBounds encloses the alignment and the position', () => {
  expect(calculateSiteBounds({ ...SITE, alignmentPoints: LINE }, { lat: 16.5, lng: 74.1 })).toEqual(
    {
      southWest: { lat: 16.5, lng: 74 },
      northEast: { lat: 17.1, lng: 74.2 },
    },
  );
});

test('getSiteCircle for a site with an alignment returns undefined', () => {
  expect(getSiteCircle({ ...SITE, alignmentPoints: LINE })).toBeUndefined();
});
