import { getGameKey } from '@/lib/storage/records';
import { createFinishedGames, createTestGame, PLAYERS, saveHand } from '@/tests/support/games';
import {
  createStoreServices,
  createTestStore,
  launchStoreWithData,
} from '@/tests/support/testStore';

const players = PLAYERS.slice(0, 2);
const games = createFinishedGames(50);

async function startWithoutHistory(data = { players, games }) {
  const app = createTestStore(createStoreServices(data));
  await app.actions.loadStartupRecords();
  return app;
}

function waitForFirstBatch(app) {
  return new Promise((resolve) => {
    app.subscribe((state) => state.endedGames.length > 0 && resolve(state));
  });
}

describe('start-up', () => {
  async function listStartupReads(endedGames) {
    const app = createTestStore(
      createStoreServices({ players, games: [createTestGame(2), ...endedGames] }),
    );
    const spies = ['getItem', 'multiGet', 'getAllKeys'].map((method) =>
      jest.spyOn(app.storage, method),
    );
    await app.actions.loadStartupRecords();
    return Promise.all(spies.flatMap((spy) => spy.mock.results.map((result) => result.value)));
  }

  test('of a fresh install writes nothing', async () => {
    const app = await launchStoreWithData();
    expect(app.getState()).toMatchObject({ startupStatus: 'ready', activeGame: null });
    expect(app.storage.values.size).toBe(0);
  });

  test('loads the players and the game in progress, and no history', async () => {
    const app = await startWithoutHistory({ players, games: [createTestGame(2), ...games] });
    expect(app.getState()).toMatchObject({
      players,
      activeGame: createTestGame(2),
      endedGames: [],
    });
  });

  test('reads the same values with 50 ended games as with none', async () => {
    expect(await listStartupReads(games)).toEqual(await listStartupReads([]));
  });

  test('ignores an activeGameKey whose game is missing', async () => {
    const app = await launchStoreWithData({ activeGameKey: getGameKey(createTestGame(2)) });
    expect(app.getState()).toMatchObject({ activeGame: null, notices: [] });
  });

  test('ignores an activeGameKey whose game has ended', async () => {
    const app = await launchStoreWithData({ players, games, activeGameKey: getGameKey(games[0]) });
    expect(app.getState()).toMatchObject({ activeGame: null, endedGames: games });
  });

  test('fails when a read rejects, and can be retried', async () => {
    const app = createTestStore(createStoreServices({ players }));
    jest.spyOn(app.storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
    await app.actions.loadStartupRecords();
    expect(app.getState().startupStatus).toBe('failed');
    await app.actions.loadStartupRecords();
    expect(app.getState()).toMatchObject({ startupStatus: 'ready', players });
  });

  test('requested twice concurrently lists the last game once', async () => {
    const data = { players, games: [games[0]], activeGameKey: getGameKey(games[0]) };
    const { actions, getState } = createTestStore(createStoreServices(data));
    await Promise.all([actions.loadStartupRecords(), actions.loadStartupRecords()]);
    expect(getState().endedGames).toHaveLength(1);
  });

  test('requested again keeps a change that is not stored yet', async () => {
    const app = await launchStoreWithData();
    jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    app.actions.updateSettings({ theme: 'dark' });
    await app.actions.loadStartupRecords();
    expect(app.getState().settings.theme).toBe('dark');
  });
});

describe('the history load', () => {
  test('shows the newest games before it has read the others', async () => {
    const app = await startWithoutHistory();
    const [state] = await Promise.all([waitForFirstBatch(app), app.actions.loadHistory()]);
    expect(state.historyStatus).toBe('loading');
    expect(state.endedGames.length).toBeLessThan(50);
    expect(state.endedGames).toEqual(games.slice(0, state.endedGames.length));
  });

  test('keeps a correction and a deletion made while it runs', async () => {
    const app = await startWithoutHistory();
    const historyLoad = app.actions.loadHistory();
    await waitForFirstBatch(app);
    const correctedGame = app.actions.updateGame(games[0].id, (game) =>
      saveHand(game, 'ann', 1, 9),
    );
    app.actions.deleteGame(games[1].id);
    await historyLoad;
    expect(app.getState().endedGames).toEqual([correctedGame, ...games.slice(2)]);
  });

  test('lists each game once after a failed batch and a retry', async () => {
    const app = await startWithoutHistory();
    const historyLoad = app.actions.loadHistory();
    await waitForFirstBatch(app);
    jest.spyOn(app.storage, 'multiGet').mockRejectedValueOnce(new Error('read failed'));
    await historyLoad;
    expect(app.getState().historyStatus).toBe('failed');
    await app.actions.loadHistory();
    expect(app.getState()).toMatchObject({ historyStatus: 'ready', endedGames: games });
  });

  test('requested twice concurrently lists each game once', async () => {
    const { actions, getState } = await startWithoutHistory();
    await Promise.all([actions.loadHistory(), actions.loadHistory()]);
    expect(getState().endedGames).toHaveLength(50);
  });
});
