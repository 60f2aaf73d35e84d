// Draws the app icons in Chromium and writes them to assets/.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../dev/findChromium';
import palette from '../src/theme/palette.json';

const { accent, accentLight, onAccent, card } = palette.light;

/** A lowercase "n" drawn as a shop's doorway, with a customer standing in it. */
function drawMark(color: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${color}">
    <path d="M28.5 73V46a21.5 21.5 0 0 1 43 0v27" fill="none" stroke="${color}" stroke-width="9" stroke-linecap="round"/>
    <circle cx="50" cy="50" r="7"/>
    <path d="M39 75.5v-4a11 11 0 0 1 22 0v4a2 2 0 0 1-2 2H41a2 2 0 0 1-2-2z"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="amber" x2="1" y2="1"><stop stop-color="${accentLight}"/><stop offset="1" stop-color="${accent}"/></linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#amber)"/>`;
}

const ICONS = [
  { fileName: 'icon.png', size: 1024, content: drawBackground(0) + drawMark(onAccent, 1) },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawMark(onAccent, 0.7) },
  { fileName: 'splash-icon.png', size: 512, content: drawBackground(22) + drawMark(onAccent, 1) },
  { fileName: 'notification-icon.png', size: 96, content: drawMark(card, 1.5) },
];

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
