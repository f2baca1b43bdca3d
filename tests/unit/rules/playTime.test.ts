import { checkpointClock, getElapsedSeconds, resumeClock } from '@/lib/rules/playTime';
import {
  createTestGame,
  HOUR_MS,
  LATER_TIME,
  MINUTE_MS,
  playRound,
  saveHand,
  START_TIME,
} from '@/tests/support/games';

const game = createTestGame(2);

describe('the play time', () => {
  test('runs from the start of the game', () => {
    expect(getElapsedSeconds(game, START_TIME + MINUTE_MS)).toBe(60);
  });

  test('runs during the first tiebreak', () => {
    expect(getElapsedSeconds(playRound([[1, 1]]), START_TIME + 2 * HOUR_MS)).toBe(7200);
  });

  test('stops when the game finishes', () => {
    const finishedGame = saveHand(playRound([[1, 1]]), 'ann', 1, 0, START_TIME + HOUR_MS);
    expect(getElapsedSeconds(finishedGame, LATER_TIME)).toBe(3600);
  });

  test('does not run in a reopened tiebreak', () => {
    const finishedGame = playRound([[1, 2]]);
    const reopenedGame = saveHand(finishedGame, 'ann', 1, 2);
    expect(getElapsedSeconds(reopenedGame, LATER_TIME + HOUR_MS)).toBe(finishedGame.elapsedSeconds);
  });

  test('loses no fraction of a second to checkpoints', () => {
    const times = [1500, 3000, 4500, 6000].map((offsetMs) => START_TIME + offsetMs);
    expect(times.reduce(checkpointClock, game).elapsedSeconds).toBe(6);
  });
});

describe('a clock set backwards', () => {
  const checkpointedGame = checkpointClock(game, START_TIME + MINUTE_MS);
  const earlierTime = START_TIME - HOUR_MS;

  test('adds nothing', () => {
    expect(getElapsedSeconds(checkpointedGame, earlierTime)).toBe(60);
  });

  test('adds nothing in the background', () => {
    expect(resumeClock(checkpointedGame, earlierTime, LATER_TIME).elapsedSeconds).toBe(60);
  });

  test('counts on from the next checkpoint', () => {
    const shiftedGame = checkpointClock(checkpointedGame, earlierTime);
    expect(getElapsedSeconds(shiftedGame, earlierTime + MINUTE_MS)).toBe(120);
  });
});
