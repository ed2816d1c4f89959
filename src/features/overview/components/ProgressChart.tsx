import {
  calculateChartLayout,
  calculatePlotY,
  formatDate,
  getPlanPoints,
  type ProgressHistory,
  type Project,
} from '@kosmark/domain';
import { area, curveStepAfter, line } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useToday } from '../../../shared/hooks';
import { useTheme } from '../../../shared/ui';
import { getChartEndDate, listDateLabels } from '../application/chartAxis';

const CHART_HEIGHT = 140;
const MARGINS = { left: 28, right: 6, top: 8, bottom: 22 };
/** Fits the narrowest phone. The first layout replaces it. */
const INITIAL_WIDTH = 254;
const PCT_TICKS = [0, 50, 100];
const LABEL_FONT = { fontFamily: 'Inter', fontSize: 11 };

const drawLine = line();
const drawSteps = line().curve(curveStepAfter);

/** Planned, physical and financial progress over time. */
export function ProgressChart({
  project,
  history,
}: {
  project: Project;
  history: ProgressHistory;
}): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const plot = { ...MARGINS, right: width - MARGINS.right, bottom: CHART_HEIGHT - MARGINS.bottom };
  const endDate = getChartEndDate(project, history, today);
  const layout = calculateChartLayout(
    { ...history, planned: getPlanPoints(project) },
    endDate,
    plot,
  );
  const [endX, endY] = layout.endPoint;
  const dateLabels = listDateLabels(layout, plot, endDate === today ? endX : null);

  return (
    <View
      accessible
      role="img"
      aria-label={`Progress from ${formatDate(layout.firstDate)} to ${formatDate(layout.lastDate)}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <G fill={colors.secondary} {...LABEL_FONT}>
          {PCT_TICKS.map(pct => (
            <G key={pct} transform={`translate(0 ${calculatePlotY(pct, plot)})`}>
              <Path d={`M${plot.left} 0H${plot.right}`} stroke={colors.border} />
              <SvgText x={plot.left - 8} y={4} textAnchor="end">
                {String(pct)}
              </SvgText>
            </G>
          ))}
          {dateLabels.map(({ text, x, anchor }) => (
            <SvgText key={anchor} x={x} y={CHART_HEIGHT - 4} textAnchor={anchor}>
              {text}
            </SvgText>
          ))}
        </G>
        <Path
          d={area().y0(plot.bottom)(layout.physical) ?? ''}
          fill={colors.physical}
          fillOpacity={0.12}
        />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path
            d={drawLine(layout.planned) ?? ''}
            stroke={colors.secondary}
            strokeWidth={1.5}
            strokeDasharray="3 5"
          />
          <Path d={drawSteps(layout.financial) ?? ''} stroke={colors.financial} strokeWidth={2} />
          <Path d={drawLine(layout.physical) ?? ''} stroke={colors.physical} strokeWidth={2.5} />
        </G>
        <Circle
          cx={endX}
          cy={endY}
          r={5}
          fill={colors.physical}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
