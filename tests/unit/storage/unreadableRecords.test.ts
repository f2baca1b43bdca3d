import { createSampleGame } from '@/dev/samples/gameBuilder';
import { getGameKey, serializeRecord } from '@/lib/storage/records';
import { createFinishedGames, createTestGame, PLAYERS, START_TIME } from '@/tests/support/games';
import {
  createStoreServices,
  createTestStore,
  flushPromises,
  launchStore,
  saveRound,
  startTestGame,
} from '@/tests/support/testStore';

const TRUNCATED_TEXT = '{"version":1,"data":{"id"';
const players = PLAYERS.slice(0, 2);

function createCorruptedServices(data, key, text = TRUNCATED_TEXT) {
  const services = createStoreServices(data);
  services.storage.values.set(key, text);
  return services;
}

describe('one unreadable game among 100', () => {
  const games = createFinishedGames(100);
  const key = getGameKey(games[57]);

  test.each([
    ['truncated JSON', TRUNCATED_TEXT],
    ['an empty value', ''],
    ['a newer version', JSON.stringify({ version: 2, data: games[57] })],
    ['the wrong winner', serializeRecord({ ...games[57], winnerIds: ['ben'] })],
    ['the game of another key', serializeRecord(games[0])],
  ])('leaves the other 99 in the history when it holds %s', async (_, text) => {
    const app = await launchStore(createCorruptedServices({ players, games }, key, text));
    expect(app.getState().endedGames).toEqual(games.toSpliced(57, 1));
  });

  test('keeps its text through another game and a restart', async () => {
    const app = await launchStore(createCorruptedServices({ players, games }, key));
    await startTestGame(app);
    await saveRound(app, [1, 2]);
    await launchStore(app.services);
    expect(app.storage.values.get(key)).toBe(TRUNCATED_TEXT);
  });

  test('is reported at the first launch only', async () => {
    const services = createCorruptedServices({ players, games }, key);
    const expectedNotice = { code: 'unreadable_records', keys: [key] };
    expect((await launchStore(services)).getState().notices).toEqual([expectedNotice]);
    expect((await launchStore(services)).getState().notices).toEqual([]);
  });

  test('is not reported again with a game that becomes unreadable later', async () => {
    const { services } = await launchStore(createCorruptedServices({ players, games }, key));
    services.storage.values.set(getGameKey(games[3]), TRUNCATED_TEXT);
    const [notice] = (await launchStore(services)).getState().notices;
    expect(notice.keys).toEqual([getGameKey(games[3])]);
  });
});

describe.each([
  ['players', (app) => startTestGame(app)],
  ['settings', (app) => app.actions.updateSettings({ theme: 'dark' })],
  ['purchase', (app) => app.actions.purchaseUnlock()],
])('an unreadable %s record', (key, writeRecord) => {
  let app;

  beforeEach(async () => {
    app = await launchStore(createCorruptedServices({}, key));
  });

  test('is reported, and the app starts', () => {
    const notices = [{ code: 'unreadable_records', keys: [key] }];
    expect(app.getState()).toMatchObject({ startupStatus: 'ready', notices });
  });

  test('is not overwritten by the default', () => {
    expect(app.storage.values.get(key)).toBe(TRUNCATED_TEXT);
  });

  test('is copied to another key before it is written again', async () => {
    const setItem = jest.spyOn(app.storage, 'setItem');
    await writeRecord(app);
    await flushPromises();
    expect(setItem).toHaveBeenNthCalledWith(1, `unreadable:${key}:${START_TIME}`, TRUNCATED_TEXT);
    expect(setItem).toHaveBeenNthCalledWith(2, key, expect.any(String));
  });
});

test('unreadable players are rebuilt from every game before start-up ends', async () => {
  const app = createTestStore(
    createCorruptedServices({ games: createFinishedGames(1) }, 'players'),
  );
  await app.actions.loadStartupRecords();
  expect(app.getState().players).toMatchObject([
    { id: 'ann', name: 'Ann' },
    { id: 'ben', name: 'Ben' },
  ]);
});

test('two rebuilt players whose seats store one name get distinct names', async () => {
  const otherPlayers = [{ id: 'other-ann', name: 'Ann' }, players[1]];
  const games = [createSampleGame('game-2', otherPlayers, START_TIME), ...createFinishedGames(1)];
  const app = await launchStore(createCorruptedServices({ games }, 'players'));
  expect(app.getState().players.map((player) => player.name)).toEqual(['Ann', 'Ben', 'Ann 2']);
});

test('the game in progress is found when activeGameKey is unreadable', async () => {
  const game = createTestGame(2);
  const app = await launchStore(
    createCorruptedServices({ players, games: [game] }, 'activeGameKey'),
  );
  expect(app.getState()).toMatchObject({ activeGame: game, activeGameKey: getGameKey(game) });
});

test('an unreadable game in progress is reported, and no game is in progress', async () => {
  const game = createTestGame(2);
  const app = await launchStore(
    createCorruptedServices({ players, games: [game] }, getGameKey(game)),
  );
  expect(app.getState()).toMatchObject({
    activeGame: null,
    notices: [{ keys: [getGameKey(game)] }],
  });
});
