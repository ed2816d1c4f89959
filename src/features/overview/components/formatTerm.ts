import { formatDate, formatRupees, type RevisionKind } from '@kosmark/domain';

/** `value` is the target date or the sanctioned cost that an order of `kind` changes. */
export function formatTerm(kind: RevisionKind, value: string): string {
  return kind === 'time_extension' ? formatDate(value) : formatRupees(value);
}
