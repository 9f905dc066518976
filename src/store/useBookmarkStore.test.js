import { clearPersistedStores } from './createPersistedStore';
import { useBookmarkStore } from './useBookmarkStore';

const { addBookmark, removeBookmark } = useBookmarkStore.getState();
const FIRST_BOOKMARK = { verseKey: '2:255', pageId: 'quran:juz3:p1' };
const SECOND_BOOKMARK = { verseKey: '67:1', pageId: 'quran:juz29:p1' };

beforeEach(clearPersistedStores);

test('lists the newest bookmark first', () => {
  addBookmark(FIRST_BOOKMARK);
  addBookmark(SECOND_BOOKMARK);

  expect(useBookmarkStore.getState().bookmarks).toEqual([SECOND_BOOKMARK, FIRST_BOOKMARK]);
});

test('keeps one bookmark per verse', () => {
  addBookmark(FIRST_BOOKMARK);
  addBookmark(FIRST_BOOKMARK);

  expect(useBookmarkStore.getState().bookmarks).toEqual([FIRST_BOOKMARK]);
});

test('removes only the bookmark with the given verse key', () => {
  addBookmark(FIRST_BOOKMARK);
  addBookmark(SECOND_BOOKMARK);

  removeBookmark(SECOND_BOOKMARK.verseKey);

  expect(useBookmarkStore.getState().bookmarks).toEqual([FIRST_BOOKMARK]);
});
