import { findDestinations } from './findDestinations';

const findFirst = (query) => findDestinations(query).destinations[0];

test.each([
  '2:255',
  ' 2 : 255 ',
  '2 255',
  '2/255',
  '2.255',
  '2,255',
  '2-255',
  '(2:255)',
  'Q2:255',
  '2：255',
  '٢:٢٥٥',
  '۲:۲۵۵',
  '2:255-257',
  'sura 2 verse 255',
  'Bakara 255',
  'bakara255',
  'Bakara suresi 255. ayet',
  'Al-Baqarah 2:255',
  'soera al baqara, vers 255',
  'سورة البقرة ٢٥٥',
  'Ayetel Kürsi',
  'ayatul kursi',
  'Ayat al-Kursi',
  'ayet el kürsi',
])('%j is verse 2:255', (query) => {
  expect(findFirst(query)).toEqual({ unit: 'verse', index: 2, verse: 255 });
});

test.each([
  ['fatiha', 1],
  ['Al-Fātiḥah', 1],
  ['FATİHA', 1],
  ['الفاتحة', 1],
  ['فاتحه', 1],
  ['ali imran', 3],
  ['Joesoef', 12],
  ['yaseen', 36],
  ['Yâsîn suresi', 36],
  ['ya sin', 36],
  ['tebareke', 67],
  ['ıhlas', 112],
  ['nas', 114],
  ['surah 18', 18],
])('%j finds sura %i first', (query, index) => {
  expect(findFirst(query)).toEqual({ unit: 'sura', index });
});

test.each([
  ['juz 7', 'juz', 7],
  ['7. cüz', 'juz', 7],
  ['CÜZ 30', 'juz', 30],
  ['pagina 121', 'page', 121],
  ['cevsen 12', 'bab', 12],
  ['12. bab', 'bab', 12],
  ['9. bölüm', 'portion', 9],
])('%j is %s %i', (query, unit, index) => {
  expect(findDestinations(query).destinations).toEqual([{ unit, index }]);
});

test('a bare number offers each unit that has it', () => {
  expect(findDestinations('36').destinations.map(({ unit }) => unit)).toEqual([
    'sura',
    'page',
    'bab',
  ]);
});

test.each([
  ['2:287', { unit: 'verse', sura: 2, maxIndex: 286 }],
  ['Fatiha 0', { unit: 'verse', sura: 1, maxIndex: 7 }],
  ['115:1', { unit: 'sura', maxIndex: 114 }],
  ['juz 31', { unit: 'juz', maxIndex: 30 }],
])('%j reports the valid range', (query, rangeError) => {
  expect(findDestinations(query)).toEqual({ destinations: [], rangeError });
});

test.each(['%', '_', '...', '😀', 'patience', '9999', 'patience 3'])(
  '%j finds no destination',
  (query) => {
    expect(findDestinations(query)).toEqual({ destinations: [] });
  },
);
