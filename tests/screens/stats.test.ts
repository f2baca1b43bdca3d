import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakePurchaseService } from '@/dev/fakePurchase';

import { playRound } from '../support/games';
import {
  advanceTime,
  openTab,
  performAccessibilityAction,
  saveTotals,
  tapButtons,
  tapRadio,
} from '../support/interactions';
import {
  getAlert,
  getButton,
  getHeading,
  getLabels,
  getRowTexts,
  queryHeading,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

const CACHED_UNLOCK = { entitlementActive: true, checkedAt: '2026-03-01T12:00:00.000Z' };

/** Ann wins twice and averages 20. Ben wins once and averages 16. */
const GAMES = [
  playRound([[10, 12]], { id: 'first', createdAt: new Date(2026, 1, 5, 12).getTime() }),
  playRound([[20, 27]], { id: 'second', createdAt: new Date(2026, 1, 12, 12).getTime() }),
  playRound(
    [
      [-4, 4],
      [34, 5],
    ],
    { id: 'third', createdAt: new Date(2026, 2, 5, 12).getTime() },
  ),
];

function renderStats(storeState = {}, data = {}) {
  const purchase = createFakePurchaseService(storeState);
  return renderApp({ games: GAMES, ...data }, { purchase, path: '/stats' });
}

function renderUnlockedStats(games = GAMES) {
  return renderStats({ isOwned: true }, { games, purchase: CACHED_UNLOCK });
}

function getLeaderboardRows() {
  return getRowTexts(/^\d games?$/);
}

describe('the purchase', () => {
  test('Unlock opens the leaderboard', async () => {
    await renderStats();
    expect(queryHeading('All-time leaderboard')).toBeNull();

    await tapButtons('Unlock');
    expect(getHeading('All-time leaderboard')).toBeOnTheScreen();
  });

  test('Restore unlocks Stats after a reinstall', async () => {
    const { purchase } = await renderStats();
    await tapButtons('Unlock');
    screen.unmount();
    // A successful automatic check would unlock Stats before Restore could be tapped.
    purchase.state.mode = 'unreachable';
    await renderApp({}, { purchase, path: '/stats' });
    purchase.state.mode = 'normal';
    await tapButtons('Restore');

    expect(getHeading('The leaderboard is ready')).toBeOnTheScreen();
  });

  test("the locked preview shows the user's players without their figures", async () => {
    await renderStats();

    expect(screen.getByText('Ann', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('3 games', { includeHiddenElements: true })).toBeNull();
  });

  test('Restore is also in Settings', async () => {
    const purchase = createFakePurchaseService({ isOwned: true });
    await renderApp({}, { purchase, path: '/settings' });
    await tapButtons('Restore purchase');

    expect(screen.getByText('Restored. Stats are unlocked.')).toBeOnTheScreen();
  });

  test.each([
    ['Unlock', 'unreachable', "Can't reach the store"],
    ['Unlock', 'refuses', "The store didn't complete the purchase"],
    ['Unlock', 'cancelled', 'Cancelled. You were not charged.'],
    ['Unlock', 'pending', 'Waiting for approval. Stats unlock once it is given.'],
    ['Restore', 'normal', 'No purchase to restore on this store account'],
  ])('%s in store mode "%s" stays locked with "%s"', async (buttonName, mode, expectedMessage) => {
    await renderStats({ mode });
    await tapButtons(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Unlock')).toBeEnabled();
  });

  test('a slow check shows a spinner and times out after 10 seconds', async () => {
    await renderStats({ mode: 'slow' });
    await advanceTime(9000);
    expect(screen.getByLabelText('Checking with the store')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getAlert("Can't reach the store")).toBeOnTheScreen();
  });

  test('a slow purchase has no timeout', async () => {
    await renderStats({ mode: 'slow', delayMs: 15_000 });
    await tapButtons('Unlock');
    await advanceTime(14_000);
    expect(screen.getByLabelText('Waiting for the store')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getHeading('All-time leaderboard')).toBeOnTheScreen();
  });

  test.each(['slow', 'unreachable'])(
    'a cached unlock holds while the store is %s',
    async (mode) => {
      await renderStats({ mode, isOwned: true }, { purchase: CACHED_UNLOCK });
      expect(getHeading('All-time leaderboard')).toBeOnTheScreen();

      await advanceTime(11_000);
      expect(getHeading('All-time leaderboard')).toBeOnTheScreen();
    },
  );

  test('a refund locks Stats again', async () => {
    await renderStats({ isOwned: false }, { purchase: CACHED_UNLOCK });

    expect(getButton('Unlock')).toBeEnabled();
  });

  test('family sharing is promised on iOS only', async () => {
    await renderStats();

    const expectedTerms = Platform.select({
      ios: 'One purchase, shared with your family. Your 3 games already count.',
      android: 'One purchase. Your 3 games already count.',
    });
    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });
});

describe('the leaderboard', () => {
  test.each([
    ['Wins', ['1', 'Ann', '3 games', '2'], ['2', 'Ben', '3 games', '1']],
    ['Average', ['1', 'Ben', '3 games', '16.0'], ['2', 'Ann', '3 games', '20.0']],
    ['Consistency', ['1', 'Ben', '3 games', '±7.9'], ['2', 'Ann', '3 games', '±8.2']],
    ['Holes', ['1', 'Ann', '3 games', '3'], ['2', 'Ben', '3 games', '1']],
    ['Titles', ['1', 'Ann', '3 games', '1'], ['2', 'Ben', '3 games', '0']],
  ])('sorts by %s', async (metricLabel, ...expectedRows) => {
    await renderUnlockedStats();
    await tapRadio(metricLabel);

    expect(getLeaderboardRows()).toEqual(expectedRows);
  });

  test('says what is missing after one game', async () => {
    await renderUnlockedStats(GAMES.slice(0, 1));

    expect(
      screen.getByText('One game so far. Consistency shows after a second.'),
    ).toBeOnTheScreen();
  });

  test('updates after a game is edited', async () => {
    await renderUnlockedStats();
    await openTab('History');
    await tapButtons('Ben won', 'Edit', 'Ann, hole 2, 34');
    await saveTotals(3);
    await tapButtons('Save correction', 'Done', 'Done');
    await openTab('Stats');

    expect(getLeaderboardRows()).toEqual([
      ['1', 'Ann', '3 games', '3'],
      ['2', 'Ben', '3 games', '0'],
    ]);
  });

  test('updates after a game is deleted', async () => {
    await renderUnlockedStats();
    await openTab('History');
    await performAccessibilityAction(getButton('Ben won'), 'Delete');
    await tapButtons('Delete');
    await openTab('Stats');

    expect(getLeaderboardRows()).toEqual([
      ['1', 'Ann', '2 games', '2'],
      ['2', 'Ben', '2 games', '0'],
    ]);
  });
});

describe('a profile', () => {
  test('shows form, records and head-to-heads', async () => {
    await renderUnlockedStats();
    await tapButtons('Ann');

    expect(getLabels('button', /^(1st|2nd), /)).toEqual([
      '1st, 10, Feb 5',
      '1st, 20, Feb 12',
      '2nd, 30, Mar 5',
    ]);
    expect(getRowTexts(/^(Best hole|Best round|Biggest win)$/)).toEqual([
      ['−4', 'Best hole'],
      ['10', 'Best round'],
      ['by 7', 'Biggest win'],
    ]);
    expect(getRowTexts('Ben')).toEqual([['Ben', '2–0–1']]);
  });

  test.each([
    ['Best hole', '/game/third/result'],
    ['Best round', '/game/first/result'],
    ['Biggest win', '/game/second/result'],
    ['2nd, 30, Mar 5', '/game/third/result'],
  ])('"%s" opens its game', async (buttonName, expectedPath) => {
    await renderUnlockedStats();
    await tapButtons('Ann', buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  test('cannot be opened by its path without the purchase', async () => {
    await renderApp({ games: GAMES }, { path: '/player/ann' });

    expect(getButton('Unlock')).toBeOnTheScreen();
  });
});
