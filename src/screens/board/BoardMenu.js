import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookBadge } from '../../components/BookBadge';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useIdentity } from '../../hooks/useIdentity';
import { canRedistribute } from '../../utils/roundProgress';
import { BoardMenuRows } from '../share/BoardMenuRows';

export function BoardMenu({ board, onRedistribute, onClose }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { userId } = useIdentity();
  const { group } = board;

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName, { groupId: group.id });
  }

  return (
    <Sheet
      isVisible
      title={group.name}
      subtitle={t(`modes.${group.mode}.hint`)}
      leading={<BookBadge book={group.book} />}
      onClose={onClose}
    >
      <View>
        <ListRow
          icon="person-add-outline"
          title={t('board.invite')}
          hasChevron
          onPress={() => openScreen('Invite')}
        />
        <BoardMenuRows board={board} onClose={onClose} />
        {group.adminId === userId && canRedistribute(board) && (
          <ListRow
            icon="git-network-outline"
            title={t('distribute.title')}
            onPress={onRedistribute}
          />
        )}
        <ListRow
          icon="people-outline"
          title={t('settings.memberTitle')}
          hasChevron
          onPress={() => openScreen('GroupSettings')}
        />
      </View>
    </Sheet>
  );
}
