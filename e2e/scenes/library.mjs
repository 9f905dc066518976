import { createUser } from '../support/api.mjs';

const BOOKMARKS = [
  { verseKey: 'quran:2:255', pageId: 'quran:juz3:p1' },
  { verseKey: 'cevsen:12:3', pageId: 'cevsen:bab12' },
];
const SEARCH_WORDS = { tr: 'sabir', en: 'patience', nl: 'geduld' };

async function openScreen(openPhone, routeName, options) {
  const phone = await openPhone({ user: await createUser('Ayşe'), ...options });
  await phone.navigate(routeName);
  return phone;
}

function createTabScene(name, tab, options) {
  return {
    name,
    async setUp({ openPhone, t }) {
      const phone = await openScreen(openPhone, 'Library', options);
      await phone.page.getByRole('radio', { name: t(`library:tabs.${tab}`) }).click();
    },
  };
}

function createSearchScene(name, getQuery, getResultLocator) {
  return {
    name,
    async setUp({ openPhone, t, language }) {
      const phone = await openScreen(openPhone, 'Library');
      await phone.page.getByLabel(t('library:search.label')).fill(getQuery(language));
      await getResultLocator(phone, t).waitFor();
    },
  };
}

const getFirstMatch = (phone) => phone.page.getByTestId('search-match').first();

export const scenes = [
  createTabScene('suras', 'sura', { showTips: true }),
  createTabScene('juz', 'juz'),
  createTabScene('babs', 'bab'),
  createTabScene('portions', 'portion'),
  createTabScene('bookmarks-empty', 'bookmarks'),
  createTabScene('bookmarks', 'bookmarks', {
    storage: { 'halka.bookmarks': { version: 1, state: { bookmarks: BOOKMARKS } } },
  }),
  createSearchScene('search-translation', (language) => SEARCH_WORDS[language], getFirstMatch),
  createSearchScene('search-arabic', () => 'الرحمن', getFirstMatch),
  createSearchScene(
    'search-number',
    () => '7',
    (phone, t) => phone.getText(t('books:suras.7')),
  ),
  createSearchScene(
    'search-out-of-range',
    () => '2:300',
    (phone, t) => phone.getText(t('library:search.emptyTitle')),
  ),
  { name: 'sources', setUp: ({ openPhone }) => openScreen(openPhone, 'Sources') },
  {
    name: 'sources-gaps',
    async setUp({ openPhone, t }) {
      const phone = await openScreen(openPhone, 'Sources');
      await phone.getText(t('library:needsPrintedCopy')).scrollIntoViewIfNeeded();
    },
  },
];
