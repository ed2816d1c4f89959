import type { Amount } from '../money/amount';
import { sumAmounts } from '../money/arithmetic';
import { importFieldSchema } from './importSettings';
import type { ImportSummary, OmittedRow, RowOutcome } from './importSummary';
import type { ImportedValues, RegisterRow } from './readProjectRow';
import { getCellExcerpt } from './sheet';

const SAMPLE_ROW_COUNT = 50;

type OutcomeTotal = ImportSummary['totals'][RowOutcome];

function createSkippedRow({ rowNumber, code, name, sanctionedCost }: ImportedValues): OmittedRow {
  return {
    outcome: 'skipped',
    rowNumber,
    code,
    excerpt: getCellExcerpt(name),
    amount: sanctionedCost,
    issues: [{ cause: 'code_exists' }],
  };
}

function calculateTotal(amounts: (Amount | null)[]): OutcomeTotal {
  return { rowCount: amounts.length, amount: sumAmounts(amounts.map(amount => amount ?? '0')) };
}

/** A valid row is skipped when `isCodeTaken` holds for its code. */
export function summarizeImport(
  registerRows: RegisterRow[],
  isCodeTaken: (code: string) => boolean,
): ImportSummary {
  const rows = registerRows.map(row =>
    row.outcome === 'imported' && isCodeTaken(row.values.code) ? createSkippedRow(row.values) : row,
  );
  const importedRows = rows.filter(row => row.outcome === 'imported');
  const omittedRows = rows.filter(row => row.outcome !== 'imported');
  const calculateOmittedTotal = (outcome: RowOutcome): OutcomeTotal =>
    calculateTotal(omittedRows.filter(row => row.outcome === outcome).map(row => row.amount));
  return {
    totals: {
      imported: calculateTotal(importedRows.map(row => row.values.sanctionedCost)),
      rejected: calculateOmittedTotal('rejected'),
      skipped: calculateOmittedTotal('skipped'),
      ignored: calculateOmittedTotal('ignored'),
    },
    spentAmount: sumAmounts(importedRows.map(row => row.values.spentAmount)),
    appliedDefaults: importFieldSchema.options
      .map(field => ({
        field,
        rowCount: importedRows.filter(row => row.defaultedFields.includes(field)).length,
      }))
      .filter(({ rowCount }) => rowCount > 0),
    sampleRows: importedRows.slice(0, SAMPLE_ROW_COUNT).map(row => row.values),
    omittedRows,
  };
}
