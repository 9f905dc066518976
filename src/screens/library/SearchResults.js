import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { getSuraName } from '../../i18n/describeReading';
import { spacing } from '../../theme';
import { DestinationRow } from './DestinationRow';
import { findDestinations } from './findDestinations';
import { LibraryList } from './LibraryList';
import { useVerseSearch } from './useVerseSearch';
import { VerseCard } from './VerseCard';

function createDestinationItem({ unit, index, verse }) {
  const key = `${unit}:${index}:${verse}`;
  return unit === 'verse' ? { key, verseKey: `quran:${index}:${verse}` } : { key, unit, index };
}

const prependHeading = (key, heading, items) =>
  items.length > 0 ? [{ key, heading }, ...items] : [];

function renderItem({ item: { heading, verseKey, compiledQuery, unit, index } }) {
  if (heading) return <SectionLabel style={styles.heading}>{heading}</SectionLabel>;
  if (verseKey) return <VerseCard verseKey={verseKey} compiledQuery={compiledQuery} />;
  return <DestinationRow unit={unit} index={index} sourceType="lookup" />;
}

function getEmptyMessage(t, rangeError) {
  if (!rangeError) return t('library:search.emptyMessage');
  const { unit, maxIndex, sura } = rangeError;
  return t(`library:search.ranges.${unit}`, { maxIndex, name: sura && getSuraName(t, sura) });
}

export function SearchResults({ query }) {
  const { t, i18n } = useTranslation();
  const { destinations, rangeError } = useMemo(() => findDestinations(query), [query]);
  const { compiledQuery, verseKeys, isIndexing } = useVerseSearch(query, i18n.language);

  const items = [
    ...prependHeading(
      'destinations',
      t('library:search.goTo'),
      destinations.map(createDestinationItem),
    ),
    ...prependHeading(
      'matches',
      t('library:search.matchCount', { count: verseKeys.length }),
      verseKeys.map((verseKey) => ({ key: verseKey, verseKey, compiledQuery })),
    ),
  ];
  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t('library:search.emptyTitle')}
      message={getEmptyMessage(t, rangeError)}
    />
  );

  return (
    <LibraryList
      // A new key scrolls the results of a new query back to the top.
      key={query}
      data={items}
      renderItem={renderItem}
      initialNumToRender={6}
      windowSize={7}
      ListEmptyComponent={isIndexing ? <Skeleton /> : emptyState}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
