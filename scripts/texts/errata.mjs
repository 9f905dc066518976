const TRUNCATION_SUFFIX = '…';

// An apostrophe between letters is part of a word, as in "Fir'aun".
const WORD_START = String.raw`(?<![\p{L}\p{N}]|\p{L}')`;
const WORD_END = String.raw`(?![\p{L}\p{N}]|'\p{L})`;

function createErratumPattern(wrongText) {
  const isTruncation = wrongText.endsWith(TRUNCATION_SUFFIX);
  const words = isTruncation ? wrongText.slice(0, -TRUNCATION_SUFFIX.length) : wrongText;
  const escapedWords = words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`${WORD_START}${escapedWords}${WORD_END}${isTruncation ? '.*' : ''}`, 'gu');
}

/**
 * Returns a copy of `texts[sura - 1][verse - 1]` with `errata` applied. `errata` maps "sura:verse"
 * to `{ wrongText: rightText }`. `wrongText` matches whole words, and through the end of the verse
 * if it ends in an ellipsis. An erratum that matches nothing throws.
 */
export function applyErrata(texts, errata) {
  const correctedTexts = texts.map((verses) => [...verses]);
  for (const [reference, corrections] of Object.entries(errata)) {
    const [sura, verse] = reference.split(':').map(Number);
    for (const [wrongText, rightText] of Object.entries(corrections)) {
      const text = correctedTexts[sura - 1]?.[verse - 1] ?? '';
      const correctedText = text.replace(createErratumPattern(wrongText), () => rightText);
      if (correctedText === text) {
        throw new Error(`Stale erratum: ${reference} does not contain "${wrongText}"`);
      }
      correctedTexts[sura - 1][verse - 1] = correctedText.trim();
    }
  }
  return correctedTexts;
}
