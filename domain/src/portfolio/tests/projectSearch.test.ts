import { searchProjects } from '../projectSearch';

const CODE = 'RD/2026/014';

test.each([
  ['another case', 'WIDENING', 'Widening of a road'],
  ['words in another order', 'road widening', 'Widening of a road'],
  ['a hyphen for an en dash', 'wai-pachwad', 'Wai–Pachwad road'],
  ['a hyphen for a spaced em dash', 'wai-pachwad', 'Wai — Pachwad road'],
  ['a spaced hyphen for an en dash', 'wai - pachwad', 'Wai–Pachwad road'],
  ['a hyphen for a non-breaking space', 'NH-48', 'Service road of NH\u00A048'],
  ['hyphens for the slashes of a code', 'rd-2026-014', 'Road'],
  ['a part of the code with a part of the name', '014 pach', 'Wai–Pachwad road'],
  ['a precomposed nukta letter for a decomposed one', 'स\u095Cक', 'स\u0921\u093Cक निर्माण'],
  ['no zero-width joiner', 'दर्या', 'दर्\u200Dया पूल'],
  ['Latin digits for Devanagari digits', '4/200', 'किमी ४/२००'],
  ['letters for a ligature', 'office', 'Tahsil o\uFB03ce'],
  ['regular expression characters', '(phase', 'Bypass (Phase II)'],
  ['only spaces', '  ', 'Road'],
])('searchProjects matches a query with %s', (_condition, searchText, name) => {
  expect(searchProjects([{ code: CODE, name }], searchText)).toHaveLength(1);
});

test.each([
  ['one absent word', 'widening bridge'],
  ['the parts of a code in another order', 'rd/014/2026'],
])('searchProjects rejects a query with %s', (_condition, searchText) => {
  expect(searchProjects([{ code: CODE, name: 'Widening of a road' }], searchText)).toEqual([]);
});
