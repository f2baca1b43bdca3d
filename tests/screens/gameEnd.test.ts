import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakePurchaseService } from '@/dev/fakePurchase';
import { createMemoryStorage } from '@/dev/memoryStorage';
import { createScenarioEntries } from '@/dev/samples/scenarios';
import { shareWin } from '@/lib/rules/outcome';
import { HOLE_NUMBERS } from '@/lib/rules/types';

import {
  createFinishedGames,
  createTestGame,
  LATER_TIME,
  playRound,
  repeatHole,
} from '../support/games';
import {
  addNames,
  advanceTime,
  countTaps,
  detectConfetti,
  saveTotals,
  tapButtons,
  tapRadio,
  waitForDraw,
} from '../support/interactions';
import { getButton, getHeading, getLabels, getRowTexts, queryButton } from '../support/queries';
import { renderApp, renderResult, renderScorecard } from '../support/renderApp';

async function scoreLastHole(...totals) {
  await renderScorecard(
    repeatHole(
      createTestGame(totals.length),
      8,
      totals.map(() => 1),
    ),
  );
  await tapButtons('Score hole 9');
  await tapRadio('Type total');
  await saveTotals(...totals);
}

async function scorePlayoff(...totals) {
  await tapButtons('Playoff hole', 'Score playoff hole');
  await saveTotals(...totals);
}

function renderScenarioResult(scenarioName) {
  const storage = createMemoryStorage(createScenarioEntries(scenarioName));
  return renderApp({}, { storage, path: '/game/sample/result' });
}

describe('the last hole', () => {
  test('opens the winner card, and confetti falls once', async () => {
    await scoreLastHole(9, 2);
    expect(getHeading('Ben')).toBeOnTheScreen();
    expect(await detectConfetti()).toBe(true);

    await advanceTime(4000);
    expect(await detectConfetti()).toBe(false);
  });

  test('announces the winner to a screen reader', async () => {
    await scoreLastHole(9, 2);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Ben won');
  });

  test('Done goes to Play, which lists the game', async () => {
    await scoreLastHole(9, 2);
    await tapButtons('Done');

    expect(screen).toHavePathname('/');
    expect(getButton('Ben won')).toBeOnTheScreen();
  });
});

describe('a tie after nine holes', () => {
  test('the lower playoff score wins, with confetti', async () => {
    await scoreLastHole(4, 4);
    expect(getHeading('Tied at 12')).toBeOnTheScreen();

    await scorePlayoff(3, 9);
    expect(getHeading('Ann')).toBeOnTheScreen();
    expect(screen.getByText('Won the playoff')).toBeOnTheScreen();
    expect(await detectConfetti()).toBe(true);
  });

  test('a second playoff is among those still tied and replaces the first', async () => {
    await scoreLastHole(4, 4, 4);
    await scorePlayoff(5, 5, 9);
    expect(getHeading('Tied at 5')).toBeOnTheScreen();

    await scorePlayoff(7, 2);
    expect(getHeading('Ben')).toBeOnTheScreen();
    expect(getLabels('button', /, playoff hole, /)).toEqual([
      'Ben, playoff hole, 2',
      'Ann, playoff hole, 7',
      'Cy, playoff hole, did not play',
    ]);
  });

  test('"Share the win" gives the tied players the same rank', async () => {
    await scoreLastHole(4, 9, 4);
    await tapButtons('Share the win');

    expect(getRowTexts(/^\d holes? won$/)).toEqual([
      ['T1', 'Ann', '0 holes won', '12'],
      ['T1', 'Cy', '0 holes won', '12'],
      ['3', 'Ben', '0 holes won', '17', '+5'],
    ]);
  });

  test('a correction on the scorecard can break the tie', async () => {
    await scoreLastHole(4, 4);
    await tapButtons('Check the scorecard', 'Ben, hole 9, 4');
    await saveTotals(3);

    expect(getHeading('Ben')).toBeOnTheScreen();
    expect(screen.getByText('Wins by 1 stroke')).toBeOnTheScreen();
  });
});

describe('the winner screen', () => {
  test('ranks the players with their totals and deficits', async () => {
    await renderScenarioResult('winner');

    expect(getRowTexts(/^\d holes? won$/)).toEqual([
      ['1', 'Marta', '2 holes won', '47'],
      ['2', 'Grandma Jo', '3 holes won', '54', '+7'],
      ['3', 'Tobias', '3 holes won', '61', '+14'],
      ['4', 'Wes', '1 hole won', '91', '+44'],
    ]);
  });

  test('shows the best hand, the comeback and the lead changes', async () => {
    await renderScenarioResult('winner');

    expect(getRowTexts(/^(Best hand|Comeback|\d lead changes)$/)).toEqual([
      ['Best hand', '−15', 'Wes, hole 7'],
      ['Comeback', 'Marta was 17 behind after hole 7'],
      ['4 lead changes', 'Marta last took the lead on hole 8'],
    ]);
  });

  test('omits the highlights that did not happen', async () => {
    await renderResult(playRound([[1, 2]]));

    expect(getHeading('Highlights')).toBeOnTheScreen();
    expect(screen.queryByText(/Comeback|lead changes/)).toBeNull();
  });

  test('gives the values of the chart to a screen reader', async () => {
    await renderScenarioResult('winner');

    expect(
      screen.getByRole('img', { name: /Marta: 8, 8, 0, 0, 0, 6, 17, 0, 0/ }),
    ).toBeOnTheScreen();
  });

  test('a tap on a score shows the hand behind it, read-only', async () => {
    await renderScenarioResult('winner');
    await tapButtons('Marta, hole 1, 14');

    expect(getHeading('Marta · Hole 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bottom row, column 4, 12')).toBeOnTheScreen();
    expect(queryButton('Save')).toBeNull();
  });

  test('names all six players of a shared win', async () => {
    await renderResult(shareWin(playRound([[5, 5, 5, 5, 5, 5]]), LATER_TIME));

    expect(getHeading('Ann Ben Cy Dee Eve Flo')).toBeOnTheScreen();
  });

  test('marks a late joiner on the card, in the standings and on the scorecard', async () => {
    await renderScenarioResult('winner-late-joiner');

    expect(getHeading('Ines')).toBeOnTheScreen();
    expect(screen.getAllByText('Joined at hole 4')).toHaveLength(3);
  });
});

describe('Rematch', () => {
  test('reaches hole 1 with the same seats in two taps', async () => {
    await renderResult(playRound([[3, 2, 1]]));

    const tapCount = await countTaps(async () => {
      await tapButtons('Rematch');
      await waitForDraw();
      await tapButtons('Confirm');
    });

    expect(tapCount).toBe(2);
    expect(getLabels('button', /, hole 1, /)).toEqual([
      'Ann, hole 1, not entered',
      'Ben, hole 1, not entered',
      'Cy, hole 1, not entered',
    ]);
  });

  test('is hidden while another game runs', async () => {
    await renderApp({ games: [createTestGame(2), ...createFinishedGames(1)] });
    await tapButtons('Ann won');

    expect(getButton('Share')).toBeOnTheScreen();
    expect(queryButton('Rematch')).toBeNull();
  });
});

test('a whole game is played, shared and imported without a network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network is down'));
  const purchase = createFakePurchaseService({ mode: 'unreachable' });
  const sender = await renderApp({}, { purchase });
  await tapButtons('New Game');
  await addNames('Ann', 'Ben');
  await tapButtons('Start');
  await waitForDraw();
  await tapButtons('Confirm');
  for (const holeNumber of HOLE_NUMBERS) {
    await tapButtons(`Score hole ${holeNumber}`);
    await tapRadio('Type total');
    await saveTotals(3, 5);
  }
  expect(screen.getByText('Wins by 18 strokes')).toBeOnTheScreen();

  await tapButtons('Share', 'Copy link');
  const [link] = sender.clipboard.setText.mock.lastCall;
  screen.unmount();
  const receiver = await renderApp({}, { purchase });
  receiver.clipboard.getText.mockResolvedValue(link);
  await tapButtons('Import a game', 'Paste link', 'Add to history');

  expect(screen.getByText('Wins by 18 strokes')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
