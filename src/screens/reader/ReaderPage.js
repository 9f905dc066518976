import { Fragment, memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { loadPage } from '../../data/pages';
import { useCounters } from '../../hooks/reading/useCounters';
import { describeVerse } from '../../i18n/describeReading';
import { useReaderPreferenceStore } from '../../store/useReaderPreferenceStore';
import { sizes, spacing } from '../../theme';
import { groupRowsIntoBlocks } from './pageBlocks';
import { BabHeading, JuzStartMark, PageNumberMark, SajdaMark } from './PageMarks';
import { PageScrollView } from './PageScrollView';
import { PrintedCopyPage } from './PrintedCopyPage';
import { RepeatCounter } from './RepeatCounter';
import { SuraHeading } from './SuraHeading';
import { useScrollToVerse } from './useScrollToVerse';
import { VerseParagraph } from './VerseParagraph';
import { VerseRow } from './VerseRow';

// Printed editions centre the first two pages.
const LAST_CENTERED_PAGE = 2;

/** Returns the stored counter of `row`, else an unused one if the text itself repeats. */
function findCounter(counters, { key, repeat }) {
  return counters.get(key) ?? (repeat > 1 ? { passageId: key, count: 0, target: repeat } : null);
}

/** One vertically scrolling page. A sheet may cover all but the top `visibleRatio` of it. */
export const ReaderPage = memo(function ReaderPage({
  pageId,
  height,
  visibleRatio,
  initialVerseKey,
  highlightedVerseKey,
  onVersePress,
  onShowMeaning,
}) {
  const { t } = useTranslation('reader');
  const { rows, bab, madaniPage, printedCopy } = useMemo(() => loadPage(pageId), [pageId]);
  const isTranslationShown = useReaderPreferenceStore((state) => state.isTranslationShown);
  const counters = useCounters();

  const isRunOn = rows[0]?.script === 'quran' && !isTranslationShown;
  const hasCounter = (row) => findCounter(counters, row) !== null;
  const blocks = groupRowsIntoBlocks(rows, { isRunOn, hasCounter });

  // After the first highlight, clearing it must not scroll back to `initialVerseKey`.
  const [hasHighlighted, setHasHighlighted] = useState(false);
  if (highlightedVerseKey && !hasHighlighted) setHasHighlighted(true);
  const scrollVerseKey = hasHighlighted ? highlightedVerseKey : initialVerseKey;
  const scrollBlock = blocks.find((block) => block.some(({ key }) => key === scrollVerseKey));
  const { scrollViewProps, contentRef, blockRef } = useScrollToVerse({
    verseKey: scrollVerseKey,
    blockRows: scrollBlock,
    viewportHeight: height,
    visibleRatio: hasHighlighted ? visibleRatio : 0,
  });

  const showMeaning = (verseKey) => onShowMeaning({ pageId, verseKey });

  function renderBlock(block) {
    const [firstRow, lastRow] = [block[0], block[block.length - 1]];
    const counter = findCounter(counters, lastRow);
    return (
      <Fragment key={firstRow.key}>
        {firstRow.juzStart && <JuzStartMark juz={firstRow.juzStart} />}
        {firstRow.suraStart && <SuraHeading suraStart={firstRow.suraStart} />}
        <View ref={block === scrollBlock ? blockRef : undefined} collapsable={false}>
          {isRunOn ? (
            <VerseParagraph
              rows={block}
              align={madaniPage && madaniPage <= LAST_CENTERED_PAGE ? 'center' : 'justify'}
              highlightedVerseKey={highlightedVerseKey}
              onVersePress={onVersePress}
              onShowMeaning={showMeaning}
            />
          ) : (
            <VerseRow
              row={firstRow}
              isTranslationShown={isTranslationShown}
              isHighlighted={firstRow.key === highlightedVerseKey}
              onVersePress={onVersePress}
              onShowMeaning={showMeaning}
            />
          )}
        </View>
        {lastRow.isSajda && <SajdaMark verseKey={lastRow.key} />}
        {counter && <RepeatCounter counter={counter} title={describeVerse(t, lastRow.key)} />}
      </Fragment>
    );
  }

  const hasBabText = bab !== null && !printedCopy;
  return (
    <PageScrollView height={height} testID={`page-${pageId}`} {...scrollViewProps}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {printedCopy && <PrintedCopyPage printedCopy={printedCopy} />}
        {hasBabText && <BabHeading bab={bab} />}
        {hasBabText && isTranslationShown && (
          <AppText variant="caption" color="textMuted" align="center" style={styles.credit}>
            {t('credits.model')}
          </AppText>
        )}
        {blocks.map(renderBlock)}
        {madaniPage && <PageNumberMark madaniPage={madaniPage} />}
      </View>
    </PageScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  credit: { marginTop: spacing.sm },
});
