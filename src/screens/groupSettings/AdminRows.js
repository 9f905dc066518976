import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { VisibilityRow } from '../../components/VisibilityRow';
import { useUpdateGroupMutation } from '../../hooks/groups/useUpdateGroupMutation';

export function AdminRows({ group, onOpenSheet }) {
  const { t } = useTranslation('groups');
  const { mutate, variables, isPending, error } = useUpdateGroupMutation();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('settings.rename')}
          subtitle={group.name}
          hasChevron
          onPress={() => onOpenSheet('rename')}
        />
        <VisibilityRow
          isPublic={isPending ? variables.isPublic : group.isPublic}
          isDisabled={isPending}
          onChange={(isPublic) => mutate({ groupId: group.id, isPublic })}
        />
        <ListRow
          icon="refresh-outline"
          title={t('settings.replaceCode')}
          subtitle={t('settings.currentCode', { code: group.inviteCode })}
          hasChevron
          onPress={() => onOpenSheet('replaceCode')}
        />
      </RowGroup>
      <ErrorBanner error={error} />
    </>
  );
}
