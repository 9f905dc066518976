import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useBoardQuery } from '../../hooks/groups/useBoardQuery';
import { usePartMarks } from '../../hooks/groups/usePartMarks';
import { useIdentity } from '../../hooks/useIdentity';
import { describeReading } from '../../i18n/describeReading';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { showErrorToast } from '../../i18n/showErrorToast';
import { spacing } from '../../theme';
import { MarkConfirmation } from './MarkConfirmation';
import { selectPartsToMark } from './markSuggestion';
import { PartChoiceSheet } from './PartChoiceSheet';

function PartMarks({ groupId, reading, pageId, parts, viaPrint }) {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const { markPartsRead, undoPartsRead } = usePartMarks();
  const [isChoosing, setIsChoosing] = useState(false);
  const [lastMark, setLastMark] = useState({ pageId: null, partIds: [] });

  const getTitle = (someParts) =>
    describeReading(t, { ...reading, indexes: someParts.map(({ index }) => index) }).title;
  const unreadParts = parts.filter(({ state }) => state !== 'read');
  const readParts = parts.filter(({ state }) => state === 'read');
  const suggestedParts = selectPartsToMark({ reading, pageId, unreadParts });
  const lastMarkedParts = readParts.filter(({ id }) => lastMark.partIds.includes(id));

  async function markParts(partsToMark) {
    setIsChoosing(false);
    setLastMark({ pageId, partIds: partsToMark.map(({ id }) => id) });
    await markPartsRead({ groupId, parts: partsToMark, viaPrint });
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }

  // With nothing to suggest and nothing read, the page belongs to a part that another member took.
  if (suggestedParts.length === 0 && readParts.length === 0) {
    return <Banner message={t('mark.takenByOther')} />;
  }
  const isJustMarked = lastMarkedParts.length > 0 && lastMark.pageId === pageId;
  if (isJustMarked || suggestedParts.length === 0) {
    const confirmedParts = isJustMarked ? lastMarkedParts : readParts;
    return (
      <>
        <MarkConfirmation
          title={getTitle(confirmedParts)}
          isPending={confirmedParts.some(({ isPending }) => isPending)}
          onUndo={() => undoPartsRead({ groupId, parts: confirmedParts }).catch(showErrorToast)}
        />
        {unreadParts.length === 0 && (
          <Button label={t('done')} onPress={() => navigation.goBack()} />
        )}
      </>
    );
  }
  const hasChoice = unreadParts.length > 1;
  return (
    <View style={styles.buttons}>
      <Button
        icon={hasChoice ? undefined : 'checkmark-circle-outline'}
        label={t('mark.action', { parts: getTitle(suggestedParts) })}
        onPress={() => markParts(suggestedParts).catch(showErrorToast)}
        style={styles.markButton}
      />
      {hasChoice && (
        <Button
          variant="secondary"
          label={t('mark.choose')}
          accessibilityHint={t(`mark.question.${reading.unit}`)}
          onPress={() => setIsChoosing(true)}
          style={styles.chooseButton}
        />
      )}
      {isChoosing && (
        <PartChoiceSheet
          unit={reading.unit}
          parts={unreadParts}
          initialParts={suggestedParts}
          getTitle={getTitle}
          onMark={(chosenParts) => markParts(chosenParts).catch(showErrorToast)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

/** Marks the user's parts of `reading` read in the group's current round. */
export function RoundFooter({ groupId, reading, pageId, viaPrint }) {
  const { t } = useTranslation('reader');
  const { userId } = useIdentity();
  const { data: board, error, refetch } = useBoardQuery(groupId);

  if (!board) {
    if (!error) return <Button label={t('mark.plainAction')} isLoading />;
    const canRetry = error.code !== 'group_not_found';
    const action = canRetry ? { label: t('retry'), onPress: () => refetch() } : undefined;
    return <Banner message={getErrorMessage(t, error)} action={action} />;
  }
  // A part that returned to the pool during the reading can still be marked.
  const parts = board.parts.filter(
    ({ index, state, claimedBy }) =>
      reading.indexes.includes(index) && (claimedBy === userId || state === 'open'),
  );
  return (
    <PartMarks
      groupId={groupId}
      reading={reading}
      pageId={pageId}
      parts={parts}
      viaPrint={viaPrint}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  markButton: { flex: 1, paddingHorizontal: spacing.sm },
  chooseButton: { maxWidth: '40%', paddingHorizontal: spacing.md },
});
