import { compileQuery, markMatchedWords } from '../utils/searchText';
import { loadSearchIndex, searchVerses } from './searchIndex';
import { loadVerse } from './verses';

async function searchBooks(query, language = 'en') {
  return searchVerses(await loadSearchIndex(language), compileQuery(query));
}

describe('Arabic in modern spelling', () => {
  test.each([
    ['a small alef', 'رب العالمين', 'quran:1:2'],
    ['a small alef that modern spelling also omits', 'ذلك الكتاب', 'quran:2:2'],
    ['waw for alef', 'الصلاة', 'quran:2:3'],
    ['a small yeh', 'إبراهيم', 'quran:2:124'],
    ['a joined vocative and a separate hamza', 'يا أيها الذين آمنوا', 'quran:2:104'],
    ['one lam for two', 'والليل', 'quran:92:1'],
    ['a hamza without a seat', 'يسألونك', 'quran:2:189'],
    ['an open teh', 'رحمة الله', 'quran:2:218'],
    ['an omitted yeh', 'يحيي', 'quran:2:73'],
    ['Persian letters in the query', '\u06A9رس\u06CCه', 'quran:2:255'],
    ['Ottoman spelling', 'يا رحمن', 'cevsen:1:3'],
  ])('finds text with %s', async (_, query, verseKey) => {
    expect(await searchBooks(query)).toContain(verseKey);
  });

  test('finds a verse from its pasted Uthmani text', async () => {
    expect(await searchBooks(loadVerse('quran:2:255').arabic)).toEqual(['quran:2:255']);
  });

  test('does not find a word by its consonants alone', async () => {
    expect(await searchBooks('قال')).not.toContain('quran:112:1');
  });

  test('marks the matched words of the Uthmani text', () => {
    const words = markMatchedWords(loadVerse('quran:1:2').arabic, compileQuery('رب العالمين'));
    expect(words.map(({ isMatch }) => isMatch)).toEqual([false, false, true, true]);
  });
});

test('lists a phrase before rows that only have its words', async () => {
  const verseKeys = await searchBooks('mercy of allah');
  const phraseFlags = verseKeys.map((key) => /mercy of allah/i.test(loadVerse(key).translation.en));
  expect(phraseFlags.indexOf(false)).toBe(phraseFlags.lastIndexOf(true) + 1);
});

test("searches the chosen language's translation without diacritics", async () => {
  expect(await searchBooks('ALEMLERIN rabbi', 'tr')).toContain('quran:1:2');
});
