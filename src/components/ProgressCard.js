import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { BookBadge } from './BookBadge';
import { Card } from './Card';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';

/** A group or plan on Home. `badge` is an element, and `progressLabel` stands beside the bar. */
export function ProgressCard({
  book,
  title,
  subtitle,
  badge,
  value,
  secondaryValue,
  progressLabel,
  onPress,
}) {
  const hasLargeText = useHasLargeText();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        {!hasLargeText && <BookBadge book={book} />}
        <View style={styles.fill}>
          <AppText variant="header">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="textMuted" size={sizes.iconSmall + 2} />
      </View>
      <View style={styles.row}>
        <ProgressBar value={value} secondaryValue={secondaryValue} style={styles.fill} />
        {badge}
        <AppText variant="captionStrong" color="textMuted">
          {progressLabel}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
