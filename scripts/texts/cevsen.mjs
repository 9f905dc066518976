import { mapLanguages } from './languages.mjs';

const BRACKETED_BAB_NUMBER = /\s*\uFD3F[^\uFD3E]*\uFD3E$/u;
const EMPTY_CENTRE_LOW_STOP = /\u06EA/gu;
const SUBSCRIPT_ALEF = '\u0656';
// A space between a lam-alef and a lone final mim. No Arabic word consists of one mim.
const SPACE_BEFORE_FINAL_MIM = /(?<=\u0627) (?=\u0645\p{Mn}*(?: |$))/gu;

export function normalizeCevsenArabic(arabic) {
  return arabic
    .replace(BRACKETED_BAB_NUMBER, '')
    .replace(EMPTY_CENTRE_LOW_STOP, SUBSCRIPT_ALEF)
    .replace(SPACE_BEFORE_FINAL_MIM, '');
}

const isRefrainRow = (sourceRow) => BRACKETED_BAB_NUMBER.test(sourceRow.ar);

/** Returns the bab's meaning and one string per source row, or throws if they do not align. */
function resolveBabTranslation({ number, rows: sourceRows }, translation, language) {
  const label = `texts/cevsen/${language}.json bab ${number}`;
  const { meaning, rows = [] } = translation.babs[number] ?? {};
  if (rows.length !== sourceRows.length) {
    throw new Error(`${label} has ${rows.length} rows, expected ${sourceRows.length}`);
  }
  if (!meaning?.trim()) throw new Error(`${label} has an empty meaning`);

  const texts = rows.map((row, rowIndex) => {
    const isRefrain = Boolean(row?.refrain);
    if (isRefrain !== isRefrainRow(sourceRows[rowIndex])) {
      throw new Error(`${label} row ${rowIndex + 1} does not align with the source's refrain`);
    }
    const text = isRefrain ? translation.refrains[row.refrain] : row;
    if (!text?.trim()) throw new Error(`${label} row ${rowIndex + 1} is empty`);
    return text;
  });
  return { meaning, texts };
}

/**
 * Returns the text assets of each bab, keyed by bab number; 101 is the closing prayer. Only the
 * first asset of a bab carries its meaning. Of `sourceBabs`, only `number` and `ar` are read.
 */
export function buildCevsenUnits({ sourceBabs, translations }) {
  const units = {};
  for (const sourceBab of sourceBabs) {
    const resolved = mapLanguages((language) =>
      resolveBabTranslation(sourceBab, translations[language], language),
    );
    units[sourceBab.number] = sourceBab.rows.map((sourceRow, rowIndex) => ({
      book: 'cevsen',
      unit: sourceBab.number,
      verse: rowIndex + 1,
      arabic: normalizeCevsenArabic(sourceRow.ar),
      translation: mapLanguages((language) => resolved[language].texts[rowIndex]),
      ...(rowIndex === 0 && {
        meaning: mapLanguages((language) => resolved[language].meaning),
      }),
      ...(isRefrainRow(sourceRow) && { isRefrain: true }),
    }));
  }
  return units;
}
