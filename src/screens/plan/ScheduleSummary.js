import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';

const RING_SIZE = 112;
const MIN_TEXT_WIDTH = 150;
// Too wide to stand beside the ring on a phone, and narrow enough for the card at 320 points.
const STACKED_TEXT_WIDTH = 250;

/** A percentage in a ring, beside `title` and `facts`, each `{ icon, text, color }`. */
export function ScheduleSummary({ dotColors, percentage, title, facts }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={styles.card}>
      <ProgressRing dotColors={dotColors} size={RING_SIZE}>
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('percentage', { value: percentage })}
        </AppText>
      </ProgressRing>
      <View
        style={[
          styles.texts,
          { minWidth: Math.min(MIN_TEXT_WIDTH * fontScale, STACKED_TEXT_WIDTH) },
        ]}
      >
        <AppText variant="figure">{title}</AppText>
        {facts.map(({ icon, text, color = 'primary' }) => (
          <View key={icon} style={styles.fact}>
            <Icon name={icon} color={color} size={sizes.iconSmall} />
            <AppText color="textMuted" style={styles.factText}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factText: { flex: 1 },
});
