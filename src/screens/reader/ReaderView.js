import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { findPageIndex, listPageIds, loadPage } from '../../data/pages';
import { describePage } from '../../i18n/describeReading';
import { createThemedStyles, spacing } from '../../theme';
import { MeaningButton } from './MeaningButton';
import { MeaningSheet } from './MeaningSheet';
import { PageControls } from './PageControls';
import { PageListSheet } from './PageListSheet';
import { ReaderPager } from './ReaderPager';
import { TextOptionsSheet } from './TextOptionsSheet';

// The part of a page in which a highlighted verse counts as visible.
const VISIBLE_RATIO = 0.85;
const VISIBLE_RATIO_ABOVE_SHEET = 0.2;

function getHeaderTitles(t, book, pageId) {
  const { title, detail } = describePage(t, pageId);
  return book === 'cevsen' ? { title, subtitle: detail } : { title: detail, subtitle: title };
}

/**
 * Shows `reading` at `pageId`: header, pager, page controls, text options and meaning sheet. It
 * saves no position. `notice` sits above the pages and `footer` below the page controls.
 * The page scrolls to `highlightedVerseKey`, and to `initialVerseKey` without highlighting it.
 */
export function ReaderView({
  reading,
  pageId,
  onPageChange,
  initialVerseKey,
  highlightedVerseKey,
  onVersePress,
  headerActions,
  onBack,
  notice,
  footer,
}) {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const pageIds = useMemo(() => listPageIds(reading), [reading]);
  const pageIndex = Math.max(0, findPageIndex(pageIds, pageId));
  const shownPageId = pageIds[pageIndex];

  // `{ name: 'options' | 'pages' }` or `{ name: 'meaning', pageId, verseKey }`.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const meaningVerse = sheet?.name === 'meaning' ? sheet : null;
  const changePageIndex = (index) => onPageChange(pageIds[index]);

  const showMeaning = useCallback((verse) => setSheet({ name: 'meaning', ...verse }), []);

  function showAdjacentMeaning(verse) {
    showMeaning(verse);
    if (verse.pageId !== shownPageId) onPageChange(verse.pageId);
  }

  const hasMeaningButton =
    onVersePress &&
    highlightedVerseKey &&
    loadPage(shownPageId).rows.some(({ key }) => key === highlightedVerseKey);

  return (
    <Screen
      {...getHeaderTitles(t, reading.book, shownPageId)}
      isScrollable={false}
      onBack={onBack}
      headerActions={
        <>
          {headerActions}
          <IconButton
            icon="text-outline"
            label={t('options.title')}
            onPress={() => setSheet({ name: 'options' })}
          />
        </>
      }
      footer={
        <>
          <PageControls
            pageIndex={pageIndex}
            pageCount={pageIds.length}
            onPageIndexChange={changePageIndex}
            onShowPageList={() => setSheet({ name: 'pages' })}
          />
          {footer}
        </>
      }
    >
      <View style={styles.progressTrack} aria-hidden>
        <View
          style={[styles.progress, { width: `${(100 * (pageIndex + 1)) / pageIds.length}%` }]}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} style={styles.notice}>
        {notice}
      </ScrollView>
      <ReaderPager
        pageIds={pageIds}
        pageIndex={pageIndex}
        onPageIndexChange={changePageIndex}
        initialVerseKey={initialVerseKey}
        highlightedVerseKey={meaningVerse?.verseKey ?? highlightedVerseKey}
        visibleRatio={meaningVerse ? VISIBLE_RATIO_ABOVE_SHEET : VISIBLE_RATIO}
        onVersePress={onVersePress}
        onShowMeaning={showMeaning}
      />
      {hasMeaningButton ? (
        <MeaningButton
          verseKey={highlightedVerseKey}
          onPress={() => showMeaning({ pageId: shownPageId, verseKey: highlightedVerseKey })}
        />
      ) : null}
      {sheet?.name === 'options' && <TextOptionsSheet book={reading.book} onClose={closeSheet} />}
      {sheet?.name === 'pages' && (
        <PageListSheet
          pageIds={pageIds}
          pageIndex={pageIndex}
          onSelect={(index) => {
            closeSheet();
            changePageIndex(index);
          }}
          onClose={closeSheet}
        />
      )}
      {meaningVerse && (
        <MeaningSheet
          verse={meaningVerse}
          pageIds={pageIds}
          onVerseChange={showAdjacentMeaning}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // At a large font size a tip would leave no height for the page.
  notice: { flexGrow: 0, maxHeight: '50%' },
  progressTrack: { flexDirection: 'row-reverse', backgroundColor: colors.border },
  progress: { height: spacing.xs / 2, backgroundColor: colors.primary },
}));
