import { formatColumnLetters, parseColumnLetters } from '../columnLetters';

const COLUMNS = [
  { columnIndex: 0, letters: 'A' },
  { columnIndex: 25, letters: 'Z' },
  { columnIndex: 26, letters: 'AA' },
  { columnIndex: 16_383, letters: 'XFD' },
];

test.each(COLUMNS)(
  'formatColumnLetters of $columnIndex gives $letters',
  ({ columnIndex, letters }) => {
    expect(formatColumnLetters(columnIndex)).toBe(letters);
  },
);

test.each(COLUMNS)(
  'parseColumnLetters of $letters gives $columnIndex',
  ({ columnIndex, letters }) => {
    expect(parseColumnLetters(letters)).toBe(columnIndex);
  },
);
