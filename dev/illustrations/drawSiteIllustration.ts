import type { WorkType } from '@kosmark/domain';
import { range } from 'es-toolkit';
import { createRandom, type Random } from './createRandom';
import { drawDrain, drawRoad, HORIZON_Y } from './linearWorks';
import { drawGroup, drawPath, drawRectangle } from './shapes';
import { CLOUD, TREE } from './sprites';
import { drawBridge, drawBuilding, drawRetainingWall } from './structures';

export interface SiteScene {
  workType: WorkType;
  physicalPct: number;
  /** Varies the light, the landscape and the viewpoint. */
  seed: number;
}

const DRAW_BY_WORK_TYPE: Record<WorkType, (physicalPct: number, random: Random) => string[]> = {
  road: drawRoad,
  bridge: drawBridge,
  building: drawBuilding,
  drainage: drawDrain,
  other: drawRetainingWall,
};

const PALETTES = [
  { sky: '#8FC3EE', haze: '#E3F1FA', farHills: '#A9C0CB', nearHills: '#86A894', field: '#8FAE5B' },
  { sky: '#9CC2E6', haze: '#FCE9CC', farHills: '#BDB9C4', nearHills: '#9CA585', field: '#ADB061' },
  { sky: '#A9C4D8', haze: '#EEF3F4', farHills: '#9DB7B8', nearHills: '#719C80', field: '#76A356' },
];

/** The whole scene and a closer view, each also mirrored. */
const VIEWPOINT_TRANSFORMS = [
  'scale(1)',
  'translate(800 0) scale(-1 1)',
  'translate(-100 -150) scale(1.3)',
  'translate(900 -150) scale(-1.3 1.3)',
];

function drawGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

function drawHills(maxHeight: number, fill: string, random: Random): string {
  const ridge = range(0, 1000, 130).map(x => {
    const y = HORIZON_Y - random.getFloat(0.3, 1) * maxHeight;
    return `S${x - 50} ${y} ${x} ${y}`;
  });
  return drawPath(`M-130 ${HORIZON_Y}${ridge.join('')}V${HORIZON_Y}Z`, fill);
}

/** Returns a 4:3 SVG picture of a work at the given stage. */
export function drawSiteIllustration(scene: SiteScene, widthPx: number): string {
  const random = createRandom(scene.seed);
  const palette = random.pickItem(PALETTES);
  const shapes = [
    drawGradient('sky', palette.sky, palette.haze),
    drawGradient('ground', '#B9C683', palette.field),
    drawRectangle(0, 0, 800, HORIZON_Y + 1, 'url(#sky)'),
    ...[120, 400, 680].map(x =>
      drawGroup(
        x + random.getFloat(-90, 90),
        random.getFloat(60, 140),
        random.getFloat(0.5, 1.1),
        CLOUD,
      ),
    ),
    drawHills(140, palette.farHills, random),
    drawHills(70, palette.nearHills, random),
    drawRectangle(0, HORIZON_Y, 800, 600 - HORIZON_Y, 'url(#ground)'),
    ...range(14).map(() =>
      drawGroup(random.getFloat(0, 800), HORIZON_Y + 2, random.getFloat(0.14, 0.26), TREE),
    ),
    ...DRAW_BY_WORK_TYPE[scene.workType](scene.physicalPct, random),
  ];
  const transform = random.pickItem(VIEWPOINT_TRANSFORMS);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600" width="${widthPx}" height="${widthPx * 0.75}"><g transform="${transform}">${shapes.join('')}</g></svg>`;
}
