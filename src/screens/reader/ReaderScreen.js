import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TipCard } from '../../components/TipCard';
import { loadPage } from '../../data/pages';
import { useReadingPosition } from '../../hooks/reading/useReadingPosition';
import { showErrorToast } from '../../i18n/showErrorToast';
import { spacing } from '../../theme';
import { LiveHostBar } from '../live/LiveHostBar';
import { LiveHostButton } from '../live/LiveHostButton';
import { PlanReaderFooter } from '../plan/PlanReaderFooter';
import { ReaderView } from './ReaderView';
import { ReadOnButton } from './ReadOnButton';
import { RoundFooter } from './RoundFooter';

function SourceFooter({ source, reading, pageId }) {
  const viaPrint = loadPage(pageId).printedCopy !== null;
  switch (source.type) {
    case 'round':
      return (
        <RoundFooter
          groupId={source.groupId}
          reading={reading}
          pageId={pageId}
          viaPrint={viaPrint}
        />
      );
    case 'plan':
    case 'hizb':
      return <PlanReaderFooter source={source} viaPrint={viaPrint} />;
    default:
      return <ReadOnButton reading={reading} pageId={pageId} />;
  }
}

/** The route's params are `{ reading, source, startPageId?, verseKey? }`. */
export function ReaderScreen({ route: { params } }) {
  const { t } = useTranslation('reader');
  const { reading, source, verseKey } = params;
  const [pageId, setPageId] = useReadingPosition(params, showErrorToast);
  const [highlightedVerseKey, setHighlightedVerseKey] = useState(
    source.type === 'lookup' ? (verseKey ?? null) : null,
  );

  const toggleHighlight = useCallback(
    (key) => setHighlightedVerseKey((currentKey) => (currentKey === key ? null : key)),
    [],
  );

  return (
    <ReaderView
      reading={reading}
      pageId={pageId}
      onPageChange={setPageId}
      initialVerseKey={verseKey}
      highlightedVerseKey={highlightedVerseKey}
      onVersePress={toggleHighlight}
      headerActions={<LiveHostButton pageId={pageId} />}
      notice={<TipCard tipId="reader" message={t('tip')} style={styles.tip} />}
      footer={
        <>
          <LiveHostBar pageId={pageId} verseKey={highlightedVerseKey} />
          <SourceFooter source={source} reading={reading} pageId={pageId} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tip: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
