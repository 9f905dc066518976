import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { isSourceMissing } from '../../data/textSources';
import { spacing } from '../../theme';

export function SourceRow({ source }) {
  const { t } = useTranslation('library');
  const { id, credit, version, terms, hasNote } = source;
  const details = [
    version && t('sources.version', { version }),
    terms && t(`sources.terms.${terms}`),
    hasNote && t(`sources.notes.${id}`),
  ].filter(Boolean);
  return (
    <View accessible style={styles.row}>
      <AppText variant="row">{t(`sources.names.${id}`)}</AppText>
      <AppText>{credit}</AppText>
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color="textMuted">
          {detail}
        </AppText>
      ))}
      {isSourceMissing(source) && (
        <AppText variant="captionStrong" color="danger">
          {t('sources.missing')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: spacing.md } });
