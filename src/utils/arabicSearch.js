/**
 * Matches modern Arabic spelling against Uthmani and Ottoman text.
 *
 * Those scripts write some letters as small signs or silent letters, which modern spelling writes
 * in full or omits. Folded text keeps each as a Latin marker that a query may match or skip:
 * `a` alef, `w` waw or alef, `y` yeh or alef, `l` an assimilated lam, `h` hamza on any seat.
 */

const TEXT_REPLACEMENTS = [
  [/\u0648\u0670|\u0648\u06DF|\u06E5/g, 'w'],
  [/\u0649\u0653?\u0670|[\u0649\u064A]\u06DF|[\u06E6\u06E7]/g, 'y'],
  [/\u0670|\u0627[\u06DF\u06E0]/g, 'a'],
  [/[\u0621\u0624\u0626\u0654\u0655]/g, 'h'],
  [/([\u0627\u0671]\u0644|\u0644\u0650\u0644)(?=[\u064B-\u0650]?\u0651)/g, '$1l'],
  [/[\u0622\u0623\u0625\u0671]/g, '\u0627'],
  [/\u06E8/g, '\u0646'],
  [/[^\u0627-\u063A\u0641-\u064Aawylh ]/g, ''],
];

const QUERY_REPLACEMENTS = [
  [/[\u0622\u0623\u0625\u0671]/g, '\u0627'],
  [/\u06CC/g, '\u064A'],
  [/\u06A9/g, '\u0643'],
  [/\u06E8/g, '\u0646'],
  [/[^\u0621-\u063A\u0641-\u064A]/g, ''],
];

// Uthmani script has no sign for a second yeh, the alef after hamza-waw, or the alef of "fas'al".
const OMITTED_LAST_LETTER = /(?:\u064A\u064A|\u0621\u0648\u0627)$/;
const OMITTED_HAMZAT_WASL = /^[\u0641\u0648]\u0627\u0633\u0627\u0644/;

const SKIPPED_MARKERS = '[awylh]*';

const LETTER_PATTERNS = {
  ا: '[اawyh]',
  و: '[وwh]',
  ي: '[يىyh]',
  ى: '[يىyاa]',
  ل: '[لl]',
  ء: '[hا]',
  ؤ: '[hاو]',
  ئ: '[hايى]',
  ة: '[ةت]',
  ه: '[هة]',
};

function applyReplacements(text, replacements) {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

export const hasArabicLetter = (text) => /[\u0621-\u064A]/.test(text);

/** Folds book text, keeping every space. */
export const foldArabicText = (text) => applyReplacements(text, TEXT_REPLACEMENTS);

/** Reduces one typed word to its letters. Persian keyboards type their own yeh and kaf. */
export const foldArabicQuery = (word) =>
  applyReplacements(word.normalize('NFC'), QUERY_REPLACEMENTS);

function createWordPattern(word) {
  const letterPatterns = [...word].map((letter, index) => {
    const isOmissible =
      OMITTED_LAST_LETTER.test(word.slice(0, index + 1)) ||
      (index === 1 && OMITTED_HAMZAT_WASL.test(word));
    return (LETTER_PATTERNS[letter] ?? letter) + (isOmissible ? '?' : '');
  });
  return letterPatterns.join(SKIPPED_MARKERS);
}

/** Returns a regular expression source for consecutive folded `words`, captured in group 1. */
export function createArabicPattern(words) {
  return `(${words.map(createWordPattern).join('[awylh ]*')})`;
}
