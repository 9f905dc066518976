import path from 'node:path';

import { buildCevsenUnits } from './cevsen.mjs';
import { PROJECT_DIRECTORY, readOptionalJsonFile, readProjectJson } from './files.mjs';
import { buildHizb, readMirroredPortion } from './hizb.mjs';
import { mapLanguages } from './languages.mjs';
import { loadPinnedFiles } from './pinnedFiles.mjs';
import { buildQuranStructure, buildQuranUnits } from './quran.mjs';
import { readArabicSource, readMeanings, readTranslations } from './quranSources.mjs';

/**
 * Builds and checks all books in memory. `sourceOptions` are those of `loadPinnedFile`.
 * An unreachable pinned file is returned in `unreachableFiles`, or throws if `requireAllSources`.
 */
export async function buildTexts({ requireAllSources, ...sourceOptions }) {
  const pins = readProjectJson('texts/pinnedFiles.json');
  const { contents, unreachableFiles } = await loadPinnedFiles(pins, sourceOptions);
  if (requireAllSources && unreachableFiles.length > 0) {
    const lines = unreachableFiles.map(({ fileName, reason }) => `  ${fileName} (${reason})`);
    throw new Error(`Required sources are unreachable:\n${lines.join('\n')}`);
  }

  const arabicSource = readArabicSource();
  const quranUnits = buildQuranUnits({
    arabicSource,
    translations: readTranslations(),
    meanings: readMeanings(contents),
  });
  const cevsenUnits = buildCevsenUnits({
    sourceBabs: contents['cevsen.json'] ?? [],
    translations: mapLanguages((language) =>
      readOptionalJsonFile(path.join(PROJECT_DIRECTORY, `texts/cevsen/${language}.json`)),
    ),
  });
  const hizb = buildHizb({
    portionTable: readProjectJson('texts/hizbPortions.json'),
    quranUnits,
    cevsenUnits,
    readMirroredAssets: (portion) => readMirroredPortion(sourceOptions.mirrorDirectory, portion),
  });

  const unitsByBook = { quran: quranUnits, cevsen: cevsenUnits, hizb: hizb.units };
  const manifest = {
    quran: buildQuranStructure(arabicSource),
    hizbPages: hizb.pageTable,
    missingFiles: unreachableFiles.map(({ fileName }) => fileName),
  };
  return { unitsByBook, manifest, unreachableFiles };
}
