import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FeatureSurface } from '../../components/FeatureSurface';
import { Icon } from '../../components/Icon';
import { OrnamentDivider } from '../../components/OrnamentDivider';
import { ProgressRing } from '../../components/ProgressRing';
import { StarBadge } from '../../components/StarBadge';
import { formatTimestamp } from '../../i18n/formatCalendarDate';
import { radius, sizes, spacing } from '../../theme';
import { fixedColors } from '../../theme/colors';

const RING_SIZE = 112;
const STAR_SIZE = 72;

function CardText(textProps) {
  return <AppText align="center" allowFontScaling={false} {...textProps} />;
}

/** The picture of a completed round. It looks the same in both themes and names no member. */
export function CompletionCard({ group, round, partCount, readerCount, ref }) {
  const { t, i18n } = useTranslation('organiser');
  const details = [t('round', { number: round.number })];
  if (readerCount > 0) details.push(t('readerCount', { count: readerCount }));
  // A round completed by a queued mark has no completedAt until the server confirms it.
  const date = formatTimestamp(i18n.language, round.completedAt ?? new Date().toISOString());

  // Android can capture only a view that is not collapsed into its parent.
  return (
    <View ref={ref} collapsable={false} accessible testID="completion-card">
      <FeatureSurface hasOrnament={false} style={styles.surface}>
        <View style={styles.frame}>
          <ProgressRing dotColors={Array(partCount).fill('featureGold')} size={RING_SIZE}>
            <StarBadge size={STAR_SIZE} fill="featureStart">
              <Icon name="checkmark" color="featureGold" size={sizes.iconLarge} />
            </StarBadge>
          </ProgressRing>
          <View style={styles.texts}>
            <CardText variant="title" color="onFeature">
              {t(`completion.cardTitle.${group.book}`)}
            </CardText>
            <CardText variant="header" color="featureGold">
              {group.name}
            </CardText>
          </View>
          <OrnamentDivider />
          <View style={styles.texts}>
            <CardText variant="row" color="onFeature">
              {t('completion.blessing')}
            </CardText>
            <CardText color="onFeatureMuted">{details.join(' · ')}</CardText>
            <CardText variant="caption" color="onFeatureMuted">{`${date} · Halka`}</CardText>
          </View>
        </View>
      </FeatureSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  // Chat apps fill transparent corners with black or white, so the picture is square-cornered.
  surface: { padding: spacing.md, borderRadius: 0 },
  frame: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: fixedColors.gold,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
