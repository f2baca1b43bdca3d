import { expect, test } from '@playwright/test';

import {
  enterCards,
  expectText,
  getControl,
  scoreHolesByTotal,
  startGame,
  tapButtons,
  tapControl,
} from '../support/actions';

const NAMES = ['Marta', 'Tobias', 'Ines', 'Wes'];
const FIRST_HANDS = [
  [7, 7, 3, 0, 7, 7, 9, 12],
  [-5, 1, 3, 5, -5, 2, 4, 6],
  [2, 3, 4, 5, 2, 3, 4, 5],
  [8, 8, 10, 10, 8, 8, 10, 10],
];
const LATER_TOTALS = [1, 12, -3, 20];

async function readScores(page, name) {
  return page
    .getByRole('button', { name: new RegExp(`^${name}, hole \\d, −?\\d+$`) })
    .allInnerTexts();
}

test('a four-player game keeps every score across a reload and ends on the winner', async ({
  page,
}) => {
  await page.goto('/');
  await startGame(page, NAMES);
  await tapControl(page, 'Score hole 1');
  for (const cards of FIRST_HANDS) {
    await enterCards(page, cards);
    await tapControl(page, 'Save');
  }
  await scoreHolesByTotal(page, [2, 3, 4], LATER_TOTALS);

  await page.reload();

  await expectText(page, 'Hole 5 of 9');
  expect(await Promise.all(NAMES.map((name) => readScores(page, name)))).toEqual([
    ['14', '1', '1', '1'],
    ['11', '12', '12', '12'],
    ['0', '−3', '−3', '−3'],
    ['−20', '20', '20', '20'],
  ]);

  await scoreHolesByTotal(page, [5, 6, 7, 8, 9], LATER_TOTALS);

  await expect(page.getByTestId('confetti')).toBeAttached();
  await expect(getControl(page, 'Ines', 'heading')).toBeVisible();
  await expectText(page, 'Wins by 46 strokes');
});

test('the confetti falls once and is removed', async ({ page }) => {
  await page.goto('/game/sample/tie?scenario=tie');

  await getControl(page, 'Share the win').click();

  await expect(page.getByTestId('confetti')).toBeAttached();
  await expect(page.getByTestId('confetti')).not.toBeAttached();
});

test('Reduce Motion shows the winner without confetti', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await page.goto('/game/sample/tie?scenario=tie');
  await tapControl(page, 'Share the win');
  await expectText(page, 'Shared win');

  await page.clock.runFor(600);

  expect(await page.getByTestId('confetti').count()).toBe(0);
});

test('Rematch reaches hole 1 in two taps', async ({ page }) => {
  await page.goto('/game/sample/result?scenario=winner');

  await tapButtons(page, ['Rematch', 'Confirm']);

  await expectText(page, 'Hole 1 of 9');
});

test('the chosen theme survives a reload', async ({ page }) => {
  await page.goto('/settings');
  await tapControl(page, 'Light', 'radio');

  await page.reload();

  await expect(getControl(page, 'Settings', 'heading')).toHaveCSS('color', 'rgb(27, 25, 19)');
});
