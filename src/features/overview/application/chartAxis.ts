import {
  formatDateParts,
  isProjectFinished,
  type CalendarDate,
  type ChartLayout,
  type PlotArea,
  type ProgressHistory,
  type Project,
} from '@kosmark/domain';

const LABEL_WIDTH = 40;

interface DateLabel {
  text: string;
  x: number;
  anchor: 'start' | 'middle' | 'end';
}

/** A finished work's lines end at its last record, so that later years do not compress them. */
export function getChartEndDate(
  project: Pick<Project, 'status'>,
  { physical, financial }: ProgressHistory,
  today: CalendarDate,
): CalendarDate {
  const recordDates = [...physical, ...financial].map(point => point.date).sort();
  return isProjectFinished(project) ? (recordDates.pop() ?? today) : today;
}

/** `Jul ’26` */
function formatAxisMonth(date: CalendarDate): string {
  const { month, year } = formatDateParts(date);
  return `${month} ’${year.slice(2)}`;
}

/** Labels both ends of the axis, and `todayX` unless it is null. `Today` replaces a label that it would overlap. */
export function listDateLabels(
  { firstDate, lastDate }: Pick<ChartLayout, 'firstDate' | 'lastDate'>,
  plot: PlotArea,
  todayX: number | null,
): DateLabel[] {
  const endLabels: DateLabel[] = [
    { text: formatAxisMonth(firstDate), x: plot.left, anchor: 'start' },
    { text: formatAxisMonth(lastDate), x: plot.right, anchor: 'end' },
  ];
  if (todayX === null) {
    return endLabels;
  }
  const x = Math.min(todayX, plot.right - LABEL_WIDTH / 3);
  return [
    ...endLabels.filter(label => Math.abs(label.x - x) > LABEL_WIDTH * 1.6),
    { text: 'Today', x, anchor: 'middle' },
  ];
}
