import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { getMemberName } from '../../i18n/getMemberName';

export function MemberRow({ member, isOwn, isGroupAdmin, onPress }) {
  const { t } = useTranslation('groups');
  const name = getMemberName(t, member);
  return (
    <ListRow
      leading={<Avatar name={name} isOwn={isOwn} />}
      title={isOwn ? t('settings.ownName', { name }) : name}
      trailing={isGroupAdmin && <Badge tone="gold" label={t('settings.admin')} />}
      hasChevron={!isOwn}
      onPress={isOwn ? undefined : onPress}
    />
  );
}
