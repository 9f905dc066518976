import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { getBabPageId, getHizbPageId, getQuranPageId } from '../../data/pageIds';
import { findPageIndex, getReadingForPage, listPageIds, parsePageId } from '../../data/pages';
import { QURAN_PAGE_COUNT } from '../../data/quranStructure';
import { describeReading } from '../../i18n/describeReading';

/** Returns the id of the page after `pageId`, the last of its reading, or null at the book's end. */
function getFollowingPageId(pageId) {
  const { book, index, madaniPage } = parsePageId(pageId);
  if (book === 'quran')
    return madaniPage < QURAN_PAGE_COUNT ? getQuranPageId(madaniPage + 1) : null;
  const followingPageId = book === 'cevsen' ? getBabPageId(index + 1) : getHizbPageId(index + 1, 1);
  return parsePageId(followingPageId) ? followingPageId : null;
}

/** On the last page of a reading outside a group or plan, continues through the book. */
export function ReadOnButton({ reading, pageId }) {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const pageIds = listPageIds(reading);
  const isLastPage = findPageIndex(pageIds, pageId) === pageIds.length - 1;
  const startPageId = isLastPage && reading.unit !== 'closing' && getFollowingPageId(pageId);
  if (!startPageId) return null;
  const nextReading = getReadingForPage(startPageId);
  return (
    <Button
      icon="book-outline"
      label={t('readOn', { reading: describeReading(t, nextReading).title })}
      onPress={() =>
        navigation.setParams({
          reading: nextReading,
          startPageId,
          verseKey: undefined,
        })
      }
    />
  );
}
