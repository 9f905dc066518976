import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** Upper-cases by the app's language, because `textTransform` turns Turkish "i" into "I". */
export function SectionLabel({ children, color = 'textMuted', ...textProps }) {
  const { i18n } = useTranslation();
  return (
    <AppText variant="label" color={color} role="heading" aria-label={children} {...textProps}>
      {children.toLocaleUpperCase(i18n.language)}
    </AppText>
  );
}

export function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
      {note ? (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
