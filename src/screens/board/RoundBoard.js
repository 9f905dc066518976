import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { screenContentStyle } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Section } from '../../components/Section';
import { SyncStatus } from '../../components/SyncStatus';
import { TipCard } from '../../components/TipCard';
import { useIdentity } from '../../hooks/useIdentity';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getMemberName } from '../../i18n/getMemberName';
import { canRedistribute, listClaimedParts } from '../../utils/roundProgress';
import { CompletionActions } from '../share/CompletionActions';
import { ClaimSeveralSheet } from './ClaimSeveralSheet';
import { CompletionSummary } from './CompletionSummary';
import { PartGrid } from './PartGrid';
import { PartSheet } from './PartSheet';
import { NewRoundSheet, RedistributeSheet } from './RoundSheets';
import { RoundShortcuts } from './RoundShortcuts';
import { RoundSummary } from './RoundSummary';
import { usePartActions } from './usePartActions';

/** The body and footer of the board of a Qur'an or Cevşen group. */
export function RoundBoard({ board, onRefresh }) {
  const { group, round, members, parts } = board;
  const { t } = useTranslation('groups');
  const { userId } = useIdentity();
  const actions = usePartActions(group);
  const refreshControl = useRefreshControl(onRefresh);
  const [sheet, setSheet] = useState(null);
  const openSheet = (name) => setSheet({ name });
  const closeSheet = () => setSheet(null);

  const namesByUserId = useMemo(
    () => new Map(members.map((member) => [member.userId, getMemberName(t, member)])),
    [members, t],
  );
  const handlePartPress = useCallback(
    (part) =>
      part.state === 'open'
        ? actions.claimParts([part])
        : setSheet({ name: 'part', partId: part.id }),
    [actions],
  );

  const isAdmin = group.adminId === userId;
  const isComplete = parts.every((part) => part.state === 'read');
  const ownParts = listClaimedParts(parts, userId);
  const openParts = parts.filter((part) => part.state === 'open');
  const sheetPart = parts.find((part) => part.id === sheet?.partId && part.state !== 'open');
  // A sheet whose subject is gone closes, so that it cannot return when the board changes again.
  if (
    (sheet?.name === 'part' && !sheetPart) ||
    (sheet?.name === 'claimSeveral' && openParts.length === 0)
  )
    closeSheet();
  const isAwaitingSplit = canRedistribute(board) && openParts.length > 0;
  const isAwaitingTurn =
    isAwaitingSplit && group.mode === 'turn' && openParts.length === parts.length;
  const gridLabel = openParts.length > 0 ? group.book : 'taken';

  return (
    <>
      <ScrollView contentContainerStyle={screenContentStyle} refreshControl={refreshControl}>
        <SyncStatus />
        {isComplete ? (
          <>
            <CompletionSummary board={board} />
            <CompletionActions board={board} />
            {!isAdmin && (
              <AppText color="textMuted" align="center">
                {t('complete.waiting')}
              </AppText>
            )}
          </>
        ) : (
          <>
            <RoundSummary round={round} parts={parts} userId={userId} />
            <TipCard tipId={`board.${group.book}`} message={t(`board.tip.${group.book}`)} />
            {isAwaitingTurn && !isAdmin && (
              <Banner icon="hourglass-outline" message={t('distribute.waiting')} />
            )}
            <RoundShortcuts
              board={board}
              openParts={openParts}
              isAwaitingSplit={isAwaitingSplit && isAdmin}
              onOpenSheet={openSheet}
            />
          </>
        )}
        <Section title={t(`board.gridLabel.${isComplete ? 'complete' : gridLabel}`)}>
          <PartGrid
            book={group.book}
            parts={parts}
            userId={userId}
            namesByUserId={namesByUserId}
            onPartPress={handlePartPress}
          />
        </Section>
      </ScrollView>
      {ownParts.length > 0 && (
        <ScreenFooter>
          <Button
            label={t('board.read', { part: actions.describe(ownParts).inlineTitle })}
            icon="book-outline"
            onPress={() => actions.openReader(ownParts)}
          />
          {ownParts.length > 1 && (
            <Button
              label={t('board.markAll')}
              icon="checkmark-done-outline"
              variant="secondary"
              onPress={() => actions.markReadFromPrint(ownParts)}
            />
          )}
        </ScreenFooter>
      )}
      {isComplete && isAdmin && (
        <ScreenFooter>
          <Button
            label={t('complete.newRound')}
            icon="refresh"
            onPress={() => openSheet('newRound')}
          />
        </ScreenFooter>
      )}
      {sheetPart && (
        <PartSheet
          part={sheetPart}
          isOwn={sheetPart.claimedBy === userId}
          isAdmin={isAdmin}
          ownerName={namesByUserId.get(sheetPart.claimedBy)}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'claimSeveral' && openParts.length > 0 && (
        <ClaimSeveralSheet openParts={openParts} actions={actions} onClose={closeSheet} />
      )}
      {sheet?.name === 'redistribute' && <RedistributeSheet round={round} onClose={closeSheet} />}
      {sheet?.name === 'newRound' && <NewRoundSheet round={round} onClose={closeSheet} />}
    </>
  );
}
