import {
  calculateSpentAmount,
  countDaysLost,
  ENTRY_TYPE_LABELS,
  formatDate,
  formatRupees,
  getSignedAmount,
  HINDRANCE_CAUSE_LABELS,
  REVISION_KIND_LABELS,
  type CalendarDate,
  type FinancialEntry,
  type Hindrance,
  type Project,
  type Revision,
} from '@kosmark/domain';
import { sortBy } from 'es-toolkit';
import type { Section } from '../pdf/elements';
import { buildEmptySection, buildTableSection } from './sections';

export function buildMilestoneSection({ milestones, physicalPct }: Project): Section {
  return buildTableSection({
    heading: 'Milestones',
    columns: [
      { title: 'Due', widthPct: 15 },
      { title: 'Milestone', widthPct: 55 },
      { title: 'Position', widthPct: 15 },
      { title: 'Cumulative', widthPct: 15, alignment: 'right' },
    ],
    rows: milestones.map(({ name, date, cumulativePct }) => [
      formatDate(date),
      name,
      physicalPct >= cumulativePct ? 'Reached' : 'Not reached',
      `${cumulativePct}%`,
    ]),
  });
}

export function buildOrderSection(revisions: Revision[]): Section {
  return buildTableSection({
    heading: 'Time extensions and revised sanctions',
    columns: [
      { title: 'Date', widthPct: 15 },
      { title: 'Order', widthPct: 20 },
      { title: 'Reason', widthPct: 29 },
      { title: 'From', widthPct: 18, alignment: 'right' },
      { title: 'To', widthPct: 18, alignment: 'right' },
    ],
    rows: sortBy(revisions, ['orderDate']).map(
      ({ kind, orderDate, orderNo, reason, previousValue, newValue }) => [
        formatDate(orderDate),
        `${REVISION_KIND_LABELS[kind]}\n${orderNo}`,
        reason,
        ...[previousValue, newValue].map(kind === 'time_extension' ? formatDate : formatRupees),
      ],
    ),
  });
}

export function buildHindranceSection(hindrances: Hindrance[], today: CalendarDate): Section {
  return buildTableSection({
    heading: `Hindrances (days lost: ${countDaysLost(hindrances, today)})`,
    columns: [
      { title: 'Since', widthPct: 15 },
      { title: 'Cause', widthPct: 20 },
      { title: 'Remarks', widthPct: 50 },
      { title: 'Cleared', widthPct: 15, alignment: 'right' },
    ],
    rows: hindrances.map(({ startDate, cause, remarks, clearedDate }) => [
      formatDate(startDate),
      HINDRANCE_CAUSE_LABELS[cause],
      remarks,
      clearedDate ? formatDate(clearedDate) : 'Open',
    ]),
  });
}

export function buildPaymentSection(entries: FinancialEntry[]): Section {
  if (entries.length === 0) {
    return buildEmptySection('Payments', 'No payments are recorded.');
  }
  return buildTableSection({
    heading: 'Payments',
    columns: [
      { title: 'Date', widthPct: 15 },
      { title: 'Type', widthPct: 20 },
      { title: 'Reference', widthPct: 23 },
      { title: 'Entered by', widthPct: 21 },
      { title: 'Amount', widthPct: 21, alignment: 'right' },
    ],
    rows: entries.map(entry => [
      formatDate(entry.date),
      entry.isImported ? 'Opening balance' : ENTRY_TYPE_LABELS[entry.type],
      entry.refNo,
      entry.enteredByName,
      formatRupees(getSignedAmount(entry)),
    ]),
    totalRow: ['', 'Spent in all', '', '', formatRupees(calculateSpentAmount(entries))],
  });
}
