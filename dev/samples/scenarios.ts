// The data sets that the preview's `?scenario=` parameter names.
import type { Game, Player } from '@/lib/rules/types';

import { createSeededRandom } from '../seededRandom';
import { playHole, playHoles } from './gameBuilder';
import { createRandomHistory } from './randomGames';
import {
  createChangedRosterGame,
  createFamilyGame,
  createLongNamedGame,
  createOnePlayerGame,
  createReopenedGame,
  createTiedGame,
  endEarly,
  FAMILY,
  LONG_NAMED_PLAYERS,
  playPlayoff,
  settleAsShared,
} from './sampleGames';
import { createStorageEntries } from './storageEntries';

type StorageEntries = [string, string][];

/** Nine holes of these give the extreme totals, −360 and 864. */
const EXTREME_TOTALS = [-40, 96, -12, 88, 0, 45];

function storeFamilyGames(...games: Game[]): StorageEntries {
  return createStorageEntries({ players: FAMILY, games });
}

function storeLongNamedGames(...games: Game[]): StorageEntries {
  return createStorageEntries({ players: LONG_NAMED_PLAYERS, games });
}

function createHistory(players: readonly Player[]): Game[] {
  return createRandomHistory({
    gameCount: 38,
    getPlayers: (gameIndex) => players.slice(0, [4, 3, 6, 4, 5, 2][gameIndex % 6]),
    newestCreatedAt: Date.now() - 25 * 60 * 60 * 1000,
    random: createSeededRandom(9),
  });
}

function storeSharedWin(winnerCount: number): StorageEntries {
  const totals = LONG_NAMED_PLAYERS.map((_, seatIndex) =>
    seatIndex < winnerCount ? 5 : 5 + seatIndex,
  );
  return storeLongNamedGames(settleAsShared(createLongNamedGame(totals)));
}

const SCENARIOS: Record<string, () => StorageEntries> = {
  empty: () => [],
  regulars: () => storeFamilyGames(),
  'first-hole': () => storeFamilyGames(createFamilyGame(0, 2)),
  playing: () => storeFamilyGames(createFamilyGame(5), ...createHistory(FAMILY)),
  'playing-mid-hole': () =>
    storeFamilyGames(playHole(createFamilyGame(5), [[-5, -5, 1, 8, -5, 9, 7, 8]])),
  'playing-long-names': () =>
    storeLongNamedGames(playHole(createLongNamedGame(EXTREME_TOTALS, 8), [-40, 96])),
  'playing-roster-changes': () => storeFamilyGames(createChangedRosterGame()),
  'one-player-left': () => storeFamilyGames(createOnePlayerGame()),
  tie: () => storeFamilyGames(createTiedGame()),
  'tie-long-names': () => storeLongNamedGames(createLongNamedGame([-40, -40, -40, -40, -40, -40])),
  'tie-after-playoff': () => storeFamilyGames(playPlayoff(createTiedGame(), [5, 5])),
  playoff: () => storeFamilyGames(playPlayoff(createTiedGame(), [])),
  winner: () => storeFamilyGames(createFamilyGame(9)),
  'winner-two-players': () => storeFamilyGames(createFamilyGame(9, 2)),
  'winner-long-names': () => storeLongNamedGames(createLongNamedGame(EXTREME_TOTALS)),
  'winner-playoff': () => storeFamilyGames(playPlayoff(createTiedGame(), [9, 3])),
  'winner-playoff-long-names': () =>
    storeLongNamedGames(
      playPlayoff(createLongNamedGame([-40, 96, -40, 8, 0, -40]), [-20, -40, 96]),
    ),
  'winner-late-joiner': () =>
    storeFamilyGames(
      playHoles(createChangedRosterGame(), [
        [17, 4, 2, 6],
        [-4, 9, 8, 14],
        [5, -7, 6, 11],
      ]),
    ),
  'shared-2': () => storeFamilyGames(settleAsShared(createTiedGame())),
  'shared-3': () => storeSharedWin(3),
  'shared-4': () => storeSharedWin(4),
  'shared-5': () => storeSharedWin(5),
  'shared-6': () => storeSharedWin(6),
  'ended-early': () => storeFamilyGames(endEarly(playHole(createFamilyGame(5), [2]))),
  'reopened-tie': () => storeFamilyGames(createReopenedGame()),
  history: () => storeFamilyGames(...createHistory(FAMILY)),
  'history-long-names': () => storeLongNamedGames(...createHistory(LONG_NAMED_PLAYERS)),
  'unreadable-game': () => [
    ...storeFamilyGames(createFamilyGame(9)),
    ['game:2026-01-01T00:00:00.000Z:cut', '{"version":1,"da'],
  ],
};

export function createScenarioEntries(name: string): StorageEntries {
  const createEntries = SCENARIOS[name];
  if (!createEntries) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${name}"`,
    );
  }
  return createEntries();
}
