import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useMarkDayMutation } from '../../hooks/plans/planMutations';
import { describeReading } from '../../i18n/describeReading';
import { showErrorToast } from '../../i18n/showErrorToast';
import { showToast } from '../../store/useToastStore';

/** What a user can do with a day of a solo plan or a Hizb plan. */
export function useDayActions() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { mutateAsync: saveMark } = useMarkDayMutation();

  /** Resolves to whether the mark was saved; a failure is shown. */
  async function setDayRead(day, isRead) {
    try {
      await saveMark({ day, isRead });
      if (isRead) Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  const undoDay = (day) => setDayRead(day, false);

  return {
    openDay: ({ reading, source }) => navigation.navigate('Reader', { reading, source }),
    markDay: (day) => setDayRead(day, true),
    undoDay,
    async markDayFromPrint(day) {
      if (!(await setDayRead(day, true))) return;
      showToast({
        message: t('day.marked', { reading: describeReading(t, day.reading).title }),
        action: { label: t('undo'), onPress: () => undoDay(day) },
      });
    },
  };
}
