// Renders the app icons, the splash image and the live activity images with Chromium.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import which from 'which';

import { type Artwork, ARTWORKS, PAGE_CSS } from './iconArtwork';

const PNG_COLOR_TYPE = { rgb: 2, rgba: 6 } as const;

async function renderArtwork(page: Page, { pixelSize, html, isOpaque }: Artwork): Promise<Buffer> {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(`<!doctype html><style>${PAGE_CSS}</style>${html}`);
  await page.evaluate(() => document.fonts.ready);
  const screenshot = await page.screenshot({ omitBackground: true });

  // Unfiltered rows with zlib's default strategy compress flat artwork best.
  return PNG.sync.write(PNG.sync.read(screenshot), {
    colorType: isOpaque ? PNG_COLOR_TYPE.rgb : PNG_COLOR_TYPE.rgba,
    filterType: 0,
    deflateStrategy: 0,
  });
}

async function generateIcons(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const artwork of ARTWORKS) {
      const image = await renderArtwork(page, artwork);
      mkdirSync(path.dirname(artwork.outputPath), { recursive: true });
      writeFileSync(artwork.outputPath, image);
      console.log(`${artwork.outputPath}: ${image.length} bytes`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
