// What a user does in the preview. Controls are found by role and accessible name.
import { expect } from '@playwright/test';

/** Longer than the interval within which the app ignores a second tap at the same position. */
const DOUBLE_TAP_TIMEOUT_MS = 320;

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function tapControl(page, name, role = 'button') {
  await getControl(page, name, role).click();
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
}

export async function tapButtons(page, names) {
  for (const name of names) await tapControl(page, name);
}

export async function addPlayers(page, names) {
  for (const name of names) {
    await getControl(page, 'Player name', 'textbox').fill(name);
    await getControl(page, 'Add').click();
  }
}

export async function enterCards(page, cards) {
  for (const card of cards) {
    await getControl(page, new RegExp(`^Card ${String(card).replace('-', '−')},`)).click();
  }
}

export async function enterTotal(page, total) {
  for (const digit of String(Math.abs(total))) await getControl(page, digit).click();
  if (total < 0) await getControl(page, 'Change sign').click();
}

/** Passes `text` to the fake camera, starting from the import screen. */
export async function scanCode(page, text) {
  await tapControl(page, 'Scan a code');
  await getControl(page, 'Simulated QR code', 'textbox').fill(text);
}

export async function chooseBackupFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

export async function expectText(page, text) {
  await expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).last(),
  ).toBeVisible();
}
