import fc from 'fast-check';

import { compileQuery, foldField, markMatchedWords } from './searchText';

function listMatchedWords(text, query) {
  const words = markMatchedWords(text, compileQuery(query));
  return words.filter(({ isMatch }) => isMatch).map((word) => word.text);
}

test.each([
  ['istanbul', 'İstanbul'],
  ['ISTANBUL', 'İstanbul'],
  ['ıstanbul', 'İstanbul'],
  ['İstanbul', 'istanbul'],
  ['cevsen', 'Cevşen'],
  ['Cevşen', 'cevsen'],
  ['fatiha', 'Al-Fātiḥah'],
  ['kuran', 'Kur’an'],
  ['sabır', '(sabırla)'],
])('%j matches %j', (query, word) => {
  expect(listMatchedWords(`x ${word} y`, query)).toEqual([word]);
});

test.each(['%a', 'a_', 'a*', 'a|b', '^a', 'a+'])('%j is matched literally', (query) => {
  expect(listMatchedWords(`aa ab ${query}`, query)).toEqual([query]);
});

test('a word matches only from its start', () => {
  expect(listMatchedWords('a dark ark', 'ark')).toEqual(['ark']);
});

test('a phrase is marked across punctuation, without its stray words', () => {
  expect(listMatchedWords('the day, the Lord - of all', 'the lord of')).toEqual([
    'the',
    'Lord',
    '-',
    'of',
  ]);
});

test('separate words are marked when the phrase is absent', () => {
  expect(listMatchedWords('prayer and patience', 'patience prayer')).toEqual([
    'prayer',
    'patience',
  ]);
});

test.each(['', ' ', 'a', '?!', '\u064E'])('%j is too short to compile', (query) => {
  expect(compileQuery(query)).toBeNull();
});

test('folding keeps the word count of any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('arabic', 'translation'),
      (text, field) => {
        expect(foldField(field, text).split(' ')).toHaveLength(text.split(' ').length);
      },
    ),
    { seed: 1 },
  );
});

test('any input compiles without an error', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      (query) => void compileQuery(query),
    ),
    { seed: 1 },
  );
});
