import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { FeatureSurface } from '../../components/FeatureSurface';
import { Icon } from '../../components/Icon';
import { OrnamentDivider } from '../../components/OrnamentDivider';
import { ProgressRing } from '../../components/ProgressRing';
import { sizes, spacing } from '../../theme';

export function CompletionSummary({ board: { group, round, parts } }) {
  const { t } = useTranslation('groups');
  return (
    <FeatureSurface hasOrnament={false} style={styles.surface}>
      <ProgressRing dotColors={parts.map(() => 'gold')}>
        <Icon name="checkmark" color="featureGold" size={sizes.iconLarge} />
        <AppText variant="figure" color="onFeature" allowFontScaling={false}>
          {t('percentage', { value: 100 })}
        </AppText>
        <AppText variant="caption" color="onFeatureMuted" allowFontScaling={false}>
          {t('round', { number: round.number })}
        </AppText>
      </ProgressRing>
      <AppText variant="figure" color="onFeature" align="center" role="heading">
        {t(`complete.title.${group.book}`)}
      </AppText>
      <OrnamentDivider />
      <AppText color="onFeatureMuted" align="center">
        {t('complete.blessing')}
      </AppText>
    </FeatureSurface>
  );
}

const styles = StyleSheet.create({ surface: { alignItems: 'center', gap: spacing.md } });
