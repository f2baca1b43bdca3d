import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScreenState, SCREEN_STATES } from './support/screenStates';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${failureSummary} ${html}`),
  );
}

for (const stateName of Object.keys(SCREEN_STATES)) {
  test(`${stateName} has no WCAG 2.2 AA violation in either theme`, async ({ page }) => {
    await openScreenState(page, stateName);

    expect([
      ...(await findViolations(page, 'dark')),
      ...(await findViolations(page, 'light')),
    ]).toEqual([]);
  });
}
