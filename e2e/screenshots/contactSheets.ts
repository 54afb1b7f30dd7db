import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../support/findChromium';
import { SCREENSHOT_DIRECTORY } from './variants';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

function renderSheet(imagePaths: string[]): string {
  const figures = imagePaths.map(
    (imagePath) => `<figure>
      <figcaption>${path.relative(SCREENSHOT_DIRECTORY, imagePath).replace('.png', '')}</figcaption>
      <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">
    </figure>`,
  );
  return `<style>
    body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, min-content);
      margin: 0; padding: 6px; background: #55555c; color: #fff; font: 15px/24px sans-serif; }
    figure { margin: 6px; }
  </style>${figures.join('')}`;
}

/** Lays the images out side by side in sheet-N.png files, and returns those files' paths. */
export async function writeContactSheets(imagePaths: string[]): Promise<string[]> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const sheetPath = path.join(SCREENSHOT_DIRECTORY, `sheet-${sheetPaths.length + 1}.png`);
    await page.setContent(renderSheet(imagePaths.slice(start, start + IMAGES_PER_SHEET)));
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await browser.close();
  return sheetPaths;
}
