// The files in tests/fixtures/v1 are frozen: every later release must read them.
import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '@/dev/memoryStorage';
import { getCurrentHole } from '@/lib/rules/holes';
import { parseBackup, parseBackupGames } from '@/lib/share/backup';
import { readLink, summarizeGame } from '@/tests/support/shareLinks';
import { launchStoreWithData } from '@/tests/support/testStore';

const EXPECTED_NAMES = ['Marta', 'Wes', 'Inês', 'Theo'];
const EXPECTED_GAME = {
  createdAt: Date.UTC(2026, 2, 14, 12),
  endedAt: Date.UTC(2026, 2, 14, 12, 57, 50),
  elapsedSeconds: 3470,
  tieResolution: 'playoff',
  playoffHoleCount: 1,
  seats: [
    { name: 'Marta', totals: [14, -10, 6, 5, 5, 5, 5, 5, 5, 8], isWinner: false },
    { name: 'Wes', totals: [10, 4, 0, 1, 5, 5, 5, 5, 5, 3], isWinner: true },
    { name: 'Inês', totals: [1, 2, 3, ...Array(7).fill(null)], leftAtHole: 4 },
    { name: 'Theo', totals: [null, null, null, 9, 9, 9, 9, 9, 9, null], joinedAtHole: 4 },
  ],
  standings: [
    [1, 'Wes', 40],
    [2, 'Marta', 40],
    [3, 'Theo', 54],
    [null, 'Inês', 6],
  ],
};

function readFixture(fileName) {
  return readFileSync(require.resolve(`../fixtures/v1/${fileName}`), 'utf8');
}

describe('the stored records of version 1', () => {
  let state;

  beforeAll(async () => {
    const records = Object.entries(JSON.parse(readFixture('storage.json')));
    const storage = createMemoryStorage(
      records.map(([key, record]) => [key, JSON.stringify(record)]),
    );
    state = (await launchStoreWithData({}, { storage })).getState();
  });

  test('are all readable', () => {
    expect(state).toMatchObject({ historyStatus: 'ready', notices: [] });
  });

  test('give the players', () => {
    expect(state.players).toMatchObject(
      EXPECTED_NAMES.map((name, colorIndex) => ({ name, colorIndex, archived: name === 'Inês' })),
    );
  });

  test('give the settings', () => {
    expect(state.settings).toMatchObject({
      theme: 'dark',
      liveActivityEnabled: true,
      entryMode: 'total',
    });
  });

  test('give the entitlement', () => {
    expect(state.purchase.entitlementActive).toBe(true);
  });

  test('give the game in progress', () => {
    expect(getCurrentHole(state.activeGame)).toBe(2);
  });

  test('give the history', () => {
    expect(state.endedGames.map((game) => game.status)).toEqual(['abandoned', 'finished']);
    expect(summarizeGame(state.endedGames[1])).toMatchObject(EXPECTED_GAME);
  });

  test('give the cards of a hand', () => {
    expect(state.endedGames[1].seats[0].entries[0].cards).toEqual([7, 7, 3, 0, 7, 7, 9, 12]);
  });
});

test('the link of version 1 gives the game', async () => {
  expect(summarizeGame(await readLink(readFixture('link.txt')))).toMatchObject(EXPECTED_GAME);
});

describe('the backup of version 1', () => {
  const backup = parseBackup(readFixture('backup.json'));

  test('gives the players', () => {
    expect(backup.players.map((player) => player.name)).toEqual(EXPECTED_NAMES);
  });

  test('gives the games', () => {
    const games = parseBackupGames(backup.gameRecords);
    expect(games.map((game) => game.status)).toEqual(['abandoned', 'finished']);
    expect(summarizeGame(games[1])).toMatchObject(EXPECTED_GAME);
  });
});
