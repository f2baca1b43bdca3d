import { rankItems } from '@/lib/rules/collections';

import type { PlayerStatistics } from './playerStatistics';
import { countClubhouseTitles, type Statistics } from './statistics';

export const METRICS = ['wins', 'average', 'consistency', 'holesWon', 'titles'] as const;
export type Metric = (typeof METRICS)[number];

export interface LeaderboardRow {
  readonly playerId: string;
  readonly gameCount: number;
  readonly value: number | null;
  /** Null when `value` is missing. */
  readonly rank: number | null;
}

export function isLowerBetter(metric: Metric): boolean {
  return metric === 'average' || metric === 'consistency';
}

/** Ranks the players by `metric`, best first. A missing value sorts last. */
export function computeLeaderboard(
  statistics: Statistics,
  metric: Metric,
  now: number,
): LeaderboardRow[] {
  const valueGetters: Record<Metric, (player: PlayerStatistics) => number | null> = {
    wins: (player) => player.winCount,
    average: (player) => player.average,
    consistency: (player) => player.consistency,
    holesWon: (player) => player.holesWonCount,
    titles: (player) => countClubhouseTitles(statistics, player.playerId, now),
  };
  const rows = statistics.players.map((player) => ({
    playerId: player.playerId,
    gameCount: player.gameCount,
    value: valueGetters[metric](player),
  }));

  const direction = isLowerBetter(metric) ? 1 : -1;
  const rankedRows = rankItems(
    rows.flatMap(({ value, ...row }) => (value === null ? [] : [{ ...row, value }])),
    (first, second) => direction * (first.value - second.value),
  );
  const unrankedRows = rows
    .filter((row) => row.value === null)
    .map((row) => ({ ...row, rank: null }));
  return [...rankedRows, ...unrankedRows];
}
