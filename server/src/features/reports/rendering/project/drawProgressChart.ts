import {
  addDays,
  countDaysBetween,
  formatDate,
  type CalendarDate,
  type ProgressHistory,
  type ProgressPoint,
} from '@kosmark/domain';
import { area, curveStepAfter, line } from 'd3-shape';
import { clamp } from 'es-toolkit';
import { COLORS } from '../reportStyle';

const WIDTH = 515;
const HEIGHT = 168;
const PLOT = { left: 28, right: 509, top: 26, bottom: 150 };
const PCT_TICKS = [0, 25, 50, 75, 100];
const DATE_TICK_ANCHORS = ['start', 'middle', 'middle', 'middle', 'end'];
const LEGEND_ITEM_WIDTH = 72;

const STROKES = {
  Planned: `stroke="${COLORS.secondaryText}" stroke-width="1" stroke-dasharray="3 3"`,
  Physical: `stroke="${COLORS.accent}" stroke-width="2"`,
  Financial: `stroke="${COLORS.financial}" stroke-width="1.1"`,
};

interface ChartSeries extends ProgressHistory {
  planned: ProgressPoint[];
}

function getY(pct: number): number {
  return PLOT.bottom - (clamp(pct, 0, 100) / 100) * (PLOT.bottom - PLOT.top);
}

function drawLabel(x: number, y: number, anchor: string, text: string): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="7" fill="${COLORS.secondaryText}">${text}</text>`;
}

function drawPath(path: string | null, stroke: string): string {
  return `<path d="${path}" fill="none" stroke-linejoin="round" ${stroke}/>`;
}

function drawGrid(): string[] {
  return PCT_TICKS.flatMap(pct => [
    drawPath(
      `M${PLOT.left} ${getY(pct)}H${PLOT.right}`,
      `stroke="${COLORS.border}" stroke-width="0.4"`,
    ),
    drawLabel(PLOT.left - 5, getY(pct) + 2.5, 'end', `${pct}%`),
  ]);
}

function drawLegend(): string[] {
  return Object.entries(STROKES).flatMap(([label, stroke], index) => {
    const x = PLOT.left + index * LEGEND_ITEM_WIDTH;
    return [drawPath(`M${x} 5h15`, stroke), drawLabel(x + 20, 7.5, 'start', label)];
  });
}

/** Starts a recorded series from 0 and holds its last value until `endDate`. */
function extendSeries(
  points: ProgressPoint[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): ProgressPoint[] {
  return [{ date: startDate, pct: 0 }, ...points, { date: endDate, pct: points.at(-1)?.pct ?? 0 }];
}

/** Returns an SVG document. The recorded series end at `endDate`. */
export function drawProgressChart(series: ChartSeries, endDate: CalendarDate): string {
  const { planned, physical, financial } = series;
  const dates = [...planned, ...physical, ...financial]
    .map(point => point.date)
    .concat(endDate)
    .sort();
  const firstDate = dates[0] ?? endDate;
  const dayCount = Math.max(countDaysBetween(firstDate, dates.at(-1) ?? endDate), 1);
  const getX = (date: CalendarDate): number =>
    PLOT.left + (countDaysBetween(firstDate, date) / dayCount) * (PLOT.right - PLOT.left);
  const scalePoints = (points: ProgressPoint[]): [number, number][] =>
    points.map(({ date, pct }) => [getX(date), getY(pct)]);

  const physicalLine = scalePoints(extendSeries(physical, firstDate, endDate));
  const financialLine = scalePoints(extendSeries(financial, firstDate, endDate));
  const dateLabels = DATE_TICK_ANCHORS.map((anchor, index) => {
    const fraction = index / (DATE_TICK_ANCHORS.length - 1);
    const date = addDays(firstDate, Math.round(fraction * dayCount));
    const x = PLOT.left + fraction * (PLOT.right - PLOT.left);
    return drawLabel(x, PLOT.bottom + 13, anchor, formatDate(date));
  });
  const elements = [
    `<path d="${area().y0(PLOT.bottom)(physicalLine)}" fill="${COLORS.accentFill}" fill-opacity="0.6"/>`,
    ...drawGrid(),
    ...drawLegend(),
    ...dateLabels,
    drawPath(line()(scalePoints(planned)), STROKES.Planned),
    drawPath(line().curve(curveStepAfter)(financialLine), STROKES.Financial),
    drawPath(line()(physicalLine), STROKES.Physical),
    `<circle cx="${getX(endDate)}" cy="${getY(physical.at(-1)?.pct ?? 0)}" r="3" fill="${COLORS.accent}"/>`,
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${elements.join('')}</svg>`;
}
