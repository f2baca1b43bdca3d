import { rebuildMissingPlayers } from '@/lib/rules/players';
import { findDuplicateGame } from '@/lib/share/duplicates';
import { matchPlayers } from '@/lib/share/playerMatching';
import { createTestGame, getPlayer, playRound } from '@/tests/support/games';
import { createLink, readLink, summarizeGame } from '@/tests/support/shareLinks';
import {
  createStoreServices,
  createTestStore,
  launchStore,
  launchStoreWithData,
} from '@/tests/support/testStore';

const sharedGame = playRound([[4, 9]], { id: 'shared-game' });

/** The arguments of `importGames` for a link to `game`, with the default matches. */
async function previewLink(app, game) {
  const games = [await readLink(await createLink(game))];
  const players = rebuildMissingPlayers([], games);
  return [{ players, games }, matchPlayers(players, app.getState().players)];
}

async function importLink(app, game) {
  await app.actions.importGames(...(await previewLink(app, game)));
}

const getPlayerNames = (app) => app.getState().players.map((player) => player.name);

describe('importing a link', () => {
  test('stores the game', async () => {
    const app = await launchStoreWithData();
    await importLink(app, sharedGame);
    const { endedGames } = (await launchStore(app.services)).getState();
    expect(endedGames.map(summarizeGame)).toEqual([summarizeGame(sharedGame)]);
  });

  test('uses a saved player with the same name and creates the other', async () => {
    const app = await launchStoreWithData({ players: [{ ...getPlayer('ann'), id: 'local-ann' }] });
    await importLink(app, sharedGame);
    expect(getPlayerNames(app)).toEqual(['Ann', 'Ben']);
    expect(app.getState().endedGames[0].winnerIds).toEqual(['local-ann']);
  });

  test('writes the new players before the game', async () => {
    const app = await launchStoreWithData();
    await importLink(app, sharedGame);
    expect([...app.storage.values.keys()]).toEqual(['players', expect.stringMatching(/^game:/)]);
  });

  test('leaves the game in progress unchanged', async () => {
    const app = await launchStoreWithData({ games: [createTestGame(2)] });
    await importLink(app, sharedGame);
    expect(app.getState().activeGame).toEqual(createTestGame(2));
  });

  test('a second time writes nothing', async () => {
    const app = await launchStoreWithData();
    await importLink(app, sharedGame);
    const setItem = jest.spyOn(app.storage, 'setItem');
    await importLink(app, sharedGame);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('twice concurrently adds the game and its players once', async () => {
    const app = await launchStoreWithData();
    const preview = await previewLink(app, sharedGame);
    await Promise.all([app.actions.importGames(...preview), app.actions.importGames(...preview)]);
    expect(getPlayerNames(app)).toEqual(['Ann', 'Ben']);
    expect(app.getState().endedGames).toHaveLength(1);
  });

  test('is refused until the history has loaded', async () => {
    const app = createTestStore(createStoreServices());
    await app.actions.loadStartupRecords();
    await expect(importLink(app, sharedGame)).rejects.toThrow('historyStatus must be "ready"');
    await app.actions.loadHistory();
    await importLink(app, sharedGame);
    expect(app.getState().endedGames).toHaveLength(1);
  });
});

describe('findDuplicateGame', () => {
  const transferGame = async (game) => readLink(await createLink(game));

  test('finds a game that was imported before', async () => {
    const firstImport = await transferGame(sharedGame);
    expect(findDuplicateGame(await transferGame(sharedGame), [firstImport])).toBe(firstImport);
  });

  test('finds the original of a game passed to another phone and back', async () => {
    const returnedGame = await transferGame(await transferGame(sharedGame));
    expect(findDuplicateGame(returnedGame, [sharedGame])).toBe(sharedGame);
  });

  test('ignores another game with the same scores', async () => {
    const otherGame = playRound([[4, 9]], { id: 'other-game' });
    expect(findDuplicateGame(await transferGame(sharedGame), [otherGame])).toBeUndefined();
  });
});
