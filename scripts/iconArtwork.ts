// The HTML of every generated image. Lengths are in vw: percentages of the image width.
import { readFileSync } from 'node:fs';

export interface Artwork {
  outputPath: string;
  pixelSize: number;
  html: string;
  /** Omits the alpha channel, which the App Store rejects in an app icon. */
  isOpaque?: boolean;
}

const HOLE_LABELS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', 'P'];
const FONT_PATH = require.resolve('@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf');
const LOGO_SVG = readFileSync('assets/logo.svg', 'utf8');

/** Without the gradient, the image stays within expo-live-activity's limit of 4 KB. */
const FLAT_LOGO_CSS = '.front-card { fill: #E6BE57 }';
const SILHOUETTE_CSS = `.back-card { stroke: #fff; stroke-width: 7 }
  .front-card { fill: #fff } .flag { color: #000 } .flag path { stroke-width: 8 }`;

const BACKGROUND = `<div style="width: 100vw; height: 100vw;
  background: radial-gradient(circle at 50% 30%, #4A3910, #0B0A07 72%)"></div>`;

export const PAGE_CSS = `
  @font-face {
    font-family: Fraunces;
    src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')});
  }
  body { margin: 0; overflow: hidden }
  body > * { position: fixed; left: 50%; top: 50%; translate: -50% -50% }`;

function createLogoUrl(css: string): string {
  const svg = LOGO_SVG.replace('</defs>', `<style>${css}</style></defs>`);
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

/** The two cards lie 1.5% left of the centre of the logo's view box. */
function createLogoStyle(width: number): string {
  return `width: ${width}vw; height: ${width}vw; margin-left: ${width * 0.015}vw`;
}

function renderLogo(width: number, css = ''): string {
  return `<img src="${createLogoUrl(css)}" style="${createLogoStyle(width)}">`;
}

/** White with the flag cut out, for images of which Android uses only the alpha channel. */
function renderSilhouette(width: number): string {
  return `<div style="${createLogoStyle(width)}; background: #fff;
    mask: url(${createLogoUrl(SILHOUETTE_CSS)}) center / contain luminance"></div>`;
}

function renderHoleBadge(holeLabel: string): string {
  return `<div style="width: 100vw; height: 100vw; border-radius: 50%; background: #E6BE57"></div>
    <div style="font: 70vw Fraunces; color: #141003; text-box: trim-both cap alphabetic">
      ${holeLabel}
    </div>`;
}

export const ARTWORKS: Artwork[] = [
  {
    outputPath: 'assets/icon.png',
    pixelSize: 1024,
    html: BACKGROUND + renderLogo(96),
    isOpaque: true,
  },
  {
    outputPath: 'assets/adaptive-background.png',
    pixelSize: 432,
    html: BACKGROUND,
    isOpaque: true,
  },
  // A launcher may crop an adaptive icon to a circle of 61% of its width.
  { outputPath: 'assets/adaptive-foreground.png', pixelSize: 1024, html: renderLogo(60) },
  { outputPath: 'assets/adaptive-monochrome.png', pixelSize: 1024, html: renderSilhouette(60) },
  { outputPath: 'assets/splash.png', pixelSize: 1024, html: renderLogo(100) },
  {
    outputPath:
      'modules/game-notification/android/src/main/res/drawable-xxxhdpi/game_notification_icon.png',
    pixelSize: 96,
    html: renderSilhouette(128),
  },
  {
    outputPath: 'assets/liveActivity/logo.png',
    pixelSize: 112,
    html: renderLogo(136, FLAT_LOGO_CSS),
  },
  ...HOLE_LABELS.map((holeLabel) => ({
    outputPath: `assets/liveActivity/hole-${holeLabel}.png`,
    pixelSize: 68,
    html: renderHoleBadge(holeLabel),
  })),
];
