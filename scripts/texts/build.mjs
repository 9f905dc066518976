import { buildCevsenUnits } from './cevsen.mjs';
import { readProjectJson } from './files.mjs';
import { checkFontCoverage } from './fontCoverage.mjs';
import { buildHizb, readMirroredPortion } from './hizb.mjs';
import { mapLanguages } from './languages.mjs';
import { loadPinnedFiles } from './pinnedFiles.mjs';
import { buildQuranStructure, buildQuranUnits } from './quran.mjs';
import { readArabicSource, readMeanings, readTranslations } from './quranSources.mjs';

function checkFonts(unitsByBook, quranStructure) {
  const assets = Object.values(unitsByBook).flatMap((units) => Object.values(units).flat());
  const verses = assets.filter(({ sura }) => sura).map(({ arabic }) => arabic);
  const prayers = assets.filter(({ sura }) => !sura).map(({ arabic }) => arabic);
  const suraNames = quranStructure.suras.map(({ arabicName }) => arabicName);
  checkFontCoverage('quran', [...verses, ...suraNames]);
  checkFontCoverage('prayer', [...prayers, ...suraNames]);
}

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
    translations: mapLanguages((language) => readProjectJson(`texts/cevsen/${language}.json`)),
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
  checkFonts(unitsByBook, manifest.quran);
  return { unitsByBook, manifest, unreachableFiles };
}
