import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useCopyText } from '../../hooks/useCopyText';
import { useSharing } from '../../hooks/useSharing';
import { describeVerse } from '../../i18n/describeReading';
import { showErrorToast } from '../../i18n/showErrorToast';
import { useBookmarkStore } from '../../store/useBookmarkStore';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { getCreditKeys } from './credits';

function Action({ icon, label, tone, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="cell" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

function formatVerseText(t, row, language) {
  const translation = row.translation[language];
  const creditKey = translation && getCreditKeys(row).translation;
  const reference = [describeVerse(t, row.key), creditKey && t(creditKey)].filter(Boolean);
  return [row.arabic, translation, reference.join('\n')].filter(Boolean).join('\n\n');
}

export function VerseActions({ row, pageId, onEditCounter }) {
  const { t, i18n } = useTranslation('reader');
  const { shareText } = useSharing();
  const copyText = useCopyText();
  const { bookmarks, addBookmark, removeBookmark } = useBookmarkStore();
  const isBookmarked = bookmarks.some(({ verseKey }) => verseKey === row.key);
  const text = formatVerseText(t, row, i18n.language);
  return (
    <View style={styles.actions}>
      <Action
        icon="copy-outline"
        label={t('copy')}
        onPress={() => copyText(text).catch(showErrorToast)}
      />
      <Action icon="share-outline" label={t('share')} onPress={() => shareText(text)} />
      {isBookmarked ? (
        <Action
          icon="bookmark"
          tone="gold"
          label={t('meaning.bookmarked')}
          onPress={() => removeBookmark(row.key)}
        />
      ) : (
        <Action
          icon="bookmark-outline"
          label={t('meaning.bookmark')}
          onPress={() => addBookmark({ verseKey: row.key, pageId })}
        />
      )}
      <Action icon="repeat-outline" label={t('counter.title')} onPress={onEditCounter} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
