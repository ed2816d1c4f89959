import { clamp } from 'es-toolkit/math';
import { countDaysBetween, type CalendarDate } from '../dates/calendar';
import type { ProgressPoint } from '../projects/plan';
import type { ProgressHistory } from '../projects/progressHistory';

export interface ChartSeries extends ProgressHistory {
  planned: ProgressPoint[];
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

type PlotPoint = [x: number, y: number];

export interface ChartLayout extends Record<keyof ChartSeries, PlotPoint[]> {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** The end of the physical line. */
  endPoint: PlotPoint;
}

/** A percentage outside 0 to 100 is clamped to the edge of `plot`. */
export function calculatePlotY(pct: number, plot: PlotArea): number {
  const fraction = clamp(pct, 0, 100) / 100;
  return plot.bottom - fraction * (plot.bottom - plot.top);
}

/** Scales `series` to `plot`. A recorded series starts from 0 and holds its last value until `endDate`. */
export function calculateChartLayout(
  { planned, physical, financial }: ChartSeries,
  endDate: CalendarDate,
  plot: PlotArea,
): ChartLayout {
  const pointDates = [...planned, ...physical, ...financial].map(point => point.date);
  const sortedDates = [...pointDates, endDate].sort();
  const firstDate = sortedDates[0] ?? endDate;
  const lastDate = sortedDates[sortedDates.length - 1] ?? endDate;
  const dayCount = Math.max(countDaysBetween(firstDate, lastDate), 1);

  const scalePoint = ({ date, pct }: ProgressPoint): PlotPoint => [
    plot.left + (countDaysBetween(firstDate, date) / dayCount) * (plot.right - plot.left),
    calculatePlotY(pct, plot),
  ];
  const getEndPoint = (points: ProgressPoint[]): ProgressPoint => ({
    date: endDate,
    pct: points[points.length - 1]?.pct ?? 0,
  });
  const scaleRecordedSeries = (points: ProgressPoint[]): PlotPoint[] =>
    [{ date: firstDate, pct: 0 }, ...points, getEndPoint(points)].map(scalePoint);

  return {
    firstDate,
    lastDate,
    planned: planned.map(scalePoint),
    physical: scaleRecordedSeries(physical),
    financial: scaleRecordedSeries(financial),
    endPoint: scalePoint(getEndPoint(physical)),
  };
}
