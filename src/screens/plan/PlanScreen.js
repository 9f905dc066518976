import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SyncStatus } from '../../components/SyncStatus';
import { TipCard } from '../../components/TipCard';
import { useDeletePlanMutation } from '../../hooks/plans/planMutations';
import { usePlansQuery } from '../../hooks/plans/usePlansQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../store/useToastStore';
import { createSoloSchedule } from '../../utils/planSchedule';
import { DayCard } from './DayCard';
import { DaySheet } from './DaySheet';
import { MissedDays } from './MissedDays';
import { NextReadingButton } from './NextReadingButton';
import { PlanCalendar } from './PlanCalendar';
import { PlanCompletion } from './PlanCompletion';
import { PlanSummary } from './PlanSummary';
import { useDayActions } from './useDayActions';

const SKELETON_HEIGHTS = [146, 146, 260];

function PlanDetails({ plan, deletion, onRefresh, navigation }) {
  const { t } = useTranslation('plans');
  const today = useToday();
  const { openDay } = useDayActions();
  const refreshControl = useRefreshControl(onRefresh);
  const [selectedDay, setSelectedDay] = useState(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const schedule = useMemo(() => createSoloSchedule(plan, today), [plan, today]);

  const footer = schedule.isComplete ? (
    <Button
      icon="add"
      label={t('complete.newPlan')}
      onPress={() => navigation.navigate('PlanSetup')}
    />
  ) : (
    <NextReadingButton schedule={schedule} onOpen={openDay} />
  );

  return (
    <Screen
      title={t(`plan.name.${plan.book}`, { days: plan.days })}
      footer={footer}
      refreshControl={refreshControl}
    >
      <SyncStatus />
      {schedule.isComplete ? (
        <PlanCompletion book={plan.book} />
      ) : (
        <>
          <TipCard tipId="plan" message={t('plan.tip')} />
          <PlanSummary schedule={schedule} />
          <DayCard schedule={schedule} />
          <MissedDays days={schedule.missedDays} onSelect={setSelectedDay} />
        </>
      )}
      <PlanCalendar days={schedule.days} onSelect={setSelectedDay} />
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          title={t('plan.reminder')}
          hasChevron
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('delete.action')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </RowGroup>
      <DaySheet day={selectedDay} onClose={() => setSelectedDay(null)} />
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.deletePlan}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}

export function PlanScreen({ route, navigation }) {
  const { planId } = route.params;
  const { t } = useTranslation('plans');
  const query = usePlansQuery();
  const { mutate, isPending, isIdle, error } = useDeletePlanMutation();
  const plan = query.data?.find(({ id }) => id === planId);

  function deletePlan() {
    mutate(planId, {
      onSuccess() {
        showToast({ message: t('delete.done') });
        navigation.goBack();
      },
    });
  }

  if (plan) {
    const deletion = { deletePlan, isPending, error };
    return (
      <PlanDetails
        plan={plan}
        deletion={deletion}
        onRefresh={query.refetch}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title={t('plan.title')}>
      <SyncStatus />
      {!query.data && <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />}
      {query.data && isIdle && (
        <EmptyState icon="calendar-outline" title={t('gone.title')} message={t('gone.message')}>
          <Button label={t('complete.newPlan')} onPress={() => navigation.replace('PlanSetup')} />
        </EmptyState>
      )}
    </Screen>
  );
}
