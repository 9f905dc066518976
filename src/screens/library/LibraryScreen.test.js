import { fireEvent, screen } from '@testing-library/react-native';

import { useBookmarkStore } from '../../store/useBookmarkStore';
import { createUser } from '../../../dev/testing/api';
import { renderApp } from '../../../dev/testing/renderApp';

const BOOKMARK = { verseKey: 'quran:67:2', pageId: 'hizb:portion3:p2' };

async function openLibrary(tabName) {
  const app = await renderApp({ user: await createUser('Ayşe'), route: ['Library'] });
  if (tabName) fireEvent.press(screen.getByRole('radio', { name: tabName }));
  return app;
}

async function openBookmarks() {
  const app = await openLibrary();
  useBookmarkStore.getState().addBookmark(BOOKMARK);
  fireEvent.press(screen.getByRole('radio', { name: 'Bookmarks' }));
  return app;
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText("Search the Qur'an and the Cevşen"), query);
}

describe('index', () => {
  test('opens a sura at its first page', async () => {
    const { getRoute } = await openLibrary();
    fireEvent.press(screen.getByText("Ali 'Imran"));
    expect(getRoute().params).toMatchObject({
      source: { type: 'library' },
      startPageId: 'quran:juz3:p9',
    });
  });

  test('opens a juz', async () => {
    const { getRoute } = await openLibrary('Juz');
    fireEvent.press(screen.getByText('Juz 7'));
    expect(getRoute().params.reading).toEqual({ book: 'quran', unit: 'juz', indexes: [7] });
  });

  test('opens the Cevşen at the chosen bab', async () => {
    const { getRoute } = await openLibrary('Cevşen');
    fireEvent.press(screen.getByLabelText('Bab 24'));
    expect(getRoute().params.startPageId).toBe('cevsen:bab24');
  });

  test('says which portions need the printed book', async () => {
    await openLibrary("Hizbü'l-Hakaik");
    expect(screen.getByText(/Ya-Sin\s+Needs the printed book/)).toBeOnTheScreen();
    expect(screen.getByText('Al-Fath, Ar-Rahman')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('opens a reference as a lookup, which keeps the position', async () => {
    const { getRoute } = await openLibrary();
    typeQuery('2:255');
    fireEvent.press(await screen.findByText('Al-Baqarah 255'));
    expect(getRoute().params).toMatchObject({
      source: { type: 'lookup' },
      verseKey: 'quran:2:255',
    });
  });

  test('highlights a match late in a long verse', async () => {
    await openLibrary();
    typeQuery('SCRIBE be harmed');
    expect(await screen.findByTestId('search-match')).toHaveTextContent('scribe be harmed');
  });

  test('names the valid range of a verse number', async () => {
    await openLibrary();
    typeQuery('2:300');
    expect(await screen.findByText('Al-Baqarah has 286 verses.')).toBeOnTheScreen();
  });

  test('returns to the same index tab when cleared', async () => {
    await openLibrary('Juz');
    typeQuery('zzzz');
    await screen.findByText('Nothing found');
    fireEvent.press(screen.getByLabelText('Clear search'));
    expect(await screen.findByText('Juz 1')).toBeOnTheScreen();
  });
});

describe('bookmarks', () => {
  test('explain how to add one when there are none', async () => {
    await openLibrary('Bookmarks');
    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  test('open as a lookup in the book where they were made', async () => {
    const { getRoute } = await openBookmarks();
    fireEvent.press(screen.getByText('Al-Mulk 2'));
    expect(getRoute().params).toMatchObject({
      source: { type: 'lookup' },
      startPageId: BOOKMARK.pageId,
    });
  });

  test('can be removed and restored with Undo', async () => {
    await openBookmarks();
    fireEvent.press(screen.getByLabelText('Remove bookmark: Al-Mulk 2'));
    expect(screen.queryByText('Al-Mulk 2')).toBeNull();
    fireEvent.press(await screen.findByText('Undo'));
    expect(screen.getByText('Al-Mulk 2')).toBeOnTheScreen();
  });
});
