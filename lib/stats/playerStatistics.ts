import { sumValues } from '@/lib/rules/collections';

import type { GameResult } from './gameResults';

export const FORM_LENGTH = 5;

export interface PersonalRecord {
  readonly value: number;
  readonly gameId: string;
}

export interface HeadToHead {
  opponentId: string;
  winCount: number;
  tieCount: number;
  lossCount: number;
}

export interface PlayerStatistics {
  readonly playerId: string;
  readonly gameCount: number;
  readonly winCount: number;
  readonly holesWonCount: number;
  readonly average: number | null;
  /** The population standard deviation of the full-round totals. */
  readonly consistency: number | null;
  /** The last five ranked results, oldest first. */
  readonly form: readonly (GameResult & { rank: number })[];
  /** The most frequent opponent first. */
  readonly headToHeads: readonly HeadToHead[];
  readonly bestHole: PersonalRecord | null;
  readonly bestRound: PersonalRecord | null;
  readonly biggestWin: PersonalRecord | null;
}

function computeMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

/** Stays in integers until the division, so that equal deviations are equal floats and tie. */
function computeStandardDeviation(values: readonly number[]): number {
  const squareSum = sumValues(values.map((value) => value * value));
  return Math.sqrt((values.length * squareSum - sumValues(values) ** 2) / values.length ** 2);
}

/** The best value of `field`. Of equal values, the one set first holds the record. */
function findRecord(
  results: readonly GameResult[],
  field: 'bestHoleTotal' | 'fullRoundTotal' | 'winMargin',
  selectBest: (first: number, second: number) => number,
): PersonalRecord | null {
  let record: PersonalRecord | null = null;
  for (const { [field]: value, gameId } of results) {
    if (value === null) continue;
    if (!record || selectBest(value, record.value) !== record.value) record = { value, gameId };
  }
  return record;
}

export function countHeadToHeadGames({ winCount, tieCount, lossCount }: HeadToHead): number {
  return winCount + tieCount + lossCount;
}

function computeHeadToHeads(results: readonly GameResult[]): HeadToHead[] {
  const headToHeads = new Map<string, HeadToHead>();
  for (const { rank, opponents } of results) {
    for (const opponent of opponents) {
      if (rank === null || opponent.rank === null) continue;
      const opponentId = opponent.seat.playerId;
      const counts = headToHeads.get(opponentId) ?? {
        opponentId,
        winCount: 0,
        tieCount: 0,
        lossCount: 0,
      };
      if (rank < opponent.rank) counts.winCount += 1;
      else if (rank > opponent.rank) counts.lossCount += 1;
      else counts.tieCount += 1;
      headToHeads.set(opponentId, counts);
    }
  }
  return [...headToHeads.values()].sort(
    (first, second) => countHeadToHeadGames(second) - countHeadToHeadGames(first),
  );
}

export function computePlayerStatistics(
  playerId: string,
  unsortedResults: readonly GameResult[],
): PlayerStatistics {
  const results = [...unsortedResults].sort((first, second) => first.endedAt - second.endedAt);
  const totals = results.map((result) => result.fullRoundTotal).filter((total) => total !== null);
  return {
    playerId,
    gameCount: results.length,
    winCount: results.filter((result) => result.isWinner).length,
    holesWonCount: sumValues(results.map((result) => result.holesWonCount)),
    average: totals.length > 0 ? computeMean(totals) : null,
    consistency: totals.length > 1 ? computeStandardDeviation(totals) : null,
    form: results
      .filter((result): result is GameResult & { rank: number } => result.rank !== null)
      .slice(-FORM_LENGTH),
    headToHeads: computeHeadToHeads(results),
    bestHole: findRecord(results, 'bestHoleTotal', Math.min),
    bestRound: findRecord(results, 'fullRoundTotal', Math.min),
    biggestWin: findRecord(results, 'winMargin', Math.max),
  };
}
