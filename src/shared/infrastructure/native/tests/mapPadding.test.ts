import { calculateMapPaddings } from '../map/mapPadding';

describe('calculateMapPaddings', () => {
  test('keeps both paddings when they fit', () => {
    expect(calculateMapPaddings(600, { top: 100, bottom: 200 })).toEqual({
      mapPadding: { top: 100, right: 0, bottom: 200, left: 0 },
      fitPadding: { top: 48, right: 32, bottom: 24, left: 32 },
    });
  });

  test('reduces fitPadding before mapPadding', () => {
    expect(calculateMapPaddings(600, { top: 216, bottom: 300 })).toMatchObject({
      mapPadding: { top: 216, bottom: 300 },
      fitPadding: { top: 24, bottom: 12 },
    });
  });

  test('leaves a viewport of 48 dp when the insets exceed mapHeight', () => {
    expect(calculateMapPaddings(448, { top: 300, bottom: 500 })).toMatchObject({
      mapPadding: { top: 150, bottom: 250 },
      fitPadding: { top: 0, bottom: 0 },
    });
  });

  test('returns no vertical padding for mapHeight 0', () => {
    expect(calculateMapPaddings(0, undefined)).toMatchObject({
      mapPadding: { top: 0, bottom: 0 },
      fitPadding: { top: 0, bottom: 0 },
    });
  });
});
