import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { selectDayToRead } from '../../utils/planSchedule';

const LABEL_KEYS = { due: 'day.readToday', upcoming: 'day.readAhead', missed: 'day.readMissed' };

/** Offers today's part, then Read ahead, then what was missed. Empty when everything is read. */
export function NextReadingButton({ schedule, onOpen }) {
  const { t } = useTranslation('plans');
  const day = selectDayToRead(schedule);
  if (!day) return null;
  return (
    <Button
      icon={day.status === 'upcoming' ? 'play-forward-outline' : 'book-outline'}
      label={t(LABEL_KEYS[day.status])}
      onPress={() => onOpen(day)}
    />
  );
}
