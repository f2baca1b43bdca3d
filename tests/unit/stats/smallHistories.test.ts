import { shareWin } from '@/lib/rules/outcome';
import { computeLeaderboard } from '@/lib/stats/leaderboard';
import { computeStatistics } from '@/lib/stats/statistics';
import {
  createFinishedGames,
  createTestGame,
  LATER_TIME,
  leaveGame,
  playPlayoff,
  playRound,
  repeatHole,
} from '@/tests/support/games';

function computeAnnStatistics(games) {
  return computeStatistics(games).players.find((player) => player.playerId === 'ann');
}

test('no games give an empty leaderboard', () => {
  expect(computeLeaderboard(computeStatistics([]), 'wins', LATER_TIME)).toEqual([]);
});

test('one full round gives an average and no consistency', () => {
  expect(computeAnnStatistics(createFinishedGames(1))).toMatchObject({
    average: 1,
    consistency: null,
  });
});

test('two equal rounds give a consistency of 0', () => {
  expect(computeAnnStatistics(createFinishedGames(2)).consistency).toBe(0);
});

test('players whose totals differ by a constant share the consistency rank', () => {
  const games = [1, 2, 8].map((total) => playRound([[total, total + 30, total + 70]]));
  const rows = computeLeaderboard(computeStatistics(games), 'consistency', LATER_TIME);
  expect(rows.map((row) => row.rank)).toEqual([1, 1, 1]);
});

test('the form holds the last five of seven games', () => {
  const { form } = computeAnnStatistics(createFinishedGames(7));
  expect(form.map((result) => result.gameId)).toEqual(
    [4, 3, 2, 1, 0].map((index) => `finished-${index}`),
  );
});

test.each([
  ['a playoff win', playPlayoff(playRound([[1, 1, 9]]), [0, 5])],
  ['a shared win', shareWin(playRound([[1, 1, 9]]), LATER_TIME)],
])('%s is no biggest win', (_, game) => {
  expect(computeAnnStatistics([game])).toMatchObject({ winCount: 1, biggestWin: null });
});

test('computeStatistics reads each element of the history once', () => {
  const readIndexes = [];
  const games = new Proxy(createFinishedGames(3), {
    get: (target, property) => {
      if (/^\d+$/.test(String(property))) readIndexes.push(Number(property));
      return target[property];
    },
  });
  computeStatistics(games);
  expect(readIndexes).toEqual([0, 1, 2]);
});

test('a player who was removed before their first score has no statistics', () => {
  const game = repeatHole(leaveGame(createTestGame(3), 'cy'), 9, [1, 2]);

  expect(computeStatistics([game]).players.map(({ playerId }) => playerId)).toEqual(['ann', 'ben']);
});
