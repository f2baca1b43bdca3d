// The named games of the scenarios. Each has the id "sample".
import { saveEntry } from '@/lib/rules/entries';
import { abandonGame } from '@/lib/rules/game';
import { shareWin, startPlayoff } from '@/lib/rules/outcome';
import { addPlayer, removePlayer } from '@/lib/rules/roster';
import { HOLE_NUMBERS, type Game } from '@/lib/rules/types';

import {
  createSampleGame,
  createSamplePlayers,
  playHole,
  playHoles,
  type SampleHand,
} from './gameBuilder';

export const FAMILY = createSamplePlayers([
  'Marta',
  'Tobias',
  'Grandma Jo',
  'Wes',
  'Ines',
  'Ben',
  'Uncle Ray',
  'Noor',
]);

/** Six names of the maximum length. */
export const LONG_NAMED_PLAYERS = createSamplePlayers([
  'Maximiliana Wolfgang',
  'Bartholomew Whitmore',
  'Wolfeschlegelsteinha',
  'Great Aunt Wilhemina',
  'Александра Сергеевна',
  '勅使河原美智子と小比類巻健太郎の家族代表',
]);

/** Marta wins with 47, after being 17 behind. */
const FAMILY_HOLES: readonly (readonly SampleHand[])[] = [
  [[7, 7, 3, 0, 7, 7, 9, 12], 6, 9, 22],
  [3, 11, [2, 3, 4, 5, 2, 3, 4, 5], 8],
  [[4, 4, 9, 11, 4, 4, 9, 11], 9, 12, 15],
  [12, -2, 7, 4],
  [8, 10, 3, 19],
  [[-5, -5, 1, 8, -5, 9, 7, 8], 21, -8, 7],
  [17, 4, 6, [6, 6, -5, 11, 6, 6, 0, 11]],
  [-4, 9, 14, 18],
  [5, -7, 11, 13],
];

const NOW = Date.now();
const CREATED_AT = NOW - 53 * 60 * 1000;

export function createFamilyGame(holeCount: number, playerCount = 4): Game {
  const game = createSampleGame('sample', FAMILY.slice(0, playerCount), CREATED_AT);
  return playHoles(game, FAMILY_HOLES.slice(0, holeCount));
}

/** Every hole has the same `totals`. */
export function createLongNamedGame(totals: readonly number[], holeCount = 9): Game {
  const game = createSampleGame('sample', LONG_NAMED_PLAYERS.slice(0, totals.length), CREATED_AT);
  return playHoles(
    game,
    HOLE_NUMBERS.slice(0, holeCount).map(() => totals),
  );
}

export function createTiedGame(): Game {
  return playHole(createFamilyGame(8), [5, -7, 4, 13]);
}

export function playPlayoff(game: Game, totals: readonly number[]): Game {
  return playHole(startPlayoff(game), totals);
}

export function settleAsShared(game: Game): Game {
  return shareWin(game, NOW);
}

/** Ines joins at hole 4, and Wes leaves after hole 5. */
export function createChangedRosterGame(): Game {
  const joinedGame = addPlayer(createFamilyGame(3), { id: 'ines', name: 'Ines' }, 'tobias');
  const game = playHoles(joinedGame, [
    [12, -2, 6, 7, 4],
    [8, 10, 9, 3, 19],
  ]);
  return playHole(removePlayer(game, 'wes', NOW), [2, 21, 4, -8]);
}

export function createOnePlayerGame(): Game {
  return removePlayer(createFamilyGame(3, 2), 'tobias', NOW);
}

export function endEarly(game: Game): Game {
  return abandonGame(game, NOW);
}

export function createReopenedGame(): Game {
  return saveEntry(
    createFamilyGame(9),
    { playerId: 'grandma-jo', holeNumber: 9 },
    { mode: 'total', total: 4 },
    NOW,
  );
}
