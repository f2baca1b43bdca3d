import { createMemoryStorage } from '@/dev/memoryStorage';
import { serializeBackup } from '@/lib/share/backup';
import { matchPlayers } from '@/lib/share/playerMatching';
import { getGameKey } from '@/lib/storage/records';
import { createFaultyStorage } from '@/tests/support/faultyStorage';
import {
  createFinishedGames,
  createTestGame,
  getPlayer,
  PLAYERS,
  saveHand,
  START_TIME,
} from '@/tests/support/games';
import { simulateGames } from '@/tests/support/gameSimulation';
import { createLink, readLink } from '@/tests/support/shareLinks';
import { flushPromises, launchStore, launchStoreWithData } from '@/tests/support/testStore';

// Cy is in no game.
const players = PLAYERS.slice(0, 3);
const games = createFinishedGames(3);
const backupText = serializeBackup({ players, games }, START_TIME);

function createPickedFile(text) {
  return { byteCount: Buffer.byteLength(text), readText: () => Promise.resolve(text) };
}

function changeBackup(changes) {
  return JSON.stringify({ ...JSON.parse(backupText), ...changes });
}

async function exportBackup(app) {
  await app.actions.shareBackup();
  return app.shareSheet.shareJsonFile.mock.lastCall[1];
}

async function previewBackup(text, data = {}) {
  return (await launchStoreWithData(data)).actions.readBackup(createPickedFile(text));
}

async function importBackup(app, text, onProgress = undefined) {
  const { additions } = await app.actions.readBackup(createPickedFile(text));
  const matches = matchPlayers(additions.players, app.getState().players);
  await app.actions.importGames(additions, matches, onProgress);
}

describe('a saved backup', () => {
  test('holds the players and ended games, without the running game or the purchase', async () => {
    const purchase = { entitlementActive: true, checkedAt: '2026-03-01T00:00:00.000Z' };
    const app = await launchStoreWithData({
      players,
      purchase,
      games: [createTestGame(2), ...games],
    });
    expect(JSON.parse(await exportBackup(app))).toEqual({
      format: 'low-nine-backup',
      version: 1,
      createdAt: START_TIME,
      players,
      games,
    });
  });

  test('restores the same history of simulated games to an empty app', async () => {
    const simulatedGames = simulateGames(40).map((steps) => steps.at(-1).game);
    const sourceApp = await launchStoreWithData({ games: simulatedGames });
    const targetApp = await launchStoreWithData();
    await importBackup(targetApp, await exportBackup(sourceApp));

    const restoredState = (await launchStore(targetApp.services)).getState();
    expect(restoredState.endedGames).toHaveLength(40);
    expect(restoredState.endedGames).toEqual(sourceApp.getState().endedGames);
    expect(restoredState.players).toEqual(sourceApp.getState().players);
  });
});

describe('readBackup', () => {
  test.each([
    ['an empty file', 'not_a_backup', ''],
    ['plain text', 'not_a_backup', 'Ann,14\nBen,20'],
    ['other JSON', 'not_a_backup', '{"version":1,"players":[],"games":[]}'],
    ['a JSON null', 'not_a_backup', 'null'],
    ['a newer version', 'newer_version', changeBackup({ version: 2, games: {} })],
    ['a truncated backup', 'corrupted', backupText.slice(0, 500)],
    ['a backup without games', 'corrupted', changeBackup({ games: undefined })],
  ])('refuses %s as %s', async (_, error, text) => {
    expect(await previewBackup(text)).toEqual({ error });
  });

  test('refuses a file of over 100 MB without reading it', async () => {
    const { actions } = await launchStoreWithData();
    const file = { byteCount: 100_000_001, readText: jest.fn() };
    expect(await actions.readBackup(file)).toEqual({ error: 'too_large' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('reports a failed read', async () => {
    const { actions } = await launchStoreWithData();
    const file = { byteCount: 1, readText: () => Promise.reject(new Error('read failed')) };
    expect(await actions.readBackup(file)).toEqual({ error: 'read_failed' });
  });

  test('accepts a byte order mark, indentation and CRLF line endings', async () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')}`;
    expect((await previewBackup(text)).additions).toEqual({ players, games });
  });

  test('counts new, duplicate and unreadable games', async () => {
    const text = changeBackup({
      games: [games[0], games[1], { ...games[2], winnerIds: ['ben'] }, null],
    });
    expect(await previewBackup(text, { games: [games[0]] })).toMatchObject({
      additions: { games: [games[1]] },
      duplicateGameCount: 1,
      unreadableGameCount: 2,
    });
  });

  test('counts a game that arrived by link as a duplicate', async () => {
    const linkedGame = await readLink(await createLink(games[0]));
    expect((await previewBackup(backupText, { games: [linkedGame] })).duplicateGameCount).toBe(1);
  });

  test('lists a game once when the file repeats it', async () => {
    const { additions } = await previewBackup(changeBackup({ games: [games[0], games[0]] }));
    expect(additions.games).toEqual([games[0]]);
  });

  test('skips a game that has not ended', async () => {
    const { additions } = await previewBackup(changeBackup({ games: [createTestGame(2)] }));
    expect(additions.games).toEqual([]);
  });

  test('rebuilds an unreadable player from the seats', async () => {
    const { additions } = await previewBackup(
      changeBackup({ players: [players[0], { id: 'ben' }] }),
    );
    expect(additions.players).toMatchObject([{ name: 'Ann' }, { id: 'ben', name: 'Ben' }]);
  });
});

describe('importing a backup', () => {
  test('keeps a game that was corrected on this phone', async () => {
    const correctedGame = saveHand(games[0], 'ann', 1, 50);
    const app = await launchStoreWithData({ players, games: [correctedGame] });
    await importBackup(app, backupText);
    const { endedGames } = (await launchStore(app.services)).getState();
    expect(endedGames).toEqual([correctedGame, games[1], games[2]]);
  });

  test('keeps a player who was renamed on this phone', async () => {
    const app = await launchStoreWithData({ players: [{ ...getPlayer('ann'), name: 'Anna' }] });
    await importBackup(app, backupText);
    expect(app.getState().players.map((player) => player.name)).toEqual(['Anna', 'Ben', 'Cy']);
  });

  test('a second time writes nothing', async () => {
    const app = await launchStoreWithData();
    await importBackup(app, backupText);
    const setItem = jest.spyOn(app.storage, 'setItem');
    await importBackup(app, backupText);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('twice from one preview adds each player and game once', async () => {
    const app = await launchStoreWithData();
    const { additions } = await app.actions.readBackup(createPickedFile(backupText));
    await app.actions.importGames(additions, new Map());
    await app.actions.importGames(additions, new Map());
    expect(app.getState()).toMatchObject({ players, endedGames: games });
  });

  test.each([0, 1, 2, 3])('completes an import that stopped at write %d', async (stopIndex) => {
    const storage = createFaultyStorage((writeIndex) => (writeIndex === stopIndex ? 'stop' : null));
    void importBackup(await launchStoreWithData({}, { storage }), backupText);
    await flushPromises();
    expect(storage.values.size).toBe(stopIndex);

    const app = await launchStoreWithData({}, { storage: createMemoryStorage(storage.values) });
    await importBackup(app, backupText);
    expect(app.getState()).toMatchObject({ players, endedGames: games });
  });

  test('copies an unreadable game before restoring it under the same key', async () => {
    const gameKey = getGameKey(games[0]);
    const storage = createMemoryStorage([[gameKey, '{"version":1,"da']]);
    const app = await launchStoreWithData({}, { storage });
    await importBackup(app, backupText);
    expect(storage.values.get(`unreadable:${gameKey}:${START_TIME}`)).toBe('{"version":1,"da');
    expect((await launchStore(app.services)).getState().endedGames).toEqual(games);
  });

  test('reports progress up to 1', async () => {
    const fractions = [];
    const text = changeBackup({ games: createFinishedGames(50) });
    await importBackup(await launchStoreWithData(), text, (fraction) => fractions.push(fraction));
    expect(fractions[0]).toBeLessThan(1);
    expect(fractions.at(-1)).toBe(1);
  });
});
