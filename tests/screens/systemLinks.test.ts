import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { playHole } from '@/dev/samples/gameBuilder';

import { createTestGame, playRound } from '../support/games';
import {
  emitSystemEvent,
  enterCards,
  openTab,
  tapButtons,
  waitForTransitions,
} from '../support/interactions';
import { getButton, getHeading } from '../support/queries';
import { renderApp, renderResult, renderScorecard } from '../support/renderApp';
import { createLink } from '../support/shareLinks';

// expo-router/testing-library replaces expo-linking, so the spies go on its replacement.
const expoLinking = jest.requireMock('expo-linking');
const getLinkingUrlSpy = jest.spyOn(expoLinking, 'getLinkingURL');
jest.spyOn(expoLinking, 'addEventListener');

const LIVE_ACTIVITY_LINK = 'lownine:///game/game-1';
const SHARED_GAME = playRound([[3, 5]], { id: 'shared' });

let link;

beforeAll(async () => {
  link = await createLink(SHARED_GAME);
});

beforeEach(() => setLaunchLink(null));

function setLaunchLink(url) {
  getLinkingUrlSpy.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
}

function launchWithLink(url, data = {}) {
  setLaunchLink(url);
  return renderApp(data, { path: null });
}

function openLink(url) {
  return emitSystemEvent(expoLinking, 'url', { url });
}

describe('a cold start', () => {
  test('without a link opens Play', async () => {
    await launchWithLink(null);

    expect(getHeading('No game yet')).toBeOnTheScreen();
  });

  test('with a link sent from another phone adds the game to History', async () => {
    const { shareSheet } = await renderResult(SHARED_GAME);
    await tapButtons('Share', 'Send link');
    const [sentLink] = shareSheet.shareText.mock.lastCall;
    screen.unmount();

    await launchWithLink(sentLink);
    expect(getHeading('Ann won')).toBeOnTheScreen();

    await tapButtons('Add to history', 'Done');
    await openTab('History');
    expect(getButton('Ann won')).toBeOnTheScreen();
  });

  test("keeps the link when Android's getInitialURL exceeds the router's timeout", async () => {
    getLinkingUrlSpy.mockReturnValue(link);
    Linking.getInitialURL.mockReturnValue(new Promise(() => {}));
    await renderApp({}, { path: null });
    await waitForTransitions();

    expect(getButton('Add to history')).toBeEnabled();
  });

  test('puts Play under the preview', async () => {
    await launchWithLink(link);
    await tapButtons('Close');

    expect(getHeading('No game yet')).toBeOnTheScreen();
  });

  test('from the live activity opens the scorecard, with Play under it', async () => {
    await launchWithLink(LIVE_ACTIVITY_LINK, { games: [createTestGame(2)] });
    expect(getHeading('Hole 1 of 9')).toBeOnTheScreen();

    await tapButtons('Back');
    expect(getButton('Resume')).toBeOnTheScreen();
  });
});

describe('a warm start', () => {
  test('opens the preview', async () => {
    await renderApp();
    await openLink(link);

    expect(getHeading('Ann won')).toBeOnTheScreen();
    expect(getButton('Add to history')).toBeEnabled();
  });

  test('a link opened again is "Already in history" and offers the game', async () => {
    await launchWithLink(link);
    await tapButtons('Add to history', 'Done');
    await openLink(link);
    expect(getHeading('Already in history')).toBeOnTheScreen();

    await tapButtons('Open the game');
    expect(screen.getByText('Wins by 2 strokes')).toBeOnTheScreen();
  });

  test('a link during a game returns to the hand being entered', async () => {
    await renderScorecard(createTestGame(2));
    await tapButtons('Score hole 1');
    await enterCards([7]);
    await openLink(link);
    await tapButtons('Add to history', 'Done');

    expect(getButton('Top row, column 1, 7')).toBeOnTheScreen();
  });

  test('a tap on the live activity from Play opens the scorecard above it', async () => {
    await renderApp({ games: [createTestGame(2)] });
    await openLink(LIVE_ACTIVITY_LINK);
    expect(getHeading('Hole 1 of 9')).toBeOnTheScreen();

    await tapButtons('Back');
    expect(getButton('Resume')).toBeOnTheScreen();
  });

  test('after a tap on the live activity during hand entry, Back goes to Play', async () => {
    await renderApp({ games: [createTestGame(2)] });
    await tapButtons('Resume', 'Score hole 1');
    await openLink(LIVE_ACTIVITY_LINK);
    expect(getHeading('Hole 1 of 9')).toBeOnTheScreen();

    await tapButtons('Back');
    expect(screen).toHavePathname('/');
  });

  test('a tap on the live activity during a correction leaves one scorecard open', async () => {
    await renderApp({ games: [playHole(createTestGame(2), [1, 2])] });
    await tapButtons('Resume', 'Ann, hole 1, 1', '7');
    await openLink(LIVE_ACTIVITY_LINK);
    await tapButtons('Discard');
    expect(getButton('Ann, hole 1, 1')).toBeOnTheScreen();

    await tapButtons('Back');
    expect(screen).toHavePathname('/');
  });
});
