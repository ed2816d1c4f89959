import {
  calculateSpentAmount,
  compareAmounts,
  ENTRY_TYPE_LABELS,
  formatDate,
  formatRupees,
  type FinancialEntry,
} from '@kosmark/domain';

export type EntryFields = Pick<FinancialEntry, 'type' | 'amount' | 'date' | 'refNo'>;

/** `Running bill RA-02 of ₹12,50,000, dated 4 Jan 2027` */
export function describeEntry({ type, refNo, amount, date }: EntryFields): string {
  return `${ENTRY_TYPE_LABELS[type]} ${refNo} of ${formatRupees(amount)}, dated ${formatDate(date)}`;
}

/** `entries` are those of the project after the change. */
export function listNegativeTotalWarnings(entries: EntryFields[]): string[] {
  const spentAmount = calculateSpentAmount(entries);
  return compareAmounts(spentAmount, '0') < 0
    ? [`Deductions would exceed payments, making the amount spent ${formatRupees(spentAmount)}.`]
    : [];
}

/** Returns the sentences that the user must confirm before `entry` is saved. */
export function listEntryWarnings(entry: EntryFields, otherEntries: EntryFields[]): string[] {
  const repeatedEntry = otherEntries.find(
    ({ type, refNo }) => type === entry.type && refNo.toLowerCase() === entry.refNo.toLowerCase(),
  );
  return [
    ...(repeatedEntry ? [`${describeEntry(repeatedEntry)}, has the same reference number.`] : []),
    ...listNegativeTotalWarnings([...otherEntries, entry]),
  ];
}
