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
import type { Content } from 'pdfmake/interfaces';
import { buildEmptySection, buildTableSection } from './sections';

export function buildMilestoneSection({ milestones, physicalPct }: Project): Content {
  if (milestones.length === 0) {
    return [];
  }
  return buildTableSection({
    heading: 'Milestones',
    columns: [
      { title: 'Due', width: '15%' },
      { title: 'Milestone', width: '55%' },
      { title: 'Position', width: '15%' },
      { title: 'Cumulative', width: '15%', alignment: 'right' },
    ],
    rows: milestones.map(({ name, date, cumulativePct }) => [
      formatDate(date),
      name,
      physicalPct >= cumulativePct ? 'Reached' : 'Not reached',
      `${cumulativePct}%`,
    ]),
  });
}

export function buildOrderSection(revisions: Revision[]): Content {
  if (revisions.length === 0) {
    return [];
  }
  return buildTableSection({
    heading: 'Time extensions and revised sanctions',
    columns: [
      { title: 'Date', width: '15%' },
      { title: 'Order', width: '20%' },
      { title: 'Reason', width: '29%' },
      { title: 'From', width: '18%', alignment: 'right' },
      { title: 'To', width: '18%', alignment: 'right' },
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

export function buildHindranceSection(hindrances: Hindrance[], today: CalendarDate): Content {
  if (hindrances.length === 0) {
    return [];
  }
  return buildTableSection({
    heading: `Hindrances (days lost: ${countDaysLost(hindrances, today)})`,
    columns: [
      { title: 'Since', width: '15%' },
      { title: 'Cause', width: '20%' },
      { title: 'Remarks', width: '50%' },
      { title: 'Cleared', width: '15%', alignment: 'right' },
    ],
    rows: hindrances.map(({ startDate, cause, remarks, clearedDate }) => [
      formatDate(startDate),
      HINDRANCE_CAUSE_LABELS[cause],
      remarks,
      clearedDate ? formatDate(clearedDate) : 'Open',
    ]),
  });
}

export function buildPaymentSection(entries: FinancialEntry[]): Content {
  if (entries.length === 0) {
    return buildEmptySection('Payments', 'No payments are recorded.');
  }
  return buildTableSection({
    heading: 'Payments',
    columns: [
      { title: 'Date', width: '15%' },
      { title: 'Type', width: '20%' },
      { title: 'Reference', width: '23%' },
      { title: 'Entered by', width: '21%' },
      { title: 'Amount', width: '21%', alignment: 'right' },
    ],
    rows: entries.map(entry => [
      formatDate(entry.date),
      entry.isImported ? 'Opening balance' : ENTRY_TYPE_LABELS[entry.type],
      entry.refNo,
      entry.enteredByName,
      formatRupees(getSignedAmount(entry)),
    ]),
    total: { label: 'Spent in all', value: formatRupees(calculateSpentAmount(entries)) },
  });
}
