import type { ColumnMapping, ImportField } from './importSettings';
import type { CellResult, RowIssue } from './importSummary';
import { getCell, getCellExcerpt, type Cell, type SheetRow } from './sheet';

export type CellParser<Value> = (cell: Cell) => CellResult<Value>;

/** `#REF!`, `#DIV/0!`, `#NAME?` or `#N/A` */
const FORMULA_ERROR = /^#([A-Z/0]+[!?]|N\/A)$/;

/** Reads the fields of one row and collects their issues. An invalid field reads as undefined. */
export class RowReader {
  readonly issues: RowIssue[] = [];
  readonly defaultedFields: ImportField[] = [];

  constructor(
    private readonly row: SheetRow,
    private readonly columns: ColumnMapping,
  ) {}

  getFieldCell(field: ImportField): Cell {
    return getCell(this.row, this.columns[field]);
  }

  readOptionalField<Value>(field: ImportField, parseCell: CellParser<Value>): Value | undefined {
    const cell = this.getFieldCell(field);
    if (cell === '') {
      return undefined;
    }
    const text = getCellExcerpt(cell);
    const result: CellResult<Value> = FORMULA_ERROR.test(text)
      ? { cause: 'formula_error' }
      : parseCell(cell);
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
