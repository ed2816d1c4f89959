import type { ColumnMapping, ImportField } from './importSettings';
import type { CellParser, CellResult, RowCause, RowIssue } from './importSummary';
import { getCell, getCellExcerpt, getFormattedText, type Cell, type SheetRow } from './sheet';
import { isExactInteger } from './textCells';

const TEXT_FIELDS: ImportField[] = ['code', 'name', 'scheme', 'contractor'];
const DATE_FIELDS: ImportField[] = ['startDate', 'targetDate'];

/** `#REF!`, `#DIV/0!`, `#NAME?` or `#N/A` */
const FORMULA_ERROR = /^#([A-Z/0]+[!?]|N\/A)$/;
const DITTO_MARK =
  /^[-–—. ]*(do|ditto|(same )?as above|["“”〃]|''|,,|वरील ?प्रमाणे|उपरोक्त|तदैव)[-–—. ]*$/i;

/** Returns the cause for a formula error or a ditto mark, which no default may replace. */
export function findPlaceholderCause(text: string): RowCause | null {
  if (FORMULA_ERROR.test(text)) {
    return 'formula_error';
  }
  return DITTO_MARK.test(text) ? 'ditto_mark' : null;
}

/** Reads the fields of one row and collects their issues. An invalid field reads as undefined. */
export class RowReader {
  readonly issues: RowIssue[] = [];
  readonly defaultedFields: ImportField[] = [];

  constructor(
    private readonly row: SheetRow,
    private readonly columns: ColumnMapping,
  ) {}

  /** Applies the cell's format where it is part of the value, as in the code `007`. */
  getFieldCell(field: ImportField): Cell {
    const cell = getCell(this.row, this.columns[field]);
    const isIdentifier = TEXT_FIELDS.includes(field) && isExactInteger(cell);
    const isDate = DATE_FIELDS.includes(field) && typeof cell === 'object';
    return isIdentifier || isDate ? (this.getFormattedText(field) ?? cell) : cell;
  }

  getFormattedText(field: ImportField): string | undefined {
    return getFormattedText(this.row, this.columns[field]);
  }

  readOptionalField<Value>(field: ImportField, parseCell: CellParser<Value>): Value | undefined {
    const cell = this.getFieldCell(field);
    if (cell === '') {
      return undefined;
    }
    const text = getCellExcerpt(cell);
    const cause = findPlaceholderCause(text);
    const result: CellResult<Value> = cause ? { cause } : parseCell(cell);
    if ('cause' in result) {
      this.issues.push({ ...result, field, text });
      return undefined;
    }
    return result.value;
  }

  readRequiredField<Value>(
    field: ImportField,
    parseCell: CellParser<Value>,
    defaultValue?: Value,
  ): Value | undefined {
    if (this.getFieldCell(field) !== '') {
      return this.readOptionalField(field, parseCell);
    }
    if (defaultValue === undefined) {
      this.issues.push({ cause: 'value_missing', field });
      return undefined;
    }
    return this.applyDefault(field, defaultValue);
  }

  applyDefault<Value>(field: ImportField, defaultValue: Value): Value {
    this.defaultedFields.push(field);
    return defaultValue;
  }
}
