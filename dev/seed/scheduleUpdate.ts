import type { LocationFix, PhotoSource } from '@kosmark/domain';
import { range } from 'es-toolkit';
import { createRandom, type Random } from '../illustrations/createRandom';
import { createSitePhoto, uploadDocument, uploadFile } from './demoFiles';
import { DEMO_LOGINS } from './demoUsers';
import type { DemoWork } from './demoWorks';
import { EAST_BEARING, movePoint } from './movePoint';
import { createSeedId } from './SeedClient';
import type { Timeline } from './Timeline';
import { getWorkStage } from './workStages';

const REVIEW_HOUR = 15.4;
const FIRST_COMMENT_HOUR = 15.5;
const COMMENT_INTERVAL_HOURS = 0.35;

/** Without `isApproved` or `returnReason`, the update stays in the review queue. */
interface Visit {
  daysAgo: number;
  physicalPct: number;
  remarks?: string;
  photoCount?: number;
  photoSource?: PhotoSource;
  /** Sent after the visit's own photos. */
  reusedPhotos?: Promise<Buffer>[];
  documentTitle?: string;
  /** From the work's pin. Null when the phone has no fix. */
  distanceM?: number | null;
  isMockLocation?: boolean;
  replacesUpdateId?: string;
  isApproved?: boolean;
  returnReason?: string;
  /** Written in turn by the reviewer and the officer. */
  comments?: string[];
}

interface ScheduledUpdate {
  id: string;
  photos: Promise<Buffer>[];
}

function createFix(work: DemoWork, visit: Visit, random: Random): LocationFix | null {
  const { distanceM = random.getInteger(8, 90), isMockLocation = false } = visit;
  if (distanceM === null) {
    return null;
  }
  const accuracyM = random.getInteger(4, 18);
  return { ...movePoint(work, distanceM, EAST_BEARING), accuracyM, isMockLocation };
}

function scheduleReview(timeline: Timeline, work: DemoWork, visit: Visit, updateId: string): void {
  const { daysAgo, isApproved, returnReason, comments = [] } = visit;
  const { reviewer } = DEMO_LOGINS;
  if (isApproved) {
    timeline.scheduleAction(daysAgo, REVIEW_HOUR, client =>
      client.post(reviewer, `/updates/${updateId}/approve`),
    );
  } else if (returnReason) {
    timeline.scheduleAction(daysAgo, REVIEW_HOUR, client =>
      client.post(reviewer, `/updates/${updateId}/return`, { returnReason }),
    );
  }
  comments.forEach((text, index) => {
    const author = index % 2 === 0 ? reviewer : work.officers[0];
    timeline.scheduleAction(daysAgo, FIRST_COMMENT_HOUR + index * COMMENT_INTERVAL_HOURS, client =>
      client.post(author, '/comments', { id: createSeedId(text), updateId, text }),
    );
  });
}

export function scheduleUpdate(timeline: Timeline, work: DemoWork, visit: Visit): ScheduledUpdate {
  const { daysAgo, physicalPct, documentTitle, photoSource: source = 'camera' } = visit;
  const [author] = work.officers;
  const updateId = createSeedId(`${work.code} update ${daysAgo}`);
  const random = createRandom(work.costLakh + daysAgo);
  const fix = createFix(work, visit, random);
  const defaultPhotoCount = author === DEMO_LOGINS.field ? 3 : random.getInteger(1, 2);
  const { illustratedPct, remarks: remarksByWorkType } = getWorkStage(physicalPct);
  const newPhotos = range(visit.photoCount ?? defaultPhotoCount).map(index => {
    const scene = {
      workType: work.workType,
      physicalPct: illustratedPct,
      seed: illustratedPct + index,
    };
    return createSitePhoto(scene, `${updateId} ${index}`);
  });
  const photos = [...newPhotos, ...(visit.reusedPhotos ?? [])];

  timeline.scheduleAction(daysAgo, random.getFloat(9.5, 14), async client => {
    const capture = { ...fix, capturedAt: new Date(client.time).toISOString() };
    const provenance = source === 'camera' ? { source, ...capture } : { source };
    const attachmentIds = await Promise.all(
      photos.map(async (photo, index) => {
        const fields = { ...provenance, updateId, id: createSeedId(`${updateId} photo ${index}`) };
        return uploadFile(client, author, { ...fields, kind: 'photo' }, await photo);
      }),
    );
    if (documentTitle) {
      attachmentIds.push(await uploadDocument(client, author, work, documentTitle, { updateId }));
    }
    await client.post(author, '/updates', {
      ...capture,
      id: updateId,
      projectId: work.id,
      physicalPct,
      remarks: visit.remarks ?? remarksByWorkType[work.workType],
      attachmentIds,
      replacesUpdateId: visit.replacesUpdateId,
    });
  });
  scheduleReview(timeline, work, visit, updateId);
  return { id: updateId, photos };
}
