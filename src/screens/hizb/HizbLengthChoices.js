import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ChoiceCard } from '../../components/ChoiceCard';
import { StarBadge } from '../../components/StarBadge';
import { listPrintedCopyPortions } from '../../data/hizbPortions';
import { sizes, spacing } from '../../theme';
import { formatRanges } from '../../utils/indexRanges';
import { formatDailyAmount } from '../plan/formatDailyAmount';

/** A choice among plan `lengths`, and which portions need the printed book. */
export function HizbLengthChoices({ lengths, value, onChange }) {
  const { t } = useTranslation('plans');
  const printedPortions = listPrintedCopyPortions();
  return (
    <>
      <View role="radiogroup" aria-label={t('hizb.myPlan')} style={styles.choices}>
        {lengths.map((planDays) => (
          <ChoiceCard
            key={planDays}
            leading={<StarBadge label={planDays} size={sizes.iconTile} />}
            title={t('dayCount', { count: planDays })}
            subtitle={formatDailyAmount(t, 'hizb', planDays)}
            isSelected={planDays === value}
            onPress={() => onChange(planDays)}
          />
        ))}
      </View>
      {printedPortions.length > 0 && (
        <Banner
          icon="book-outline"
          message={t('hizb.printedPortions', { portions: formatRanges(printedPortions) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm } });
