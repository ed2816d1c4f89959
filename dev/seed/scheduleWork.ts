import { createTemplateMilestones, type Coordinates } from '@kosmark/domain';
import { pick, range } from 'es-toolkit';
import { createRandom } from '../illustrations/createRandom';
import { DEMO_CODES } from './demoCodes';
import { uploadDocument } from './demoFiles';
import { DEMO_LOGINS } from './demoUsers';
import { calculateCostShare, type DemoWork } from './demoWorks';
import { movePoint } from './movePoint';
import { scheduleUpdate } from './scheduleUpdate';
import { createSeedId } from './SeedClient';
import type { Timeline } from './Timeline';

const { admin } = DEMO_LOGINS;

/** Returns a gently curved line through the work's pin. */
function createAlignment(work: DemoWork): Coordinates[] {
  if (!['road', 'drainage'].includes(work.workType) || work.status === 'not_started') {
    return [];
  }
  const random = createRandom(work.costLakh);
  const bearing = random.getFloat(0, 180);
  const segmentLengthM = work.workType === 'road' ? 1200 : 160;
  return range(-3, 4).map(index =>
    movePoint(work, index * segmentLengthM, bearing + random.getFloat(-9, 9)),
  );
}

function scheduleCreation(timeline: Timeline, work: DemoWork): void {
  const startDate = timeline.getDate(work.startDaysAgo);
  const targetDate = timeline.getDate(work.startDaysAgo - work.durationDays);
  timeline.scheduleAction(Math.max(work.startDaysAgo, 0) + 14, 11.5, async client => {
    await client.post(admin, '/projects', {
      ...pick(work, ['id', 'code', 'name', 'workType', 'scheme', 'contractor', 'lat', 'lng']),
      sanctionedCost: calculateCostShare(work, 100),
      startDate,
      targetDate,
      alignmentPoints: createAlignment(work),
      milestones: createTemplateMilestones(work.workType, startDate, targetDate),
      assignedOfficerIds: work.officers.map(officer => createSeedId(officer.email)),
    });
    if (work.code === DEMO_CODES.withoutLocation) {
      // No route removes a location. This leaves the work as an import without coordinates would.
      await client.options.persistence.runInTransaction(({ projects }) =>
        projects.updateProject(work.id, { lat: null, lng: null }),
      );
    }
  });
}

function scheduleApprovedUpdates(timeline: Timeline, work: DemoWork): void {
  const { startDaysAgo, lastUpdateDaysAgo, physicalPct } = work;
  const random = createRandom(work.costLakh);
  const updateCount = Math.min(4, Math.ceil(physicalPct / 14));
  for (const updateNumber of range(1, updateCount + 1)) {
    const fraction = updateNumber / updateCount;
    const shortfallPct = fraction < 1 ? random.getInteger(0, 5) : 0;
    scheduleUpdate(timeline, work, {
      daysAgo: Math.round(startDaysAgo - (startDaysAgo - lastUpdateDaysAgo) * fraction),
      physicalPct: Math.round(physicalPct * fraction) - shortfallPct,
      documentTitle: updateNumber === 2 ? 'Quality test report' : undefined,
      isApproved: true,
    });
  }
}

/** Schedules the routine history of a work: creation, documents, progress and closure. */
export function scheduleWork(timeline: Timeline, work: DemoWork): void {
  scheduleCreation(timeline, work);
  if (work.status === 'not_started') {
    return;
  }
  ['Work order', 'Technical sanction'].forEach((title, index) =>
    timeline.scheduleAction(work.startDaysAgo + 9 * index, 12, client =>
      uploadDocument(client, admin, work, title, { projectId: work.id }),
    ),
  );
  scheduleApprovedUpdates(timeline, work);
  if (work.status === 'closed') {
    timeline.scheduleAction(work.lastUpdateDaysAgo - 30, 15, client =>
      client.post(admin, `/projects/${work.id}/close`),
    );
  }
}
