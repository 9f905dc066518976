import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

/** The next steps above the grid. Renders nothing if none applies. */
export function RoundShortcuts({
  board: { group, members },
  openParts,
  isAwaitingSplit,
  onOpenSheet,
}) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const rows = [
    members.length === 1 && (
      <ListRow
        key="invite"
        icon="person-add-outline"
        tone="gold"
        title={t('board.inviteFirstTitle')}
        subtitle={t('board.inviteFirstHint')}
        hasChevron
        onPress={() => navigation.navigate('Invite', { groupId: group.id })}
      />
    ),
    members.length > 1 && isAwaitingSplit && (
      <ListRow
        key="redistribute"
        icon="git-network-outline"
        tone="gold"
        title={t('distribute.title')}
        subtitle={t('distribute.hint', { count: members.length })}
        onPress={() => onOpenSheet('redistribute')}
      />
    ),
    group.book === 'cevsen' && openParts.length > 1 && (
      <ListRow
        key="claimSeveral"
        icon="duplicate-outline"
        title={t('board.takeSeveral')}
        subtitle={t('board.takeSeveralHint')}
        onPress={() => onOpenSheet('claimSeveral')}
      />
    ),
  ].filter(Boolean);

  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
