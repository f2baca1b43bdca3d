import { screen } from '@testing-library/react-native';

import { playHole } from '@/dev/samples/gameBuilder';
import { DEFAULT_RECORDS } from '@/lib/storage/records';

import { createHand, createTestGame } from '../support/games';
import {
  countTaps,
  doubleTapButton,
  enterCards,
  saveTotals,
  tapButtons,
  tapElement,
  tapRadio,
} from '../support/interactions';
import { getAlert, getButton, getHeading, getLabels, getStatus } from '../support/queries';
import { renderApp, renderScorecard, restartApp } from '../support/renderApp';

const TWO_PAIR_HAND = createHand([7, 7], [7, 7], [3, 9], [0, 12]);
const FOUR_GOLD_CARD_HAND = createHand([-5, -5], [-5, -5], [1, 2], [3, 4]);

async function openFirstHole(game = createTestGame(2)) {
  const services = await renderScorecard(game);
  await tapButtons('Score hole 1');
  return services;
}

function switchPlayer(name) {
  return tapElement(screen.getByRole('tab', { name }));
}

describe('entering cards', () => {
  test('two pairs of 7s with 3, 9, 0 and 12 total 14 and show the bonus', async () => {
    await openFirstHole();
    await enterCards(TWO_PAIR_HAND);

    expect(getStatus('Total 14')).toBeOnTheScreen();
    expect(screen.getByText('Two pairs of 7s: bonus −10')).toBeOnTheScreen();
  });

  test('two −5s in one column score −10', async () => {
    await openFirstHole();
    await enterCards(createHand([-5, -5], [1, 2], [3, 4], [5, 6]));

    expect(screen.getByText('Pair −10')).toBeOnTheScreen();
    expect(getStatus('Total 11')).toBeOnTheScreen();
  });

  test('a card fills the tapped slot and the selection advances', async () => {
    await openFirstHole();
    await tapButtons('Top row, column 4, empty', 'Card 7, 8 left');

    expect(getButton('Top row, column 4, 7')).not.toBeSelected();
    expect(getButton('Bottom row, column 1, empty')).toBeSelected();
  });

  test('two quick taps on a key enter two cards', async () => {
    await openFirstHole();
    await doubleTapButton(/^Card 7,/);

    expect(getButton('Card 7, 6 left')).toBeEnabled();
  });

  test('the −5 key is disabled for the next player once four are in play', async () => {
    await openFirstHole();
    await enterCards(FOUR_GOLD_CARD_HAND);
    await tapButtons('Save');

    expect(getHeading('Ben · Hole 1')).toBeOnTheScreen();
    expect(getButton('Card −5, All 4 in play')).toBeDisabled();
    expect(getStatus('−5s: Ann has 4')).toBeOnTheScreen();
  });

  test('seven cards cannot be saved and stay in their slots', async () => {
    await openFirstHole();
    await enterCards(TWO_PAIR_HAND.slice(0, 7));
    await tapButtons('Save');

    expect(screen.getByText('Enter 1 more card')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
    expect(getButton('Bottom row, column 3, 9')).toBeOnTheScreen();
  });

  test('a draft cannot be saved after another hand has taken its last copy', async () => {
    await openFirstHole();
    await enterCards([-5, 0, 0, 0, 5, 5, 5, 5]);
    await switchPlayer('Ben, not entered');
    await enterCards(FOUR_GOLD_CARD_HAND);
    await tapButtons('Save');

    expect(getAlert('The deck has only 4 copies of the −5')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('typing a total', () => {
  test.each([
    [150, 'Total 150'],
    [-41, 'Total −41'],
  ])('%d is refused and stays on display', async (total, expectedLabel) => {
    await openFirstHole();
    await tapRadio('Type total');
    await saveTotals(total);

    expect(getAlert('Between −40 and 96')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
    expect(getStatus(expectedLabel)).toBeOnTheScreen();
  });

  test('a blank total cannot be saved', async () => {
    await openFirstHole();
    await tapRadio('Type total');
    await tapButtons('5', 'Delete');

    expect(getStatus('Total empty')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('the entry mode is remembered after a restart', async () => {
    const services = await openFirstHole();
    await tapRadio('Type total');
    await restartApp(services);
    await tapButtons('Resume', 'Score hole 1');

    expect(screen.getByRole('radio', { name: 'Type total' })).toBeChecked();
  });
});

test('a double tap on the last Save does not open the next hole', async () => {
  await openFirstHole(playHole(createTestGame(2), [5]));
  await enterCards(TWO_PAIR_HAND);
  await doubleTapButton('Save', 'Score hole 2');

  expect(getHeading('Hole 2 of 9')).toBeOnTheScreen();
});

describe('drafts', () => {
  test('each player keeps their own draft', async () => {
    await openFirstHole();
    await enterCards([7]);
    await switchPlayer('Ben, not entered');
    expect(getButton('Top row, column 1, empty')).toBeOnTheScreen();

    await switchPlayer('Ann, not entered');
    expect(getButton('Top row, column 1, 7')).toBeOnTheScreen();
  });

  test('a draft is kept when the screen is closed', async () => {
    await openFirstHole();
    await enterCards([7]);
    await tapButtons('Close', 'Score hole 1');

    expect(getButton('Top row, column 1, 7')).toBeOnTheScreen();
  });

  test('Clear empties the draft', async () => {
    await openFirstHole();
    await enterCards([7, 3]);
    await tapButtons('Clear');

    expect(getLabels('button', /, empty$/)).toHaveLength(8);
  });

  test('Clear removes a hand saved on the current hole', async () => {
    await renderScorecard(playHole(createTestGame(2), [TWO_PAIR_HAND]));
    await tapButtons('Ann, hole 1, 14', 'Clear', 'Close');

    expect(getButton('Ann, hole 1, not entered')).toBeEnabled();
  });
});

describe('a four-player hole', () => {
  test('takes 37 taps in cards', async () => {
    await renderScorecard(createTestGame(4));

    const tapCount = await countTaps(async () => {
      await tapButtons('Score hole 1');
      for (const lastCard of [8, 9, 10, 11]) {
        await enterCards([1, 2, 3, 4, 5, 6, 7, lastCard]);
        await tapButtons('Save');
      }
    });

    expect(tapCount).toBe(37);
    expect(getLabels('button', /, hole 1, /)).toEqual([
      'Ann, hole 1, 36',
      'Ben, hole 1, 37',
      'Cy, hole 1, 38',
      'Dee, hole 1, 39',
    ]);
  });

  test('takes 13 taps in positive two-digit totals', async () => {
    const settings = { ...DEFAULT_RECORDS.settings, entryMode: 'total' };
    await renderApp({ games: [createTestGame(4)], settings }, { path: '/game/game-1' });

    const tapCount = await countTaps(async () => {
      await tapButtons('Score hole 1');
      await saveTotals(14, 22, 10, 96);
    });

    expect(tapCount).toBe(13);
    expect(getLabels('button', /, hole 1, /)).toEqual([
      'Ann, hole 1, 14',
      'Ben, hole 1, 22',
      'Cy, hole 1, 10',
      'Dee, hole 1, 96',
    ]);
  });
});
