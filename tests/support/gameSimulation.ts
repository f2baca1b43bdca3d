// A seeded generator of whole games, made of every action that the rules allow.
import { createSeededRandom } from '@/dev/seededRandom';
import { changeDealer } from '@/lib/rules/dealer';
import { getRandomIndex, takeRandomCard } from '@/lib/rules/dealerDraw';
import { createDeck } from '@/lib/rules/deck';
import { canEditEntry, clearEntry, findHandError, saveEntry } from '@/lib/rules/entries';
import { abandonGame, createGame } from '@/lib/rules/game';
import { getHoleSeats, getOpenHole } from '@/lib/rules/holes';
import { isAwaitingTieResolution, shareWin, startPlayoff } from '@/lib/rules/outcome';
import { checkpointClock } from '@/lib/rules/playTime';
import {
  addPlayer,
  findNewSeatError,
  findRemovalError,
  findUndoRemovalError,
  removePlayer,
  undoRemoval,
} from '@/lib/rules/roster';
import { getActiveSeats } from '@/lib/rules/seats';

import { MINUTE_MS, PLAYERS, SECOND_MS, START_TIME } from './games';

/** The relative frequency of each action while it is available. */
export const ACTION_WEIGHTS = {
  save: 400,
  correct: 60,
  clear: 30,
  join: 25,
  leave: 20,
  undoRemoval: 40,
  changeDealer: 15,
  endEarly: 1,
  startPlayoff: 300,
  shareWin: 60,
};
const STEP_COUNT_AFTER_END = 8;

function listCells(game) {
  return game.seats.flatMap(({ playerId, entries }) =>
    entries.map((entry, index) => ({ playerId, holeNumber: index + 1, entry })),
  );
}

/** The valid targets of each action: cells, seats or the game itself. */
export function listActionTargets(game) {
  const openHole = getOpenHole(game);
  const editableCells = listCells(game).filter((cell) => canEditEntry(game, cell));
  return {
    save: editableCells.filter((cell) => !cell.entry),
    correct: editableCells.filter((cell) => cell.entry),
    clear: editableCells.filter((cell) => cell.entry && cell.holeNumber === openHole),
    join: findNewSeatError(game) ? [] : getActiveSeats(game),
    leave: game.seats.filter((seat) => !findRemovalError(game, seat)),
    undoRemoval: game.seats.filter((seat) => !findUndoRemovalError(game, seat)),
    changeDealer: openHole === null ? [] : getHoleSeats(game, openHole),
    endEarly: game.status === 'in_progress' ? [game] : [],
    startPlayoff: isAwaitingTieResolution(game) ? [game] : [],
    shareWin: game.status === 'tiebreak' ? [game] : [],
  };
}

function pickItem(items, random) {
  return items[getRandomIndex(items.length, random.getUint32)];
}

function pickAction(targets, random) {
  const actions = Object.keys(targets).filter((action) => targets[action].length > 0);
  const weightSum = actions.reduce((sum, action) => sum + ACTION_WEIGHTS[action], 0);
  if (weightSum === 0) return undefined;
  let remainingWeight = getRandomIndex(weightSum, random.getUint32);
  return actions.find((action) => (remainingWeight -= ACTION_WEIGHTS[action]) < 0);
}

function createRandomHand(game, cell, { random, hasNarrowScores }) {
  if (hasNarrowScores) return { mode: 'total', total: pickItem([0, 0, 0, 1], random) };
  const deck = createDeck();
  const cards = Array.from({ length: 8 }, () => takeRandomCard(deck, random.getUint32));
  const hand = { mode: 'cards', cards };
  if (pickItem([true, false], random) && !findHandError(game, cell, hand)) return hand;
  return { mode: 'total', total: getRandomIndex(137, random.getUint32) - 40 };
}

function applyAction(game, action, target, simulation) {
  const { random, now, names } = simulation;
  const saveRandomHand = () =>
    saveEntry(game, target, createRandomHand(game, target, simulation), now);
  const handlers = {
    save: saveRandomHand,
    correct: saveRandomHand,
    clear: () => clearEntry(game, target),
    join: () =>
      addPlayer(game, { id: random.createId(), name: names[game.seats.length] }, target.playerId),
    leave: () => removePlayer(game, target.playerId, now),
    undoRemoval: () => undoRemoval(game, target.playerId),
    changeDealer: () => changeDealer(game, target.playerId),
    endEarly: () => abandonGame(game, now),
    startPlayoff: () => startPlayoff(game),
    shareWin: () => shareWin(game, now),
  };
  return handlers[action]();
}

/** Plays one game to its end and a few steps beyond. Returns every step. */
export function simulateGame(seed) {
  const random = createSeededRandom(seed);
  const names = PLAYERS.map((player) => player.name);
  // Scores of 0 and 1 make ties and repeated playoffs frequent.
  const simulation = { random, names, now: START_TIME, hasNarrowScores: seed % 2 === 0 };
  const players = names
    .slice(0, pickItem([2, 3, 4, 5, 6], random))
    .map((name) => ({ id: random.createId(), name }));
  const firstDealerSeat = getRandomIndex(players.length, random.getUint32);
  let game = createGame({ id: random.createId(), players, firstDealerSeat }, simulation.now);

  const steps = [];
  let remainingStepCount = STEP_COUNT_AFTER_END;
  while (remainingStepCount > 0) {
    const targets = listActionTargets(game);
    const action = pickAction(targets, random);
    if (!action) break;
    const target = pickItem(targets[action], random);
    // One step in six sets the clock backwards.
    simulation.now += getRandomIndex(MINUTE_MS, random.getUint32) - 10 * SECOND_MS;
    const previousGame = game;
    game = applyAction(checkpointClock(game, simulation.now), action, target, simulation);
    steps.push({ seed, action, target, previousGame, game });
    if (game.endedAt !== null) remainingStepCount -= 1;
  }
  return steps;
}

/** The steps of each game for the seeds 0 to `gameCount - 1`. */
export function simulateGames(gameCount) {
  return Array.from({ length: gameCount }, (_, seed) => simulateGame(seed));
}
