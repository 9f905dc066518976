/**
 * Usage: node e2e/captureScreenshots.mjs [FILE…] [--scene REGEXP] [--variant REGEXP]
 * Photographs the scenes of e2e/scenes/FILE.mjs into screenshots/FILE/.
 */
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY } from '../dev/scripts/paths.mjs';
import { runScript, SetupError } from '../dev/scripts/runScript.mjs';
import { closeBrowsers } from './support/browser.mjs';
import { writeContactSheets } from './support/contactSheets.mjs';
import { runInEnvironment } from './support/environment.mjs';
import { closePhones, listOpenPhones, openPhone } from './support/phone.mjs';
import { createTranslator } from './support/translations.mjs';

const VARIANTS = {
  'en-light': { language: 'en', colorScheme: 'light', width: 390 },
  'en-dark': { language: 'en', colorScheme: 'dark', width: 390 },
  'tr-light': { language: 'tr', colorScheme: 'light', width: 390 },
  'nl-dark': { language: 'nl', colorScheme: 'dark', width: 390 },
  'tr-narrow': { language: 'tr', colorScheme: 'dark', width: 320 },
  'nl-narrow': { language: 'nl', colorScheme: 'light', width: 320 },
};
const ANIMATION_DURATION_MS = 400;

const { values: filters, positionals } = parseArgs({
  allowPositionals: true,
  options: { scene: { type: 'string', default: '' }, variant: { type: 'string', default: '' } },
});

function listSceneFileNames() {
  const filePaths =
    positionals.length > 0 ? positionals : fs.readdirSync(path.join(ROOT_DIRECTORY, 'e2e/scenes'));
  return filePaths.map((filePath) => path.basename(filePath, '.mjs'));
}

async function savePhoneScreenshot({ page }, filePath) {
  await page.evaluate(() => document.fonts.ready);
  await setTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: filePath });
}

/** A failed scene is photographed too, since the picture usually shows the cause. */
async function captureScene(scene, variantName, outputDirectory) {
  const variant = VARIANTS[variantName];
  const label = `${scene.name}.${variantName}`;
  const filePath = path.join(outputDirectory, `${label}.png`);
  const errors = [];
  const recordError = (error) => void errors.push(error);

  fs.rmSync(filePath, { force: true });
  const returnedPhone = await scene
    .setUp({
      language: variant.language,
      t: createTranslator(variant.language),
      openPhone: (options) => openPhone({ pixelRatio: 2, ...variant, ...options }),
    })
    .catch(recordError);
  const phone = returnedPhone ?? listOpenPhones().at(-1);
  if (phone) await savePhoneScreenshot(phone, filePath).catch(recordError);
  await closePhones().catch(recordError);

  for (const error of errors) {
    console.error(`FAILED ${label}: ${error.message.split('\n').slice(0, 5).join('\n')}`);
    process.exitCode = 1;
  }
  return { label: errors.length > 0 ? `FAILED ${label}` : label, filePath, width: variant.width };
}

async function captureFile(fileName, variantNames, signal) {
  const { scenes } = await import(`./scenes/${fileName}.mjs`);
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', fileName);
  fs.mkdirSync(outputDirectory, { recursive: true });

  const screenshots = [];
  for (const variantName of variantNames) {
    for (const scene of scenes.filter(({ name }) => name.match(filters.scene))) {
      if (signal.aborted) return;
      screenshots.push(await captureScene(scene, variantName, outputDirectory));
    }
  }
  const savedScreenshots = screenshots.filter(({ filePath }) => fs.existsSync(filePath));
  const sheetPaths = await writeContactSheets(savedScreenshots, outputDirectory);
  console.log([`${fileName}: ${savedScreenshots.length} screenshots`, ...sheetPaths].join('\n  '));
}

await runScript(async () => {
  const variantNames = Object.keys(VARIANTS).filter((name) => name.match(filters.variant));
  if (variantNames.length === 0) {
    throw new SetupError(`--variant matches none of: ${Object.keys(VARIANTS).join(', ')}`);
  }
  await runInEnvironment(async (signal) => {
    for (const fileName of listSceneFileNames()) {
      await captureFile(fileName, variantNames, signal).catch((error) => {
        console.error(`FAILED ${fileName}:`, error);
        process.exitCode = 1;
      });
    }
    await closeBrowsers();
  });
});
