import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { parsePageId } from '../../data/pages';
import { useBookmarkStore } from '../../store/useBookmarkStore';
import { showToast } from '../../store/useToastStore';
import { LibraryList } from './LibraryList';
import { VerseCard } from './VerseCard';

export function BookmarkList({ header }) {
  const { t } = useTranslation();
  const bookmarks = useBookmarkStore((state) => state.bookmarks);
  const addBookmark = useBookmarkStore((state) => state.addBookmark);
  const removeBookmark = useBookmarkStore((state) => state.removeBookmark);

  function removeWithUndo(bookmark) {
    removeBookmark(bookmark.verseKey);
    showToast({
      message: t('library:bookmarks.removed'),
      action: { label: t('undo'), onPress: () => addBookmark(bookmark) },
    });
  }

  return (
    <LibraryList
      // An update can change a Hizb portion's page count, which invalidates a stored page id.
      data={bookmarks.filter(({ pageId }) => parsePageId(pageId))}
      keyExtractor={({ verseKey }) => verseKey}
      renderItem={({ item }) => (
        <VerseCard
          verseKey={item.verseKey}
          pageId={item.pageId}
          onRemove={() => removeWithUndo(item)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="bookmark-outline"
          title={t('library:bookmarks.emptyTitle')}
          message={t('library:bookmarks.emptyMessage')}
        />
      }
    />
  );
}
