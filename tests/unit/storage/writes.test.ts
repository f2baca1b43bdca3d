import { createMemoryStorage } from '@/dev/memoryStorage';
import { startPlayoff } from '@/lib/rules/outcome';
import { createWriteQueue } from '@/lib/storage/writeQueue';
import { createFaultyStorage } from '@/tests/support/faultyStorage';
import {
  flushPromises,
  launchStoreWithData,
  saveNextHands,
  saveRound,
  SETTINGS_WITHOUT_ACTIVITY,
  startTestGame,
} from '@/tests/support/testStore';

/** The players, the active game key, the new game, 18 saves, and the activity's start and end. */
const WRITE_COUNT = 23;
const WRITE_INDEXES = [...Array(WRITE_COUNT).keys()];
const TOTALS = [...Array(18).keys()];

/** Saves `TOTALS` for two players. A flush that ends without failure acknowledges a save. */
async function playWholeGame(storage) {
  const app = await launchStoreWithData({}, { storage });
  let acknowledgedCount = 0;
  await startTestGame(app);
  for (const [index, total] of TOTALS.entries()) {
    await saveNextHands(app, [total]);
    void app.actions.retryWrites().then(() => {
      if (!app.getState().hasFailedWrite) acknowledgedCount = index + 1;
    });
    await flushPromises();
  }
  return { app, acknowledgedCount };
}

async function reloadState({ values }) {
  return (await launchStoreWithData({}, { storage: createMemoryStorage(values) })).getState();
}

/** The totals of the only game in `state`, in ascending order. */
function getTotals({ activeGame, endedGames }) {
  const seats = (activeGame ?? endedGames[0])?.seats ?? [];
  const totals = seats.flatMap((seat) => seat.entries.flatMap((entry) => entry?.total ?? []));
  return totals.sort((first, second) => first - second);
}

describe('a whole game', () => {
  test(`takes ${WRITE_COUNT} writes for 18 acknowledged saves`, async () => {
    const storage = createFaultyStorage(() => null);
    const { acknowledgedCount } = await playWholeGame(storage);
    expect(acknowledgedCount).toBe(18);
    expect(storage.getWriteCount()).toBe(WRITE_COUNT);
  });

  test.each(WRITE_INDEXES)('is stored completely when write %d fails once', async (faultIndex) => {
    const storage = createFaultyStorage((writeIndex) =>
      writeIndex === faultIndex ? 'fail' : null,
    );
    await playWholeGame(storage);
    expect(getTotals(await reloadState(storage))).toEqual(TOTALS);
  });

  describe.each(['fail', 'stop'])('whose writes %s', (fault) => {
    test.each(WRITE_INDEXES)(
      'from write %d reloads with every acknowledged save',
      async (faultIndex) => {
        const storage = createFaultyStorage((writeIndex) =>
          writeIndex >= faultIndex ? fault : null,
        );
        const { acknowledgedCount } = await playWholeGame(storage);
        const state = await reloadState(storage);
        expect(getTotals(state).slice(0, acknowledgedCount)).toEqual(
          TOTALS.slice(0, acknowledgedCount),
        );
        expect(state).toMatchObject({ historyStatus: 'ready', notices: [] });
      },
    );
  });
});

describe('a failed save', () => {
  let app;

  beforeEach(async () => {
    app = await launchStoreWithData();
    await startTestGame(app);
    jest.spyOn(app.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await saveNextHands(app, [7]);
  });

  test('sets hasFailedWrite', () => {
    expect(app.getState().hasFailedWrite).toBe(true);
  });

  test('stays in memory', () => {
    expect(getTotals(app.getState())).toEqual([7]);
  });

  test('is stored by retryWrites', async () => {
    await app.actions.retryWrites();
    expect(app.getState().hasFailedWrite).toBe(false);
    expect(getTotals(await reloadState(app.storage))).toEqual([7]);
  });

  test('is stored with the next save of any record', async () => {
    app.actions.updateSettings({ theme: 'dark' });
    await flushPromises();
    expect(getTotals(await reloadState(app.storage))).toEqual([7]);
  });
});

describe('the write order', () => {
  test('of a new game is players, activeGameKey, game', async () => {
    const app = await launchStoreWithData({ settings: SETTINGS_WITHOUT_ACTIVITY });
    const setItem = jest.spyOn(app.storage, 'setItem');
    const game = await startTestGame(app);
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'players',
      'activeGameKey',
      `game:2026-03-14T12:00:00.000Z:${game.id}`,
    ]);
  });

  test('holds a write back while the previous one is pending', async () => {
    const storage = createFaultyStorage((writeIndex) => (writeIndex === 0 ? 'stop' : null));
    const { enqueueWrite } = createWriteQueue(storage, jest.fn());
    enqueueWrite('first', '1');
    enqueueWrite('second', '2');
    await flushPromises();
    expect(storage.getWriteCount()).toBe(1);
  });

  test('is kept across a failure', async () => {
    const storage = createFaultyStorage((writeIndex) => (writeIndex === 0 ? 'fail' : null));
    const { enqueueWrite, flushWrites } = createWriteQueue(storage, jest.fn());
    enqueueWrite('first', '1');
    enqueueWrite('second', '2');
    await flushWrites();
    expect([...storage.values.keys()]).toEqual(['first', 'second']);
  });
});

test('every stored value is longer than 1,024 characters', async () => {
  const storage = createMemoryStorage();
  await playWholeGame(storage);
  const lengths = [...storage.values.values()].map((value) => value.length);
  expect(Math.min(...lengths)).toBe(1025);
});

test('each save of a six-player game in cards is one setItem of at most 10 KB', async () => {
  const app = await launchStoreWithData();
  const names = [...'🦊🐻🐼🐨🐯🦁'].map((character) => character.repeat(20));
  app.actions.setSetupPlayers(names.map(app.actions.resolvePlayer));
  app.actions.startGame(0);
  await flushPromises();
  const setItem = jest.spyOn(app.storage, 'setItem');

  const tiedHands = [7, 8, 9, 10, 11, 12].map((value) => Array(8).fill(value));
  await saveRound(app, tiedHands);
  app.actions.updateGame(app.getState().activeGame.id, startPlayoff);
  await saveNextHands(app, tiedHands);

  const byteCounts = setItem.mock.calls.map(([, value]) => Buffer.byteLength(value));
  expect(byteCounts).toHaveLength(61);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(10_000);
});
