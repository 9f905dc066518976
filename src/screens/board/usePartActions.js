import { useFocusEffect, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useClaimPartsMutation } from '../../hooks/groups/useClaimPartsMutation';
import { usePartMarks } from '../../hooks/groups/usePartMarks';
import { useReleasePartMutation } from '../../hooks/groups/useReleasePartMutation';
import { describeParts } from '../../i18n/describeParts';
import { showErrorToast } from '../../i18n/showErrorToast';
import { hideToast, showToast } from '../../store/useToastStore';
import { getPartsReading } from '../../utils/roundProgress';

const listPartIndexes = (parts) => parts.map((part) => part.index);

/** What a member does with parts. Each action confirms at once, and a failure replaces its toast. */
export function usePartActions({ id: groupId, book }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { mutateAsync: sendClaim } = useClaimPartsMutation();
  const { mutateAsync: sendRelease } = useReleasePartMutation();
  const { markPartsRead, undoPartsRead } = usePartMarks();

  // In the Reader, a claim's Undo would cover the text and lie beside the page controls.
  useFocusEffect(useCallback(() => hideToast, []));

  return useMemo(() => {
    const describe = (parts) => describeParts(t, book, listPartIndexes(parts));

    function releaseParts(parts) {
      showToast({ message: t('board.released', { part: describe(parts).title }) });
      parts.forEach((part) => sendRelease({ groupId, part }).catch(showErrorToast));
    }

    function claimParts(parts) {
      Haptics.selectionAsync();
      showToast({
        message: t('board.claimed', { part: describe(parts).inlineTitle }),
        action: { label: t('undo'), onPress: () => releaseParts(parts) },
      });
      sendClaim({ groupId, parts }).catch(showErrorToast);
    }

    function undoMarks(parts) {
      undoPartsRead({ groupId, parts }).catch(showErrorToast);
    }

    function markReadFromPrint(parts) {
      const showSuccess = () =>
        showToast({
          message: t('board.marked', { part: describe(parts).title }),
          action: { label: t('undo'), onPress: () => undoMarks(parts) },
        });
      markPartsRead({ groupId, parts, viaPrint: true }).then(showSuccess, showErrorToast);
    }

    function openReader(parts, source = { type: 'round', groupId }) {
      navigation.navigate('Reader', {
        reading: getPartsReading(book, listPartIndexes(parts)),
        source,
      });
    }

    return { describe, claimParts, releaseParts, undoMarks, markReadFromPrint, openReader };
  }, [t, navigation, book, groupId, sendClaim, sendRelease, markPartsRead, undoPartsRead]);
}
