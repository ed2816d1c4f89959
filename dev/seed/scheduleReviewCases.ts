import { DEMO_CODES } from './demoCodes';
import { getDemoWork } from './demoWorks';
import { scheduleUpdate } from './scheduleUpdate';
import type { Timeline } from './Timeline';

/** Schedules the returned, corrected, flagged and pending updates that `DEMO_CODES` describes. */
export function scheduleReviewCases(timeline: Timeline): void {
  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.featured), {
    daysAgo: 22,
    physicalPct: 35,
    remarks: 'Sub-base completed on the left side.',
    photoCount: 2,
    returnReason: 'Photos do not show the culvert at km 6/100.',
  });

  const returnedUpdate = scheduleUpdate(timeline, getDemoWork(DEMO_CODES.corrected), {
    daysAgo: 4,
    physicalPct: 85,
    returnReason: 'The measurement book supports about 78%. Please check the cover slab quantity.',
    comments: [
      'Have you counted the slabs stacked at the casting yard? Only placed slabs count.',
      'Yes madam, 140 of them are still at the yard. I will measure again tomorrow and resend.',
      'Thank you. Please attach the measurement sheet too.',
    ],
  });
  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.corrected), {
    daysAgo: 3,
    physicalPct: 78,
    remarks: 'Measured again. Cover slabs placed over 410 m; slabs at the yard are left out.',
    documentTitle: 'Measurement sheet',
    replacesUpdateId: returnedUpdate.id,
    isApproved: true,
  });

  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.offSite), {
    daysAgo: 3,
    physicalPct: 61,
    distanceM: 2000,
  });
  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.reusedPhoto), {
    daysAgo: 2,
    physicalPct: 52,
    photoCount: 1,
    photoSource: 'gallery',
    reusedPhotos: returnedUpdate.photos.slice(0, 1),
  });
  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.lowerPct), {
    daysAgo: 2,
    physicalPct: 53,
    remarks: 'Honeycombed second floor columns C7 to C10 were dismantled and will be cast again.',
  });
  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.devanagariName), {
    daysAgo: 2,
    physicalPct: 55,
    isMockLocation: true,
  });
  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.longName), {
    daysAgo: 2,
    physicalPct: 38,
    remarks: 'Wet mix macadam started from km 8/400. No GPS signal in the ghat section.',
    photoSource: 'gallery',
    distanceM: null,
  });
  scheduleUpdate(timeline, getDemoWork(DEMO_CODES.tenPhotos), {
    daysAgo: 1,
    physicalPct: 66,
    photoCount: 10,
    documentTitle: 'Concrete pour card',
    comments: [
      'When are the 28-day cube results for span 3 due?',
      'Next week. The 7-day strength was 27 MPa against the 23.5 MPa required.',
    ],
  });
  scheduleUpdate(timeline, getDemoWork('RD/2026/008'), { daysAgo: 1, physicalPct: 64 });
  scheduleUpdate(timeline, getDemoWork('BL/2026/009'), { daysAgo: 1, physicalPct: 70 });
}
