import { playHole } from '@/dev/samples/gameBuilder';
import { abandonGame } from '@/lib/rules/game';
import { createStatisticsSelector } from '@/lib/store/statisticsSelector';
import { createFinishedGames, createTestGame, LATER_TIME, saveHand } from '@/tests/support/games';

describe('the statistics selector', () => {
  const [firstGame, secondGame, thirdGame] = createFinishedGames(3);
  let selectStatistics;
  let cachedStatistics;

  beforeEach(() => {
    selectStatistics = createStatisticsSelector();
    cachedStatistics = selectStatistics([firstGame, secondGame]);
  });

  test('returns the cached value for a new array of the same games', () => {
    expect(selectStatistics([firstGame, secondGame])).toBe(cachedStatistics);
  });

  test('returns the cached value after a game is abandoned', () => {
    const abandonedGame = abandonGame(playHole(createTestGame(2), [1, 2]), LATER_TIME);
    expect(selectStatistics([abandonedGame, firstGame, secondGame])).toBe(cachedStatistics);
  });

  test.each([
    ['an added game', [firstGame, secondGame, thirdGame], 3],
    ['a deleted game', [firstGame], 1],
    ['a changed winner', [firstGame, saveHand(secondGame, 'ann', 1, 9)], 1],
    ['a reopened tiebreak', [firstGame, saveHand(secondGame, 'ann', 1, 2)], 1],
  ])('recomputes after %s', (_, games, expectedWinCount) => {
    const ann = selectStatistics(games).players.find((player) => player.playerId === 'ann');
    expect(ann.winCount).toBe(expectedWinCount);
  });
});
