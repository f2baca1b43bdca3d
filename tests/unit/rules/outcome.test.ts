import { playHole } from '@/dev/samples/gameBuilder';
import { getDealerId } from '@/lib/rules/dealer';
import { abandonGame } from '@/lib/rules/game';
import { getOpenHole, hasPlayoffHole } from '@/lib/rules/holes';
import { isAwaitingTieResolution, shareWin, startPlayoff } from '@/lib/rules/outcome';
import { getEntry } from '@/lib/rules/seats';
import {
  createTestGame,
  getStandingRows,
  LATER_TIME,
  playPlayoff,
  playRound,
  repeatHole,
  saveHand,
} from '@/tests/support/games';

test.each([1, 7])('createGame refuses %d players', (playerCount) => {
  expect(() => createTestGame(playerCount)).toThrow('between 2 and 6');
});

describe('after nine holes', () => {
  const game = playHole(repeatHole(createTestGame(2), 8, [2, 1]), [2]);

  test('the lowest total wins', () => {
    expect(saveHand(game, 'ben', 9, 9)).toMatchObject({
      status: 'finished',
      winnerIds: ['ben'],
      tieResolution: 'none',
      endedAt: LATER_TIME,
    });
  });

  test('a tie for the lowest total starts a tiebreak', () => {
    const tiedGame = saveHand(game, 'ben', 9, 10);
    expect(tiedGame).toMatchObject({ status: 'tiebreak', winnerIds: [], endedAt: null });
  });

  test('a tie for second rank starts no tiebreak', () => {
    expect(playRound([[1, 5, 5]]).status).toBe('finished');
  });
});

describe('ending early', () => {
  const game = abandonGame(playHole(repeatHole(createTestGame(2), 5, [2, 1]), [-20]), LATER_TIME);

  test('abandons the game without a winner', () => {
    expect(game).toMatchObject({ status: 'abandoned', winnerIds: [], endedAt: LATER_TIME });
  });

  test('ranks by the completed holes', () => {
    expect(getStandingRows(game)).toEqual([
      [1, 'Ben', 5],
      [2, 'Ann', 10],
    ]);
  });

  test('accepts no new score', () => {
    expect(() => saveHand(game, 'ben', 6, 1)).toThrow('not editable');
  });

  test('is refused for a finished game', () => {
    expect(() => abandonGame(playRound([[1, 2]]), LATER_TIME)).toThrow('received "finished"');
  });
});

describe('a playoff', () => {
  // Ann deals hole 9. Ann, Cy and Dee are tied on 3.
  const tiedGame = playRound([[3, 4, 3, 3]]);
  const tiedPlayoff = playPlayoff(tiedGame, [5, 5, 9]);

  test('opens hole 10', () => {
    expect(getOpenHole(startPlayoff(tiedGame))).toBe(10);
  });

  test('excludes a player who is not tied', () => {
    expect(() => saveHand(startPlayoff(tiedGame), 'ben', 10, 0)).toThrow('not editable');
  });

  test('is won by the lowest score', () => {
    expect(playPlayoff(tiedGame, [9, 5, 7])).toMatchObject({
      status: 'finished',
      tieResolution: 'playoff',
      winnerIds: ['cy'],
    });
  });

  test('counts in no total, and ranks the other tied players directly behind the winner', () => {
    expect(getStandingRows(playPlayoff(tiedGame, [90, 50, 70]))).toEqual([
      [1, 'Cy', 3],
      [2, 'Ann', 3],
      [2, 'Dee', 3],
      [4, 'Ben', 4],
    ]);
  });

  test('is dealt by the next tied player to the left', () => {
    expect(getDealerId(startPlayoff(tiedGame), 10)).toBe('cy');
  });

  test('moves the deal once more for a second playoff hole', () => {
    expect(getDealerId(startPlayoff(tiedPlayoff), 10)).toBe('ann');
  });

  test('that ends tied waits for another resolution', () => {
    expect(isAwaitingTieResolution(tiedPlayoff)).toBe(true);
  });

  test('that ends 5, 5, 9 is repeated by the two on 5', () => {
    expect(startPlayoff(tiedPlayoff)).toMatchObject({
      playoffPlayerIds: ['ann', 'cy'],
      playoffHoleCount: 2,
    });
  });

  test('that ends 5, 5, 9 is shared by the two on 5', () => {
    expect(getStandingRows(shareWin(tiedPlayoff, LATER_TIME))).toEqual([
      [1, 'Ann', 3],
      [1, 'Cy', 3],
      [3, 'Dee', 3],
      [4, 'Ben', 4],
    ]);
  });

  test('overwrites the scores of the previous playoff hole', () => {
    const { seats } = playPlayoff(tiedPlayoff, [20, 12]);
    expect(seats.map((seat) => getEntry(seat, 10)?.total)).toEqual([20, undefined, 12, undefined]);
  });

  test('cannot be started while a playoff hole is open', () => {
    expect(() => startPlayoff(startPlayoff(tiedGame))).toThrow('not awaiting a tie resolution');
  });
});

describe('a shared win', () => {
  const tiedGame = playRound([[3, 4, 3]]);

  test('makes every tied player a winner', () => {
    expect(shareWin(tiedGame, LATER_TIME)).toMatchObject({
      status: 'finished',
      tieResolution: 'shared',
      winnerIds: ['ann', 'cy'],
    });
  });

  test('drops an incomplete playoff hole', () => {
    const game = shareWin(playPlayoff(tiedGame, [5]), LATER_TIME);
    expect(game.winnerIds).toEqual(['ann', 'cy']);
    expect(hasPlayoffHole(game)).toBe(false);
  });

  test('is refused without a tiebreak', () => {
    expect(() => shareWin(createTestGame(2), LATER_TIME)).toThrow('received "in_progress"');
  });
});
