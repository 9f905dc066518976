import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';
import { useDiscoverQuery } from '../../hooks/organiser/useDiscoverQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useHiddenGroupStore } from '../../store/useHiddenGroupStore';
import { DiscoverFallback } from './DiscoverFallback';
import { DiscoverFilters } from './DiscoverFilters';
import { DiscoverRow } from './DiscoverRow';
import { HiddenGroups } from './HiddenGroups';

const SEARCH_DELAY_MS = 250;
const MIN_SCROLLABLE_ROW_COUNT = 10;

export function DiscoverScreen({ navigation }) {
  const { t } = useTranslation('organiser');
  const [typedText, setTypedText] = useState('');
  const [book, setBook] = useState(undefined);
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const query = useDiscoverQuery({ searchText, book });
  const hiddenGroups = useHiddenGroupStore((state) => state.hiddenGroups);
  const { refetch, fetchNextPage } = query;

  // Joining a group changes its row.
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );

  const hiddenIds = new Set(hiddenGroups.map((group) => group.id));
  const loadedGroups = query.isRefetchError ? [] : (query.data ?? []);
  const groups = loadedGroups.filter((group) => !hiddenIds.has(group.id));

  // Hidden groups can leave too few rows for the list to scroll and ask for more.
  const needsNextPage =
    groups.length < MIN_SCROLLABLE_ROW_COUNT &&
    query.hasNextPage &&
    !query.isFetching &&
    !query.isError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage, query.dataUpdatedAt]);

  function clearFilters() {
    setTypedText('');
    setBook(undefined);
  }

  return (
    <Screen title={t('discover.title')} subtitle={t('discover.subtitle')} isScrollable={false}>
      <DiscoverFilters
        searchText={typedText}
        book={book}
        onSearchTextChange={setTypedText}
        onBookChange={setBook}
      />
      <PagedList
        // A new search starts at the top.
        key={`${book}:${searchText}`}
        testID="discover-list"
        query={query}
        data={groups}
        renderItem={({ item: group }) => (
          <DiscoverRow
            group={group}
            onPress={() => navigation.navigate('Join', { groupId: group.id })}
          />
        )}
        ListHeaderComponent={
          <>
            {groups.length > 0 && <TipCard tipId="discover" message={t('discover.tip')} />}
            <HiddenGroups />
          </>
        }
        ListEmptyComponent={
          <DiscoverFallback
            query={query}
            isFiltered={searchText !== '' || book !== undefined}
            onClearFilters={clearFilters}
          />
        }
      />
    </Screen>
  );
}
