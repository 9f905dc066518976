import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useFormatDate } from '../../hooks/useFormatDate';
import { describeReading } from '../../i18n/describeReading';
import { DayBadge } from './DayBadge';
import { useDayActions } from './useDayActions';

/** The actions for `day`. Hidden while `day` is null. */
export function DaySheet({ day, onClose }) {
  const { t } = useTranslation('plans');
  const formatDate = useFormatDate();
  const { openDay, markDayFromPrint, undoDay } = useDayActions();
  if (!day) return null;

  const { title, detail } = describeReading(t, day.reading);
  const closeAndRun = (action) => () => {
    onClose();
    action(day);
  };

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={title}
      subtitle={`${formatDate(day.date)} · ${t(`status.${day.status}`)}`}
      leading={<DayBadge day={day} />}
    >
      <AppText color="textMuted">{detail}</AppText>
      <Button icon="book-outline" label={t('day.read')} onPress={closeAndRun(openDay)} />
      {day.status === 'read' ? (
        <ListRow
          icon="arrow-undo-outline"
          title={t('day.undoMark')}
          subtitle={t('day.undoMarkHint')}
          onPress={closeAndRun(undoDay)}
        />
      ) : (
        <ListRow
          icon="checkmark-done-outline"
          title={t('day.markPrint')}
          subtitle={t('day.markPrintHint')}
          onPress={closeAndRun(markDayFromPrint)}
        />
      )}
    </Sheet>
  );
}
