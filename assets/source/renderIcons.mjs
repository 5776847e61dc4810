// Renders the PNGs in assets/ from mark.svg. Usage: node assets/source/renderIcons.mjs <chromium path>
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

/** A launcher shows the central 72 units of the 108-unit canvas. */
const TILE_STYLE = 'div { background: #0a0a0a } svg { scale: 1.5 }';

const IMAGES = [
  { fileName: 'icon.png', sizePixels: 1024, style: TILE_STYLE },
  { fileName: 'logo.png', sizePixels: 192, style: `${TILE_STYLE} div { border-radius: 23% }` },
  { fileName: 'adaptive-foreground.png', sizePixels: 1024, style: '' },
  { fileName: 'adaptive-monochrome.png', sizePixels: 1024, style: 'svg { filter: brightness(0) }' },
];

const mark = await readFile(new URL('mark.svg', import.meta.url), 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const { fileName, sizePixels, style } of IMAGES) {
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(
    `<style>body { margin: 0 } div { overflow: hidden } svg { display: block } ${style}</style>
     <div>${mark}</div>`,
  );
  const path = fileURLToPath(new URL(`../${fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
