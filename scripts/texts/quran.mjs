import { createHafs } from 'quran-meta';

import { LANGUAGES, mapLanguages } from './languages.mjs';

const JUZ_COUNT = 30;
const PAGE_COUNT = 604;

// The Turkish source repeats 87:13 at 87:14, so that verse shows its meaning instead.
const MISALIGNED_TRANSLATIONS = { tr: ['87:14'], en: [], nl: [] };

const hafs = createHafs();

const listNumbers = (count) => Array.from({ length: count }, (_, offset) => offset + 1);

/** Throws unless `texts` has exactly one non-empty string for each verse of `suras`. */
function checkAlignment(label, texts, suras) {
  if (texts.length !== suras.length) {
    throw new Error(`${label} has ${texts.length} suras, expected ${suras.length}`);
  }
  for (const { number, versesCount } of suras) {
    const suraTexts = texts[number - 1] ?? [];
    if (suraTexts.length !== versesCount) {
      throw new Error(
        `${label} has ${suraTexts.length} verses in sura ${number}, expected ${versesCount}`,
      );
    }
    const emptyIndex = suraTexts.findIndex((text) => !text?.trim());
    if (emptyIndex !== -1) throw new Error(`${label} is empty at ${number}:${emptyIndex + 1}`);
  }
}

/** Throws if a verse repeats the previous verse's translation although its Arabic differs. */
function checkRepeatedTranslations(assets) {
  assets.slice(1).forEach((asset, previousIndex) => {
    const previousAsset = assets[previousIndex];
    for (const language of LANGUAGES) {
      const isRepeated = asset.translation[language] === previousAsset.translation[language];
      if (isRepeated && asset.arabic !== previousAsset.arabic) {
        const reference = `${asset.sura}:${asset.verse}`;
        throw new Error(
          `Qur'an translation ${language} repeats the previous verse at ${reference}`,
        );
      }
    }
  });
}

/** Returns the text assets of each juz, keyed by juz number. */
export function buildQuranUnits({ arabicSource, translations, meanings }) {
  for (const language of LANGUAGES) {
    checkAlignment(`Qur'an translation ${language}`, translations[language], arabicSource.suras);
    if (meanings[language]) {
      checkAlignment(`Qur'an meaning ${language}`, meanings[language], arabicSource.suras);
    }
  }

  const units = {};
  for (const { surah: sura, ayah: verse, text } of arabicSource.verses) {
    const juz = hafs.findJuz(sura, verse);
    const meaning = mapLanguages((language) => meanings[language]?.[sura - 1][verse - 1] ?? null);
    const translation = mapLanguages((language) =>
      MISALIGNED_TRANSLATIONS[language].includes(`${sura}:${verse}`)
        ? meaning[language]
        : translations[language][sura - 1][verse - 1].trim(),
    );
    (units[juz] ??= []).push({
      book: 'quran',
      unit: juz,
      sura,
      verse,
      page: hafs.findPage(sura, verse),
      arabic: text,
      translation,
      meaning,
    });
  }
  checkRepeatedTranslations(Object.values(units).flat());
  return units;
}

/** Returns what the app needs about the Qur'an without loading a juz. Verses are `[sura, verse]`. */
export function buildQuranStructure({ verses, suras }) {
  return {
    basmala: verses[0].text,
    suras: suras.map(({ name, versesCount }) => ({ arabicName: name, verseCount: versesCount })),
    juzStarts: listNumbers(JUZ_COUNT).map((juz) => hafs.getJuzMeta(juz).first),
    pageStarts: listNumbers(PAGE_COUNT).map((page) => hafs.getPageMeta(page).first),
    sajdaVerses: verses
      .filter(({ id }) => hafs.getAyahMeta(id).isSajdahAyah)
      .map(({ surah, ayah }) => [surah, ayah]),
  };
}
