// Renders the PNG files in assets/ from assets/icon.svg. Run with `npm run generate:icons`.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../e2e/support/chromium';

const SIZE_PX = 1024;
/** Android masks an adaptive icon to a circle of about 61% of the canvas. */
const GLYPH_STYLE = 'svg { scale: 0.58 } rect { display: none }';

const STYLE_BY_FILE_NAME = {
  // The operating system rounds the corners, and iOS rejects transparency.
  'icon.png': 'rect { rx: 0 }',
  'adaptive-icon.png': GLYPH_STYLE,
  'monochrome-icon.png': `${GLYPH_STYLE} path { stroke: white } circle { fill: white; stroke: none }`,
  'splash-icon.png': 'svg { scale: 0.54 }',
};

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, style] of Object.entries(STYLE_BY_FILE_NAME)) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
