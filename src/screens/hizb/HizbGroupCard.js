import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProgressCard } from '../../components/ProgressCard';
import { useHizbSchedule } from '../../hooks/plans/useHizbSchedule';
import { ScheduleCard } from '../plan/ScheduleCard';

/** A Hizb group on Home, with the user's own progress through the current cycle. */
export function HizbGroupCard({ group }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { schedule } = useHizbSchedule(group.id, group);
  const cardProps = {
    book: 'hizb',
    title: group.name,
    onPress: () => navigation.navigate('Board', { groupId: group.id }),
  };

  if (schedule) return <ScheduleCard {...cardProps} schedule={schedule} />;
  const subtitle = t('hizb.planName', { days: group.hizbPlanDays });
  return <ProgressCard {...cardProps} subtitle={subtitle} value={0} />;
}
