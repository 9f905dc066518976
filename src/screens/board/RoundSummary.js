import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { radius, spacing, useTheme } from '../../theme';
import { countPartsByState, getPercentage } from '../../utils/roundProgress';

const STATE_COLORS = { read: 'primary', claimed: 'primarySoft', open: 'border' };

export function RoundSummary({ round, parts, userId }) {
  const { t } = useTranslation('groups');
  const { colors } = useTheme();
  const counts = countPartsByState(parts);
  const dotColors = parts.map((part) =>
    part.state === 'claimed' && part.claimedBy === userId ? 'gold' : STATE_COLORS[part.state],
  );

  return (
    <Card style={styles.card}>
      <ProgressRing dotColors={dotColors}>
        <AppText variant="title" allowFontScaling={false}>
          {t('percentage', { value: getPercentage(counts.read, parts.length) })}
        </AppText>
        <AppText variant="caption" color="textMuted" allowFontScaling={false}>
          {t('round', { number: round.number })}
        </AppText>
      </ProgressRing>
      <View style={styles.legend}>
        {Object.entries(STATE_COLORS).map(([state, color]) => (
          <View key={state} style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText color="textMuted" style={styles.legendText}>
              <AppText variant="header">{counts[state]}</AppText> {t(`board.legend.${state}`)}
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
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.sm,
  },
  legend: { gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flexShrink: 1 },
  dot: { width: spacing.md - 2, height: spacing.md - 2, borderRadius: radius.pill },
});
