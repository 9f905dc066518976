import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { SearchField } from '../../components/SearchField';
import { getBookName } from '../../i18n/describeReading';
import { sizes, spacing } from '../../theme';

const MAX_SEARCH_LENGTH = 100;

export function DiscoverFilters({ searchText, book, onSearchTextChange, onBookChange }) {
  const { t } = useTranslation('organiser');
  const bookOptions = [
    { value: undefined, label: t('discover.allBooks') },
    { value: 'quran', label: getBookName(t, 'quran') },
    { value: 'cevsen', label: getBookName(t, 'cevsen') },
    { value: 'hizb', label: t('discover.hizbFilter') },
  ];

  return (
    <View style={styles.filters}>
      <View style={styles.field}>
        <SearchField
          label={t('discover.search')}
          placeholder={t('discover.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <ChipGroup
          label={t('discover.bookFilter')}
          options={bookOptions}
          value={book}
          onChange={onBookChange}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  field: { paddingHorizontal: spacing.lg },
  // The chips fill the width, and scroll only when they do not fit.
  chips: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: spacing.lg },
});
