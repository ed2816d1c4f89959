import type { CalendarDate } from '../dates/calendar';
import { formatDate } from '../dates/dateFormats';
import { HINDRANCE_CAUSE_LABELS } from '../hindrances/hindrance';
import type { Amount } from '../money/amount';
import { compareAmounts, subtractAmounts } from '../money/arithmetic';
import { formatRupees } from '../money/moneyFormats';
import { REVISION_KIND_LABELS, revisionSchema, type Revision } from '../projects/revisions';
import type { StatusOnDate } from './monthEndState';
import type { ReportHindrance } from './reportRecords';

export function listStallRemarks({ status, remarks }: StatusOnDate): string[] {
  return status === 'stalled' && remarks ? [`Reason: ${remarks}`] : [];
}

/** Describes the hindrances that were open at the end of `date`. */
export function listHindranceRemarks(hindrances: ReportHindrance[], date: CalendarDate): string[] {
  return hindrances
    .filter(
      ({ startDate, clearedDate }) => startDate <= date && (!clearedDate || clearedDate > date),
    )
    .map(
      ({ cause, startDate, remarks }) =>
        `Hindrance (${HINDRANCE_CAUSE_LABELS[cause]}) since ${formatDate(startDate)}: ${remarks}`,
    );
}

export function listBudgetRemarks(spentAmount: Amount, sanctionedCost: Amount): string[] {
  return compareAmounts(spentAmount, sanctionedCost) > 0
    ? [`Over budget by ${formatRupees(subtractAmounts(spentAmount, sanctionedCost))}`]
    : [];
}

/** Cites the latest order of each kind that was issued by `date`. */
export function listOrderRemarks(revisions: Revision[], date: CalendarDate): string[] {
  return revisionSchema.shape.kind.options
    .flatMap(kind =>
      revisions.filter(revision => revision.kind === kind && revision.orderDate <= date).slice(-1),
    )
    .map(
      ({ kind, orderNo, orderDate }) =>
        `${REVISION_KIND_LABELS[kind]}: order ${orderNo} dated ${formatDate(orderDate)}`,
    );
}
