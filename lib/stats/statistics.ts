import { startOfMonth } from 'date-fns/startOfMonth';

import { countOccurrences } from '@/lib/rules/collections';
import { getGameTimestamp } from '@/lib/rules/game';
import type { Game } from '@/lib/rules/types';

import { computeGameResults, type GameResult } from './gameResults';
import { computePlayerStatistics, type PlayerStatistics } from './playerStatistics';

/** The players with the most wins in one local calendar month. */
export interface MonthlyLead {
  readonly monthStart: number;
  readonly playerIds: readonly string[];
  readonly winCount: number;
}

export interface Statistics {
  readonly gameCount: number;
  readonly players: readonly PlayerStatistics[];
  /** Newest first, including the running month. */
  readonly monthlyLeads: readonly MonthlyLead[];
}

function getMonthStart(timestamp: number): number {
  return startOfMonth(timestamp).getTime();
}

function createMonthlyLead(monthStart: number, winnerIds: readonly string[]): MonthlyLead {
  const winCounts = countOccurrences(winnerIds);
  const winCount = Math.max(...winCounts.values());
  const playerIds = [...winCounts.keys()].filter(
    (playerId) => winCounts.get(playerId) === winCount,
  );
  return { monthStart, playerIds, winCount };
}

function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Reads each game once. Only finished games count. */
export function computeStatistics(games: readonly Game[]): Statistics {
  const resultsByPlayerId = new Map<string, GameResult[]>();
  const winnerIdsByMonth = new Map<number, string[]>();
  let gameCount = 0;

  for (const game of games) {
    if (game.status !== 'finished') continue;
    gameCount += 1;
    const monthStart = getMonthStart(getGameTimestamp(game));
    for (const winnerId of game.winnerIds) appendToGroup(winnerIdsByMonth, monthStart, winnerId);
    for (const result of computeGameResults(game)) {
      appendToGroup(resultsByPlayerId, result.seat.playerId, result);
    }
  }

  return {
    gameCount,
    players: [...resultsByPlayerId].map(([playerId, results]) =>
      computePlayerStatistics(playerId, results),
    ),
    monthlyLeads: [...winnerIdsByMonth]
      .map(([monthStart, winnerIds]) => createMonthlyLead(monthStart, winnerIds))
      .sort((first, second) => second.monthStart - first.monthStart),
  };
}

/** The leads of completed months, newest first. */
export function getClubhouseTitles(statistics: Statistics, now: number): MonthlyLead[] {
  const runningMonthStart = getMonthStart(now);
  return statistics.monthlyLeads.filter((lead) => lead.monthStart < runningMonthStart);
}

export function countClubhouseTitles(
  statistics: Statistics,
  playerId: string,
  now: number,
): number {
  return getClubhouseTitles(statistics, now).filter((title) => title.playerIds.includes(playerId))
    .length;
}

export function findRunningMonthLead(statistics: Statistics, now: number): MonthlyLead | undefined {
  const runningMonthStart = getMonthStart(now);
  return statistics.monthlyLeads.find((lead) => lead.monthStart === runningMonthStart);
}
