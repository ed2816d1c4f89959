import { paginateSections } from '../rendering/pdf/paginateSections';
import { wrapText } from '../rendering/pdf/wrapText';

describe('wrapText', () => {
  const wrapAtLength = (text, maxLength) => wrapText(text, maxLength, part => part.length);

  test('breaks after a space or a slash', () => {
    expect(wrapAtLength('Wai road RD/2026/014', 8)).toEqual(['Wai road', 'RD/2026/', '014']);
  });

  test('breaks a word that is wider than the line', () => {
    expect(wrapAtLength('Mahabaleshwar', 5)).toEqual(['Mahab', 'alesh', 'war']);
  });

  test('keeps a Devanagari vowel sign with its consonant', () => {
    expect(wrapAtLength('सातारा', 3)).toEqual(['सा', 'ता', 'रा']);
  });

  test('drops blank lines and control characters', () => {
    expect(wrapAtLength('Wai\u0007\r\n\r\nroad', 20)).toEqual(['Wai', 'road']);
  });
});

describe('paginateSections', () => {
  const header = { height: 2 };
  const row = { height: 4 };

  test('repeats the header after a page break', () => {
    const sections = [{ header: [header], groups: [[row], [row], [row]] }];

    expect(paginateSections(sections, 10)).toEqual([
      [header, row, row],
      [header, row],
    ]);
  });

  test('moves a header to the page of its first group', () => {
    const sections = [{ groups: [[row, row]] }, { header: [header], groups: [[row]] }];

    expect(paginateSections(sections, 10)).toEqual([
      [row, row],
      [header, row],
    ]);
  });

  test('keeps a group on one page', () => {
    expect(paginateSections([{ groups: [[row], [row, row]] }], 10)).toEqual([[row], [row, row]]);
  });

  test('breaks a group that is taller than a page', () => {
    expect(paginateSections([{ groups: [[row, row, row]] }], 10)).toEqual([[row, row], [row]]);
  });
});
