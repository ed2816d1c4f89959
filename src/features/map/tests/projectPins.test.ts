import type { MapPin } from '../../../shared/application/ports';
import { hasSamePins, listPinIdsAtSite } from '../application/projectPins';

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
