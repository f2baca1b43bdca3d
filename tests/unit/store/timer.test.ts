import { createFakeLiveActivityService } from '@/dev/fakeLiveActivity';
import { getElapsedSeconds } from '@/lib/rules/playTime';
import { HOUR_MS, MINUTE_MS } from '@/tests/support/games';
import {
  flushPromises,
  launchStore,
  launchStoreWithData,
  SETTINGS_WITHOUT_ACTIVITY,
  startTestGame,
} from '@/tests/support/testStore';

/** Plays for ten minutes, then stays in the background for `durationMs`. */
async function playThenSuspend(app, durationMs) {
  await startTestGame(app);
  app.clock.advanceTime(10 * MINUTE_MS);
  app.actions.setForeground(false);
  await flushPromises();
  app.clock.advanceTime(durationMs);
}

async function returnToForeground(app) {
  app.actions.setForeground(true);
  await flushPromises();
  return app;
}

function getElapsedMinutes(app) {
  return getElapsedSeconds(app.getState().activeGame, app.clock.getTime()) / 60;
}

describe.each([
  ['a return to the foreground', returnToForeground],
  ['a restart', (app) => launchStore(app.services)],
])('after %s, the time in the background', (_, resumeApp) => {
  test('counts while the live activity runs', async () => {
    const app = await launchStoreWithData();
    await playThenSuspend(app, HOUR_MS);
    expect(getElapsedMinutes(await resumeApp(app))).toBe(70);
  });

  test('counts until the live activity is 8 hours old', async () => {
    const app = await launchStoreWithData();
    await playThenSuspend(app, 72 * HOUR_MS);
    expect(getElapsedMinutes(await resumeApp(app))).toBe(480);
  });

  test('does not count with the setting off', async () => {
    const app = await launchStoreWithData({ settings: SETTINGS_WITHOUT_ACTIVITY });
    await playThenSuspend(app, HOUR_MS);
    expect(getElapsedMinutes(await resumeApp(app))).toBe(10);
  });

  test('does not count when the live activity was denied', async () => {
    const liveActivity = createFakeLiveActivityService({ isDenied: true });
    const app = await launchStoreWithData({}, { liveActivity });
    await playThenSuspend(app, HOUR_MS);
    expect(getElapsedMinutes(await resumeApp(app))).toBe(10);
  });

  test('does not count when the clock was set backwards', async () => {
    const app = await launchStoreWithData();
    await playThenSuspend(app, -HOUR_MS);
    expect(getElapsedMinutes(await resumeApp(app))).toBe(10);
  });
});

test('the clock of a new live activity omits the time that did not count', async () => {
  const app = await launchStoreWithData({ settings: SETTINGS_WITHOUT_ACTIVITY });
  await playThenSuspend(app, HOUR_MS);
  await returnToForeground(app);
  app.actions.updateSettings({ liveActivityEnabled: true });
  await flushPromises();
  const [{ clockStartedAt }] = app.liveActivity.activities.values();
  expect(app.clock.getTime() - clockStartedAt).toBe(10 * MINUTE_MS);
});
