import { range } from 'es-toolkit';
import type { Random } from './createRandom';
import { drawEllipse, drawGroup, drawPath } from './shapes';
import { CONE, EXCAVATOR, GRAVEL_PILE, KILOMETRE_STONE, ROLLER, TREE, WORKER } from './sprites';

export const HORIZON_Y = 290;
const GROUND_HEIGHT = 310;
const ASPHALT_COLOR = '#3D424B';
const MARKING_COLOR = '#F8FAFC';

/** The surface of each course, and the progress at which laying it starts. */
const ROAD_COURSES = [
  { startPct: 0, color: '#A9784B' },
  { startPct: 16, color: '#BBA482' },
  { startPct: 36, color: '#9A9EA5' },
  { startPct: 61, color: ASPHALT_COLOR },
];

/** Depth runs from 0 at the horizon to 1 at the bottom edge, where offsets are in pixels. */
class Perspective {
  constructor(private readonly vanishingX: number) {}

  drawStrip(
    leftOffset: number,
    rightOffset: number,
    fill: string,
    farDepth = 0,
    nearDepth = 1,
  ): string {
    const corners = [
      this.projectPoint(leftOffset, farDepth),
      this.projectPoint(rightOffset, farDepth),
      this.projectPoint(rightOffset, nearDepth),
      this.projectPoint(leftOffset, nearDepth),
    ];
    return drawPath(`M${corners.join('L')}Z`, fill);
  }

  drawSprite(sprite: string[], offset: number, depth: number, scale = 2.2): string {
    return drawGroup(...this.projectPoint(offset, depth), scale * depth, sprite);
  }

  private projectPoint(offset: number, depth: number): [number, number] {
    const centerX = this.vanishingX + (400 - this.vanishingX) * depth;
    return [centerX + offset * (0.03 + 0.97 * depth), HORIZON_Y + GROUND_HEIGHT * depth];
  }
}

function drawRoadsideTrees(perspective: Perspective, random: Random): string[] {
  return [0.1, 0.18, 0.3, 0.48].flatMap(depth =>
    [-1, 1].map(side =>
      perspective.drawSprite(
        TREE,
        side * random.getFloat(680, 860),
        depth,
        random.getFloat(3, 4.2),
      ),
    ),
  );
}

function drawFinishedSurface(perspective: Perspective): string[] {
  return [
    perspective.drawStrip(-330, 330, ASPHALT_COLOR),
    perspective.drawStrip(-308, -298, MARKING_COLOR),
    perspective.drawStrip(298, 308, MARKING_COLOR),
    ...[0.05, 0.1, 0.17, 0.28, 0.46, 0.74].map(depth =>
      perspective.drawStrip(-6, 6, MARKING_COLOR, depth, depth * 1.3),
    ),
    perspective.drawSprite(KILOMETRE_STONE, -400, 0.72),
  ];
}

/** The newest course covers the left lane of the previous one. */
function drawUnfinishedSurface(
  perspective: Perspective,
  physicalPct: number,
  random: Random,
): string[] {
  const courses = ROAD_COURSES.filter(course => course.startPct <= physicalPct).slice(-2);
  const stone = [drawEllipse(0, 0, 2.4, 1, '#00000022')];
  return [
    ...courses.map(({ color }, index) =>
      perspective.drawStrip(-330, index === 0 ? 330 : 40, color),
    ),
    ...range(90).map(() =>
      perspective.drawSprite(stone, random.getFloat(-420, 420), random.getFloat(0.2, 1)),
    ),
    perspective.drawSprite(GRAVEL_PILE, 470, random.getFloat(0.35, 0.5)),
    perspective.drawSprite(
      physicalPct < 16 ? EXCAVATOR : ROLLER,
      -140,
      random.getFloat(0.42, 0.62),
    ),
    perspective.drawSprite(WORKER, random.getFloat(190, 300), random.getFloat(0.55, 0.7)),
    ...[0.5, 0.7, 0.95].map(depth => perspective.drawSprite(CONE, 100, depth, 1.6)),
  ];
}

export function drawRoad(physicalPct: number, random: Random): string[] {
  const perspective = new Perspective(random.getFloat(300, 500));
  return [
    perspective.drawStrip(-440, 440, '#CFAE7C'),
    ...drawRoadsideTrees(perspective, random),
    ...(physicalPct >= 93
      ? drawFinishedSurface(perspective)
      : drawUnfinishedSurface(perspective, physicalPct, random)),
  ];
}

export function drawDrain(physicalPct: number, random: Random): string[] {
  const perspective = new Perspective(random.getFloat(330, 520));
  const isLined = physicalPct > 35;
  const slabDepths = range(24)
    .map(index => 0.87 ** (index + 1))
    .filter(depth => depth < (physicalPct - 60) / 40);
  return [
    perspective.drawStrip(-620, 380, '#C49F6C'),
    perspective.drawStrip(-600, -190, ASPHALT_COLOR),
    perspective.drawStrip(-222, -212, MARKING_COLOR),
    perspective.drawStrip(-150, 190, isLined ? '#D5D8DC' : '#A9784B'),
    perspective.drawStrip(-115, 155, isLined ? '#8D939C' : '#7C5433'),
    perspective.drawStrip(-50, 90, physicalPct > 15 ? '#AEB3BA' : '#5E3F27'),
    ...slabDepths.map(depth => perspective.drawStrip(-140, 180, '#E2E4E7', depth, depth * 1.135)),
    ...drawRoadsideTrees(perspective, random),
    ...(physicalPct < 100
      ? [
          perspective.drawSprite(
            isLined ? GRAVEL_PILE : EXCAVATOR,
            360,
            random.getFloat(0.35, 0.5),
          ),
          perspective.drawSprite(WORKER, 250, random.getFloat(0.6, 0.8)),
          ...[0.35, 0.55, 0.85].map(depth => perspective.drawSprite(CONE, -250, depth, 1.8)),
        ]
      : []),
  ];
}
