import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { SectionLabel } from '../../components/Section';
import { TipCard } from '../../components/TipCard';
import { HIZB_PORTION_COUNT } from '../../data/hizbPortions';
import { JUZ_COUNT, SURA_COUNT } from '../../data/quranStructure';
import { spacing } from '../../theme';
import { listIndexes } from '../../utils/indexRanges';
import { BabGrid } from './BabGrid';
import { BookmarkList } from './BookmarkList';
import { DestinationRow } from './DestinationRow';
import { LibraryList } from './LibraryList';

const TABS = ['sura', 'juz', 'bab', 'portion', 'bookmarks'];
const ROW_COUNTS = { sura: SURA_COUNT, juz: JUZ_COUNT, bab: 0, portion: HIZB_PORTION_COUNT };

export function LibraryIndex({ tab, onTabChange }) {
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <TipCard tipId="library" message={t('library:tip')} />
      <ChipGroup
        label={t('library:tabsLabel')}
        options={TABS.map((value) => ({ value, label: t(`library:tabs.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
      <SectionLabel>{t(`library:headings.${tab}`)}</SectionLabel>
    </View>
  );

  if (tab === 'bookmarks') return <BookmarkList header={header} />;
  return (
    <LibraryList
      data={listIndexes(1, ROW_COUNTS[tab])}
      keyExtractor={(index) => `${tab}:${index}`}
      renderItem={({ item }) => <DestinationRow unit={tab} index={item} sourceType="library" />}
      ListHeaderComponent={header}
      ListFooterComponent={tab === 'bab' ? <BabGrid /> : null}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
