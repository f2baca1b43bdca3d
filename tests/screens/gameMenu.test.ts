import { fireEvent, screen } from '@testing-library/react-native';

import { playHole } from '@/dev/samples/gameBuilder';

import {
  createTestGame,
  leaveGame,
  PLAYERS,
  playPlayoff,
  playRound,
  repeatHole,
} from '../support/games';
import {
  addNames,
  detectConfetti,
  doubleTapButton,
  tapButtons,
  tapRadio,
  waitForTransitions,
} from '../support/interactions';
import {
  getAlert,
  getButton,
  getHeading,
  getLabels,
  getRowTexts,
  queryButton,
  queryHeading,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

/** Hole 3 is next, and Cy deals it. */
const TWO_HOLE_GAME = repeatHole(createTestGame(3), 2, [5, 7, 9]);

async function openMenu(game = TWO_HOLE_GAME) {
  await renderApp({ players: PLAYERS.slice(0, 7), games: [game] }, { path: '/game/game-1' });
  await tapButtons('Game menu');
}

describe('adding a player', () => {
  test('a new player takes the chosen seat and has not played the earlier holes', async () => {
    await openMenu();
    await tapButtons('Add player');
    await addNames('Zoe');
    expect(screen.getByText('They play from hole 3. Missed holes count 0.')).toBeOnTheScreen();

    await tapRadio('After Ann');
    await tapButtons('Add to game');
    expect(getLabels('button', /, hole 2, /)).toEqual([
      'Ann, hole 2, 5',
      'Zoe, hole 2, did not play',
      'Ben, hole 2, 7',
      'Cy, hole 2, 9',
    ]);
    expect(screen.getByText('Joined at hole 3')).toBeOnTheScreen();
  });

  test('a double tap on "Add to game" seats a saved player once', async () => {
    await openMenu();
    await tapButtons('Add player', 'Dee');
    await doubleTapButton('Add to game');

    expect(getLabels('button', /^Dee, hole 3, /)).toEqual(['Dee, hole 3, not entered']);
  });

  test('is disabled with six active players', async () => {
    await openMenu(createTestGame(6));

    expect(getButton('Add player')).toBeDisabled();
    expect(screen.getByText('Maximum 6 players')).toBeOnTheScreen();
  });

  test('a player who has missed a hole cannot rejoin', async () => {
    await openMenu(playHole(leaveGame(TWO_HOLE_GAME, 'cy'), [1, 2]));
    await tapButtons('Add player');
    await addNames('Cy');

    expect(getAlert("Left this game and can't rejoin it")).toBeOnTheScreen();
  });
});

describe('removing a player', () => {
  test('keeps their scores and takes them out of the lead', async () => {
    await openMenu();
    await tapButtons('Remove player', 'Ann', 'Remove');

    expect(getRowTexts('Ann')).toEqual([['Ann', 'Left after hole 2', '10']]);
    expect(getButton('Ann, hole 3, did not play')).toBeDisabled();
    expect(screen.getByText('Ben leads by 4')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openMenu(leaveGame(TWO_HOLE_GAME, 'ann'));
    await tapButtons('Undo removing Ann');

    expect(getButton('Ann, hole 3, not entered')).toBeEnabled();
  });

  test('with one player left, the game can only be ended', async () => {
    await openMenu(playHole(createTestGame(2), [1, 2]));
    await tapButtons('Remove player', 'Ben');
    expect(
      screen.getByText(/That leaves one player, so the game can only be ended/),
    ).toBeOnTheScreen();

    await tapButtons('Remove');
    expect(queryButton('Score hole 2')).toBeNull();
    expect(getButton('End game')).toBeEnabled();
  });

  test('finishes the game when only their last hand was missing', async () => {
    await openMenu(playHole(repeatHole(TWO_HOLE_GAME, 6, [0, 0, 0]), [0, 0]));
    await tapButtons('Remove player', 'Cy', 'Remove');

    expect(screen.getByText('Wins by 4 strokes')).toBeOnTheScreen();
  });
});

test('"Change dealer" moves the deal and the first player', async () => {
  await openMenu();
  await tapButtons('Change dealer');
  await tapRadio('Ann');

  expect(getRowTexts('Dealer')).toContainEqual(['Dealer', 'Ann']);
  expect(getRowTexts('Plays first')).toContainEqual(['Plays first', 'Ben']);
});

test('"Scoring" opens the scoring page', async () => {
  await openMenu();
  await tapButtons('Scoring');

  expect(getHeading('Pairs cancel')).toBeOnTheScreen();
});

describe('ending the game', () => {
  test('an early end shows the standings without a winner, confetti or Share', async () => {
    await openMenu();
    await tapButtons('End game early', 'End game');

    expect(getHeading('Ended after hole 2')).toBeOnTheScreen();
    expect(getHeading('Standings')).toBeOnTheScreen();
    expect(await detectConfetti()).toBe(false);
    expect(queryButton('Share')).toBeNull();
  });

  test('a game without a score is discarded', async () => {
    await openMenu(createTestGame(2));
    await tapButtons('End game early', 'End game');

    expect(getHeading('No game yet')).toBeOnTheScreen();
    expect(queryHeading('Recent games')).toBeNull();
  });

  test('Cancel keeps the game running', async () => {
    await openMenu();
    await tapButtons('End game early', 'Cancel');

    expect(queryHeading('End the game early?')).toBeNull();
    expect(getButton('Score hole 3')).toBeEnabled();
  });

  test('a playoff can be called off for a shared win', async () => {
    await openMenu(playPlayoff(playRound([[5, 5]]), [3]));
    await tapButtons('Share the win');
    expect(getHeading('Call off the playoff?')).toBeOnTheScreen();

    await tapButtons('Share the win');
    expect(getHeading('Ann & Ben')).toBeOnTheScreen();
  });
});

describe('closing the sheet', () => {
  test("Android's back button closes the sheet and keeps the screen", async () => {
    await openMenu();
    // Android delivers the back button to the open Modal as its requestClose event.
    fireEvent(getHeading('This game'), 'requestClose');
    await waitForTransitions();

    expect(queryHeading('This game')).toBeNull();
    expect(getHeading('Hole 3 of 9')).toBeOnTheScreen();
  });

  test('a tap outside closes the sheet', async () => {
    await openMenu();
    await tapButtons('Dismiss');

    expect(queryHeading('This game')).toBeNull();
  });
});
