import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useSharing } from '../../hooks/useSharing';
import { useToday } from '../../hooks/useToday';
import { formatProgressMessage } from './formatProgressMessage';

/** Rows for the board's menu sheet, which `onClose` closes. */
export function BoardMenuRows({ board, onClose }) {
  const { t } = useTranslation('organiser');
  const navigation = useNavigation();
  const sharing = useSharing();
  const today = useToday();

  // iOS presents the share sheet from the menu's modal, so the menu closes afterwards.
  const shareProgress = () =>
    sharing.shareText(formatProgressMessage(t, board, today)).then(onClose);

  function openHistory() {
    onClose();
    navigation.navigate('RoundHistory', { groupId: board.group.id });
  }

  return (
    <>
      <ListRow
        title={t('progress.share')}
        subtitle={t('progress.shareHint')}
        icon="chatbubble-ellipses-outline"
        onPress={shareProgress}
      />
      {board.group.book !== 'hizb' && (
        <ListRow
          title={t('history.title')}
          subtitle={t('history.hint')}
          icon="time-outline"
          hasChevron
          onPress={openHistory}
        />
      )}
    </>
  );
}
