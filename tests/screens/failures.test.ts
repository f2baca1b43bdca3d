import { screen } from '@testing-library/react-native';

import { createFakeScannerService } from '@/dev/fakeScanner';
import { STORAGE_FAULTS } from '@/dev/faultyStorage';
import { createMemoryStorage } from '@/dev/memoryStorage';
import { createStorageEntries } from '@/dev/samples/storageEntries';

import { createFinishedGames, createTestGame } from '../support/games';
import { openTab, saveTotals, tapButtons, tapRadio } from '../support/interactions';
import { getAlert, getButton, getHeading, queryHeading } from '../support/queries';
import { renderApp, renderScorecard, restartApp } from '../support/renderApp';

const GAMES = [createTestGame(2), ...createFinishedGames(1)];

function createStorage(extraEntries = []) {
  return createMemoryStorage([...createStorageEntries({ games: GAMES }), ...extraEntries]);
}

/** Makes `storage[methodName]` reject until the returned spy is restored. */
function rejectCalls(storage, methodName) {
  return jest.spyOn(storage, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}

describe('a failed write', () => {
  async function saveHandWithWriteFailure() {
    const services = await renderScorecard(createTestGame(2));
    await tapButtons('Score hole 1');
    await tapRadio('Type total');
    const setItemSpy = rejectCalls(services.storage, 'setItem');
    await saveTotals(7);
    setItemSpy.mockRestore();
    return services;
  }

  test('shows "Not saved" and keeps the score on the scorecard', async () => {
    await saveHandWithWriteFailure();
    await tapButtons('Close');

    expect(getAlert('Not saved')).toBeOnTheScreen();
    expect(getButton('Ann, hole 1, 7')).toBeOnTheScreen();
  });

  test('Retry stores the score', async () => {
    const services = await saveHandWithWriteFailure();
    await tapButtons('Retry');
    expect(screen.queryByRole('alert')).toBeNull();

    await restartApp(services);
    await tapButtons('Resume');
    expect(getButton('Ann, hole 1, 7')).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  test('start-up can be tried again', async () => {
    const storage = createStorage();
    const getItemSpy = rejectCalls(storage, 'getItem');
    await renderApp({}, { storage });
    expect(getHeading("Your games didn't load")).toBeOnTheScreen();

    getItemSpy.mockRestore();
    await tapButtons('Try again');
    expect(getButton('Resume')).toBeOnTheScreen();
  });

  test('the history load can be tried again', async () => {
    const storage = createStorage();
    const getAllKeysSpy = rejectCalls(storage, 'getAllKeys');
    await renderApp({}, { storage, path: '/history' });
    expect(getHeading("Some games didn't load")).toBeOnTheScreen();

    getAllKeysSpy.mockRestore();
    await tapButtons('Try again');
    expect(getButton('Ann won')).toBeOnTheScreen();
  });

  test('an incomplete history cannot be saved as a backup', async () => {
    const storage = createStorage();
    rejectCalls(storage, 'getAllKeys');
    await renderApp({}, { storage, path: '/settings' });

    expect(getButton('Save a backup')).toBeDisabled();
  });

  test('an unreadable game is reported once, and the others load', async () => {
    const storage = createStorage([
      ['game:2026-01-01T00:00:00.000Z:truncated', '{"version":1,"da'],
    ]);
    const services = await renderApp({}, { storage });
    expect(getAlert("1 saved game can't be read")).toBeOnTheScreen();

    await restartApp(services);
    expect(getButton('Ann won')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('a pending history load holds back History but not Play', async () => {
  await renderApp({}, { storage: { ...createStorage(), ...STORAGE_FAULTS['history-pending'] } });
  expect(getButton('Resume')).toBeEnabled();

  await openTab('History');
  expect(screen.getByText('Loading your games')).toBeOnTheScreen();
  expect(queryHeading('Finished games appear here')).toBeNull();
});

test('a screen that throws offers a way back to the running game', async () => {
  await renderApp({ games: GAMES }, { scanner: createFakeScannerService('crash') });
  await tapButtons('Import a game', 'Scan a code');
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  await tapButtons('Back to Play');
  expect(getButton('Resume')).toBeOnTheScreen();

  // React logs each error that a boundary catches.
  const loggedMessages = new Set(console.error.mock.calls.map(([, error]) => error?.message));
  expect(loggedMessages).toEqual(new Set(['Simulated render error']));
  console.error.mockClear();
});

test.each([
  ['an unknown route', '/no/such/route', 'Out of bounds'],
  ['an unknown game', '/game/deleted', "This game isn't here"],
  ['the result of a running game', '/game/game-1/result', 'Out of bounds'],
  ['the share screen of a running game', '/game/game-1/share', 'Out of bounds'],
  ['a hole that is not open', '/game/game-1/hand?holeNumber=5&playerId=ann', 'Out of bounds'],
])('%s offers a way back to Play', async (_description, path, expectedTitle) => {
  await renderApp({ games: GAMES }, { path });
  expect(getHeading(expectedTitle)).toBeOnTheScreen();

  await tapButtons('Back to Play');
  expect(getButton('Resume')).toBeOnTheScreen();
});

test('the tie screen of a game without a tie offers a way back to Play', async () => {
  await renderApp({ games: [createTestGame(2)] }, { path: '/game/game-1/tie' });

  expect(getButton('Back to Play')).toBeOnTheScreen();
});

test('a second game cannot be started while one is in progress', async () => {
  await renderApp({ games: [createTestGame(2)] }, { path: '/dealer' });

  expect(getHeading('A game is in progress')).toBeOnTheScreen();
});
