import {
  createArabicPattern,
  foldArabicQuery,
  foldArabicText,
  hasArabicLetter,
} from './arabicSearch';

const COMBINING_MARKS = /[\u0300-\u036F]/g;
const APOSTROPHES_AND_FORMAT_MARKS = /['`´‘’ʻʼʾʿ\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const PUNCTUATION = /[.,;:!?()[\]"“”«»/\\#–—…\n\t\u00A0\u060C\u061B\u061F]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Punctuation folds to a hyphen, so that spaces alone delimit the words that are highlighted. */
const WORD_GAP = '[ -]';

/**
 * Removes case, diacritics and apostrophes: "İstanbul", "ISTANBUL" and "ıstanbul" fold alike.
 * The result has the same spaces as `text`, so its nth word is the nth word of `text`.
 */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/ı/g, 'i')
    .replace(APOSTROPHES_AND_FORMAT_MARKS, '')
    .replace(PUNCTUATION, '-');
}

/** Returns the folded words of typed or pasted text, with ASCII digits. */
export function splitQuery(query) {
  // Both digit blocks start at a multiple of 16.
  const text = query.normalize('NFKC').replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16);
  return foldText(text)
    .split(/[\s-]+/)
    .map((word) => (/[\u0600-\u06FF\uFD3E\uFD3F]/.test(word) ? foldArabicQuery(word) : word))
    .filter(Boolean);
}

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// A translated word matches from its start, which finds Turkish suffixed forms but not "ark" in "dark".
function createTranslationPattern(words) {
  return `(?:^|${WORD_GAP})(${words.map(escapePattern).join(`${WORD_GAP}+`)})`;
}

/**
 * Returns `{ field, phrasePattern, wordPatterns }`, or null if `query` has fewer than two
 * characters to match. `field` is 'arabic' or 'translation'. The patterns apply to text folded by
 * `foldField`, and capture the match in group 1.
 */
export function compileQuery(query) {
  const allWords = splitQuery(query);
  const arabicWords = allWords.filter(hasArabicLetter);
  const isArabic = arabicWords.length > 0;
  const words = isArabic ? arabicWords : allWords;
  if (words.join('').length < 2) return null;
  const createPattern = isArabic ? createArabicPattern : createTranslationPattern;
  return {
    field: isArabic ? 'arabic' : 'translation',
    phrasePattern: new RegExp(createPattern(words)),
    wordPatterns: [...new Set(words)].map((word) => new RegExp(createPattern([word]))),
  };
}

export function foldField(field, text) {
  return field === 'arabic' ? foldArabicText(text) : foldText(text);
}

const countSpaces = (text) => text.split(' ').length - 1;

function findMatchedWordIndexes(foldedText, patterns) {
  const wordIndexes = new Set();
  for (const pattern of patterns) {
    for (const match of foldedText.matchAll(new RegExp(pattern, 'g'))) {
      const lastIndex = countSpaces(foldedText.slice(0, match.index + match[0].length));
      for (let offset = 0; offset <= countSpaces(match[1]); offset += 1) {
        wordIndexes.add(lastIndex - offset);
      }
    }
  }
  return wordIndexes;
}

/**
 * Returns each word of `text` as `{ text, isMatch }`. Whole words are marked, because a style
 * change inside an Arabic word breaks the joining of its letters.
 */
export function markMatchedWords(text, { field, phrasePattern, wordPatterns }) {
  const foldedText = foldField(field, text);
  const patterns = phrasePattern.test(foldedText) ? [phrasePattern] : wordPatterns;
  const wordIndexes = findMatchedWordIndexes(foldedText, patterns);
  return text.split(' ').map((word, index) => ({ text: word, isMatch: wordIndexes.has(index) }));
}
