import fs from 'node:fs';
import path from 'node:path';

import { getBrowser } from './browser.mjs';

const SCREENS_PER_SHEET = 5;

const SHEET_CSS = `
  body { display: inline-flex; gap: 12px; margin: 0; padding: 12px; background: #70707a; }
  figure { margin: 0; }
  figcaption { margin-bottom: 6px; color: white; font: 600 14px Inter, sans-serif; }
  img { display: block; border-radius: 16px; }`;

function renderFigure({ label, filePath, width }) {
  const source = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`;
  return `<figure><figcaption>${label}</figcaption><img width="${width}" src="${source}"></figure>`;
}

/** Writes `screenshots` side by side into sheet-N.png files and returns their paths. */
export async function writeContactSheets(screenshots, outputDirectory) {
  for (const fileName of fs.readdirSync(outputDirectory)) {
    if (fileName.startsWith('sheet-')) fs.rmSync(path.join(outputDirectory, fileName));
  }
  const browser = await getBrowser();
  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });
  const sheetPaths = [];
  for (let index = 0; index < screenshots.length; index += SCREENS_PER_SHEET) {
    const figures = screenshots.slice(index, index + SCREENS_PER_SHEET).map(renderFigure);
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await page.setContent(`<!doctype html><style>${SHEET_CSS}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
