import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ProgressCard } from '../../components/ProgressCard';
import { useFormatDate } from '../../hooks/useFormatDate';
import { describeReading } from '../../i18n/describeReading';

/** A solo plan or a Hizb group on Home. */
export function ScheduleCard({ book, title, schedule, onPress }) {
  const { t } = useTranslation('plans');
  const formatDate = useFormatDate();
  const { days, currentDay, missedDays, readCount, isComplete } = schedule;

  function getSubtitle() {
    if (isComplete) return t(book === 'hizb' ? 'hizb.cycleComplete' : 'complete.title');
    if (currentDay?.status === 'read') return t('card.todayRead');
    if (currentDay) {
      return t('card.today', { reading: describeReading(t, currentDay.reading).title });
    }
    if (schedule.nextDay) return t('plan.startsOn', { date: formatDate(days[0].date) });
    return t('plan.daysLeft', { count: missedDays.length });
  }

  return (
    <ProgressCard
      book={book}
      title={title}
      subtitle={getSubtitle()}
      badge={
        missedDays.length > 0 && (
          <Badge tone="danger" label={t('missed.count', { count: missedDays.length })} />
        )
      }
      value={readCount / days.length}
      progressLabel={`${readCount} / ${days.length}`}
      onPress={onPress}
    />
  );
}
