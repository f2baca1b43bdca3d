// The real store on fake services, for tests that render nothing.
import { createFakeLiveActivityService } from '@/dev/fakeLiveActivity';
import { createFakePurchaseService } from '@/dev/fakePurchase';
import { createMemoryStorage } from '@/dev/memoryStorage';
import { createStorageEntries } from '@/dev/samples/storageEntries';
import { createSeededRandom } from '@/dev/seededRandom';
import { getCurrentHole, getUnscoredSeats } from '@/lib/rules/holes';
import { createAppStore } from '@/lib/store/createAppStore';

import { PLAYERS, saveHand, START_TIME } from './games';

export const SETTINGS_WITHOUT_ACTIVITY = {
  theme: 'system',
  liveActivityEnabled: false,
  entryMode: 'cards',
};

const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');

function createFakeClock() {
  let time = START_TIME;
  return {
    getTime: () => time,
    advanceTime: (durationMs) => {
      time += durationMs;
    },
  };
}

/** Fake services whose storage holds `data`. */
export function createStoreServices(data = {}, overrides = {}) {
  return {
    storage: createMemoryStorage(createStorageEntries(data)),
    clock: createFakeClock(),
    random: createSeededRandom(20_260_314),
    purchase: createFakePurchaseService(),
    liveActivity: createFakeLiveActivityService(),
    shareSheet: { shareJsonFile: jest.fn() },
    ...overrides,
  };
}

/** Resolves when every pending promise callback has run, also under fake timers. */
export function flushPromises() {
  return new Promise((resolve) => setRealImmediate(resolve));
}

/** A store that has loaded nothing yet. */
export function createTestStore(services) {
  const { store, actions } = createAppStore(services);
  return { ...services, services, actions, getState: store.getState, subscribe: store.subscribe };
}

/** A store after start-up and the history load. Pass another store's services to restart it. */
export async function launchStore(services) {
  const app = createTestStore(services);
  await app.actions.loadStartupRecords();
  await app.actions.loadHistory();
  await flushPromises();
  return app;
}

export function launchStoreWithData(data = {}, overrides = {}) {
  return launchStore(createStoreServices(data, overrides));
}

/** Starts a game among the first `playerCount` players. Ann deals. */
export async function startTestGame(app, playerCount = 2) {
  app.actions.setSetupPlayers(PLAYERS.slice(0, playerCount));
  const game = app.actions.startGame(0);
  await flushPromises();
  return game;
}

/** Saves each of `hands` for the next player without a score in the game in progress. */
export async function saveNextHands(app, hands) {
  for (const hand of hands) {
    app.actions.updateGame(app.getState().activeGame.id, (game, now) => {
      const holeNumber = getCurrentHole(game);
      const [{ playerId }] = getUnscoredSeats(game, holeNumber);
      return saveHand(game, playerId, holeNumber, hand, now);
    });
    await flushPromises();
  }
}

/** Plays nine holes of the game in progress, each with the same `hands`. */
export function saveRound(app, hands) {
  return saveNextHands(app, Array(9).fill(hands).flat());
}
