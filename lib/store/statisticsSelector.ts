import { shallow } from 'zustand/vanilla/shallow';

import type { Game } from '@/lib/rules/types';
import { computeStatistics, type Statistics } from '@/lib/stats/statistics';

/** Returns a function that recomputes the statistics only when a finished game has changed. */
export function createStatisticsSelector(): (games: readonly Game[]) => Statistics {
  let cachedGames: readonly Game[] = [];
  let cachedStatistics = computeStatistics(cachedGames);

  return (games) => {
    const finishedGames = games.filter((game) => game.status === 'finished');
    if (!shallow(finishedGames, cachedGames)) {
      cachedGames = finishedGames;
      cachedStatistics = computeStatistics(finishedGames);
    }
    return cachedStatistics;
  };
}
