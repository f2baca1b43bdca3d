// Small games for unit tests. A player's id is the lower-case name: ann, ben, cy, dee, eve, flo, …
import {
  createSampleGame,
  createSamplePlayers,
  playHole,
  playHoles,
} from '@/dev/samples/gameBuilder';
import { saveEntry } from '@/lib/rules/entries';
import { startPlayoff } from '@/lib/rules/outcome';
import { addPlayer, removePlayer } from '@/lib/rules/roster';
import { computeStandings } from '@/lib/rules/standings';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const START_TIME = Date.UTC(2026, 2, 14, 12);
export const LATER_TIME = START_TIME + 2 * HOUR_MS;

export const PLAYERS = createSamplePlayers(
  'Ann Ben Cy Dee Eve Flo Gus Hal Ida Jo Kit Lou Max'.split(' '),
);

export function getPlayer(playerId) {
  return PLAYERS.find((player) => player.id === playerId);
}

/** The eight cards of a hand, from its four `[top, bottom]` columns. */
export function createHand(...columns) {
  return [...columns.map(([top]) => top), ...columns.map(([, bottom]) => bottom)];
}

/** A new game among the first `playerCount` players. Ann deals. */
export function createTestGame(playerCount, { id = 'game-1', createdAt = START_TIME } = {}) {
  return createSampleGame(id, PLAYERS.slice(0, playerCount), createdAt);
}

/** Plays `holeCount` holes, each with the same `hands`. */
export function repeatHole(game, holeCount, hands) {
  return playHoles(game, Array(holeCount).fill(hands));
}

/** Plays nine holes: `holes` first, then zeros. */
export function playRound(holes, options = {}) {
  const playerCount = holes[0].length;
  const game = playHoles(createTestGame(playerCount, options), holes);
  return repeatHole(game, 9 - holes.length, Array(playerCount).fill(0));
}

/** Two-player games that Ann wins, three hours apart and newest first. */
export function createFinishedGames(gameCount) {
  return Array.from({ length: gameCount }, (_, index) =>
    playRound([[1, 2]], {
      id: `finished-${index}`,
      createdAt: START_TIME - (index + 1) * 3 * HOUR_MS,
    }),
  );
}

export function playPlayoff(game, hands) {
  return playHole(startPlayoff(game), hands);
}

/** Saves a typed total or eight cards. */
export function saveHand(game, playerId, holeNumber, hand, now = LATER_TIME) {
  const input = Array.isArray(hand)
    ? { mode: 'cards', cards: hand }
    : { mode: 'total', total: hand };
  return saveEntry(game, { playerId, holeNumber }, input, now);
}

export function joinGame(game, playerId, neighborId) {
  return addPlayer(game, getPlayer(playerId), neighborId);
}

export function leaveGame(game, playerId) {
  return removePlayer(game, playerId, LATER_TIME);
}

/** The standings as `[rank, name, total]` rows. */
export function getStandingRows(game) {
  return computeStandings(game).map(({ rank, seat, total }) => [rank, seat.playerName, total]);
}
