import { memoize } from 'es-toolkit/function';
import type { Coordinates, OptionalCoordinates } from '../geography/coordinates';
import { parseTypedCoordinates } from '../geography/typedCoordinates';
import { workTypeSchema, type WorkType } from '../projects/project';
import { projectFieldsSchema } from '../projects/projectInputs';
import type { CellParser, CellResult } from './importSummary';
import { getCellExcerpt, getCellText, type Cell } from './sheet';

type TextField = 'code' | 'name' | 'scheme' | 'contractor';

// Saving Devanagari in a legacy encoding turns each letter into a question mark.
const LOST_CHARACTERS = /\?{3}|\uFFFD/;
const SCIENTIFIC_NOTATION = /^\d(\.\d+)?e\+\d+$/i;
const MONTH_ABBREVIATION = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** Excel writes a typed `3/2022` to CSV as `Mar-22`, and `4/3` as `04-Mar`. */
const PARTIAL_DATE = new RegExp(`^(${MONTH_ABBREVIATION}-\\d{2}|\\d{1,2}-${MONTH_ABBREVIATION})$`);
/** A spreadsheet keeps 15 significant digits and drops trailing decimal zeros. */
const EXACT_INTEGER = /^\d{1,15}$/;

const INDIA_BOUNDS = { south: 6, north: 38, west: 68, east: 98 };

const WORK_TYPE_PATTERNS: Record<WorkType, RegExp> = {
  road: /\b(road|highway)s?\b|रस्त|सड़क/i,
  bridge: /\b(bridge|culvert|flyover)s?\b|पूल|पुल/i,
  building: /\b(building|bldg)s?\b|इमारत|भवन/i,
  drainage: /\bdrain(s|age)?\b|गटार|नाली/i,
  other: /\b(others?|misc|miscellaneous)\b|इतर|अन्य/i,
};

export function parseTextCell(cell: Cell, field: TextField): CellResult<string> {
  const text = getCellText(cell);
  const issue = projectFieldsSchema.shape[field].safeParse(text).error?.issues[0];
  if (issue?.code === 'too_big') {
    return { cause: 'text_too_long' };
  }
  return issue || LOST_CHARACTERS.test(text) ? { cause: 'text_corrupted' } : { value: text };
}

/** Reports group by exact text, so a value takes the case and final period of its first occurrence. */
export function createGroupNameParser(field: TextField): CellParser<string> {
  return memoize((cell: Cell) => parseTextCell(cell, field), {
    getCacheKey: cell => getCellText(cell).toLowerCase().replace(/\.$/, ''),
  });
}

export function isExactInteger(cell: Cell): boolean {
  return EXACT_INTEGER.test(getCellText(cell));
}

/** Rejects a code that a spreadsheet has converted to a date or a rounded number. */
export function parseCodeCell(cell: Cell): CellResult<string> {
  const isConverted =
    typeof cell === 'string'
      ? SCIENTIFIC_NOTATION.test(cell) || PARTIAL_DATE.test(cell)
      : !isExactInteger(cell);
  return isConverted ? { cause: 'code_converted' } : parseTextCell(cell, 'code');
}

/** The cell must name exactly one type, as `Civil Works – Roads` does. */
export function parseWorkTypeCell(cell: Cell): CellResult<WorkType> {
  const [workType, otherType] = workTypeSchema.options.filter(type =>
    WORK_TYPE_PATTERNS[type].test(getCellText(cell)),
  );
  return workType && !otherType ? { value: workType } : { cause: 'work_type_unknown' };
}

function isInIndia({ lat, lng }: Coordinates): boolean {
  const { south, north, west, east } = INDIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Blanks and zeros mean no location. A point outside India indicates swapped columns. */
export function parseLocationCells(latCell: Cell, lngCell: Cell): CellResult<OptionalCoordinates> {
  if (Number(latCell) === 0 && Number(lngCell) === 0) {
    return { value: { lat: null, lng: null } };
  }
  const texts = [latCell, lngCell].map(cell => getCellExcerpt(cell).replace(/ /g, ''));
  const point = texts.includes('') ? null : parseTypedCoordinates(texts.join(' '));
  return point && isInIndia(point) ? { value: point } : { cause: 'location_invalid' };
}
