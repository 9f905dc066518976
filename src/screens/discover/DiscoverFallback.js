import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { isConnectionError } from '../../i18n/getErrorMessage';

const SKELETON_HEIGHTS = [92, 92, 92, 92];

/** What Discover shows instead of rows: offline, failed, loading, no results or no groups. */
export function DiscoverFallback({ query, isFiltered, onClearFilters }) {
  const { t } = useTranslation('organiser');
  const navigation = useNavigation();

  if (isConnectionError(query.error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('discover.offlineTitle')}
        message={t('discover.offlineMessage')}
      >
        <Button
          label={t('retry')}
          icon="refresh"
          variant="secondary"
          isLoading={query.isFetching}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  if (query.isPending || query.isPlaceholderData || query.hasNextPage) {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('discover.noResultsTitle')}
        message={t('discover.noResultsMessage')}
      >
        <Button label={t('discover.showAll')} variant="secondary" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="compass-outline"
      title={t('discover.emptyTitle')}
      message={t('discover.emptyMessage')}
    >
      <Button
        label={t('discover.createGroup')}
        icon="add"
        onPress={() => navigation.navigate('CreateGroup')}
      />
    </EmptyState>
  );
}
