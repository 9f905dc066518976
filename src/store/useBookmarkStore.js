import { createPersistedStore } from './createPersistedStore';

const omitBookmark = (bookmarks, verseKey) =>
  bookmarks.filter((bookmark) => bookmark.verseKey !== verseKey);

/** `bookmarks` holds `{ verseKey, pageId }`, newest first. They never leave the phone. */
export const useBookmarkStore = createPersistedStore(
  { name: 'bookmarks', version: 1, persistedKeys: ['bookmarks'] },
  (set) => ({
    bookmarks: [],
    addBookmark: ({ verseKey, pageId }) =>
      set((state) => ({
        bookmarks: [{ verseKey, pageId }, ...omitBookmark(state.bookmarks, verseKey)],
      })),
    removeBookmark: (verseKey) =>
      set((state) => ({ bookmarks: omitBookmark(state.bookmarks, verseKey) })),
  }),
);
