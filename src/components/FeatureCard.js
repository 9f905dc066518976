import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { FeatureSurface } from './FeatureSurface';
import { Icon } from './Icon';
import { SectionLabel } from './Section';
import { Touchable } from './Touchable';

/** A screen's one focal card. The whole card is the button that `actionLabel` names. */
export function FeatureCard({
  eyebrow,
  title,
  subtitle,
  actionLabel,
  actionIcon = 'book-outline',
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress}>
      <FeatureSurface>
        <SectionLabel color="featureGold" role={undefined}>
          {eyebrow}
        </SectionLabel>
        <AppText variant="figure" color="onFeature">
          {title}
        </AppText>
        {subtitle ? <AppText color="onFeatureMuted">{subtitle}</AppText> : null}
        <View style={styles.action}>
          <Icon name={actionIcon} color="featureStart" />
          <AppText variant="row" color="featureStart" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </View>
      </FeatureSurface>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.featureButton,
  },
  actionLabel: { flexShrink: 1 },
}));
