import { expect, test } from '@playwright/test';

import {
  expectText,
  getControl,
  readQrCode,
  scanCode,
  scoreHolesByTotal,
  startGame,
  tapControl,
} from '../support/actions';

test.use({ deviceScaleFactor: 3 });

/** Loads the app, disconnects it, and adds the origin of every request to `requestedOrigins`. */
async function openOfflineApp(page, requestedOrigins) {
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await page.goto('/?purchase=unreachable');
  await expectText(page, 'No game yet');
  await page.context().setOffline(true);
}

test('a game is played, shared and imported offline, with no request to another origin', async ({
  page,
  browser,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  const secondPhone = await browser.newPage();
  await openOfflineApp(page, requestedOrigins);
  await openOfflineApp(secondPhone, requestedOrigins);

  await startGame(page, ['Marta', 'Tobias']);
  await scoreHolesByTotal(page, [1, 2, 3, 4, 5, 6, 7, 8, 9], [5, 3]);
  await tapControl(page, 'Share');
  await tapControl(secondPhone, 'Import a game');
  await scanCode(secondPhone, await readQrCode(page));
  await tapControl(secondPhone, 'Add to history');

  await expect(getControl(secondPhone, 'Tobias', 'heading')).toBeVisible();
  await expectText(secondPhone, 'Wins by 18 strokes');
  expect([...requestedOrigins]).toEqual([baseURL]);
});
