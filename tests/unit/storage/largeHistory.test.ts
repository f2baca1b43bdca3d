import { createRandomGame } from '@/dev/samples/randomGames';
import { createSeededRandom } from '@/dev/seededRandom';
import { HOUR_MS, PLAYERS, START_TIME } from '@/tests/support/games';
import { launchStoreWithData, saveRound, startTestGame } from '@/tests/support/testStore';

describe('with 5,000 stored six-player games and one more played', () => {
  let app;

  beforeAll(async () => {
    const random = createSeededRandom(5000);
    const players = PLAYERS.slice(0, 6).map((player) => ({ ...player, id: random.createId() }));
    const templateGame = createRandomGame(players, START_TIME - 2 * HOUR_MS, random);
    const games = Array.from({ length: 5000 }, (_, index) => ({
      ...templateGame,
      id: random.createId(),
      createdAt: templateGame.createdAt - index * HOUR_MS,
      endedAt: templateGame.endedAt - index * HOUR_MS,
    }));
    app = await launchStoreWithData({ players, games });
    await startTestGame(app);
    await saveRound(app, [1, 2]);
  });

  test('the history holds every game', () => {
    expect(app.getState().endedGames.length).toBe(5001);
  });

  test('no stored value exceeds 100 KB', () => {
    const byteCounts = [...app.storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(100_000);
  });
});
