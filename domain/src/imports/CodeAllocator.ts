import { normalizeProjectCode } from '../projects/project';
import type { ImportSettings } from './importSettings';
import type { CellResult } from './importSummary';
import { getCellText, type Cell } from './sheet';
import { parseCodeCell } from './textCells';

interface CodeUsage {
  firstRowNumber: number;
  lastSuffix: number;
}

/**
 * Makes the codes of one sheet unique. Rejected rows take a suffix too and stored projects are not
 * consulted, so each row gets the same code when a corrected file is imported again.
 */
export class CodeAllocator {
  private readonly sheetCodes: Set<string>;
  private readonly usageByCode = new Map<string, CodeUsage>();

  constructor(
    codeCells: Cell[],
    private readonly policy: ImportSettings['repeatedCodePolicy'],
  ) {
    this.sheetCodes = new Set(codeCells.map(cell => normalizeProjectCode(getCellText(cell))));
  }

  /** Must be called in row order. */
  allocateCode(cell: Cell, rowNumber: number): CellResult<string> {
    const result = parseCodeCell(cell);
    if ('cause' in result) {
      return result;
    }
    const normalizedCode = normalizeProjectCode(result.value);
    const usage = this.usageByCode.get(normalizedCode);
    if (!usage) {
      this.usageByCode.set(normalizedCode, { firstRowNumber: rowNumber, lastSuffix: 1 });
      return result;
    }
    if (this.policy === 'reject') {
      return { cause: 'code_repeated', relatedRowNumber: usage.firstRowNumber };
    }
    do {
      usage.lastSuffix += 1;
    } while (this.sheetCodes.has(`${normalizedCode} (${usage.lastSuffix})`));
    return parseCodeCell(`${result.value} (${usage.lastSuffix})`);
  }
}
