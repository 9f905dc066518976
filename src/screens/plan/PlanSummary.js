import { useTranslation } from 'react-i18next';

import { useFormatDate } from '../../hooks/useFormatDate';
import { DAY_STYLES } from './dayStyles';
import { ScheduleSummary } from './ScheduleSummary';

const MIN_DOT_COUNT = 24;

export function PlanSummary({ schedule }) {
  const { t } = useTranslation('plans');
  const formatDate = useFormatDate();
  const { days, currentDay, nextDay, missedDays, readCount } = schedule;

  function getTitle() {
    if (currentDay) return t('day.progress', { day: currentDay.dayNumber, dayCount: days.length });
    if (nextDay) return t('plan.startsOn', { date: formatDate(days[0].date) });
    return t('plan.daysLeft', { count: missedDays.length });
  }

  // A short plan gets several dots a day, so that they still form a ring.
  const dotsPerDay = Math.ceil(MIN_DOT_COUNT / days.length);
  const finishDate = formatDate(days[days.length - 1].date);
  const facts = [
    { icon: DAY_STYLES.read.icon, text: t('plan.daysRead', { count: readCount }) },
    missedDays.length > 0 && {
      icon: DAY_STYLES.missed.icon,
      color: 'danger',
      text: t('missed.count', { count: missedDays.length }),
    },
    { icon: 'flag-outline', color: 'goldText', text: t('plan.lastDay', { date: finishDate }) },
  ];

  return (
    <ScheduleSummary
      dotColors={days.flatMap((day) => Array(dotsPerDay).fill(DAY_STYLES[day.status].dot))}
      percentage={Math.floor((readCount * 100) / days.length)}
      title={getTitle()}
      facts={facts.filter(Boolean)}
    />
  );
}
