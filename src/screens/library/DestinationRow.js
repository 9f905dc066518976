import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StarBadge } from '../../components/StarBadge';
import { needsPrintedCopy } from '../../data/hizbPortions';
import { getSura } from '../../data/quranStructure';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { describeReading, getSuraName } from '../../i18n/describeReading';
import { arabicFonts, sizes, spacing, typography } from '../../theme';
import { createDestinationParams } from './readerParams';

const BOOK_BY_UNIT = { juz: 'quran', page: 'quran', bab: 'cevsen', portion: 'hizb' };

function describeDestination(t, { unit, index }) {
  if (unit === 'sura') {
    const { verseCount, firstPage } = getSura(index);
    const detail = t('library:suraDetail', { count: verseCount, page: firstPage });
    return { title: getSuraName(t, index), detail };
  }
  const { title, detail } = describeReading(t, {
    book: BOOK_BY_UNIT[unit],
    unit,
    indexes: [index],
  });
  const isPrinted = unit === 'portion' && needsPrintedCopy(index);
  const lines = [...detail.split(' · '), ...(isPrinted ? [t('library:needsPrintedCopy')] : [])];
  return { title, detail: lines.join('\n') };
}

/** A sura, juz, page, bab or portion that opens in the Reader with `sourceType`. */
export const DestinationRow = memo(function DestinationRow({ unit, index, sourceType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { title, detail } = describeDestination(t, { unit, index });
  const hasArabicName = unit === 'sura' && !hasLargeText;
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={detail}
        leading={<StarBadge label={index} size={sizes.touchTarget} />}
        trailing={
          hasArabicName && (
            <AppText color="primary" aria-hidden style={styles.arabicName}>
              {getSura(index).arabicName}
            </AppText>
          )
        }
        hasChevron={!hasArabicName}
        onPress={() =>
          navigation.navigate('Reader', createDestinationParams({ unit, index }, sourceType))
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
  arabicName: {
    fontFamily: arabicFonts.quran,
    fontSize: typography.figure.fontSize,
    lineHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
