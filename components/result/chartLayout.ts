// The geometry of the chart of strokes behind the leader.
import type { DeficitSeries } from '@/lib/rules/highlights';
import { HOLE_COUNT } from '@/lib/rules/types';

export const CHART_HEIGHT = 196;
const PLOT_INSETS = { top: 24, right: 44, bottom: 40, left: 54 };
const TICK_STEPS = [2, 5, 10, 20, 25, 50, 100, 200];
const LARGEST_TICK_STEP = 500;
const MAX_TICK_INTERVAL_COUNT = 3;
const END_LABEL_SPACING = 14;

function computeTicks(maxDeficit: number): number[] {
  const step =
    TICK_STEPS.find((candidate) => candidate * MAX_TICK_INTERVAL_COUNT >= maxDeficit) ??
    LARGEST_TICK_STEP;
  const intervalCount = Math.max(1, Math.ceil(maxDeficit / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Moves ascending `positions` apart so that no two labels overlap or pass `maxPosition`. */
function spreadLabelPositions(positions: readonly number[], maxPosition: number): number[] {
  let previousPosition = -Infinity;
  return positions.map((position, index) => {
    const upperLimit = maxPosition - (positions.length - 1 - index) * END_LABEL_SPACING;
    previousPosition = Math.min(
      upperLimit,
      Math.max(position, previousPosition + END_LABEL_SPACING),
    );
    return previousPosition;
  });
}

export function computeChartLayout(series: readonly DeficitSeries[], width: number) {
  const ticks = computeTicks(Math.max(...series.flatMap(({ deficits }) => deficits)));
  const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
  const plotHeight = CHART_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom;
  const getX = (holeNumber: number) =>
    PLOT_INSETS.left + ((holeNumber - 1) / (HOLE_COUNT - 1)) * plotWidth;
  const getY = (deficit: number) => PLOT_INSETS.top + (deficit / Math.max(...ticks)) * plotHeight;

  const lines = series
    .map(({ playerId, deficits }) => ({
      playerId,
      points: deficits.map((deficit, index) => `${getX(index + 1)},${getY(deficit)}`).join(' '),
      endY: getY(deficits.at(-1) ?? 0),
    }))
    .sort((first, second) => first.endY - second.endY);
  const labelPositions = spreadLabelPositions(
    lines.map((line) => line.endY),
    PLOT_INSETS.top + plotHeight,
  );
  return {
    ticks,
    getX,
    getY,
    lines: lines.map((line, index) => ({ ...line, labelY: labelPositions[index] ?? line.endY })),
  };
}
