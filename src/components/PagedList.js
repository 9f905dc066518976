import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { sizes, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { screenContentStyle } from './Screen';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.error}>
      <ErrorBanner error={query.error} />
      <Button
        label={t('retry')}
        icon="refresh"
        variant="secondary"
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

/** A screen's list over an infinite `query`, with pull to refresh and loading at the end. */
export function PagedList({ query, ...listProps }) {
  const refreshControl = useRefreshControl(query.refetch);
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isError;

  return (
    <FlatList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={canLoadNextPage ? () => query.fetchNextPage() : undefined}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyle, gap: spacing.md },
  spinner: { height: sizes.button },
  error: { gap: spacing.sm },
});
