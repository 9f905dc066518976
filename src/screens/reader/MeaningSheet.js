import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { loadPage } from '../../data/pages';
import { describeVerse } from '../../i18n/describeReading';
import { spacing } from '../../theme';
import { getTranslationStyle } from '../../theme/readerTypography';
import { CounterForm } from './CounterForm';
import { getCreditKeys } from './credits';
import { StepControls } from './StepControls';
import { useTextSize } from './useTextSize';
import { VerseActions } from './VerseActions';
import { VerseBox } from './VerseBox';

const HEIGHT_RATIO = 0.62;
// On a small phone the sheet covers more, so that the translation starts above the fold.
const MIN_HEIGHT = 520;
const TITLE_HEIGHT = 80;

/** Returns `{ pageId, verseKey }` of the row `step` (1 or -1) rows away, or null at the end. */
function findAdjacentVerse(pageIds, { pageId, verseKey }, step) {
  const { rows } = loadPage(pageId);
  const row = rows[rows.findIndex(({ key }) => key === verseKey) + step];
  if (row) return { pageId, verseKey: row.key };

  const adjacentPageId = pageIds[pageIds.indexOf(pageId) + step];
  const adjacentRows = adjacentPageId ? loadPage(adjacentPageId).rows : [];
  const adjacentRow = adjacentRows[step > 0 ? 0 : adjacentRows.length - 1];
  return adjacentRow ? { pageId: adjacentPageId, verseKey: adjacentRow.key } : null;
}

function TextSection({ title, text, creditKey }) {
  const { t } = useTranslation('reader');
  const textSize = useTextSize();
  return (
    <Section title={title} note={text && creditKey && t(creditKey)}>
      <AppText
        color={text ? 'text' : 'textMuted'}
        style={getTranslationStyle(textSize.translation)}
      >
        {text ?? t('meaning.missing')}
      </AppText>
    </Section>
  );
}

/** The translation and meaning of `verse`, a `{ pageId, verseKey }` within `pageIds`. */
export function MeaningSheet({ verse, pageIds, onVerseChange, onClose }) {
  const { t, i18n } = useTranslation('reader');
  const { height } = useWindowDimensions();
  const sheetHeight = Math.max(height * HEIGHT_RATIO, MIN_HEIGHT);
  const textSize = useTextSize();
  const [isEditingCounter, setIsEditingCounter] = useState(false);
  const { rows, bab } = loadPage(verse.pageId);
  const row = rows.find(({ key }) => key === verse.verseKey);
  const reference = describeVerse(t, row.key);
  const creditKeys = getCreditKeys(row);

  function getStepHandler(step) {
    const adjacentVerse = findAdjacentVerse(pageIds, verse, step);
    return adjacentVerse ? () => onVerseChange(adjacentVerse) : undefined;
  }

  if (isEditingCounter) {
    return (
      <Sheet isVisible title={t('counter.title')} subtitle={reference} onClose={onClose}>
        <CounterForm row={row} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={reference} maxHeightRatio={sheetHeight / height} onClose={onClose}>
      {/* The minimum height keeps Next and Previous still while the text's length changes. */}
      <View style={[styles.content, { minHeight: sheetHeight - TITLE_HEIGHT }]}>
        <StepControls
          nextLabel={t('meaning.next')}
          previousLabel={t('meaning.previous')}
          onNext={getStepHandler(1)}
          onPrevious={getStepHandler(-1)}
        />
        <VerseActions
          row={row}
          pageId={verse.pageId}
          onEditCounter={() => setIsEditingCounter(true)}
        />
        <VerseBox script={row.script} size={textSize.arabic}>
          {row.arabic}
        </VerseBox>
        <TextSection
          title={t('meaning.translation')}
          text={row.translation[i18n.language]}
          creditKey={creditKeys.translation}
        />
        <TextSection
          title={t(bab ? 'meaning.babTitle' : 'meaning.title')}
          text={row.meaning[i18n.language]}
          creditKey={creditKeys.meaning}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
