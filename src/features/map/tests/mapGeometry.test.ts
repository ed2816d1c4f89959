import type { MapPin } from '../../../shared/application/ports';
import {
  calculateProjectBounds,
  calculateSiteBounds,
  getSiteCircle,
} from '../application/mapBounds';
import { hasSamePins, listPinIdsAtSite } from '../application/projectPins';

const SITE = { lat: 17, lng: 74, siteRadiusM: 1_112, alignmentPoints: [] };
const LINE = [
  { lat: 17, lng: 74 },
  { lat: 17.1, lng: 74.2 },
];

function buildPin(id: string, overrides: Partial<MapPin> = {}): MapPin {
  return {
    id,
    lat: 17,
    lng: 74,
    status: 'stalled',
    workType: 'road',
    accessibilityLabel: id,
    ...overrides,
  };
}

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

test('listPinIdsAtSite returns the pressed pin, then the pins within 10 m', () => {
  const pins = [
    buildPin('covered', { lat: 17.00005 }),
    buildPin('pressed'),
    buildPin('far', { lat: 17.001 }),
  ];

  expect(listPinIdsAtSite(pins, 'pressed')).toEqual(['pressed', 'covered']);
});

test.each([
  ['another order', true, [buildPin('b'), buildPin('a')]],
  ['a changed status', false, [buildPin('a'), buildPin('b', { status: 'closed' })]],
  ['a removed pin', false, [buildPin('a')]],
])('hasSamePins with %s returns %s', (_condition, expectedResult, pins) => {
  expect(hasSamePins([buildPin('a'), buildPin('b')], pins)).toBe(expectedResult);
});
