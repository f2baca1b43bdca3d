import { formatDecimal, NO_VALUE } from '@/lib/format/numbers';
import type { Metric } from '@/lib/stats/leaderboard';

export const METRIC_LABELS: Record<Metric, string> = {
  wins: 'Wins',
  average: 'Average',
  consistency: 'Consistency',
  holesWon: 'Holes',
  titles: 'Titles',
};

export const METRIC_EXPLANATIONS: Record<Metric, string> = {
  wins: 'Games won. A shared win counts for each winner.',
  average: 'The mean total of full rounds. Lower is better.',
  consistency: 'How much round totals vary. Lower is steadier.',
  holesWon: 'Holes won with the sole lowest score.',
  titles: 'Clubhouse titles: most wins in a finished month.',
};

export function formatMetric(metric: Metric, value: number | null): string {
  if (value === null) return NO_VALUE;
  if (metric === 'consistency') return `±${formatDecimal(value)}`;
  return metric === 'average' ? formatDecimal(value) : String(value);
}
