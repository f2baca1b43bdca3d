import { createFakeLiveActivityService } from '@/dev/fakeLiveActivity';
import { changeDealer } from '@/lib/rules/dealer';
import { startPlayoff } from '@/lib/rules/outcome';
import { getGameKey } from '@/lib/storage/records';
import {
  createFinishedGames,
  getPlayer,
  HOUR_MS,
  MINUTE_MS,
  saveHand,
  START_TIME,
} from '@/tests/support/games';
import {
  flushPromises,
  launchStore,
  launchStoreWithData,
  saveNextHands,
  saveRound,
  SETTINGS_WITHOUT_ACTIVITY,
  startTestGame,
} from '@/tests/support/testStore';

async function getActivities(app) {
  await flushPromises();
  return [...app.liveActivity.activities].map(([id, content]) => ({ id, ...content }));
}

describe('the live activity of a running game', () => {
  let app;
  let game;

  beforeEach(async () => {
    app = await launchStoreWithData();
    game = await startTestGame(app);
  });

  test('starts with the hole, the dealer, the clock and the route to the scorecard', async () => {
    expect(await getActivities(app)).toEqual([
      {
        id: 'activity-1',
        title: 'No leader yet',
        subtitle: 'Hole 1 of 9 · Ann deals',
        holeLabel: '1',
        clockStartedAt: START_TIME,
        routePath: `/game/${game.id}`,
      },
    ]);
  });

  test('updates on a save, with a steady clock', async () => {
    app.clock.advanceTime(5 * MINUTE_MS);
    await saveNextHands(app, [9, 4]);
    expect(await getActivities(app)).toMatchObject([
      {
        id: 'activity-1',
        title: 'Ben leads by 5',
        subtitle: 'Hole 2 of 9 · Ben deals',
        holeLabel: '2',
        clockStartedAt: START_TIME,
      },
    ]);
  });

  test('updates on a dealer change', async () => {
    app.actions.updateGame(game.id, (currentGame) => changeDealer(currentGame, 'ben'));
    expect(await getActivities(app)).toMatchObject([{ subtitle: 'Hole 1 of 9 · Ben deals' }]);
  });

  test('updates on a rename', async () => {
    app.actions.renamePlayer(getPlayer('ann'), 'Anna');
    expect(await getActivities(app)).toMatchObject([{ subtitle: 'Hole 1 of 9 · Anna deals' }]);
  });

  test('continues through a tiebreak', async () => {
    await saveRound(app, [1, 1]);
    expect(await getActivities(app)).toMatchObject([{ title: 'Tied', subtitle: 'Tiebreak' }]);
  });

  test('shows the playoff hole', async () => {
    await saveRound(app, [1, 1]);
    app.actions.updateGame(game.id, startPlayoff);
    expect(await getActivities(app)).toMatchObject([{ holeLabel: 'P' }]);
  });

  test('ends when the game finishes', async () => {
    await saveRound(app, [1, 2]);
    expect(await getActivities(app)).toEqual([]);
  });

  test.each([
    ['abandoned', [4]],
    ['discarded', []],
  ])('ends when the game is %s', async (_, hands) => {
    await saveNextHands(app, hands);
    app.actions.endGameEarly(game.id);
    expect(await getActivities(app)).toEqual([]);
  });

  test('ends when the setting goes off', async () => {
    app.actions.updateSettings({ liveActivityEnabled: false });
    expect(await getActivities(app)).toEqual([]);
  });

  test('is replaced when the next game starts at once', async () => {
    app.actions.endGameEarly(game.id);
    const nextGame = await startTestGame(app);
    expect(await getActivities(app)).toMatchObject([{ routePath: `/game/${nextGame.id}` }]);
  });

  test('is re-attached after a restart', async () => {
    await saveNextHands(await launchStore(app.services), [9, 4]);
    expect(await getActivities(app)).toMatchObject([{ id: 'activity-1', holeLabel: '2' }]);
  });

  test('is replaced after a restart when it is 8 hours old', async () => {
    app.clock.advanceTime(8 * HOUR_MS);
    await launchStore(app.services);
    expect(await getActivities(app)).toMatchObject([{ id: 'activity-2' }]);
  });

  test('is replaced after a restart when the system has removed it', async () => {
    app.liveActivity.activities.clear();
    await launchStore(app.services);
    expect(await getActivities(app)).toMatchObject([{ id: 'activity-2' }]);
  });

  test('is ended after a restart when its game is gone', async () => {
    app.storage.values.delete(getGameKey(game));
    await launchStore(app.services);
    expect(await getActivities(app)).toEqual([]);
  });

  test('is replaced after expiry only once the app is in the foreground', async () => {
    app.clock.advanceTime(9 * HOUR_MS);
    app.actions.setForeground(false);
    expect(await getActivities(app)).toEqual([]);
    app.actions.setForeground(true);
    expect(await getActivities(app)).toMatchObject([{ id: 'activity-2' }]);
  });
});

test('no live activity starts until the setting goes on', async () => {
  const app = await launchStoreWithData({ settings: SETTINGS_WITHOUT_ACTIVITY });
  await startTestGame(app);
  expect(await getActivities(app)).toEqual([]);
  app.actions.updateSettings({ liveActivityEnabled: true });
  expect(await getActivities(app)).toHaveLength(1);
});

test('no live activity starts for a reopened tiebreak', async () => {
  const games = createFinishedGames(1);
  const app = await launchStoreWithData({ games });
  app.actions.updateGame(games[0].id, (game) => saveHand(game, 'ann', 1, 2));
  expect(await getActivities(app)).toEqual([]);
});

describe('when the system denies the live activity', () => {
  let app;

  beforeEach(async () => {
    const liveActivity = createFakeLiveActivityService({ isDenied: true });
    app = await launchStoreWithData({}, { liveActivity });
    await startTestGame(app);
  });

  test('the game finishes with one notice', async () => {
    await saveRound(app, [1, 2]);
    expect(app.getState()).toMatchObject({
      notices: [{ code: 'live_activity_denied' }],
      endedGames: [{ status: 'finished' }],
    });
  });

  test('the setting goes off', () => {
    expect(app.getState().settings.liveActivityEnabled).toBe(false);
  });

  test('a dismissed notice does not return with the next game', async () => {
    app.actions.dismissNotice(app.getState().notices[0]);
    await saveRound(app, [1, 2]);
    await startTestGame(app);
    expect(app.getState().notices).toEqual([]);
  });

  test('the notice does not return after a restart', async () => {
    expect((await launchStore(app.services)).getState().notices).toEqual([]);
  });
});
