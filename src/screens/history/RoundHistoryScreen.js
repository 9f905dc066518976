import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FeatureSurface } from '../../components/FeatureSurface';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/Section';
import { TipCard } from '../../components/TipCard';
import { useRoundHistoryQuery } from '../../hooks/organiser/useRoundHistoryQuery';
import { spacing } from '../../theme';
import { CompletionSheet } from '../share/CompletionSheet';
import { RoundCard } from './RoundCard';

const SKELETON_HEIGHTS = [128, 72, 72, 72];

function HistoryHeader({ query }) {
  const { t } = useTranslation('organiser');
  const { book, completedCount } = query.data;
  return (
    <View style={styles.header}>
      <FeatureSurface>
        <SectionLabel color="featureGold">{t('history.total')}</SectionLabel>
        <AppText variant="display" color="onFeature">
          {t(`history.completedCount.${book}`, { count: completedCount })}
        </AppText>
        <AppText color="onFeatureMuted">{t('completion.blessing')}</AppText>
      </FeatureSurface>
      <TipCard tipId="roundHistory" message={t('history.tip')} />
      {query.isRefetchError && <ErrorBanner error={query.error} />}
    </View>
  );
}

export function RoundHistoryScreen({ route }) {
  const { t } = useTranslation('organiser');
  const query = useRoundHistoryQuery(route.params.groupId);
  const [sharedRound, setSharedRound] = useState(null);

  if (!query.data) {
    return (
      <Screen title={t('history.title')}>
        <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  const { book, groupName, rounds } = query.data;
  return (
    <Screen title={t('history.title')} subtitle={groupName} isScrollable={false}>
      <PagedList
        testID="round-list"
        query={query}
        data={rounds}
        renderItem={({ item: round, index }) => (
          <RoundCard
            round={round}
            book={book}
            isInitiallyExpanded={index === 0}
            onShare={() => setSharedRound(round)}
          />
        )}
        ListHeaderComponent={rounds.length > 0 ? <HistoryHeader query={query} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
      {sharedRound && (
        <CompletionSheet
          group={{ name: groupName, book }}
          round={sharedRound}
          partCount={sharedRound.readers.flatMap((reader) => reader.indexes).length}
          readerCount={sharedRound.readerCount}
          isVisible
          onClose={() => setSharedRound(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
