/** Renders the PNG files in assets/ from the SVG files in assets/source/. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../node/findChromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

interface Asset {
  name: string;
  source: string;
  width: number;
  height?: number;
  scale?: number;
  background?: string;
}

const ASSETS: Asset[] = [
  { name: 'icon', source: 'mark', width: 1024, background: '#111A30' },
  // Launchers crop an adaptive icon to as little as the central 61%.
  { name: 'adaptive-icon', source: 'mark', width: 1024, scale: 0.62 },
  { name: 'adaptive-icon-monochrome', source: 'mark-monochrome', width: 1024, scale: 0.56 },
  { name: 'notification-icon', source: 'mark-monochrome', width: 96, scale: 1.2 },
  { name: 'splash-icon', source: 'mark', width: 1024 },
  { name: 'widget-preview', source: 'widget-preview', width: 1020, height: 510 },
];

function buildFontFace(variant: string) {
  const fontPath = require.resolve(`@expo-google-fonts/manrope/${variant}/Manrope_${variant}.ttf`);
  return `@font-face {
    font-family: Manrope;
    font-weight: ${parseInt(variant, 10)};
    src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')});
  }`;
}

function buildHtml({ source, scale = 1, background = 'transparent' }: Asset) {
  return `<style>
      ${buildFontFace('400Regular')}
      ${buildFontFace('700Bold')}
      body { margin: 0; overflow: hidden; background: ${background}; }
      svg { display: block; scale: ${scale}; }
    </style>
    ${readFileSync(path.join(ASSETS_DIRECTORY, 'source', `${source}.svg`), 'utf8')}`;
}

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ offline: true });

  for (const asset of ASSETS) {
    await page.setViewportSize({ width: asset.width, height: asset.height ?? asset.width });
    await page.setContent(buildHtml(asset));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${asset.name}.png`),
      omitBackground: !asset.background,
    });
  }

  await browser.close();
}

void main();
