import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { loadVerse } from '../../data/verses';
import { useBookmarkStore } from '../../store/useBookmarkStore';
import { pressLabel } from '../../../dev/testing/interactions';
import { readBabs, readJuz, renderReader } from '../../../dev/testing/readerFixtures';

const VERSE = loadVerse('quran:1:2');

async function renderMeaning(verseKey = VERSE.key) {
  const app = await renderReader(readJuz(1));
  fireEvent(screen.getByTestId(`verse-${verseKey}`), 'longPress');
  return app;
}

test('a long press shows the translation and the meaning', async () => {
  await renderMeaning();

  expect(screen.getByText(VERSE.translation.en)).toBeOnTheScreen();
  expect(screen.getAllByText(VERSE.meaning.en)).not.toHaveLength(0);
});

test('an accessibility action opens the sheet', async () => {
  await renderReader(readBabs(12));

  fireEvent(screen.getByTestId('verse-cevsen:12:3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByText('Bab 12 · line 3')).toBeOnTheScreen();
});

test('a tap on a verse offers a button that opens the sheet', async () => {
  await renderReader(readJuz(1));
  fireEvent.press(screen.getByTestId(`verse-${VERSE.key}`));

  await pressLabel('Meaning of Al-Fatihah 2');

  expect(screen.getByText(VERSE.translation.en)).toBeOnTheScreen();
});

test('Previous shows the preceding verse', async () => {
  await renderMeaning();

  await pressLabel('Previous verse or line');

  expect(screen.getByText('Al-Fatihah 1')).toBeOnTheScreen();
});

test("Next turns the page after the page's last verse", async () => {
  await renderMeaning('quran:1:7');

  await pressLabel('Next verse or line');

  expect(screen.getByText('Al-Baqarah 1')).toBeOnTheScreen();
  expect(screen.getByText('Juz 1 · page 2 of 21')).toBeOnTheScreen();
});

const EXPECTED_TEXT = `${VERSE.arabic}\n\n${VERSE.translation.en}\n\nAl-Fatihah 2\nTranslation: Saheeh International`;

test('copies the verse with its translation and reference', async () => {
  await renderMeaning();

  await pressLabel('Copy');

  await waitFor(async () => expect(await Clipboard.getStringAsync()).toBe(EXPECTED_TEXT));
});

test('shares the same text', async () => {
  const { services } = await renderMeaning();

  await pressLabel('Share');

  expect(services.sharing.calls).toEqual([{ type: 'text', text: EXPECTED_TEXT }]);
});

test('bookmarks the verse', async () => {
  await renderMeaning();

  await pressLabel('Bookmark');

  expect(useBookmarkStore.getState().bookmarks).toEqual([
    { verseKey: VERSE.key, pageId: 'quran:juz1:p1' },
  ]);
});

test('removes the bookmark on a second tap', async () => {
  await renderMeaning();
  await pressLabel('Bookmark');

  await pressLabel('Saved');

  expect(useBookmarkStore.getState().bookmarks).toEqual([]);
});
