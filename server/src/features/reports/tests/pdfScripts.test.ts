import { execFileSync } from 'node:child_process';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { readPdfPages } from '../../../../../dev/testing/server/readPdfPages';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { getTextDirection, listVisualSegments } from '../rendering/pdf/textDirection';

/** pdf.js reads the box that a font draws for a character that it lacks as U+0000. */
const MISSING_GLYPH = '\u0000';

describe('a PDF report', () => {
  const createDivision = setUpTestDivisions('memory');
  let admin;

  beforeAll(async () => {
    ({ admin } = await createDivision());
  });

  async function downloadPdfWithName(name) {
    const project = await createTestProject(admin, { name });
    return requireSuccess(admin.api.get(`/projects/${project.id}/report`));
  }

  /** Omits spaces, which pdf.js inserts between runs. */
  async function readTextWithName(name) {
    const [page] = readPdfPages(await downloadPdfWithName(name));
    return page.replaceAll(' ', '');
  }

  // No word has a vowel sign on the left of its consonant, which pdf.js would read out of order.
  test.each([
    ['Devanagari', 'पूल'],
    ['Bengali', 'সড়ক'],
    ['Gurmukhi', 'ਸੜਕ'],
    ['Gujarati', 'પુલ'],
    ['Odia', 'ଭବନ'],
    ['Tamil', 'பாலம்'],
    ['Telugu', 'వంతెన'],
    ['Kannada', 'ಕಟ್ಟಡ'],
    ['Malayalam', 'പാലം'],
    ['Ol Chiki', 'ᱦᱚᱨ'],
    ['Meetei Mayek', 'ꯊꯣꯡ'],
    ['Urdu', 'دور'],
    ['engineering symbols', 'Φm²'],
  ])('prints a name in %s', async (_script, name) => {
    expect(await readTextWithName(name)).toContain(name);
  });

  test('prints a box for each character without a font', async () => {
    expect(await readTextWithName('Wai 道路 road')).toContain(`Wai${MISSING_GLYPH.repeat(2)}road`);
  });

  test('embeds only the fonts of the scripts that it uses', async () => {
    const pdf = Buffer.from(await downloadPdfWithName('பாலம்')).toString('latin1');

    expect(new Set(pdf.match(/NotoSans\w+/g))).toEqual(
      new Set(['NotoSansDevanagari', 'NotoSansTamil']),
    );
  });
});

test.each([
  ['নির্মাণ', ['uni09BF', 'uni09A8', 'uni09AE', 'uni09B009CD', 'uni09BE', 'uni09A3']],
  ['ದರ್ಗ್ವಾ', ['daknda', 'ganocrestknda', 'aavowelsignknda', 'vasubscriptknda', 'rephknda']],
])('shaping %s puts the reph after the consonants of its syllable', (word, expectedGlyphNames) => {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', require.resolve('./printGlyphNames'), word],
    { encoding: 'utf8' },
  );

  expect(JSON.parse(output)).toEqual(expectedGlyphNames);
});

test.each([
  ['a Latin letter', 'ltr', 'Stalled: سڑک'],
  ['an Arabic letter', 'rtl', '12. سڑک NH'],
])('getTextDirection of a paragraph whose first letter is %s gives %s', (_name, expected, text) => {
  expect(getTextDirection(text)).toBe(expected);
});

describe('listVisualSegments', () => {
  const FIRST_WORD = 'نئی';
  const SECOND_WORD = 'سڑک';

  test('keeps a line without Arabic whole', () => {
    expect(listVisualSegments('Wai (पूल)', 'ltr')).toEqual(['Wai (पूल)']);
  });

  test('reverses only the Arabic words of a left-to-right line', () => {
    const segments = listVisualSegments(`Wai ${FIRST_WORD} ${SECOND_WORD}`, 'ltr');

    expect(segments).toEqual(['Wai', ' ', SECOND_WORD, ' ', FIRST_WORD]);
  });

  test('ends a right-to-left line on its left', () => {
    expect(listVisualSegments(`${FIRST_WORD} NH`, 'rtl')).toEqual(['NH', ' ', FIRST_WORD]);
  });

  test('keeps the digits of a number from left to right', () => {
    expect(listVisualSegments('\u06F1\u06F2', 'rtl')).toEqual(['\u06F1', '\u06F2']);
  });

  test('mirrors the brackets of a right-to-left line', () => {
    expect(listVisualSegments(`(${FIRST_WORD})`, 'rtl')).toEqual(['(', FIRST_WORD, ')']);
  });
});
