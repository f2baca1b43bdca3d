import { screen } from '@testing-library/react-native';

import { playHole } from '@/dev/samples/gameBuilder';

import { createTestGame, leaveGame, repeatHole } from '../support/games';
import { saveTotals, tapButtons, tapElement, tapRadio } from '../support/interactions';
import { getButton, getHeading, getStatus } from '../support/queries';
import { renderScorecard } from '../support/renderApp';

const ONE_HOLE_GAME = playHole(createTestGame(2), [3, -8]);

test('a sign and then a digit replace a saved total', async () => {
  await renderScorecard(ONE_HOLE_GAME);

  await tapButtons('Ann, hole 1, 3', 'Change sign', '5', 'Save');

  expect(getButton('Ann, hole 1, −5')).toBeOnTheScreen();
});

test('a digit alone replaces the sign of a saved total too', async () => {
  await renderScorecard(ONE_HOLE_GAME);

  await tapButtons('Ben, hole 1, −8', '5', 'Save');

  expect(getButton('Ben, hole 1, 5')).toBeOnTheScreen();
});

test('switching the mode of a saved hand is no correction', async () => {
  await renderScorecard(ONE_HOLE_GAME);
  await tapButtons('Ann, hole 1, 3');
  await tapRadio('Cards');

  await tapButtons('Close', 'Ann, hole 1, 3');

  expect(getStatus('Total 3')).toBeOnTheScreen();
});

test('clearing the hand of a player who left returns to the scorecard', async () => {
  await renderScorecard(leaveGame(playHole(createTestGame(3), [4]), 'ann'));

  await tapButtons('Ann, hole 1, 4', 'Clear');

  expect(getButton('Ann, hole 1, did not play')).toBeOnTheScreen();
});

test('discarding a correction after the last hand opens the winner card', async () => {
  await renderScorecard(playHole(repeatHole(createTestGame(2), 8, [1, 2]), [1]));
  await tapButtons('Ann, hole 9, 1', '7');
  await tapElement(screen.getByRole('tab', { name: 'Ben, not entered' }));
  await tapRadio('Type total');
  await saveTotals(2);

  await tapButtons('Close', 'Discard');

  expect(getHeading('Ann')).toBeOnTheScreen();
});
