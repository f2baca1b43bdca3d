import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { createSamplePlayers } from '@/dev/samples/gameBuilder';
import { createRandomGame } from '@/dev/samples/randomGames';
import { createStorageEntries } from '@/dev/samples/storageEntries';
import { createSeededRandom } from '@/dev/seededRandom';

import {
  chooseBackupFile,
  expectText,
  getControl,
  readQrCode,
  readSharedFile,
  scanCode,
  tapButtons,
  tapControl,
} from '../support/actions';

const NAMES_BY_CASE = {
  'two players': ['Marta', 'Tobias'],
  'six 20-character non-Latin names': [
    '勅使河原美智子と小比類巻健太郎の家族代表',
    'Александра Сергеевна',
    'Κωνσταντίνα Παπαδάκη',
    '황금독수리온세상을놀라게하다별님구름햇님',
    '歐陽靖雯司馬懿諸葛孔明上官婉兒慕容雪東方',
    'ანასტასია გელაშვილია',
  ],
};

test.use({ deviceScaleFactor: 3, permissions: ['clipboard-read', 'clipboard-write'] });

function readScoreLabels(page) {
  return page
    .getByRole('button', { name: /, hole \d, / })
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel));
}

for (const [caseName, names] of Object.entries(NAMES_BY_CASE)) {
  test(`a game of ${caseName} passes to a second phone by its QR code`, async ({
    page,
    browser,
  }) => {
    const players = createSamplePlayers(names);
    const game = createRandomGame(players, Date.UTC(2026, 5, 1), createSeededRandom(4));
    await page.addInitScript(
      (entries) => (window.previewStorageEntries = entries),
      createStorageEntries({ players, games: [game] }),
    );
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(`/game/${game.id}/result`);
    await expectText(page, 'Final standings');
    const expectedLabels = await readScoreLabels(page);
    await tapControl(page, 'Share');
    const secondPhone = await browser.newPage();

    await secondPhone.goto('/scan');
    await scanCode(secondPhone, await readQrCode(page));
    await tapControl(secondPhone, 'Add to history');

    await expectText(secondPhone, 'Final standings');
    expect(expectedLabels).toHaveLength(names.length * 9);
    expect(await readScoreLabels(secondPhone)).toEqual(expectedLabels);
  });
}

test('a game that is scanned again after a restart is already in history', async ({
  page,
  browser,
}) => {
  await page.goto('/game/sample/share?scenario=winner');
  const link = await readQrCode(page);
  const secondPhone = await browser.newPage();
  await secondPhone.goto('/scan');
  await scanCode(secondPhone, link);
  await tapControl(secondPhone, 'Add to history');

  await secondPhone.goto('/scan');
  await scanCode(secondPhone, link);

  await expectText(secondPhone, 'Already in history');
});

test('a copied link imports through Paste link', async ({ page }) => {
  await page.goto('/game/sample/share?scenario=winner');
  await tapControl(page, 'Copy link');

  await page.goto('/history');
  await tapButtons(page, ['Import', 'Paste link', 'Add to history', 'Done']);

  await expect(getControl(page, /^Marta won/)).toBeVisible();
});

test('Send picture shares one image that is taller than the screen', async ({ page }) => {
  await page.goto('/game/sample/share?scenario=winner');

  const image = PNG.sync.read(await readSharedFile(page, 'Send picture'));

  expect(image.height / image.width).toBeGreaterThan(844 / 390);
});

test('a backup file carries the whole history to an empty phone', async ({ page, browser }) => {
  await page.goto('/settings?scenario=history');
  const backupText = String(await readSharedFile(page, /^Save a backup/));
  const newPhone = await browser.newPage();

  await newPhone.goto('/backup');
  await chooseBackupFile(newPhone, backupText);
  await tapControl(newPhone, 'Add 38 games');
  await expectText(newPhone, '38 games added');

  await newPhone.goto('/settings');
  const { players, games } = JSON.parse(backupText);
  expect(JSON.parse(String(await readSharedFile(newPhone, /^Save a backup/)))).toMatchObject({
    players,
    games,
  });
});
