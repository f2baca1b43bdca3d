import { expect, test } from '@playwright/test';

import {
  addPlayers,
  dragBy,
  expectText,
  getControl,
  tapButtons,
  tapControl,
} from '../support/actions';

test('dragging a seat changes the seating order', async ({ page }) => {
  await page.goto('/setup?scenario=empty');
  await addPlayers(page, ['Marta', 'Tobias', 'Wes']);

  await dragBy(page, page.getByTestId('drag-handle-0'), { deltaY: 140 });

  await expect(getControl(page, 'Marta, seat 3', 'group')).toBeVisible();
  await expect(getControl(page, 'Tobias, seat 1', 'group')).toBeVisible();
});

test('swiping a game and confirming deletes it', async ({ page }) => {
  await page.goto('/history?scenario=winner');

  await dragBy(page, getControl(page, /^Marta won/), { deltaX: -120 });
  await tapControl(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expectText(page, 'Finished games appear here');
});

test('dragging a sheet down closes it', async ({ page }) => {
  await page.goto('/game/sample?scenario=first-hole');
  await tapControl(page, 'Game menu');

  await dragBy(page, page.getByTestId('sheet-handle'), { deltaY: 150 });

  await expect(page.getByRole('dialog')).not.toBeAttached();
});

test('a double tap removes one seat, although the next moves under the finger', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/setup?scenario=regulars');
  await tapButtons(page, ['Marta', 'Tobias', 'Wes']);

  await getControl(page, 'Remove Marta').dblclick({ delay: 30 });

  await expectText(page, 'Seating order · 2 of 6');
});
