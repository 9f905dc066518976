import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { getMemberName } from '../../i18n/getMemberName';

export function MemberSheet({ member, isAdmin, onOpenSheet, onClose }) {
  const { t } = useTranslation('groups');
  const name = getMemberName(t, member);
  return (
    <Sheet isVisible title={name} leading={<Avatar name={name} />} onClose={onClose}>
      <View>
        {isAdmin && (
          <ListRow
            icon="key-outline"
            title={t('settings.makeAdmin')}
            onPress={() => onOpenSheet('transferAdmin', member)}
          />
        )}
        <ListRow
          icon="flag-outline"
          title={t('settings.reportMember')}
          onPress={() => onOpenSheet('report', member)}
        />
        {isAdmin && (
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title={t('settings.remove')}
            onPress={() => onOpenSheet('removeMember', member)}
          />
        )}
      </View>
    </Sheet>
  );
}
