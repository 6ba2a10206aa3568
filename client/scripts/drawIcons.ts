import { resolve } from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/tools';

const SLATE = '#0f172a';
const GREEN = '#22c55e';

/** A wheel that is also a speech bubble, with a voice for spokes. It spans 100 units around the origin. */
function mark(colour: string): string {
  const bars = [9, 19, 28, 16, 7].map((half, index) => `M${(index - 2) * 12.5} ${-half * 0.85}V${half * 0.85}`);
  return `<g fill="none" stroke="${colour}" stroke-linecap="round" stroke-linejoin="round">
    <circle r="45" stroke-width="9"/><path d="${bars.join('')}" stroke-width="7"/>
    <path d="M-39 25L-46 46L-25 39Q-33 33 -39 25Z" fill="${colour}" stroke-width="6"/></g>`;
}

const tile = (radius: number) => `<rect x="-80" y="-80" width="160" height="160" rx="${radius}" fill="${SLATE}"/>`;

// Android crops a launcher icon to its middle three fifths, and a splash icon to a circle.
const PICTURES = [
  { name: 'icon', pixels: 1024, span: 160, drawing: tile(0) + mark(GREEN) },
  { name: 'favicon', pixels: 96, span: 160, drawing: `${tile(36)}<g transform="scale(1.25)">${mark(GREEN)}</g>` },
  { name: 'splash-icon', pixels: 640, span: 160, drawing: tile(80) + mark(GREEN) },
  { name: 'android-icon-foreground', pixels: 1024, span: 236, drawing: mark(GREEN) },
  { name: 'notification-icon', pixels: 96, span: 108, drawing: mark('#ffffff') },
];

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, pixels, span, drawing } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const viewBox = `${-span / 2} ${-span / 2} ${span} ${span}`;
    await page.setContent(`<body style="margin:0"><svg viewBox="${viewBox}" display="block">${drawing}</svg>`);
    await page.screenshot({ path: resolve(__dirname, `../assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
