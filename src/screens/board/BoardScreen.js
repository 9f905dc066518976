import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardFallback } from '../../components/BoardFallback';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useBoardQuery } from '../../hooks/groups/useBoardQuery';
import { getBookName } from '../../i18n/describeReading';
import { HizbBoard } from '../hizb/HizbBoard';
import { BoardMenu } from './BoardMenu';
import { RoundBoard } from './RoundBoard';
import { RedistributeSheet } from './RoundSheets';

export function BoardScreen({ navigation, route }) {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const boardQuery = useBoardQuery(groupId, { isPolled: useIsFocused() });
  const [activeSheet, setActiveSheet] = useState(null);
  const closeSheet = () => setActiveSheet(null);
  const board = boardQuery.data;
  if (!board) return <BoardFallback title="" boardQuery={boardQuery} />;

  const { group, members, round } = board;
  return (
    <Screen
      title={group.name}
      subtitle={`${getBookName(t, group.book)} · ${t('memberCount', { count: members.length })}`}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon="person-add-outline"
            label={t('board.invite')}
            onPress={() => navigation.navigate('Invite', { groupId })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('board.menu')}
            onPress={() => setActiveSheet('menu')}
          />
        </>
      }
    >
      {group.book === 'hizb' ? (
        <HizbBoard board={board} onRefresh={boardQuery.refetch} />
      ) : (
        <RoundBoard key={round.id} board={board} onRefresh={boardQuery.refetch} />
      )}
      {activeSheet === 'menu' && (
        <BoardMenu
          board={board}
          onRedistribute={() => setActiveSheet('redistribute')}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'redistribute' && <RedistributeSheet round={round} onClose={closeSheet} />}
    </Screen>
  );
}
