import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { parsePageId } from '../../data/pages';
import { findVersePageId, loadVerse, parseVerseKey } from '../../data/verses';
import { describeVerse, getBookName } from '../../i18n/describeReading';
import { ARABIC_LINE_HEIGHT_RATIO, arabicFonts, sizes, spacing, typography } from '../../theme';
import { Excerpt } from './Excerpt';
import { createLookupParams } from './readerParams';

const MAX_ARABIC_WORD_COUNT = 18;
const MAX_TRANSLATION_WORD_COUNT = 32;

function describeLocation(t, pageId) {
  const { book, madaniPage } = parsePageId(pageId);
  return madaniPage
    ? t('books:titles.page', { count: 1, ranges: madaniPage })
    : getBookName(t, book);
}

/** A search result or, with `onRemove`, a bookmark. `pageId` defaults to the verse's own page. */
export const VerseCard = memo(function VerseCard({
  verseKey,
  pageId = findVersePageId(verseKey),
  compiledQuery,
  onRemove,
}) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const row = loadVerse(verseKey);
  const title = describeVerse(t, verseKey);
  const translation = row?.translation[i18n.language];
  const getFieldQuery = (field) => (compiledQuery?.field === field ? compiledQuery : null);
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('Reader', createLookupParams(verseKey, pageId))}
      >
        <View style={styles.header}>
          <AppText variant="row" color="primary" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeLocation(t, pageId)}
          </AppText>
          <Icon name="chevron-forward" color="textMuted" size={sizes.iconSmall} />
        </View>
        {row && (
          <Excerpt
            text={row.arabic}
            compiledQuery={getFieldQuery('arabic')}
            maxWordCount={MAX_ARABIC_WORD_COUNT}
            align="right"
            style={[styles.arabic, { fontFamily: arabicFonts[row.script] }]}
          />
        )}
        {translation ? (
          <Excerpt
            text={translation}
            compiledQuery={getFieldQuery('translation')}
            maxWordCount={MAX_TRANSLATION_WORD_COUNT}
          />
        ) : null}
        {parseVerseKey(verseKey).book === 'cevsen' && translation ? (
          <AppText variant="caption" color="textMuted">
            {t('library:sources.modelTitle')}
          </AppText>
        ) : null}
      </Touchable>
      {onRemove && (
        <Button
          variant="plain"
          icon="trash-outline"
          label={t('library:bookmarks.remove')}
          aria-label={t('library:bookmarks.removeNamed', { title })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  arabic: {
    fontSize: typography.figure.fontSize,
    lineHeight: typography.figure.fontSize * ARABIC_LINE_HEIGHT_RATIO,
    writingDirection: 'rtl',
  },
  removeButton: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
