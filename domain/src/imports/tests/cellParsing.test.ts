import { parseAmountCell, parseCostCell, parseExpenditureCell } from '../amountCells';
import { parseDateCell } from '../dateCells';
import { parsePercentageCell } from '../percentageCells';
import { parseCodeCell, parseLocationCells, parseTextCell, parseWorkTypeCell } from '../textCells';

function getCauseOrValue(result) {
  return result.cause ?? result.value;
}

describe('parseAmountCell', () => {
  test.each([
    ['5,55,26,000', 'rupees', '55526000.00'],
    ['55,526,000.5', 'rupees', '55526000.50'],
    ['5 55 26 000', 'rupees', '55526000.00'],
    ['Rs. 30,00,000/-', 'rupees', '3000000.00'],
    ['68957611.24999999', 'rupees', '68957611.25'],
    [68957611.24999999, 'rupees', '68957611.25'],
    [-1e-12, 'lakh', '0.00'],
    ['१२५.५०', 'lakh', '12550000.00'],
    ['1.234', 'crore', '12340000.00'],
    ['₹ 2.5 Cr', 'lakh', '25000000.00'],
    ['40 lacs', 'rupees', '4000000.00'],
    ['125,50', 'lakh', 'amount_format'],
    ['1.234', 'rupees', 'amount_format'],
    ['5.55E+07', 'rupees', 'amount_format'],
    ['120.50 135.00', 'lakh', 'amount_format'],
    ['120 135', 'lakh', 'amount_format'],
    ['5.55260005E+07', 'rupees', '55526000.50'],
    ['Rs. 50,000/-', 'lakh', 'amount_in_rupees'],
    ['3 million', 'rupees', 'amount_format'],
  ])('%p in %s gives %s', (cell, unit, expected) => {
    expect(getCauseOrValue(parseAmountCell(cell, unit))).toBe(expected);
  });
});

test.each([
  ['0', 'amount_not_positive'],
  ['55526000', 'amount_too_large'],
])('parseCostCell of %s crore gives %s', (cell, expected) => {
  expect(getCauseOrValue(parseCostCell(cell, 'crore'))).toBe(expected);
});

test.each([
  ['0', '0.00'],
  ['-5', 'amount_not_positive'],
])('parseExpenditureCell of %s gives %s', (cell, expected) => {
  expect(getCauseOrValue(parseExpenditureCell(cell, 'lakh'))).toBe(expected);
});

describe('parseDateCell', () => {
  test.each([
    ['07.06.2022', '2022-06-07'],
    ['7/6/22', '2022-06-07'],
    ['7/6/98', '1998-06-07'],
    ['25-May-2016 4:30 PM', '2016-05-25'],
    ['1st August 2022', '2022-08-01'],
    ['June 7, 2022', '2022-06-07'],
    ['०७/०६/२०२२', '2022-06-07'],
    ['2022-06-07 00:00:00', '2022-06-07'],
    ['2022-06-06T18:30:00Z', '2022-06-07'],
    [new Date('2022-06-07T23:00:00Z'), '2022-06-07'],
    ['31/02/2022', 'date_impossible'],
    ['7/6/2202', 'date_impossible'],
    ['6/25/2022', 'date_month_first'],
    ['Jun-22', 'date_format'],
    [44719, 'date_serial'],
  ])('%p gives %s', (cell, expected) => {
    expect(getCauseOrValue(parseDateCell(cell))).toBe(expected);
  });

  test.each([
    ['7/6/2022', 'date_ambiguous'],
    ['6/6/2022', '2022-06-06'],
    ['7 Jun 2022', '2022-06-07'],
  ])('%s in a sheet with a month-first date gives %s', (cell, expected) => {
    expect(getCauseOrValue(parseDateCell(cell, 9))).toBe(expected);
  });
});

describe('parsePercentageCell', () => {
  test.each([
    ['45', 'percent', 45],
    ['1', 'percent', 1],
    ['1 percent', 'percent', 1],
    ['45 %', 'fraction', 45],
    [0.57, 'fraction', 57],
    [1, 'fraction', 100],
    [1, 'percent', 'percentage_ambiguous'],
    [45, 'fraction', 'percentage_format'],
    ['99.6', 'percent', 'percentage_format'],
    ['Completed', 'percent', 'percentage_format'],
  ])('%p on the %s scale gives %s', (cell, scale, expected) => {
    expect(getCauseOrValue(parsePercentageCell(cell, scale, scale))).toBe(expected);
  });

  test('the text 1 on the percent scale is ambiguous in a column of fractions', () => {
    expect(parsePercentageCell('1', 'percent', 'fraction')).toEqual({
      cause: 'percentage_ambiguous',
    });
  });
});

test.each([
  ['007', '007'],
  [2026014, '2026014'],
  [1.1, 'code_converted'],
  [1234567890123450000, 'code_converted'],
  ['Mar-22', 'code_converted'],
  ['04-Mar', 'code_converted'],
  ['1.23457E+11', 'code_converted'],
  [new Date('2022-03-01'), 'code_converted'],
  ['c'.repeat(65), 'text_too_long'],
])('parseCodeCell of %p gives %s', (cell, expected) => {
  expect(getCauseOrValue(parseCodeCell(cell))).toBe(expected);
});

test('parseTextCell of letters replaced by question marks gives text_corrupted', () => {
  expect(parseTextCell('??? ????? km 4', 'name')).toEqual({ cause: 'text_corrupted' });
});

test.each([
  ['Civil Works – Roads', 'road'],
  ['इमारत', 'building'],
  ['Roads and Bridges', 'work_type_unknown'],
  ['Broadband', 'work_type_unknown'],
])('parseWorkTypeCell of %s gives %s', (cell, expected) => {
  expect(getCauseOrValue(parseWorkTypeCell(cell))).toBe(expected);
});

test.each([
  [17.9012, '73.9481° E', { lat: 17.9012, lng: 73.9481 }],
  ['0', '0', { lat: null, lng: null }],
  ['17.9012', '', 'location_invalid'],
  ['73.9481', '17.9012', 'location_invalid'],
])('parseLocationCells of %p and %p gives %p', (latCell, lngCell, expected) => {
  expect(getCauseOrValue(parseLocationCells(latCell, lngCell))).toEqual(expected);
});
