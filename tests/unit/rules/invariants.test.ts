import { isDeepStrictEqual } from 'node:util';

import { getDealerId } from '@/lib/rules/dealer';
import { countCompletedHoles, getCurrentHole, hasHoleEntry } from '@/lib/rules/holes';
import { getActiveSeats, getSeat, getSeatTotal } from '@/lib/rules/seats';
import { getLead } from '@/lib/rules/standings';
import { HOLE_NUMBERS } from '@/lib/rules/types';
import { getGameKey, parseGameRecord, serializeRecord } from '@/lib/storage/records';
import { ACTION_WEIGHTS, listActionTargets, simulateGames } from '@/tests/support/gameSimulation';

const steps = simulateGames(300).flat();

/** The first step, with its seed, after which `isValid` is false. */
function findViolation(isValid) {
  return steps.find((step) => !isValid(step));
}

function sumEntries(seat) {
  return HOLE_NUMBERS.reduce(
    (sum, holeNumber) => sum + (seat.entries[holeNumber - 1]?.total ?? 0),
    0,
  );
}

describe('the generator', () => {
  const isFinishedCorrection = ({ action, previousGame }) =>
    action === 'correct' && previousGame.status === 'finished';
  const situations = {
    'a tiebreak': ({ game }) => game.status === 'tiebreak' && game.endedAt === null,
    'a playoff win': ({ game }) => game.status === 'finished' && game.tieResolution === 'playoff',
    'a third playoff hole': ({ game }) => game.playoffHoleCount >= 3,
    'a narrowed playoff': ({ action, previousGame, game }) =>
      action === 'startPlayoff' &&
      game.playoffPlayerIds.length < previousGame.playoffPlayerIds.length,
    'a shared win after a playoff': ({ game }) =>
      game.tieResolution === 'shared' && game.playoffHoleCount > 0,
    'a corrected playoff hole': (step) =>
      isFinishedCorrection(step) && step.target.holeNumber === 10,
    'a changed winner': (step) =>
      isFinishedCorrection(step) &&
      step.game.winnerIds.some((playerId) => !step.previousGame.winnerIds.includes(playerId)),
    'a reopened tiebreak': (step) => isFinishedCorrection(step) && step.game.status === 'tiebreak',
    'a game finished by a removal': ({ action, game }) =>
      action === 'leave' && game.status !== 'in_progress',
    'one active player': ({ game }) => getActiveSeats(game).length === 1,
    'more than six seats': ({ game }) => game.seats.length > 6,
  };

  test('uses every action', () => {
    expect(new Set(steps.map((step) => step.action))).toEqual(new Set(Object.keys(ACTION_WEIGHTS)));
  });

  test.each(Object.entries(situations))('reaches %s in at least three games', (_, isMatch) => {
    expect(new Set(steps.filter(isMatch).map((step) => step.seed)).size).toBeGreaterThanOrEqual(3);
  });
});

describe('after every action', () => {
  test('totals equal the sum of their entries', () => {
    const isValid = ({ game }) =>
      game.seats.every((seat) => getSeatTotal(seat) === sumEntries(seat));
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('the dealer of an unscored hole is active', () => {
    const isValid = ({ game }) =>
      [...HOLE_NUMBERS, getCurrentHole(game)]
        .filter((holeNumber) => !hasHoleEntry(game, holeNumber))
        .every((holeNumber) => getSeat(game, getDealerId(game, holeNumber)).leftAtHole === null);
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('the dealers of completed holes are unchanged', () => {
    const isValid = ({ previousGame, game }) =>
      HOLE_NUMBERS.slice(0, countCompletedHoles(previousGame)).every(
        (holeNumber) => getDealerId(game, holeNumber) === getDealerId(previousGame, holeNumber),
      );
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('a player who left neither wins nor leads', () => {
    const isValid = ({ game }) =>
      [...game.winnerIds, ...(getLead(game)?.playerIds ?? [])].every(
        (playerId) => getSeat(game, playerId).leftAtHole === null,
      );
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('a game has a winner exactly when it is finished', () => {
    const isValid = ({ game }) => game.winnerIds.length > 0 === (game.status === 'finished');
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('every winner has the lowest total of the active players', () => {
    const isValid = ({ game }) => {
      const lowestTotal = Math.min(...getActiveSeats(game).map(sumEntries));
      return game.winnerIds.every(
        (playerId) => sumEntries(getSeat(game, playerId)) === lowestTotal,
      );
    };
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('an action that advances a running game is available', () => {
    const isValid = ({ game }) => {
      if (game.status === 'finished' || game.status === 'abandoned') return true;
      const { save, startPlayoff, endEarly } = listActionTargets(game);
      const targets = getActiveSeats(game).length >= 2 ? [...save, ...startPlayoff] : endEarly;
      return targets.length > 0;
    };
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('the play time has not decreased', () => {
    const isValid = ({ previousGame, game }) => game.elapsedSeconds >= previousGame.elapsedSeconds;
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('the reloaded game equals the saved one', () => {
    const isValid = ({ game }) =>
      isDeepStrictEqual(parseGameRecord(getGameKey(game), serializeRecord(game)), game);
    expect(findViolation(isValid)).toBeUndefined();
  });
});
