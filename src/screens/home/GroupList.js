import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { HizbGroupCard } from '../hizb/HizbGroupCard';
import { GroupCard } from './GroupCard';

function GroupListContent({ groupsQuery }) {
  const { t } = useTranslation();
  if (groupsQuery.data) {
    return groupsQuery.data.map((group) =>
      group.book === 'hizb' ? (
        <HizbGroupCard key={group.id} group={group} />
      ) : (
        <GroupCard key={group.id} group={group} />
      ),
    );
  }
  if (!groupsQuery.isError) return <Skeleton />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={getErrorMessage(t, groupsQuery.error)}
      action={{ label: t('retry'), onPress: () => groupsQuery.refetch() }}
    />
  );
}

export function GroupList({ groupsQuery }) {
  const { t } = useTranslation('groups');
  if (groupsQuery.data?.length === 0) return null;
  return (
    <Section title={t('home.myGroups')}>
      <GroupListContent groupsQuery={groupsQuery} />
    </Section>
  );
}
