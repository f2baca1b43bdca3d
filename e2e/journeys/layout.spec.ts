import { expect, test } from '@playwright/test';

import { getControl } from '../support/actions';
import { openScreenState } from '../support/screenStates';

test('cards, breakdown, keypad and Save fit 375 × 667 without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });

  await openScreenState(page, 'hand-long-names');

  for (const name of [
    'Top row, column 1, −5',
    'Bottom row, column 4, 12',
    'Card 0, 8 left',
    'Save',
  ]) {
    await expect(getControl(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByText('Two pairs of 12s: bonus −10')).toBeInViewport({ ratio: 1 });
});

test('nine holes and the playoff column fit one line at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openScreenState(page, 'scorecard-playoff');

  const firstCell = await getControl(page, 'Marta, hole 1, 14').boundingBox();
  const lastCell = await getControl(page, 'Marta, playoff hole, not entered').boundingBox();
  expect(lastCell.y).toBe(firstCell.y);
  expect(lastCell.x + lastCell.width).toBeLessThan(320);
});

test('the name field and Start stay in view in the height that a keyboard leaves', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 310 });

  await openScreenState(page, 'setup-error');

  await expect(getControl(page, 'Player name', 'textbox')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'Start')).toBeInViewport({ ratio: 1 });
});
