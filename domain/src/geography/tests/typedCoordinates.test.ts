import { parseTypedCoordinates } from '../typedCoordinates';

describe('parseTypedCoordinates', () => {
  test.each([
    '17.9, 73.95',
    '17.9,73.95',
    ' 17.9  73.95 ',
    '(17.9, 73.95)',
    '17.9° N, 73.95° E',
    '17.9n 73.95e',
    '१७.९, ७३.९५',
    `17°54'00.0"N 73°57'00.0"E`,
    '17°54’00”N 73°57’00”E',
  ])('reads %j', text => {
    expect(parseTypedCoordinates(text)).toEqual({ lat: 17.9, lng: 73.95 });
  });

  test('negates southern and western values', () => {
    expect(parseTypedCoordinates('17.9 S, 73.95 W')).toEqual({ lat: -17.9, lng: -73.95 });
  });

  test.each([
    ['one number', '17.9'],
    ['decimal commas', '17,9 73,95'],
    ['a latitude above 90', '91, 73.95'],
    ['the longitude first', '73.95 E, 17.9 N'],
    ['words', 'near Wai'],
  ])('returns null for %s', (_condition, text) => {
    expect(parseTypedCoordinates(text)).toBeNull();
  });
});
