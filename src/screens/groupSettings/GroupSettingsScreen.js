import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { BoardFallback } from '../../components/BoardFallback';
import { ListCardItem } from '../../components/ListCardItem';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen, screenContentStyle } from '../../components/Screen';
import { SectionLabel } from '../../components/Section';
import { TipCard } from '../../components/TipCard';
import { useBoardQuery } from '../../hooks/groups/useBoardQuery';
import { useIdentity } from '../../hooks/useIdentity';
import { spacing } from '../../theme';
import { ReportSheet } from '../safety/ReportSheet';
import { AdminRows } from './AdminRows';
import {
  LeaveSheet,
  RemoveMemberSheet,
  ReplaceCodeSheet,
  TransferAdminSheet,
} from './ConfirmationSheets';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { RenameSheet } from './RenameSheet';

const SHEETS_BY_NAME = {
  rename: RenameSheet,
  replaceCode: ReplaceCodeSheet,
  leave: LeaveSheet,
  member: MemberSheet,
  transferAdmin: TransferAdminSheet,
  removeMember: RemoveMemberSheet,
};

export function GroupSettingsScreen({ route }) {
  const { t } = useTranslation('groups');
  const { userId } = useIdentity();
  const boardQuery = useBoardQuery(route.params.groupId);
  const [sheet, setSheet] = useState(null);
  if (!boardQuery.data)
    return <BoardFallback title={t('settings.title')} boardQuery={boardQuery} />;

  const { group, members } = boardQuery.data;
  const isAdmin = group.adminId === userId;
  const openSheet = (name, member) => setSheet({ name, member });
  const closeSheet = () => setSheet(null);
  const ActiveSheet = SHEETS_BY_NAME[sheet?.name];

  const header = (
    <View style={styles.header}>
      <TipCard
        tipId="groupSettings"
        message={t(isAdmin ? 'settings.adminTip' : 'settings.memberTip')}
      />
      {isAdmin && <AdminRows group={group} onOpenSheet={openSheet} />}
      <RowGroup>
        {!isAdmin && (
          <ListRow
            icon="flag-outline"
            title={t('settings.reportGroup')}
            onPress={() => openSheet('report')}
          />
        )}
        <ListRow
          icon="exit-outline"
          tone="danger"
          title={t('settings.leave')}
          onPress={() => openSheet('leave')}
        />
      </RowGroup>
      <SectionLabel>{t('memberCount', { count: members.length })}</SectionLabel>
    </View>
  );

  return (
    <Screen title={t('settings.title')} subtitle={group.name} isScrollable={false}>
      <FlatList
        data={members}
        keyExtractor={(member) => member.userId}
        contentContainerStyle={[screenContentStyle, styles.list]}
        ListHeaderComponent={header}
        renderItem={({ item: member, index }) => (
          <ListCardItem index={index} itemCount={members.length}>
            <MemberRow
              member={member}
              isOwn={member.userId === userId}
              isGroupAdmin={member.userId === group.adminId}
              onPress={() => openSheet('member', member)}
            />
          </ListCardItem>
        )}
      />
      {ActiveSheet && (
        <ActiveSheet
          group={group}
          members={members}
          member={sheet.member}
          isAdmin={isAdmin}
          onOpenSheet={openSheet}
          onClose={closeSheet}
        />
      )}
      <ReportSheet
        isVisible={sheet?.name === 'report'}
        groupId={group.id}
        userId={sheet?.member?.userId}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});
