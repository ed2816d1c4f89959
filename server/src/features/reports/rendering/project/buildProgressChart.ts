import {
  addDays,
  calculateChartLayout,
  calculatePlotY,
  countDaysBetween,
  formatDate,
  type CalendarDate,
  type ChartLayout,
  type ChartSeries,
} from '@kosmark/domain';
import { area, curveStepAfter, line } from 'd3-shape';
import type { Alignment, Drawing, PdfDocument } from '../pdf/elements';
import { drawTextLine } from '../pdf/text';
import { COLORS } from '../reportStyle';

const HEIGHT = 160;
const PLOT = { left: 26, right: 511, top: 22, bottom: 144 };
const PCT_TICKS = [0, 25, 50, 75, 100];
const DATE_TICK_ALIGNMENTS: Alignment[] = ['left', 'center', 'center', 'center', 'right'];
const LEGEND_ITEM_WIDTH = 72;
const LABEL_STYLE = { fontSize: 7, color: COLORS.secondaryText };

interface Stroke {
  color: string;
  width: number;
  isDashed?: boolean;
}

const GRID_STROKE: Stroke = { color: COLORS.border, width: 0.4 };
const STROKES_BY_LABEL = {
  Planned: { color: COLORS.secondaryText, width: 1, isDashed: true },
  Physical: { color: COLORS.accent, width: 2 },
  Financial: { color: COLORS.financial, width: 1.1 },
};

function drawPath(document: PdfDocument, path: string | null, stroke: Stroke): void {
  if (stroke.isDashed) {
    document.dash(3, { space: 3 });
  }
  document.lineJoin('round').lineWidth(stroke.width).strokeColor(stroke.color);
  document
    .path(path ?? '')
    .stroke()
    .undash();
}

function drawGrid(document: PdfDocument): void {
  for (const pct of PCT_TICKS) {
    const y = calculatePlotY(pct, PLOT);
    drawPath(document, `M${PLOT.left} ${y}H${PLOT.right}`, GRID_STROKE);
    drawTextLine(document, {
      ...LABEL_STYLE,
      text: `${pct}%`,
      alignment: 'right',
      x: PLOT.left - 5,
      baselineY: y + 2.5,
    });
  }
}

function drawLegend(document: PdfDocument): void {
  Object.entries(STROKES_BY_LABEL).forEach(([text, stroke], index) => {
    const x = PLOT.left + index * LEGEND_ITEM_WIDTH;
    drawPath(document, `M${x} 5h15`, stroke);
    drawTextLine(document, { ...LABEL_STYLE, text, alignment: 'left', x: x + 20, baselineY: 7.5 });
  });
}

function drawDateAxis(document: PdfDocument, { firstDate, lastDate }: ChartLayout): void {
  DATE_TICK_ALIGNMENTS.forEach((alignment, index) => {
    const fraction = index / (DATE_TICK_ALIGNMENTS.length - 1);
    const dayOffset = Math.round(fraction * countDaysBetween(firstDate, lastDate));
    drawTextLine(document, {
      ...LABEL_STYLE,
      text: formatDate(addDays(firstDate, dayOffset)),
      alignment,
      x: PLOT.left + fraction * (PLOT.right - PLOT.left),
      baselineY: PLOT.bottom + 13,
    });
  });
}

function drawChart(document: PdfDocument, layout: ChartLayout): void {
  const physicalArea = area().y0(PLOT.bottom)(layout.physical) ?? '';
  document.fillColor(COLORS.accentFill).path(physicalArea).fill();
  drawGrid(document);
  drawLegend(document);
  drawDateAxis(document, layout);
  drawPath(document, line()(layout.planned), STROKES_BY_LABEL.Planned);
  drawPath(document, line().curve(curveStepAfter)(layout.financial), STROKES_BY_LABEL.Financial);
  drawPath(document, line()(layout.physical), STROKES_BY_LABEL.Physical);
  document.circle(...layout.endPoint, 3).fill(COLORS.accent);
}

/** The recorded series end at `endDate`. */
export function buildProgressChart(series: ChartSeries, endDate: CalendarDate): Drawing {
  const layout = calculateChartLayout(series, endDate, PLOT);
  return { height: HEIGHT, drawContent: document => drawChart(document, layout) };
}
