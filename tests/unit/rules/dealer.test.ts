import { playHole } from '@/dev/samples/gameBuilder';
import { changeDealer, getDealerId, getFirstPlayerId } from '@/lib/rules/dealer';
import { createGame } from '@/lib/rules/game';
import { undoRemoval } from '@/lib/rules/roster';
import {
  createTestGame,
  joinGame,
  leaveGame,
  PLAYERS,
  repeatHole,
  START_TIME,
} from '@/tests/support/games';

function getDealerIds(game, holeCount) {
  return Array.from({ length: holeCount }, (_, index) => getDealerId(game, index + 1));
}

const gameOnHole2 = playHole(createTestGame(3), [1, 2, 3]);
const gameOnHole4 = repeatHole(createTestGame(3), 3, [1, 2, 3]);

describe('the rotation', () => {
  const game = createGame(
    { id: 'game-1', players: PLAYERS.slice(0, 3), firstDealerSeat: 1 },
    START_TIME,
  );

  test('starts at firstDealerSeat, passes left and wraps', () => {
    expect(getDealerIds(game, 4)).toEqual(['ben', 'cy', 'ann', 'ben']);
  });

  test('makes the seat left of the dealer the first player', () => {
    expect([1, 2].map((holeNumber) => getFirstPlayerId(game, holeNumber))).toEqual(['cy', 'ann']);
  });

  test('skips a player who left as dealer', () => {
    expect(getDealerIds(leaveGame(game, 'cy'), 3)).toEqual(['ben', 'ann', 'ben']);
  });

  test('skips a player who left as first player', () => {
    expect(getFirstPlayerId(leaveGame(game, 'cy'), 1)).toBe('ann');
  });
});

describe('dealerIdByHole', () => {
  test('omits a hole without a score', () => {
    expect(gameOnHole2.dealerIdByHole).toEqual({ 1: 'ann' });
  });

  test('records the dealer with the first score of a hole', () => {
    expect(playHole(gameOnHole2, [5]).dealerIdByHole).toEqual({ 1: 'ann', 2: 'ben' });
  });

  test('records the dealer that changeDealer names', () => {
    expect(changeDealer(gameOnHole2, 'cy').dealerIdByHole).toEqual({ 1: 'ann', 2: 'cy' });
  });
});

describe('a join', () => {
  test('alters no earlier dealer and skips no deal', () => {
    const dealerIds = getDealerIds(joinGame(gameOnHole4, 'dee', 'ann'), 7);
    expect(dealerIds).toEqual(['ann', 'ben', 'cy', 'ann', 'dee', 'ben', 'cy']);
  });

  test('left of the previous dealer takes the deal of an unscored hole', () => {
    expect(getDealerIds(joinGame(gameOnHole2, 'dee', 'ann'), 3)).toEqual(['ann', 'dee', 'ben']);
  });

  test('keeps the dealer of a hole that has a score', () => {
    expect(getDealerId(joinGame(playHole(gameOnHole2, [5]), 'dee', 'ann'), 2)).toBe('ben');
  });
});

describe('a removal', () => {
  test('alters no earlier dealer', () => {
    expect(getDealerIds(leaveGame(gameOnHole4, 'ben'), 5)).toEqual([
      'ann',
      'ben',
      'cy',
      'ann',
      'cy',
    ]);
  });

  test('of the dealer before any score passes the deal left', () => {
    expect(getDealerId(leaveGame(gameOnHole2, 'ben'), 2)).toBe('cy');
  });

  test('of the first dealer before any score records the next seat as dealer', () => {
    const game = playHole(leaveGame(createTestGame(3), 'ann'), [1, 2]);
    expect(getDealerIds(game, 2)).toEqual(['ben', 'cy']);
  });

  test('of the dealer after a score keeps who dealt', () => {
    const game = leaveGame(playHole(gameOnHole2, [5]), 'ben');
    expect(getDealerIds(game, 3)).toEqual(['ann', 'ben', 'cy']);
  });

  test('that is undone before any score returns the deal', () => {
    expect(getDealerId(undoRemoval(leaveGame(gameOnHole2, 'ben'), 'ben'), 2)).toBe('ben');
  });
});

describe('changeDealer', () => {
  test('alters no earlier dealer and rotates from the new one', () => {
    expect(getDealerIds(changeDealer(gameOnHole4, 'cy'), 5)).toEqual([
      'ann',
      'ben',
      'cy',
      'cy',
      'ann',
    ]);
  });

  test('refuses a player who left', () => {
    expect(() => changeDealer(leaveGame(gameOnHole2, 'cy'), 'cy')).toThrow('not on an open hole');
  });
});
