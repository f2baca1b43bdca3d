import { playHole } from '@/dev/samples/gameBuilder';
import { createEmptyDraft } from '@/lib/rules/handDraft';
import { getDraftKey, getSetupPlayers } from '@/lib/store/selectors';
import {
  createFinishedGames,
  createTestGame,
  getPlayer,
  joinGame,
  leaveGame,
  MINUTE_MS,
  PLAYERS,
  repeatHole,
  saveHand,
} from '@/tests/support/games';
import {
  flushPromises,
  launchStore,
  launchStoreWithData,
  saveNextHands,
  saveRound,
  startTestGame,
} from '@/tests/support/testStore';

async function reloadState(app) {
  await flushPromises();
  return (await launchStore(app.services)).getState();
}

describe('setup', () => {
  test('writes nothing until the game starts', async () => {
    const app = await launchStoreWithData();
    app.actions.setSetupPlayers(['Ann', 'Ben'].map(app.actions.resolvePlayer));
    await flushPromises();
    expect(app.storage.values.size).toBe(0);
  });

  test('startGame seats the chosen players with the chosen dealer', async () => {
    const app = await launchStoreWithData();
    app.actions.setSetupPlayers(['cy', 'ann'].map(getPlayer));
    app.actions.startGame(1);
    expect((await reloadState(app)).activeGame).toMatchObject({
      status: 'in_progress',
      seats: [{ playerId: 'cy' }, { playerId: 'ann' }],
      dealerIdByHole: { 1: 'ann' },
    });
  });

  test('startGame returns the game in progress instead of starting a second', async () => {
    const app = await launchStoreWithData();
    const game = await startTestGame(app);
    expect(await startTestGame(app, 3)).toBe(game);
  });

  test('prepareRematch chooses the seats that were active at the end', async () => {
    const game = repeatHole(
      leaveGame(joinGame(createTestGame(3), 'dee', 'ann'), 'ben'),
      9,
      [1, 2, 3],
    );
    const app = await launchStoreWithData({ players: PLAYERS, games: [game] });
    app.actions.prepareRematch(game);
    expect(getSetupPlayers(app.getState())).toEqual(['ann', 'dee', 'cy'].map(getPlayer));
  });
});

describe('the game in progress', () => {
  let app;

  beforeEach(async () => {
    app = await launchStoreWithData({ games: [createTestGame(2)] });
  });

  test('checkpoints its play time on every save', async () => {
    app.clock.advanceTime(5 * MINUTE_MS);
    await saveNextHands(app, [4]);
    expect(app.getState().activeGame.elapsedSeconds).toBe(300);
  });

  test('moves to the history when it finishes', async () => {
    await saveRound(app, [1, 2]);
    expect(app.getState()).toMatchObject({
      activeGame: null,
      endedGames: [{ winnerIds: ['ann'] }],
    });
  });

  test('stays in progress during its first tiebreak', async () => {
    await saveRound(app, [1, 1]);
    expect(await reloadState(app)).toMatchObject({
      activeGame: { status: 'tiebreak' },
      endedGames: [],
    });
  });

  test('stays in the history when it ends early with an entry', async () => {
    await saveNextHands(app, [4]);
    app.actions.endGameEarly('game-1');
    expect(await reloadState(app)).toMatchObject({
      activeGame: null,
      endedGames: [{ status: 'abandoned' }],
    });
  });

  test('is discarded when it ends early without an entry', async () => {
    expect(app.actions.endGameEarly('game-1')).toBeNull();
    expect(await reloadState(app)).toMatchObject({ activeGame: null, endedGames: [] });
  });

  test('stores a new joiner before the seat that names them', async () => {
    const setItem = jest.spyOn(app.storage, 'setItem');
    app.actions.joinGame('game-1', app.actions.resolvePlayer('Zed'), 'ann');
    await flushPromises();
    expect(setItem.mock.calls).toEqual([
      ['players', expect.stringContaining('Zed')],
      [expect.stringMatching(/^game:/), expect.stringContaining('Zed')],
    ]);
  });
});

describe('an ended game', () => {
  const activeGame = createTestGame(3);
  const [endedGame] = createFinishedGames(1);
  let app;

  beforeEach(async () => {
    app = await launchStoreWithData({ games: [activeGame, endedGame] });
  });

  test('can be corrected while another game is in progress', async () => {
    app.actions.updateGame(endedGame.id, (game) => saveHand(game, 'ann', 1, 9));
    expect(await reloadState(app)).toMatchObject({
      activeGame,
      endedGames: [{ winnerIds: ['ben'] }],
    });
  });

  test('with a reopened tiebreak does not displace the game in progress', async () => {
    app.actions.updateGame(endedGame.id, (game) => saveHand(game, 'ann', 1, 2));
    const expectedState = { activeGame, endedGames: [{ status: 'tiebreak' }] };
    expect(app.getState()).toMatchObject(expectedState);
    expect(await reloadState(app)).toMatchObject(expectedState);
  });

  test('is removed from storage by deleteGame', async () => {
    app.actions.deleteGame(endedGame.id);
    expect(await reloadState(app)).toMatchObject({ activeGame, endedGames: [] });
  });

  test('is unchanged when the rule refuses the correction', async () => {
    const saveInvalidTotal = (game) => saveHand(game, 'ann', 1, 150);
    expect(() => app.actions.updateGame(endedGame.id, saveInvalidTotal)).toThrow(
      'total_out_of_range',
    );
    expect((await reloadState(app)).endedGames).toEqual([endedGame]);
  });
});

test('discarding one hand draft keeps the draft of another player', async () => {
  const app = await launchStoreWithData({ games: [playHole(createTestGame(2), [1, 2])] });
  const [annKey, benKey] = ['ann', 'ben'].map((playerId) =>
    getDraftKey('game-1', { playerId, holeNumber: 2 }),
  );
  app.actions.setHandDraft(annKey, createEmptyDraft('cards'));
  app.actions.setHandDraft(benKey, createEmptyDraft('total'));
  app.actions.discardHandDraft(annKey);
  expect(app.getState().handDrafts).toEqual({ [benKey]: createEmptyDraft('total') });
});
