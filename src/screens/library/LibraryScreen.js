import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen, screenContentStyle } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../theme';
import { LibraryIndex } from './LibraryIndex';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 300;

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('sura');
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());

  return (
    <Screen
      title={t('library:title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="information-circle-outline"
          label={t('library:sources.title')}
          onPress={() => navigation.navigate('Sources')}
        />
      }
    >
      <View style={styles.searchBar}>
        <SearchField
          label={t('library:search.label')}
          placeholder={t('library:search.placeholder')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
      </View>
      {searchedQuery ? (
        <SearchResults query={searchedQuery} />
      ) : (
        <LibraryIndex tab={tab} onTabChange={setTab} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { ...screenContentStyle, flexGrow: 0, paddingBottom: spacing.sm },
});
