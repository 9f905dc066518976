import { callApi, claimParts, createGroup, createUser } from '../support/api.mjs';

const LIBRARY = { type: 'library' };
const BABS = [35, 36, 37, 38, 39, 40];

const readPage = (page) => ({ book: 'quran', unit: 'page', indexes: [page] });
const readBab = (bab) => ({ book: 'cevsen', unit: 'bab', indexes: [bab] });
const readPortion = (portion) => ({ book: 'hizb', unit: 'portion', indexes: [portion] });

async function openReader(openPhone, params, { preferences, user, ...phoneOptions } = {}) {
  const phone = await openPhone({
    user: user ?? (await createUser('Ayşe')),
    storage: preferences && { 'halka.readerPreferences': { version: 1, state: preferences } },
    ...phoneOptions,
  });
  await phone.navigate('Reader', { source: LIBRARY, ...params });
  await phone.page.getByTestId('reader-pager').waitFor();
  return phone;
}

async function openRound(openPhone, { book, indexes, startPageId, ...options }) {
  const user = await createUser('Ayşe');
  const group = await createGroup(user, { book, mode: 'open' });
  await claimParts(user, group, indexes);
  const reading = { book, unit: book === 'quran' ? 'juz' : 'bab', indexes };
  const source = { type: 'round', groupId: group.id };
  return openReader(openPhone, { reading, source, startPageId }, { user, ...options });
}

const openJuz = (openPhone, options) =>
  openRound(openPhone, { book: 'quran', indexes: [29], ...options });

const openBabs = (openPhone) =>
  openRound(openPhone, { book: 'cevsen', indexes: BABS, startPageId: 'cevsen:bab37' });

const pressMark = (phone) =>
  phone.page.getByRole('button', { name: phone.t('reader:mark.action', { parts: '' }) }).click();

async function showMeaning(phone, verseKey) {
  await phone.page.getByTestId(`verse-${verseKey}`).click();
  await phone.page
    .getByRole('button', { name: phone.t('reader:meaning.button', { verse: '' }) })
    .click();
}

/** Builds a scene that opens a phone with `open(openPhone)` and then runs `act(phone, t)`. */
const createScene = (name, open, act) => ({
  name,
  async setUp({ openPhone, t }) {
    const phone = await open(openPhone);
    await act?.(phone, t);
  },
});

const TEXT_READINGS = {
  ...Object.fromEntries(
    [1, 2, 48, 121, 187, 597, 604].map((page) => [`page${page}`, readPage(page)]),
  ),
  ...Object.fromEntries([1, 24, 100].map((bab) => [`bab${bab}`, readBab(bab)])),
};

const TEXT_PREFERENCES = [false, true].flatMap((isTranslationShown) =>
  [0, 4].map((textSizeIndex) => ({ textSizeIndex, isTranslationShown })),
);

// The readings rotate through the smallest and largest size, with and without translation.
const textScenes = Object.entries(TEXT_READINGS).map(([name, reading], index) => {
  const preferences = TEXT_PREFERENCES[index % TEXT_PREFERENCES.length];
  return createScene(`text-${name}`, (openPhone) =>
    openReader(openPhone, { reading }, { preferences }),
  );
});

export const scenes = [
  createScene('juz', openJuz),
  createScene('tip', (openPhone) => openJuz(openPhone, { showTips: true })),
  createScene('marked', openJuz, pressMark),
  createScene('babs', openBabs),
  createScene('babs-choice', openBabs, (phone, t) =>
    phone.getButton(t('reader:mark.choose')).click(),
  ),
  createScene('babs-marked-offline', openBabs, async (phone, t) => {
    await phone.getButton(t('reader:mark.choose')).waitFor();
    await phone.setOffline(true);
    await pressMark(phone);
  }),
  createScene('options', openJuz, (phone, t) => phone.getButton(t('reader:options.title')).click()),
  createScene('page-list', openJuz, (phone) => phone.getText('1 / 20').click()),
  createScene('meaning', openJuz, (phone) => showMeaning(phone, 'quran:67:2')),
  createScene('meaning-cevsen', openBabs, (phone) => showMeaning(phone, 'cevsen:37:3')),
  createScene('counter-form', openJuz, async (phone, t) => {
    await showMeaning(phone, 'quran:67:2');
    await phone.getButton(t('reader:counter.title')).click();
  }),
  createScene('counter', async (openPhone) => {
    const user = await createUser('Ayşe');
    await callApi(user, 'PUT', '/api/counters/quran:112:4', { count: 3, target: 3 });
    return openReader(openPhone, { reading: readPage(604) }, { user });
  }),
  createScene('lookup-sajda', (openPhone) =>
    openReader(openPhone, {
      reading: { book: 'quran', unit: 'juz', indexes: [30] },
      source: { type: 'lookup' },
      startPageId: 'quran:juz30:p16',
      verseKey: 'quran:96:19',
    }),
  ),
  createScene('juz-start', (openPhone) =>
    openReader(openPhone, { reading: readPage(121), verseKey: 'quran:5:82' }),
  ),
  createScene('closing-prayer', (openPhone) =>
    openReader(openPhone, { reading: { book: 'cevsen', unit: 'closing', indexes: [] } }),
  ),
  createScene('printed-copy', (openPhone) => openReader(openPhone, { reading: readPortion(11) })),
  createScene('printed-copy-counter', async (openPhone) => {
    const user = await createUser('Ayşe');
    await callApi(user, 'PUT', '/api/counters/hizb:1:istighfar', { count: 21, target: 33 });
    return openReader(openPhone, { reading: readPortion(1) }, { user });
  }),
  ...textScenes,
];
