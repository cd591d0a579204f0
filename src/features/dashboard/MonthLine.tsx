import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { useAppTheme } from '@/components/theme';

import { getLineSegments, type LinePoint } from './lineSegments';

export const AXIS_RATES = [100, 50, 0];
export const PLOT_HEIGHT = 104;

/** Half of an axis label's height, which also keeps the dots inside the plot. */
const PLOT_INSET = 9;

interface MonthLineProps {
  rates: (number | null)[];
  width: number;
}

export function MonthLine({ rates, width }: MonthLineProps): ReactNode {
  const { colors } = useAppTheme();
  const todayIndex = rates.length - 1;
  const getX = (dayIndex: number): number =>
    PLOT_INSET + ((width - 2 * PLOT_INSET) * dayIndex) / todayIndex;
  const getY = (rate: number): number =>
    PLOT_INSET + (PLOT_HEIGHT - 2 * PLOT_INSET) * (1 - rate / 100);
  const formatPoints = (points: LinePoint[]): string =>
    points.map(({ dayIndex, rate }) => `${getX(dayIndex)},${getY(rate)}`).join(' ');
  const segments = getLineSegments(rates);
  const dots = segments.flatMap((segment) =>
    segment.filter(({ dayIndex }) => segment.length === 1 || dayIndex === todayIndex),
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {AXIS_RATES.map((rate) => (
        <Line
          key={rate}
          x1={0}
          x2={width}
          y1={getY(rate)}
          y2={getY(rate)}
          stroke={colors.outline}
        />
      ))}
      {segments.map((segment, index) => (
        <G key={index}>
          <Polygon
            points={formatPoints([
              ...segment,
              ...segment.map((point) => ({ ...point, rate: 0 })).reverse(),
            ])}
            fill={colors.primary}
            fillOpacity={0.09}
          />
          <Polyline
            points={formatPoints(segment)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
      {dots.map(({ dayIndex, rate }) => (
        <Circle
          key={dayIndex}
          cx={getX(dayIndex)}
          cy={getY(rate)}
          r={dayIndex === todayIndex ? 5 : 3.5}
          fill={colors.primary}
        />
      ))}
    </Svg>
  );
}
