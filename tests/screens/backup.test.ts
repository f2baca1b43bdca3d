import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/lib/share/backup';

import { createFinishedGames, PLAYERS, START_TIME } from '../support/games';
import { tapButtons } from '../support/interactions';
import { getAlert, getButton, getHeading, getRowTexts } from '../support/queries';
import { renderApp } from '../support/renderApp';

const GAMES = createFinishedGames(3);

function createBackupText(changes = {}) {
  const text = serializeBackup({ players: PLAYERS.slice(0, 2), games: GAMES }, START_TIME);
  return JSON.stringify({ ...JSON.parse(text), ...changes });
}

function createFile(text) {
  return { byteCount: text.length, readText: () => Promise.resolve(text) };
}

async function chooseFile(file, data = {}) {
  const { filePicker } = await renderApp(data, { path: '/settings' });
  filePicker.pickFile.mockResolvedValue(file);
  await tapButtons('Add games from a backup', 'Choose a file');
}

describe('saving a backup', () => {
  test('the file restores the history on another phone', async () => {
    const { shareSheet } = await renderApp({ games: GAMES }, { path: '/settings' });
    await tapButtons('Save a backup');
    const [, text] = shareSheet.shareJsonFile.mock.lastCall;
    screen.unmount();

    await chooseFile(createFile(text));
    await tapButtons('Add 3 games', 'Open History');

    expect(screen).toHavePathname('/history');
    expect(screen.getAllByRole('button', { name: 'Ann won' })).toHaveLength(3);
  });

  test('a failure is shown on its row', async () => {
    const { shareSheet } = await renderApp({ games: GAMES }, { path: '/settings' });
    shareSheet.shareJsonFile.mockRejectedValue(new Error('Disk is full'));
    await tapButtons('Save a backup');

    expect(screen.getByText("The backup couldn't be saved. Tap to try again.")).toBeOnTheScreen();
  });
});

describe('adding from a backup', () => {
  test('the preview counts new games, duplicates and new players', async () => {
    await chooseFile(createFile(createBackupText({ players: PLAYERS.slice(0, 3) })), {
      games: GAMES.slice(0, 1),
    });

    expect(getRowTexts(/^(New games|Already here|New players)$/)).toEqual([
      ['2', 'New games'],
      ['1', 'Already here'],
      ['1', 'New players'],
    ]);
  });

  test('a backup that was added before offers nothing', async () => {
    await chooseFile(createFile(createBackupText()));
    await tapButtons('Add 3 games', 'Back', 'Add games from a backup', 'Choose a file');

    expect(getHeading('Nothing new to add')).toBeOnTheScreen();
  });

  test('an unreadable game is reported and skipped', async () => {
    await chooseFile(createFile(createBackupText({ games: [...GAMES, { id: 'invalid' }] })));

    expect(getAlert("1 game in this file can't be read and will be skipped")).toBeOnTheScreen();
    expect(getButton('Add 3 games')).toBeEnabled();
  });

  test('progress shows while the file is read', async () => {
    await chooseFile({ byteCount: 1, readText: () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Reading the backup' })).toBeOnTheScreen();
  });

  test('cancelling the file picker shows no error', async () => {
    await chooseFile(null);

    expect(getHeading('Bring your games along')).toBeOnTheScreen();
  });

  test.each([
    ['This file is too large', { ...createFile(createBackupText()), byteCount: 100_000_001 }],
    ['This backup is from a newer Low Nine', createFile(createBackupText({ version: 2 }))],
    ["This isn't a Low Nine backup", createFile('{"recipes":[]}')],
    ['This backup is damaged', createFile(createBackupText().slice(0, 200))],
    [
      "This file couldn't be opened",
      { byteCount: 1, readText: () => Promise.reject(new Error('Read failed')) },
    ],
  ])('a refusal names its cause: %s', async (expectedTitle, file) => {
    await chooseFile(file);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(getButton('Choose a file')).toBeEnabled();
  });
});
