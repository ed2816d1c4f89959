/** Each line is a row whose cells are separated by `|`. An empty line is a blank row. */
export function buildRows(...lines) {
  return lines
    .map((line, index) => ({ rowNumber: index + 1, cells: line.split('|') }))
    .filter(row => row.cells.some(Boolean));
}
