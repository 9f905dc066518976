import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SyncStatus } from '../../components/SyncStatus';
import { TipCard } from '../../components/TipCard';
import { useGroupsQuery } from '../../hooks/groups/useGroupsQuery';
import { usePlansQuery } from '../../hooks/plans/usePlansQuery';
import { usePositions } from '../../hooks/reading/usePositions';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { PlanList } from '../plan/PlanList';
import { ContinueCard } from '../reader/ContinueCard';
import { GroupList } from './GroupList';
import { ActionDiscs, ActionRows } from './HomeActions';
import { HomeHeader } from './HomeHeader';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const queryClient = useQueryClient();
  const groupsQuery = useGroupsQuery();
  const plansQuery = usePlansQuery();
  const { positions } = usePositions();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));
  const isEmpty = groupsQuery.data?.length === 0 && !plansQuery.data?.length;

  return (
    <Screen refreshControl={refreshControl}>
      <HomeHeader />
      <SyncStatus />
      {isEmpty ? (
        <>
          {positions.length > 0 ? (
            <ContinueCard />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
            />
          )}
          <TipCard tipId="home.empty" message={t('home.emptyTip')} />
          <ActionRows />
        </>
      ) : (
        <>
          <ContinueCard />
          <ActionDiscs />
          <TipCard tipId="home" message={t('home.tip')} />
          <GroupList groupsQuery={groupsQuery} />
          <PlanList />
        </>
      )}
      <RowGroup>
        <ListRow
          icon="library-outline"
          tone="gold"
          title={t('home.library')}
          subtitle={t('home.libraryHint')}
          hasChevron
          onPress={() => navigation.navigate('Library')}
        />
      </RowGroup>
    </Screen>
  );
}
