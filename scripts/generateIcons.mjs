/** Renders the icons and the splash image into assets/ with Chromium. */
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/scripts/paths.mjs';
import { launchBrowser } from '../e2e/support/browser.mjs';
import { ICONS } from './icons/drawIcons.mjs';

const browser = await launchBrowser();
const page = await browser.newPage();
for (const { fileName, size, svg } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'assets', fileName),
    omitBackground: true,
  });
  console.log(`Wrote assets/${fileName}`);
}
await browser.close();
