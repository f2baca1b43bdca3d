import { screen } from '@testing-library/react-native';

import { playHole } from '@/dev/samples/gameBuilder';
import { abandonGame } from '@/lib/rules/game';

import { createFinishedGames, createTestGame, LATER_TIME, playRound } from '../support/games';
import {
  advanceTime,
  detectConfetti,
  performAccessibilityAction,
  tapButtons,
} from '../support/interactions';
import { getButton, getHeading, getRowTexts, getTexts, queryHeading } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';

const MARCH_GAME = playRound([[3, 5]], {
  id: 'march',
  createdAt: new Date(2026, 2, 7, 12).getTime(),
});
const FEBRUARY_GAME = playRound([[9, 4, 6]], {
  id: 'february',
  createdAt: new Date(2026, 1, 20, 12).getTime(),
});

function renderHistory(games = [FEBRUARY_GAME, MARCH_GAME]) {
  return renderApp({ games }, { path: '/history' });
}

describe('the list', () => {
  test('groups games by month, newest first, with date, winner and players', async () => {
    await renderHistory();

    expect(screen.getAllByRole('heading').flatMap(getTexts)).toEqual([
      'History',
      'March 2026',
      'February 2026',
    ]);
    expect(getRowTexts(/ won$/)).toEqual([
      ['Ann won', 'Mar 7 · Ben', '3'],
      ['Ben won', 'Feb 20 · Ann, Cy', '4'],
    ]);
  });

  test('marks a game that ended early', async () => {
    await renderHistory([abandonGame(playHole(createTestGame(2), [1, 2]), LATER_TIME)]);

    expect(getButton('Ended after hole 1')).toBeOnTheScreen();
  });

  test('renders only the first rows of a long history', async () => {
    await renderHistory(createFinishedGames(100));
    await advanceTime(1000);

    expect(screen.getAllByText('Ann won')).toHaveLength(10);
  });
});

describe('opening a game', () => {
  test('shows its winner without confetti', async () => {
    await renderHistory();
    await tapButtons('Ben won');

    expect(getHeading('Ben')).toBeOnTheScreen();
    expect(await detectConfetti()).toBe(false);
  });

  test('Done returns to History', async () => {
    await renderHistory();
    await tapButtons('Ben won', 'Done');

    expect(screen).toHavePathname('/history');
  });
});

describe('deleting a game', () => {
  test('the accessibility action deletes it from storage after a confirmation', async () => {
    const services = await renderHistory();
    await performAccessibilityAction(getButton('Ben won'), 'Delete');
    expect(
      screen.getByText('Ben won on Feb 20. The game leaves History and Stats for good.'),
    ).toBeOnTheScreen();

    await tapButtons('Delete');
    await restartApp(services, '/history');
    expect(getRowTexts(/ won$/)).toEqual([['Ann won', 'Mar 7 · Ben', '3']]);
  });

  test('Cancel keeps it', async () => {
    await renderHistory();
    await performAccessibilityAction(getButton('Ben won'), 'Delete');
    await tapButtons('Cancel');

    expect(queryHeading('Delete this game?')).toBeNull();
    expect(getButton('Ben won')).toBeOnTheScreen();
  });

  test('deleting the last game from its result returns to an empty History', async () => {
    await renderHistory([MARCH_GAME]);
    await tapButtons('Ann won', 'Delete game', 'Delete');

    expect(getHeading('Finished games appear here')).toBeOnTheScreen();
  });
});
