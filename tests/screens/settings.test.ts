import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createFakeLiveActivityService } from '@/dev/fakeLiveActivity';

import { createFinishedGames, createTestGame, PLAYERS } from '../support/games';
import {
  openTab,
  saveTotals,
  tapButtons,
  tapElement,
  tapRadio,
  typeText,
} from '../support/interactions';
import {
  getAlert,
  getButton,
  getHeading,
  getRowTexts,
  queryButton,
  queryHeading,
} from '../support/queries';
import { renderApp, renderScorecard, restartApp } from '../support/renderApp';

function getLiveActivitySwitch() {
  return screen.getByRole('switch', { name: 'Live Activity' });
}

describe('the theme', () => {
  test.each([
    ['Light', '#1B1913', 'light', 'dark-content'],
    ['Dark', '#EBE9DF', 'dark', 'light-content'],
  ])(
    '%s applies at once to the text, the native controls and the status bar',
    async (label, expectedColor, expectedPreference, expectedBarStyle) => {
      const { appearance } = await renderApp({}, { path: '/settings' });
      await tapRadio(label);

      expect(getHeading('Settings')).toHaveStyle({ color: expectedColor });
      expect(appearance.setThemePreference).toHaveBeenLastCalledWith(expectedPreference);
      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedBarStyle);
    },
  );

  test('a restart applies the stored theme and no other', async () => {
    const services = await renderApp({}, { path: '/settings' });
    await tapRadio('Dark');
    services.appearance.setThemePreference.mockClear();
    await restartApp(services);

    expect(services.appearance.setThemePreference.mock.calls).toEqual([['dark']]);
    expect(getHeading('Low Nine')).toHaveStyle({ color: '#EBE9DF' });
  });
});

test('Settings states the privacy promise', async () => {
  await renderApp({}, { path: '/settings' });

  expect(screen.getByText('No account. No ads. Everything stays on this phone.')).toBeOnTheScreen();
});

describe('saved players', () => {
  /** Ann and Ben have played one game, and Cy none. */
  async function openPlayer(name) {
    await renderApp(
      { players: PLAYERS.slice(0, 3), games: createFinishedGames(1) },
      { path: '/settings' },
    );
    await tapButtons('Saved players', name);
  }

  async function renamePlayer(name, newName) {
    await openPlayer(name);
    await tapButtons('Rename');
    await typeText('Player name', newName);
    await tapButtons('Save');
  }

  test('the list starts empty', async () => {
    await renderApp({}, { path: '/players' });

    expect(getHeading('No players yet')).toBeOnTheScreen();
  });

  test('a new name shows in past games', async () => {
    await renamePlayer('Ann', 'Annie');
    await tapButtons('Back');
    await openTab('History');

    expect(getButton('Annie won')).toBeOnTheScreen();
  });

  test("another player's name is refused and stays in the field", async () => {
    await renamePlayer('Ann', 'Ben');

    expect(getAlert('There is already a player called Ben')).toBeOnTheScreen();
    expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Ben');
  });

  test('a player in no game is deleted after a confirmation', async () => {
    await openPlayer('Cy');
    await tapButtons('Delete');
    expect(getHeading('Delete Cy?')).toBeOnTheScreen();

    await tapButtons('Delete');
    expect(getRowTexts(/^\d games?$/)).toEqual([
      ['Ann', '1 game'],
      ['Ben', '1 game'],
    ]);
  });

  test('a player in a game can be archived but not deleted', async () => {
    await openPlayer('Ann');

    expect(getButton('Archive')).toBeEnabled();
    expect(queryButton('Delete')).toBeNull();
  });

  test('an archived player is not offered for a new game', async () => {
    await openPlayer('Ann');
    await tapButtons('Archive', 'Back');
    await openTab('Play');
    await tapButtons('New Game');

    expect(getButton('Ben')).toBeOnTheScreen();
    expect(queryButton('Ann')).toBeNull();
  });

  test('an archived player can be restored', async () => {
    await openPlayer('Ann');
    await tapButtons('Archive');
    expect(getHeading('Archived')).toBeOnTheScreen();

    await tapButtons('Ann', 'Restore');
    expect(queryHeading('Archived')).toBeNull();
  });
});

describe('the live activity', () => {
  test('shows the hole, dealer and leader after a save', async () => {
    const { liveActivity } = await renderScorecard(createTestGame(2));
    await tapButtons('Score hole 1');
    await tapRadio('Type total');
    await saveTotals(3, 5);

    expect([...liveActivity.activities.values()]).toMatchObject([
      { title: 'Ann leads by 2', subtitle: 'Hole 2 of 9 · Ben deals' },
    ]);
  });

  test('ends when its switch is turned off', async () => {
    const { liveActivity } = await renderApp({ games: [createTestGame(2)] }, { path: '/settings' });
    expect(liveActivity.activities.size).toBe(1);

    await tapElement(getLiveActivitySwitch());
    expect(getLiveActivitySwitch()).not.toBeChecked();
    expect(liveActivity.activities.size).toBe(0);
  });

  test('a denial shows one notice, which no save or restart repeats', async () => {
    const liveActivity = createFakeLiveActivityService({ isDenied: true });
    const services = await renderScorecard(createTestGame(2), { liveActivity });
    expect(getAlert('Live Activity is off')).toBeOnTheScreen();

    await tapButtons('OK', 'Score hole 1');
    await tapRadio('Type total');
    await saveTotals(3, 5);
    expect(screen.queryByRole('alert')).toBeNull();

    await restartApp(services);
    expect(screen.getByText('Hole 2/9')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
