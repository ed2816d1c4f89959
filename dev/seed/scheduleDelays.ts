import type { HindranceCause } from '@kosmark/domain';
import { DEMO_CODES } from './demoCodes';
import { DEMO_LOGINS } from './demoUsers';
import { calculateCostShare, getDemoWork } from './demoWorks';
import { createSeedId } from './SeedClient';
import type { Timeline } from './Timeline';

interface DemoHindrance {
  code: string;
  cause: HindranceCause;
  startDaysAgo: number;
  clearedDaysAgo?: number;
  remarks: string;
}

const HINDRANCES: DemoHindrance[] = [
  {
    code: DEMO_CODES.stalled,
    cause: 'forest_clearance',
    startDaysAgo: 70,
    remarks: 'Km 15/200 to 17/000 passes through reserved forest. Stage I clearance is awaited.',
  },
  {
    code: 'RD/2026/024',
    cause: 'land',
    startDaysAgo: 55,
    remarks: 'Landholders at Deur junction have stopped work until the joint measurement.',
  },
  {
    code: 'BR/2026/010',
    cause: 'drawings',
    startDaysAgo: 90,
    remarks: 'Rock was not met at pier P3. A revised foundation design is awaited.',
  },
  {
    code: 'BL/2026/016',
    cause: 'contractor',
    startDaysAgo: 78,
    remarks: 'The contractor has withdrawn labour. A second notice has been issued.',
  },
  {
    code: 'RD/2026/011',
    cause: 'funds',
    startDaysAgo: 33,
    remarks: 'Work has slowed because the grant for this quarter has not been released.',
  },
  {
    code: DEMO_CODES.featured,
    cause: 'utility_shifting',
    startDaysAgo: 18,
    remarks: 'Eleven electric poles between km 8/000 and 8/600 are yet to be shifted.',
  },
  {
    code: DEMO_CODES.revised,
    cause: 'weather',
    startDaysAgo: 190,
    clearedDaysAgo: 135,
    remarks: 'The river was in flood and the cofferdam was washed out.',
  },
  {
    code: DEMO_CODES.revised,
    cause: 'utility_shifting',
    startDaysAgo: 145,
    clearedDaysAgo: 112,
    remarks: 'The village water main crossed the left abutment.',
  },
];

function scheduleHindrance(timeline: Timeline, hindrance: DemoHindrance): void {
  const { code, cause, startDaysAgo, clearedDaysAgo, remarks } = hindrance;
  const work = getDemoWork(code);
  const [officer] = work.officers;
  const id = createSeedId(`${code} ${cause}`);
  const startDate = timeline.getDate(startDaysAgo);
  timeline.scheduleAction(startDaysAgo, 14, client =>
    client.post(officer, '/hindrances', { id, projectId: work.id, cause, startDate, remarks }),
  );
  if (clearedDaysAgo) {
    timeline.scheduleAction(clearedDaysAgo, 14, client =>
      client.patch(officer, `/hindrances/${id}`, { clearedDate: timeline.getDate(clearedDaysAgo) }),
    );
  }
  if (work.status === 'stalled') {
    timeline.scheduleAction(startDaysAgo - 7, 12, client =>
      client.post(DEMO_LOGINS.admin, `/projects/${work.id}/stall`, { remarks }),
    );
  }
}

/** A time extension and a revised sanction. */
function scheduleRevisionOrders(timeline: Timeline): void {
  const work = getDemoWork(DEMO_CODES.revised);
  timeline.scheduleAction(60, 12, client =>
    client.patch(DEMO_LOGINS.admin, `/projects/${work.id}`, {
      targetDate: timeline.getDate(-50),
      timeExtension: {
        orderNo: 'SE/SAT/EXT/118',
        orderDate: timeline.getDate(62),
        reason: 'Days lost to floods and to shifting the water main.',
      },
    }),
  );
  timeline.scheduleAction(8, 12, client =>
    client.patch(DEMO_LOGINS.admin, `/projects/${work.id}`, {
      sanctionedCost: calculateCostShare(work, 112),
      revisedSanction: {
        orderNo: 'CE/PUNE/RAA/042',
        orderDate: timeline.getDate(10),
        reason: 'Deeper foundations and longer return walls after the flood.',
      },
    }),
  );
}

/** Schedules the hindrances, the stalls that they cause, and the orders that follow. */
export function scheduleDelays(timeline: Timeline): void {
  HINDRANCES.forEach(hindrance => scheduleHindrance(timeline, hindrance));
  scheduleRevisionOrders(timeline);
}
