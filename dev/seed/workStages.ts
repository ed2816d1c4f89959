import type { WorkType } from '@kosmark/domain';

interface WorkStage {
  /** The progress that the stage's illustrations show. */
  illustratedPct: number;
  remarks: Record<WorkType, string>;
}

const GROUNDWORK: WorkStage = {
  illustratedPct: 10,
  remarks: {
    road: 'Jungle clearance done. Earthwork for widening and pipe culverts in progress.',
    bridge: 'Open foundations excavated to hard rock. Footing concrete started.',
    building: 'Column footings cast and plinth beams shuttered.',
    drainage: 'Trench excavated to level. Surplus soil carted away.',
    other: 'Loose debris cleared and foundation course laid.',
  },
};

const BASE: WorkStage = {
  illustratedPct: 30,
  remarks: {
    road: 'Granular sub-base spread and compacted on the left side. Density tests passed.',
    bridge: 'Footings complete. Pier shafts raised to the second lift and cubes sent for testing.',
    building: 'Ground floor columns and slab cast. Curing in progress.',
    drainage: 'Bed concrete laid in the excavated length and gradient checked.',
    other: 'Masonry raised above road level, with weep holes at 2 m centres.',
  },
};

const STRUCTURE: WorkStage = {
  illustratedPct: 52,
  remarks: {
    road: 'Wet mix macadam laid and rolled. Camber and levels checked with the contractor.',
    bridge: 'Piers and caps complete. Bearings fixed and staging erected for the deck.',
    building: 'Upper floor frame complete. Slab reinforcement checked before concreting.',
    drainage: 'RCC side walls cast on both sides. Shuttering moved to the next length.',
    other: 'Wall at half height. Filter media and backfill placed in layers.',
  },
};

const FINISHING: WorkStage = {
  illustratedPct: 75,
  remarks: {
    road: 'Bituminous macadam laid on one lane. Mix temperature and thickness checked on site.',
    bridge: 'Deck slab cast up to the last span. Approach embankment in progress.',
    building: 'Brickwork complete. Plaster, electrical conduits and plumbing in progress.',
    drainage: 'Side walls complete. Precast cover slabs being placed from the outfall end.',
    other: 'Top courses in progress. Pointing finished on the lower face.',
  },
};

const COMPLETE: WorkStage = {
  illustratedPct: 100,
  remarks: {
    road: 'Surfacing, shoulders, markings and kilometre stones complete. Road open to traffic.',
    bridge: 'Wearing coat, railings and approaches complete. Load test passed.',
    building: 'Painting and services complete. Building ready for handing over.',
    drainage: 'All cover slabs placed and outfall connected. Flow tested.',
    other: 'Coping and backfill complete. Site cleared.',
  },
};

const STAGE_LIMITS: [maxPct: number, stage: WorkStage][] = [
  [15, GROUNDWORK],
  [35, BASE],
  [60, STRUCTURE],
  [99, FINISHING],
];

export function getWorkStage(physicalPct: number): WorkStage {
  return STAGE_LIMITS.find(([maxPct]) => physicalPct <= maxPct)?.[1] ?? COMPLETE;
}
