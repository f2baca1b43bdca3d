import { screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';

import { playHole } from '@/dev/samples/gameBuilder';

import { createTestGame, playRound } from '../support/games';
import { advanceTime, detectConfetti, saveTotals, tapButtons } from '../support/interactions';
import { getButton, getHeading } from '../support/queries';
import { renderResult, renderScorecard } from '../support/renderApp';

jest.mock('expo-haptics');
// Reanimated reads the system's Reduce Motion setting once, on import.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const { useReducedMotion } = jest.requireMock('react-native-reanimated/mock');

async function finishGame() {
  await renderScorecard(playRound([[5, 5]]));
  await tapButtons('Settle the tie', 'Share the win');
}

describe('haptics', () => {
  beforeEach(() => {
    useReducedMotion.mockReturnValue(false);
  });

  test('a key and Save each give a light impact', async () => {
    await renderScorecard(playHole(createTestGame(2), [1, 2]));
    await tapButtons('Ann, hole 1, 1');
    await saveTotals(7);

    expect(impactAsync.mock.calls).toEqual([['light'], ['light']]);
  });

  test('a win gives one success notification', async () => {
    await finishGame();
    await advanceTime(5000);

    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });
});

describe('Reduce Motion', () => {
  beforeEach(() => {
    useReducedMotion.mockReturnValue(true);
  });

  test('a win has no confetti', async () => {
    await finishGame();

    expect(getHeading('Ann & Ben')).toBeOnTheScreen();
    expect(await detectConfetti()).toBe(false);
  });

  test('the dealer draw shows every card at once', async () => {
    await renderResult(playRound([[1, 2, 3, 4, 5, 6]]));
    await tapButtons('Rematch');

    expect(screen.queryByText('Drawing')).toBeNull();
    expect(getButton('Confirm')).toBeEnabled();
  });
});
