import { screen } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';
import * as touchableModule from '@/components/ui/Touchable';
import { playHole } from '@/dev/samples/gameBuilder';

import {
  createFinishedGames,
  createTestGame,
  playPlayoff,
  playRound,
  repeatHole,
  saveHand,
} from '../support/games';
import {
  advanceTime,
  enterCards,
  enterTotal,
  saveTotals,
  tapButtons,
  tapRadio,
} from '../support/interactions';
import { getButton, getHeading, getRowTexts, getStatus, queryHeading } from '../support/queries';
import { renderApp, renderResult, renderScorecard } from '../support/renderApp';

/** Ann has 15, Ben 21 and Cy 27. */
const THREE_HOLE_GAME = repeatHole(createTestGame(3), 3, [5, 7, 9]);

describe('the scorecard', () => {
  test('names the dealer, the first player and the next dealer', async () => {
    await renderScorecard(playHole(createTestGame(3), [5, 7, 9]));

    expect(getStatus('Hole 1 is in. Ben deals next.')).toBeOnTheScreen();
    expect(getRowTexts('Dealer')).toContainEqual(['Dealer', 'Ben']);
    expect(getRowTexts('Plays first')).toContainEqual(['Plays first', 'Cy']);
    expect(getRowTexts('Next dealer')).toEqual([['Next dealer', 'Cy']]);
  });

  test('shows a shared lead as tied', async () => {
    await renderScorecard(playHole(createTestGame(3), [5, 7, 5]));

    expect(screen.getByText('Tied')).toBeOnTheScreen();
    expect(screen.getByText('After 1 hole\nAnn & Cy')).toBeOnTheScreen();
  });

  test('accepts no score beyond the current hole', async () => {
    await renderScorecard(THREE_HOLE_GAME);

    expect(getButton('Ann, hole 4, not entered')).toBeEnabled();
    expect(getButton('Ann, hole 5, not entered')).toBeDisabled();
  });

  test('is summarized on Play by its hole, leader and play time', async () => {
    await renderApp({ games: [THREE_HOLE_GAME] });

    expect(screen.getByText('Hole 4/9')).toBeOnTheScreen();
    expect(screen.getByText('Ann leads by 6')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: 'Play time 17:21' })).toBeOnTheScreen();
  });
});

describe('correcting a running game', () => {
  test('a correction to hole 1 updates the total and the leader at once', async () => {
    await renderScorecard(THREE_HOLE_GAME);
    await tapButtons('Cy, hole 1, 9');
    await saveTotals(-10);

    expect(getButton('Cy, hole 1, −10')).toBeOnTheScreen();
    expect(getRowTexts('Cy')).toEqual([['Cy', '8']]);
    expect(screen.getByText('Cy leads by 7')).toBeOnTheScreen();
  });

  test('discarding an unsaved correction keeps the saved score', async () => {
    await renderScorecard(THREE_HOLE_GAME);
    await tapButtons('Cy, hole 1, 9', '2', 'Close');
    expect(getHeading('Discard the correction?')).toBeOnTheScreen();

    await tapButtons('Discard');
    expect(getButton('Cy, hole 1, 9')).toBeOnTheScreen();
  });

  test('Cancel returns to the unsaved correction', async () => {
    await renderScorecard(THREE_HOLE_GAME);
    await tapButtons('Cy, hole 1, 9', '2', 'Close', 'Cancel');

    expect(queryHeading('Discard the correction?')).toBeNull();
    expect(getStatus('Total 2')).toBeOnTheScreen();
  });

  test('Clear on a completed hole leaves the saved score', async () => {
    await renderScorecard(THREE_HOLE_GAME);
    await tapButtons('Cy, hole 1, 9', 'Clear', 'Close', 'Discard');

    expect(getButton('Cy, hole 1, 9')).toBeOnTheScreen();
  });
});

describe('correcting a finished game', () => {
  const FINISHED_GAME = playRound([[3, 5]]);

  async function correctLoserTotal(total) {
    await tapButtons('Edit', 'Ben, hole 1, 5');
    await saveTotals(total);
  }

  test('a correction that keeps the winner needs no confirmation', async () => {
    await renderResult(FINISHED_GAME);
    await correctLoserTotal(9);
    await tapButtons('Done');

    expect(screen.getByText('Wins by 6 strokes')).toBeOnTheScreen();
  });

  test('a change of winner is confirmed first', async () => {
    await renderResult(FINISHED_GAME);
    await correctLoserTotal(1);
    expect(screen.getByText('Ben would win instead of Ann.')).toBeOnTheScreen();

    await tapButtons('Save correction', 'Done');
    expect(getHeading('Ben')).toBeOnTheScreen();
  });

  test('Cancel discards a correction that would change the winner', async () => {
    await renderResult(FINISHED_GAME);
    await correctLoserTotal(1);
    await tapButtons('Cancel', 'Close');

    expect(getButton('Ben, hole 1, 5')).toBeOnTheScreen();
    expect(screen.getByText('Ann won')).toBeOnTheScreen();
  });

  test('a correction that discards the playoff says so', async () => {
    await renderResult(playPlayoff(playRound([[5, 5]]), [1, 2]));
    await correctLoserTotal(9);

    expect(screen.getByText('Ann would win outright. The playoff is discarded.')).toBeOnTheScreen();
  });

  test('a reopened tiebreak is played to a new winner', async () => {
    await renderResult(FINISHED_GAME);
    await correctLoserTotal(3);
    expect(getHeading('Reopen the tiebreak?')).toBeOnTheScreen();

    await tapButtons('Save correction', 'Playoff hole', 'Score playoff hole');
    await tapRadio('Type total');
    await saveTotals(8, 2);
    expect(getHeading('Ben')).toBeOnTheScreen();
    expect(screen.getByText('Won the playoff')).toBeOnTheScreen();
  });

  test('a reopened tiebreak can be settled later from History', async () => {
    await renderApp({ games: [saveHand(FINISHED_GAME, 'ben', 1, 3)] }, { path: '/history' });
    await tapButtons('Tie not settled', 'Settle the tie', 'Share the win');

    expect(getHeading('Ann & Ben')).toBeOnTheScreen();
  });

  test('reopening and settling a tie leaves the running game as it was', async () => {
    const games = [THREE_HOLE_GAME, ...createFinishedGames(1)];
    await renderApp({ games });
    await tapButtons('Ann won', 'Edit', 'Ben, hole 1, 2');
    await saveTotals(1);
    await tapButtons('Save correction', 'Share the win', 'Done');

    expect(getButton('Ann & Ben shared the win')).toBeOnTheScreen();
    expect(screen.getByText('Hole 4/9')).toBeOnTheScreen();
    expect(screen.getByText('Ann leads by 6')).toBeOnTheScreen();
  });
});

describe('re-rendering', () => {
  // Every control renders a Touchable and every text a Text, so their calls are the renders.
  const touchableSpy = jest.spyOn(touchableModule, 'Touchable');
  const textSpy = jest.spyOn(textModule, 'Text');

  function getRenderedControlLabels() {
    return touchableSpy.mock.calls.flatMap(([props]) => props['aria-label'] ?? []);
  }

  test('a card key re-renders only itself and the two slots that change', async () => {
    await renderScorecard(THREE_HOLE_GAME);
    await tapButtons('Score hole 4');
    touchableSpy.mockClear();

    await enterCards([7]);

    expect(getRenderedControlLabels()).toEqual([
      'Top row, column 1, 7',
      'Top row, column 2, empty',
      'Card 7, 7 left',
    ]);
  });

  test('a digit key re-renders no key', async () => {
    await renderScorecard(THREE_HOLE_GAME);
    await tapButtons('Score hole 4');
    await tapRadio('Type total');
    touchableSpy.mockClear();

    await enterTotal(7);

    expect(getStatus('Total 7')).toBeOnTheScreen();
    expect(getRenderedControlLabels()).toEqual([]);
  });

  test.each([
    ['the scorecard', '/game/game-1'],
    ['Play', '/'],
  ])('a tick on %s re-renders only the clock', async (_screenName, path) => {
    await renderApp({ games: [THREE_HOLE_GAME] }, { path });
    textSpy.mockClear();

    await advanceTime(1000);

    expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual(['17:22']);
  });
});
