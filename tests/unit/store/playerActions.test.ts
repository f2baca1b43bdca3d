import { getSetupPlayers } from '@/lib/store/selectors';
import { createFinishedGames, createTestGame, PLAYERS } from '@/tests/support/games';
import {
  createStoreServices,
  createTestStore,
  launchStoreWithData,
} from '@/tests/support/testStore';

const players = PLAYERS.slice(0, 3);
const [ann, ben, cy] = players;

function startGameByNames({ actions }, names) {
  actions.setSetupPlayers(names.map(actions.resolvePlayer));
  return actions.startGame(0);
}

describe('seating by name', () => {
  test('uses the saved player with that name', async () => {
    const app = await launchStoreWithData({ players });
    expect(app.actions.resolvePlayer('  aNN ')).toEqual(ann);
  });

  test('restores an archived player', async () => {
    const app = await launchStoreWithData({ players: [{ ...ann, archived: true }, ben] });
    startGameByNames(app, ['ann', 'ben']);
    expect(app.getState().players).toEqual([ann, ben]);
  });

  test('gives two new players different colours', async () => {
    const { actions } = await launchStoreWithData();
    const firstPlayer = actions.resolvePlayer('Ann');
    actions.setSetupPlayers([firstPlayer]);
    expect(actions.resolvePlayer('Ben').colorIndex).not.toBe(firstPlayer.colorIndex);
  });

  test('stores nothing when a name is invalid', async () => {
    const app = await launchStoreWithData({ players });
    expect(() => startGameByNames(app, ['Ann', 'a'.repeat(21)])).toThrow('name_too_long');
    expect(app.getState()).toMatchObject({ players, activeGame: null });
  });
});

describe('renamePlayer', () => {
  let app;

  beforeEach(async () => {
    app = await launchStoreWithData({ players });
  });

  test('normalizes the name and keeps the colour', () => {
    app.actions.renamePlayer(ben, ' Big   Ben ');
    expect(app.getState().players).toEqual([ann, { ...ben, name: 'Big Ben' }, cy]);
  });

  test('accepts a change of case alone', () => {
    app.actions.renamePlayer(ann, 'ANN');
    expect(app.getState().players[0].name).toBe('ANN');
  });

  test.each([
    [' ', 'name_empty'],
    ['a'.repeat(21), 'name_too_long'],
    ['BEN', 'name_duplicate'],
  ])('refuses %j as %s', (name, expectedError) => {
    expect(() => app.actions.renamePlayer(ann, name)).toThrow(expectedError);
  });

  test('renames the player in the setup draft too', () => {
    app.actions.setSetupPlayers([ann, ben]);
    app.actions.renamePlayer(ann, 'Anna');
    expect(getSetupPlayers(app.getState())[0].name).toBe('Anna');
  });
});

test('setPlayerArchived archives a player', async () => {
  const app = await launchStoreWithData({ players });
  app.actions.setPlayerArchived(ben, true);
  expect(app.getState().players).toEqual([ann, { ...ben, archived: true }, cy]);
});

describe('deletePlayer', () => {
  test('removes a player who is in no game, also from the setup draft', async () => {
    const app = await launchStoreWithData({ players, games: createFinishedGames(1) });
    app.actions.setSetupPlayers([ann, cy]);
    app.actions.deletePlayer('cy');
    expect(app.getState()).toMatchObject({ players: [ann, ben], setupPlayers: [ann] });
  });

  test.each([
    ['an ended game', createFinishedGames(1)],
    ['the game in progress', [createTestGame(2)]],
  ])('refuses a player in %s', async (_, games) => {
    const app = await launchStoreWithData({ players, games });
    expect(() => app.actions.deletePlayer('ann')).toThrow('can only be archived');
  });

  test('is refused until the history has loaded', async () => {
    const app = createTestStore(createStoreServices({ players }));
    await app.actions.loadStartupRecords();
    expect(() => app.actions.deletePlayer('ann')).toThrow('historyStatus must be "ready"');
  });
});
