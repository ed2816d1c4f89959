import type { EntryType } from '@kosmark/domain';
import { DEMO_LOGINS } from './demoUsers';
import { calculateCostShare, type DemoWork } from './demoWorks';
import { createSeedId } from './SeedClient';
import type { Timeline } from './Timeline';

const ADVANCE_PCT = 10;
const RECOVERY_PCT = 2.5;

interface DemoEntry {
  type: EntryType;
  refNo: string;
  costPct: number;
}

/** Returns the entries, oldest first, that add up to the work's `spentPct`. */
function listEntries({ spentPct, physicalPct }: DemoWork): DemoEntry[] {
  if (spentPct < 20) {
    return spentPct > 0 ? [{ type: 'running_bill', refNo: 'RA-01', costPct: spentPct }] : [];
  }
  const billedPct = spentPct - ADVANCE_PCT + RECOVERY_PCT;
  const billShares = spentPct < 50 ? [4 / 9, 5 / 9] : [0.19, 0.27, 0.31, 0.23];
  const bills = billShares.map((share, index): DemoEntry => {
    const costPct = billedPct * share;
    return physicalPct === 100 && index === billShares.length - 1
      ? { type: 'final_bill', refNo: 'FB-01', costPct }
      : { type: 'running_bill', refNo: `RA-0${index + 1}`, costPct };
  });
  return [
    { type: 'advance', refNo: 'MOB-01', costPct: ADVANCE_PCT },
    ...bills.slice(0, -1),
    { type: 'deduction', refNo: 'REC-01', costPct: RECOVERY_PCT },
    ...bills.slice(-1),
  ];
}

/** The last bill is paid on the day after the work's last approved update. */
export function scheduleBills(timeline: Timeline, work: DemoWork): void {
  const lastDaysAgo = work.lastUpdateDaysAgo - 1;
  const entries = listEntries(work);
  const intervalDays = Math.floor((work.startDaysAgo - lastDaysAgo) / entries.length);
  entries.forEach(({ type, refNo, costPct }, index) => {
    const daysAgo = lastDaysAgo + intervalDays * (entries.length - 1 - index);
    timeline.scheduleAction(daysAgo, 17.5, client =>
      client.post(DEMO_LOGINS.reviewer, '/financial-entries', {
        id: createSeedId(`${work.code} ${refNo}`),
        projectId: work.id,
        date: timeline.getDate(daysAgo),
        amount: calculateCostShare(work, costPct),
        type,
        refNo,
      }),
    );
  });
}
