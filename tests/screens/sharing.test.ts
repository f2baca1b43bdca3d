import { fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { QrCodeSvg } from 'react-native-qr-svg';

import { createFakeScannerService } from '@/dev/fakeScanner';
import { createSamplePlayers } from '@/dev/samples/gameBuilder';

import { playRound } from '../support/games';
import {
  doubleTapButton,
  emitSystemEvent,
  openTab,
  tapButtons,
  tapRadio,
  typeText,
  waitForTransitions,
} from '../support/interactions';
import { getAlert, getButton, getHeading, getRowTexts, getStatus } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { createLink } from '../support/shareLinks';

const GAME = playRound([[3, 5]], { id: 'shared', createdAt: new Date(2026, 2, 7, 12).getTime() });

let link;

beforeAll(async () => {
  link = await createLink(GAME);
});

describe('the share screen', () => {
  const renderShareScreen = () => renderApp({ games: [GAME] }, { path: '/game/shared/share' });

  test('the QR code holds the link', async () => {
    await renderShareScreen();

    const qrCode = screen.getByRole('img', { name: 'QR code for this game' });
    expect(within(qrCode).UNSAFE_getByType(QrCodeSvg).props.value).toBe(link);
  });

  test('"Copy link" copies the link and says so', async () => {
    const { clipboard } = await renderShareScreen();
    await tapButtons('Copy link');

    expect(clipboard.setText.mock.calls).toEqual([[link]]);
    expect(getStatus('Link copied')).toBeOnTheScreen();
  });

  test('a double tap on "Send link" opens the system sheet once', async () => {
    const { shareSheet } = await renderShareScreen();
    await doubleTapButton('Send link');

    expect(shareSheet.shareText.mock.calls).toEqual([[link]]);
  });

  test('"Send picture" shares the result once it is laid out', async () => {
    const { shareSheet } = await renderShareScreen();
    await tapButtons('Send picture');
    const picture = screen.getByTestId('result-picture', { includeHiddenElements: true });
    expect(picture).toHaveTextContent(/Wins by 2 strokes.*Final standings.*Scorecard/);

    fireEvent(picture, 'layout');
    await waitForTransitions();
    expect(shareSheet.shareViewImage).toHaveBeenCalledTimes(1);
    expect(getButton('Send picture')).toBeEnabled();
  });

  test('a failure of the system sheet is shown', async () => {
    const { shareSheet } = await renderShareScreen();
    shareSheet.shareText.mockRejectedValue(new Error('shareText failed'));
    await tapButtons('Send link');

    expect(getAlert("The link couldn't be sent")).toBeOnTheScreen();
  });
});

describe('the scanner', () => {
  async function openScanner(cameraMode) {
    await renderApp({}, { scanner: createFakeScannerService(cameraMode), path: '/history' });
    await tapButtons('Import');
  }

  test('opens the camera only after asking for permission', async () => {
    await openScanner('normal');
    expect(screen.queryByLabelText('Simulated QR code')).toBeNull();

    await tapButtons('Scan a code');
    expect(screen.getByLabelText('Simulated QR code')).toBeEnabled();
  });

  test("a game's code opens its preview", async () => {
    await openScanner('normal');
    await tapButtons('Scan a code');
    await typeText('Simulated QR code', link);

    expect(getHeading('Ann won')).toBeOnTheScreen();
  });

  test('another code is refused while the camera keeps scanning', async () => {
    await openScanner('normal');
    await tapButtons('Scan a code');
    await typeText('Simulated QR code', 'Table 12');

    expect(getAlert("That code isn't a Low Nine game")).toBeOnTheScreen();
    expect(screen.getByLabelText('Simulated QR code')).toBeEnabled();
  });

  test('a denied permission is read again on return from the system settings', async () => {
    await openScanner('denied');
    expect(getHeading('Camera access is off')).toBeOnTheScreen();

    await tapButtons('Open Settings');
    await emitSystemEvent(AppState, 'change', 'active');
    expect(screen.getByLabelText('Simulated QR code')).toBeEnabled();
  });

  test('a phone without a camera is offered "Paste link"', async () => {
    await openScanner('none');
    await tapButtons('Scan a code');

    expect(getHeading('No camera found')).toBeOnTheScreen();
    expect(getButton('Paste link')).toBeEnabled();
  });
});

async function pasteText(text, data = {}) {
  const { clipboard } = await renderApp(data);
  clipboard.getText.mockResolvedValue(text);
  await tapButtons('Import a game', 'Paste link');
}

describe('pasting', () => {
  test('finds the link inside a message', async () => {
    await pasteText(`Our game:\n"${link}".\nSee you!`);

    expect(getHeading('Ann won')).toBeOnTheScreen();
  });

  test('an empty clipboard opens a field for the link', async () => {
    await pasteText('');
    await typeText('Game link', link);
    await tapButtons('Open link');

    expect(getHeading('Ann won')).toBeOnTheScreen();
  });

  test('text without a link is refused and stays in the field', async () => {
    await pasteText('');
    await typeText('Game link', 'Hello');
    await tapButtons('Open link');

    expect(getAlert("This link can't be read")).toBeOnTheScreen();
    expect(screen.getByLabelText('Game link')).toHaveDisplayValue('Hello');
  });

  test('a truncated link offers to scan or paste again', async () => {
    await pasteText(link.slice(0, -40));

    expect(getHeading("This link can't be read")).toBeOnTheScreen();
    expect(getButton('Scan a code')).toBeEnabled();
    expect(getButton('Paste link')).toBeEnabled();
  });
});

describe('the preview', () => {
  const players = createSamplePlayers(['Annie', 'Ben']);

  test('shows the date, and who is matched and who is new', async () => {
    await pasteText(link, { players });

    expect(screen.getByText('Sat, Mar 7 · 2 players · 52 min')).toBeOnTheScreen();
    expect(getRowTexts(/^(Ann|Ben)$/)).toEqual([
      ['Ann', 'New player', '3'],
      ['Ben', 'Matches your Ben', '5'],
    ]);
  });

  test('a re-matched player is imported as the chosen saved player', async () => {
    await pasteText(link, { players });
    await tapButtons('Ann');
    await tapRadio('Annie');
    await tapButtons('Add to history');

    expect(getHeading('Annie')).toBeOnTheScreen();
  });

  test('an added game counts in Stats at once', async () => {
    const { clipboard } = await renderApp({}, { path: '/stats' });
    await tapButtons('Unlock');
    clipboard.getText.mockResolvedValue(link);
    await openTab('History');
    await tapButtons('Import', 'Paste link', 'Add to history', 'Done');
    await openTab('Stats');

    expect(getRowTexts('1 game')).toEqual([
      ['1', 'Ann', '1 game', '1'],
      ['2', 'Ben', '1 game', '0'],
    ]);
  });

  test('two seats never match one saved player', async () => {
    await pasteText(link, { players });
    await tapButtons('Ann');
    await tapRadio('Ben');

    expect(getRowTexts('Matches your Ben')).toEqual([['Ann', 'Matches your Ben', '3']]);
  });
});
