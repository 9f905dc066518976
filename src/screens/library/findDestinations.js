import { BAB_COUNT } from '../../data/cevsenStructure';
import { HIZB_PORTION_COUNT } from '../../data/hizbPortions';
import {
  getSura,
  isValidVerse,
  JUZ_COUNT,
  QURAN_PAGE_COUNT,
  SURA_COUNT,
} from '../../data/quranStructure';
import { resources } from '../../i18n';
import { listIndexes } from '../../utils/indexRanges';
import { splitQuery } from '../../utils/searchText';

const UNITS = [
  { unit: 'sura', maxIndex: SURA_COUNT, keyword: /^(sura[ht]?|sure(si(nin)?)?|soerah?|سورة)$/ },
  { unit: 'juz', maxIndex: JUZ_COUNT, keyword: /^(juz|cuz|djuz|djoez|(ال)?جزء)$/ },
  { unit: 'page', maxIndex: QURAN_PAGE_COUNT, keyword: /^(page|sayfa|pagina|bladzijde|blz|صفحة)$/ },
  { unit: 'bab', maxIndex: BAB_COUNT, keyword: /^(bab|bap|cevsen|باب)$/ },
  { unit: 'portion', maxIndex: HIZB_PORTION_COUNT, keyword: /^(portion|bolum|gedeelte|hizb)$/ },
];

const FILLER_WORD = /^(q|quran|kuran|koran|verse?|ayet(i|ler)?|aya[ht]?|(ال)?اية|of|van)$/;

// Names in common use besides a sura's title, with the sura and verse that they stand for.
const ALIASES = [
  { name: "Âyetü'l-Kürsî", sura: 2, verse: 255 },
  { name: 'Ayetel Kürsi', sura: 2, verse: 255 },
  { name: 'Ayatul Kursi', sura: 2, verse: 255 },
  { name: 'Ayat al-Kursi', sura: 2, verse: 255 },
  { name: 'Âmenerresûlü', sura: 2, verse: 285 },
  { name: 'Âmenerrasûlü', sura: 2, verse: 285 },
  { name: 'Tebâreke', sura: 67 },
  { name: 'Amme', sura: 78 },
];

/** Evens out transliterations: "Yaseen" and "Ya-Sin", "Baqarah" and "Bakara" get the same key. */
function createNameKey(words) {
  return words
    .join('')
    .replace(/ee|ie/g, 'i')
    .replace(/oo|oe/g, 'u')
    .replace(/q/g, 'k')
    .replace(/(.)\1/g, '$1')
    .replace(/ah$/, 'a')
    .replace(/\u0629/g, '\u0647');
}

let cachedNames = null;

/** Lists every language's sura names, so that a Dutch interface also finds "Bakara". */
function listNames() {
  cachedNames ??= listIndexes(1, SURA_COUNT)
    .flatMap((sura) => {
      const localNames = Object.values(resources).map(({ books }) => books.suras[sura]);
      return [...localNames, getSura(sura).arabicName].map((name) => ({ name, sura }));
    })
    .concat(ALIASES)
    .flatMap(({ name, ...target }) => {
      const words = splitQuery(name.replace(/^\u0627\u0644/, '$& '));
      return words.map((_, index) => ({ ...target, key: createNameKey(words.slice(index)) }));
    });
  return cachedNames;
}

/** Returns the names that equal `words`, then those with a word that starts with them. */
function findNames(words) {
  const queryKey = createNameKey(words);
  if (queryKey === '') return [];
  const matches = listNames().filter(({ key }) => key.startsWith(queryKey));
  const exactMatches = matches.filter(({ key }) => key === queryKey);
  const uniqueMatches = new Map(
    [...exactMatches, ...matches].map(({ sura, verse }) => [`${sura}:${verse}`, { sura, verse }]),
  );
  return [...uniqueMatches.values()];
}

const createSuraOrVerse = ({ sura, verse }) =>
  verse === undefined ? { unit: 'sura', index: sura } : { unit: 'verse', index: sura, verse };

function resolveVerses(suras, verse) {
  const validSuras = suras.filter((sura) => isValidVerse(sura, verse));
  if (validSuras.length === 0 && suras.length > 0) {
    const [sura] = suras;
    return {
      destinations: [],
      rangeError: { unit: 'verse', sura, maxIndex: getSura(sura).verseCount },
    };
  }
  return { destinations: validSuras.map((sura) => createSuraOrVerse({ sura, verse })) };
}

function resolveUnits(units, index) {
  const validUnits = units.filter(({ maxIndex }) => index >= 1 && index <= maxIndex);
  if (validUnits.length === 0 && units.length === 1) {
    return { destinations: [], rangeError: { unit: units[0].unit, maxIndex: units[0].maxIndex } };
  }
  return { destinations: validUnits.map(({ unit }) => ({ unit, index })) };
}

function resolveNumbers([index, verse], namedUnit) {
  const isVerseReference = verse !== undefined && (!namedUnit || namedUnit.unit === 'sura');
  if (!isVerseReference) return resolveUnits(namedUnit ? [namedUnit] : UNITS, index);
  const suraResult = resolveUnits([UNITS[0]], index);
  return suraResult.rangeError ? suraResult : resolveVerses([index], verse);
}

/**
 * Reads `query` as a name or reference, such as "Yasin", "2:255", "Bakara 255" or "7. cüz".
 * Returns `{ destinations, rangeError? }`. A destination is `{ unit, index, verse? }`, where `unit`
 * is sura, verse, juz, page, bab or portion. `rangeError` is `{ unit, maxIndex, sura? }`.
 */
export function findDestinations(query) {
  const tokens = splitQuery(query.replace(/[0-9\u0660-\u0669\u06F0-\u06F9]+/g, ' $& '));
  const isNumber = (token) => /^\d+$/.test(token);
  const numbers = tokens.filter(isNumber).map(Number);
  const words = tokens.filter((token) => !isNumber(token));
  const isKeyword = (word) =>
    FILLER_WORD.test(word) || UNITS.some(({ keyword }) => keyword.test(word));
  const nameWords = words.filter((word) => !isKeyword(word));

  if (numbers.length === 0) {
    // A keyword can be part of a name, as in "Ayat al-Kursi".
    const names = findNames(words);
    return {
      destinations: (names.length > 0 ? names : findNames(nameWords)).map(createSuraOrVerse),
    };
  }
  if (nameWords.length === 0) {
    const namedUnit = UNITS.find(({ keyword }) => words.some((word) => keyword.test(word)));
    return resolveNumbers(numbers, namedUnit);
  }
  const suras = [...new Set(findNames(nameWords).map(({ sura }) => sura))];
  // "Al-Baqarah 2:255" repeats the sura as a number.
  if (numbers.length > 1 && suras.includes(numbers[0])) return resolveNumbers(numbers);
  return resolveVerses(suras, numbers[0]);
}
