import { screen } from '@testing-library/react-native';

import { createSampleGame } from '@/dev/samples/gameBuilder';
import { createSeededRandom } from '@/dev/seededRandom';
import { createDeck } from '@/lib/rules/deck';

import { PLAYERS, repeatHole } from '../support/games';
import {
  addNames,
  doubleTapButton,
  openTab,
  performAccessibilityAction,
  tapButtons,
  tapRadio,
  typeText,
  waitForDraw,
} from '../support/interactions';
import {
  getAlert,
  getButton,
  getHeading,
  getLabels,
  getRowTexts,
  getTexts,
} from '../support/queries';
import { renderApp } from '../support/renderApp';

function getSeatLabels() {
  return getLabels('group', /, seat \d$/);
}

/** A random source that makes the dealer draw take `values` from the deck, in order. */
function createRandomForDraw(values) {
  const deck = createDeck();
  const getUint32 = jest.fn();
  for (const value of values) {
    const cardIndex = deck.indexOf(value);
    deck.splice(cardIndex, 1);
    getUint32.mockReturnValueOnce(cardIndex);
  }
  return { ...createSeededRandom(1), getUint32 };
}

describe('a fresh install', () => {
  test('Play offers a new game', async () => {
    await renderApp();

    expect(getHeading('No game yet')).toBeOnTheScreen();
    expect(getButton('New Game')).toBeEnabled();
  });

  test('History is empty', async () => {
    await renderApp();
    await openTab('History');

    expect(getHeading('Finished games appear here')).toBeOnTheScreen();
  });

  test('Stats is locked', async () => {
    await renderApp();
    await openTab('Stats');

    expect(getButton('Unlock')).toBeEnabled();
    expect(getButton('Restore')).toBeEnabled();
  });

  test('Scoring shows its example hands with their totals', async () => {
    await renderApp();
    await tapButtons('Scoring');

    expect(getLabels('status', /^Total /)).toEqual(['Total 22', 'Total 11', 'Total 14']);
  });
});

describe('player setup', () => {
  const renderSetup = (data = {}) => renderApp(data, { path: '/setup' });

  test('Start is disabled until a second player is seated', async () => {
    await renderSetup();
    await addNames('Ann');
    expect(getButton('Start')).toBeDisabled();

    await addNames('Ben');
    expect(getButton('Start')).toBeEnabled();
  });

  test.each([
    ['an empty name', '   ', 'Enter a name'],
    ['a duplicate name', ' ANN ', 'There is already a player called ANN'],
    ['a name of 21 characters', 'Maximiliana Wolfgangs', 'Names can have up to 20 characters'],
  ])('%s is refused and stays in the field', async (_description, name, expectedMessage) => {
    await renderSetup();
    await addNames('Ann', name);

    expect(getAlert(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Player name')).toHaveDisplayValue(name);
    expect(getSeatLabels()).toEqual(['Ann, seat 1']);
  });

  test('a seventh player is refused and stays in the field', async () => {
    await renderSetup();
    await addNames('Ann', 'Ben', 'Cy', 'Dee', 'Eve', 'Flo', 'Gus');

    expect(getAlert('Maximum 6 players')).toBeOnTheScreen();
    expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Gus');
    expect(getSeatLabels()).toHaveLength(6);
  });

  test('saved players are offered in order of games played', async () => {
    const game = repeatHole(
      createSampleGame('game-1', PLAYERS.slice(1, 3), Date.UTC(2026, 1, 1)),
      9,
      [1, 2],
    );
    await renderSetup({ players: PLAYERS.slice(0, 3), games: [game] });

    const chips = screen.getAllByRole('button', { name: /^(Ann|Ben|Cy)$/ });
    expect(chips.flatMap(getTexts)).toEqual(['Ben', 'Cy', 'Ann']);
  });

  test('a double tap on a saved player seats them once', async () => {
    await renderSetup({ players: PLAYERS });
    await doubleTapButton('Ann');

    expect(getSeatLabels()).toEqual(['Ann, seat 1']);
  });

  test('removing a player renumbers the seats', async () => {
    await renderSetup({ players: PLAYERS });
    await tapButtons('Ann', 'Ben', 'Remove Ann');

    expect(getSeatLabels()).toEqual(['Ben, seat 1']);
  });

  test.each([
    ['Move up', ['Ben, seat 1', 'Ann, seat 2', 'Cy, seat 3']],
    ['Move down', ['Ann, seat 1', 'Cy, seat 2', 'Ben, seat 3']],
  ])('the accessibility action "%s" reorders the seats', async (action, expectedLabels) => {
    await renderSetup({ players: PLAYERS });
    await tapButtons('Ann', 'Ben', 'Cy');
    await performAccessibilityAction(screen.getByRole('group', { name: 'Ben, seat 2' }), action);

    expect(getSeatLabels()).toEqual(expectedLabels);
  });

  test('Start seats a name that was typed but not added', async () => {
    await renderSetup();
    await addNames('Ann', 'Ben');
    await typeText('Player name', 'Cy');
    await tapButtons('Start');

    expect(screen.getByRole('group', { name: 'Cy, Drawing' })).toBeOnTheScreen();
  });
});

describe('the dealer draw', () => {
  async function startDraw(values) {
    await renderApp({ players: PLAYERS }, { random: createRandomForDraw(values) });
    await tapButtons('New Game', 'Ann', 'Ben', 'Cy', 'Start');
  }

  test('the players tied for lowest are called out before Confirm is enabled', async () => {
    await startDraw([2, 9, 2, 8, 4]);
    await waitForDraw('Tied for lowest');

    expect(getRowTexts('Tied for lowest')).toEqual([['Tied for lowest', 'Ann & Cy draw again']]);
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('only the tied players redraw, the lower deals and the next seat plays first', async () => {
    await startDraw([2, 3, 2, 8, 4]);
    await waitForDraw();

    expect(getLabels('group', /Drew|Tied on/)).toEqual([
      'Ann, Tied on 2, then 8',
      'Ben, Drew 3',
      'Cy, Tied on 2, then 4',
    ]);
    expect(getRowTexts('Cy deals')).toEqual([['Cy deals', 'Ann plays first']]);
  });

  test('a picked dealer deals hole 1', async () => {
    await startDraw([1, 2, 3]);
    await tapRadio("I'll pick");
    await tapRadio('Ben');
    await tapButtons('Confirm');

    expect(getHeading('Hole 1 of 9')).toBeOnTheScreen();
    expect(getRowTexts('Dealer')).toContainEqual(['Dealer', 'Ben']);
    expect(getRowTexts('Plays first')).toContainEqual(['Plays first', 'Cy']);
  });

  test('Back from the new game goes to Play', async () => {
    await startDraw([1, 2, 3]);
    await waitForDraw();
    await tapButtons('Confirm', 'Back');

    expect(screen).toHavePathname('/');
    expect(getButton('Resume')).toBeOnTheScreen();
  });
});
