// Captures every state into screenshots/<phone>/<theme>/. A screen that scrolls gets one image for
// each screenful.
import { test } from '@playwright/test';

import { emulateLargeText } from './support/largeText';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

const MAX_PAGE_COUNT = 5;
const PHONES = {
  '320x568': { width: 320, height: 568, insets: { top: 20 } },
  '375x667': { width: 375, height: 667, insets: { top: 20 } },
  '430x932': { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  '390x844-large-text': { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
};

/** Runs in the page. Scrolls the frontmost scroll view, and returns whether it moved. */
function scrollToNextPage() {
  let element = document.elementFromPoint(4, window.innerHeight * 0.45);
  while (element && getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
  if (!element) return false;
  const previousOffset = element.scrollTop;
  element.scrollTop += element.clientHeight - 40;
  return element.scrollTop > previousOffset;
}

for (const [phoneName, { width, height, insets, fontScale = 1 }] of Object.entries(PHONES)) {
  test.describe(phoneName, () => {
    test.use({
      viewport: { width, height },
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const stateName of Object.keys(SCREEN_STATES)) {
      test(stateName, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        if (fontScale > 1) await page.addInitScript(emulateLargeText, fontScale);
        await openScreenState(page, stateName);

        for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
          for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(150);
            await page.screenshot({
              path: `screenshots/${phoneName}/${colorScheme}/${stateName}.${pageNumber}.png`,
            });
          }
          if (!(await page.evaluate(scrollToNextPage))) break;
        }
      });
    }
  });
}
