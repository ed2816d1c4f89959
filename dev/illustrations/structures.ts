import { range } from 'es-toolkit';
import type { Random } from './createRandom';
import { drawEllipse, drawGroup, drawLine, drawPath, drawRectangle } from './shapes';
import { EXCAVATOR, GRAVEL_PILE, TREE, WORKER } from './sprites';

const CONCRETE_COLOR = '#C9CDD3';
const CONCRETE_SHADE_COLOR = '#A3A9B2';
const STEEL_COLOR = '#7A4B35';
const BRICK_COLOR = '#B8623F';

function drawReinforcement(x: number, y: number): string {
  return drawLine(`M${x - 6} ${y}v-26m6 0v26m6 0v-26`, STEEL_COLOR, 2);
}

function drawForeground(physicalPct: number, random: Random): string[] {
  if (physicalPct === 100) {
    return [drawGroup(random.getFloat(30, 90), 560, 1.7, TREE), drawGroup(750, 545, 1.4, TREE)];
  }
  return [
    drawGroup(random.getFloat(80, 140), 555, 1.1, physicalPct < 30 ? EXCAVATOR : GRAVEL_PILE),
    drawGroup(random.getFloat(660, 700), 550, 1.2, WORKER),
    drawGroup(random.getFloat(725, 765), 570, 1.35, WORKER),
  ];
}

export function drawBridge(physicalPct: number, random: Random): string[] {
  const pierTopY = 450 - Math.min(140, 20 + physicalPct * 2.4);
  const spanCount = Math.min(5, Math.floor((physicalPct - 44) / 7));
  const pierXs = [160, 320, 480, 640];
  return [
    drawPath(
      'M370 290H440Q470 350 690 420Q740 470 620 600H210Q70 470 110 420Q350 350 370 290Z',
      '#D3BC8E',
    ),
    drawPath(
      'M385 290H425Q450 355 660 425Q700 470 580 600H250Q110 470 140 425Q370 355 385 290Z',
      '#6FB1D8',
    ),
    ...range(12).map(() =>
      drawLine(`M${random.getFloat(240, 530)} ${random.getFloat(420, 590)}h34`, '#B9DDF1', 3),
    ),
    ...pierXs.flatMap(x => [
      drawEllipse(x, 466, 46, 8, '#00000022'),
      drawRectangle(x - 34, 446, 68, 20, CONCRETE_SHADE_COLOR, 4),
      drawRectangle(x - 17, pierTopY, 34, 450 - pierTopY, CONCRETE_COLOR),
      drawRectangle(x + 6, pierTopY, 11, 450 - pierTopY, CONCRETE_SHADE_COLOR),
      physicalPct < 50
        ? drawReinforcement(x, pierTopY)
        : drawRectangle(x - 34, 304, 68, 18, CONCRETE_COLOR, 3),
    ]),
    drawPath('M0 304H40L125 460H0ZM800 304H760L685 460H800Z', '#A9784B'),
    ...range(Math.max(0, spanCount)).flatMap(index => [
      drawRectangle(index * 160 + 1, 280, 158, 25, CONCRETE_SHADE_COLOR),
      drawRectangle(index * 160, 272, 160, 11, '#E5E7EB'),
    ]),
    ...(physicalPct >= 90
      ? [
          drawLine('M0 246H800M0 259H800', '#F8FAFC', 4),
          ...range(21).map(index =>
            drawRectangle(index * 40 - 4, 240, 8, 32, index % 2 ? '#F8FAFC' : '#F5B514'),
          ),
        ]
      : []),
    ...drawForeground(physicalPct, random),
  ];
}

function drawStorey(floorY: number, physicalPct: number, paintColor: string): string[] {
  const isPainted = physicalPct >= 85;
  const bayXs = range(170, 620, 90);
  const walls = [
    drawRectangle(170, floorY - 90, 460, 90, isPainted ? paintColor : BRICK_COLOR),
    ...bayXs.flatMap(x => [
      drawRectangle(x + 28, floorY - 64, 46, 40, isPainted ? '#5F97BD' : '#46342D'),
      drawRectangle(x + 23, floorY - 69, 56, 5, '#E5E7EB'),
    ]),
  ];
  return [
    ...(physicalPct >= 55 ? walls : [drawRectangle(170, floorY - 90, 460, 90, '#00000024')]),
    ...[...bayXs, 620].map(x =>
      drawRectangle(x, floorY - 90, 12, 90, isPainted ? '#FFFDF7' : CONCRETE_COLOR),
    ),
    drawRectangle(158, floorY - 96, 486, 12, isPainted ? '#A8503A' : CONCRETE_SHADE_COLOR),
  ];
}

export function drawBuilding(physicalPct: number, random: Random): string[] {
  const storeyCount = Math.min(random.getInteger(2, 3), Math.floor(physicalPct / 19));
  const roofY = 450 - storeyCount * 96;
  const paintColor = random.pickItem(['#F3E3BF', '#F2D5C0', '#E4E9DA']);
  const scaffolding = [
    ...range(470, 680, 64).map(x => `M${x} 474V${roofY - 14}`),
    ...range(roofY + 10, 460, 48).map(y => `M460 ${y}H672`),
  ].join('');
  return [
    drawEllipse(400, 505, 470, 95, physicalPct === 100 ? '#D9D3C4' : '#CFAE7C'),
    drawRectangle(152, 450, 498, 22, '#868C96'),
    ...range(storeyCount).flatMap(index => drawStorey(450 - index * 96, physicalPct, paintColor)),
    ...(physicalPct < 55
      ? range(176, 630, 90).flatMap(x => [
          drawRectangle(x - 7, roofY - 34, 14, 34, CONCRETE_COLOR),
          drawReinforcement(x, roofY - 34),
        ])
      : [
          drawRectangle(374, 380, 54, 70, '#5B3A29'),
          drawPath('M364 450h74l18 30H346Z', CONCRETE_COLOR),
        ]),
    storeyCount > 0 && physicalPct < 95 ? drawLine(scaffolding, '#8A6A3B', 3) : '',
    ...drawForeground(physicalPct, random),
  ];
}

export function drawRetainingWall(physicalPct: number, random: Random): string[] {
  const stones = range(1 + Math.round(physicalPct / 17)).flatMap(row =>
    range(-30 * (row % 2), 800, 60).map(x =>
      drawRectangle(
        x,
        442 - row * 27,
        58,
        25,
        random.pickItem(['#8D939C', '#A3A9B2', '#B4B8BE']),
        4,
      ),
    ),
  );
  return [
    drawPath('M0 200Q220 150 430 220T800 250V480H0Z', '#7C9F52'),
    ...range(60, 800, 170).map(x =>
      drawGroup(x + random.getFloat(-40, 40), 225 + x / 16, 0.8, TREE),
    ),
    drawPath('M0 270Q300 240 800 290V480H0Z', '#8A5E3B'),
    ...stones,
    drawRectangle(0, 468, 800, 132, '#CFAE7C'),
    drawRectangle(0, 520, 800, 80, '#3D424B'),
    drawRectangle(0, 528, 800, 4, '#F8FAFC'),
    ...(physicalPct < 100 ? drawForeground(physicalPct, random) : []),
  ];
}
