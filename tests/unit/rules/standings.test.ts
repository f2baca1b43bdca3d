import { playHole, playHoles } from '@/dev/samples/gameBuilder';
import { getSeat, getSeatTotal } from '@/lib/rules/seats';
import { countHolesWon, getLead } from '@/lib/rules/standings';
import {
  createTestGame,
  getStandingRows,
  joinGame,
  leaveGame,
  playPlayoff,
  playRound,
  saveHand,
} from '@/tests/support/games';

const game = playHole(createTestGame(3), [4, 10, 7]);

test('a running total includes the entry on an incomplete hole', () => {
  expect(getSeatTotal(getSeat(playHole(game, [20]), 'ann'))).toBe(24);
});

describe('getLead', () => {
  test('is null before the first hole is complete', () => {
    expect(getLead(playHole(createTestGame(2), [4]))).toBeNull();
  });

  test('uses completed holes only', () => {
    expect(getLead(playHole(game, [20, 20]))).toEqual({ playerIds: ['ann'], total: 4, margin: 3 });
  });

  test('follows a correction', () => {
    const lead = getLead(saveHand(game, 'ben', 1, -2));
    expect(lead).toEqual({ playerIds: ['ben'], total: -2, margin: 6 });
  });

  test('names every tied leader', () => {
    expect(getLead(saveHand(game, 'cy', 1, 4)).playerIds).toEqual(['ann', 'cy']);
  });

  test('excludes a player who left', () => {
    expect(getLead(leaveGame(game, 'ann'))).toEqual({ playerIds: ['cy'], total: 7, margin: 3 });
  });

  test('excludes a joiner who has not completed a hole', () => {
    expect(getLead(joinGame(game, 'dee', 'cy')).playerIds).toEqual(['ann']);
  });

  test('includes a joiner after one completed hole', () => {
    const joinedGame = playHole(joinGame(game, 'dee', 'cy'), [1, 1, 1, 1]);
    expect(getLead(joinedGame)).toEqual({ playerIds: ['dee'], total: 1, margin: 4 });
  });

  test('has no margin with one ranked player', () => {
    expect(getLead(leaveGame(leaveGame(game, 'ann'), 'ben')).margin).toBeNull();
  });
});

describe('computeStandings', () => {
  test('gives equal totals one rank and skips the next', () => {
    expect(getStandingRows(playHole(createTestGame(3), [9, 4, 4]))).toEqual([
      [1, 'Ben', 4],
      [1, 'Cy', 4],
      [3, 'Ann', 9],
    ]);
  });

  test('lists a player who left last, without a rank', () => {
    expect(getStandingRows(joinGame(leaveGame(game, 'ann'), 'dee', 'cy'))).toEqual([
      [1, 'Cy', 7],
      [2, 'Ben', 10],
      [null, 'Dee', 0],
      [null, 'Ann', 4],
    ]);
  });
});

test('countHolesWon counts the sole lowest scores on completed holes', () => {
  const playedGame = playHoles(game, [
    [3, 3, 9],
    [5, 1, 9],
    [0, 1, 2],
    [9, 0],
  ]);
  expect(Object.fromEntries(countHolesWon(playedGame))).toEqual({ ann: 2, ben: 1 });
});

test('a player who lost a tied playoff ranks behind those who are still in it', () => {
  const game = playPlayoff(playRound([[3, 3, 3]]), [9, 5, 5]);

  expect(getStandingRows(game)).toEqual([
    [1, 'Ben', 3],
    [1, 'Cy', 3],
    [3, 'Ann', 3],
  ]);
});
