import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { usePlansQuery } from '../../hooks/plans/usePlansQuery';
import { useToday } from '../../hooks/useToday';
import { createSoloSchedule } from '../../utils/planSchedule';
import { ScheduleCard } from './ScheduleCard';

/** Home's "My plans" section, with completed plans last. Empty when the user has no plan. */
export function PlanList() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const today = useToday();
  const { data: plans, error, refetch } = usePlansQuery();

  const entries = useMemo(
    () =>
      (plans ?? [])
        .map((plan) => ({ plan, schedule: createSoloSchedule(plan, today) }))
        .sort((left, right) => left.schedule.isComplete - right.schedule.isComplete),
    [plans, today],
  );

  // An error without a status is a connection error, which Home already shows.
  if (!plans && error?.status) {
    const action = { label: t('retry'), onPress: () => refetch() };
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={t('list.failed')}
        action={action}
      />
    );
  }
  if (entries.length === 0) return null;

  return (
    <Section title={t('list.title')}>
      {entries.map(({ plan, schedule }) => (
        <ScheduleCard
          key={plan.id}
          book={plan.book}
          title={t(`plan.name.${plan.book}`, { days: plan.days })}
          schedule={schedule}
          onPress={() => navigation.navigate('Plan', { planId: plan.id })}
        />
      ))}
    </Section>
  );
}
