import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from '../dates/calendar';
import type { Amount } from '../money/amount';
import { createTextSchema, remarksSchema } from '../validation/fields';
import type { ValidationRule } from '../validation/rules';

export const orderSchema = z.object({
  orderNo: createTextSchema(100),
  orderDate: calendarDateSchema,
  reason: remarksSchema,
});
type Order = z.infer<typeof orderSchema>;

/** The values are target dates for a time extension, and amounts for a revised sanction. */
export const revisionSchema = orderSchema.extend({
  kind: z.enum(['time_extension', 'revised_sanction']),
  previousValue: z.string(),
  newValue: z.string(),
});
export type Revision = z.infer<typeof revisionSchema>;
export type RevisionKind = Revision['kind'];

export const REVISION_KIND_LABELS: Record<RevisionKind, string> = {
  time_extension: 'Time extension',
  revised_sanction: 'Revised sanction',
};

/** The fields of a project edit that carry each term's new value and its order. */
export const REVISABLE_TERMS = [
  { kind: 'time_extension', valueField: 'targetDate', orderField: 'timeExtension' },
  { kind: 'revised_sanction', valueField: 'sanctionedCost', orderField: 'revisedSanction' },
] as const;

interface RevisableTerms {
  targetDate: CalendarDate;
  sanctionedCost: Amount;
  revisions: Revision[];
}

/** A new value for the term of `kind`. Without an order it is a correction. */
export interface TermChange {
  kind: RevisionKind;
  newValue: string;
  order?: Order;
}

function getCurrentTerm(terms: RevisableTerms, kind: RevisionKind): string {
  return kind === 'time_extension' ? terms.targetDate : terms.sanctionedCost;
}

function findLatestRevision(terms: RevisableTerms, kind: RevisionKind): Revision | undefined {
  return terms.revisions.filter(revision => revision.kind === kind).pop();
}

export function getOriginalTerm(terms: RevisableTerms, kind: RevisionKind): string {
  const firstRevision = terms.revisions.find(revision => revision.kind === kind);
  return firstRevision?.previousValue ?? getCurrentTerm(terms, kind);
}

/** Returns the target date or sanctioned cost that was in force at the end of `date`. */
export function getTermOnDate(
  terms: RevisableTerms,
  kind: RevisionKind,
  date: CalendarDate,
): string {
  const nextRevision = terms.revisions.find(
    revision => revision.kind === kind && revision.orderDate > date,
  );
  return nextRevision?.previousValue ?? getCurrentTerm(terms, kind);
}

export function findOrderViolation(
  terms: RevisableTerms,
  { kind, newValue, order }: TermChange,
  today: CalendarDate,
): ValidationRule | null {
  if (!order || newValue === getCurrentTerm(terms, kind)) {
    return null;
  }
  if (order.orderDate > today) {
    return 'date_in_future';
  }
  if (kind === 'time_extension' && newValue < terms.targetDate) {
    return 'extension_not_later';
  }
  const latestRevision = findLatestRevision(terms, kind);
  return latestRevision && order.orderDate < latestRevision.orderDate
    ? 'order_before_previous'
    : null;
}

/** An order adds a revision. A correction rewrites the value that the latest order set. */
export function getRevisionsAfterChange(
  terms: RevisableTerms,
  { kind, newValue, order }: TermChange,
): Revision[] {
  const previousValue = getCurrentTerm(terms, kind);
  if (order && newValue !== previousValue) {
    return [...terms.revisions, { ...order, kind, previousValue, newValue }];
  }
  const latestRevision = findLatestRevision(terms, kind);
  return terms.revisions.map(revision =>
    revision === latestRevision ? { ...revision, newValue } : revision,
  );
}
