import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { RowGroup } from '../../components/RowGroup';
import { screenContentStyle } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SyncStatus } from '../../components/SyncStatus';
import { TipCard } from '../../components/TipCard';
import { HIZB_PORTION_COUNT } from '../../data/hizbPortions';
import { useHizbSchedule } from '../../hooks/plans/useHizbSchedule';
import { useIdentity } from '../../hooks/useIdentity';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToday } from '../../hooks/useToday';
import { getGroupPercentage, listMemberProgress } from '../../utils/hizbSchedule';
import { DayCard } from '../plan/DayCard';
import { DaySheet } from '../plan/DaySheet';
import { MissedDays } from '../plan/MissedDays';
import { NextReadingButton } from '../plan/NextReadingButton';
import { PlanCalendar } from '../plan/PlanCalendar';
import { ScheduleSummary } from '../plan/ScheduleSummary';
import { useDayActions } from '../plan/useDayActions';
import { ChangePlanSheet } from './ChangePlanSheet';
import { HizbMembers } from './HizbMembers';

const SKELETON_HEIGHTS = [146];

function GroupSummary({ members, schedule }) {
  const { t } = useTranslation('plans');
  const percentage = getGroupPercentage(members);
  const filledCount = Math.floor((percentage * HIZB_PORTION_COUNT) / 100);
  const dotColors = Array.from({ length: HIZB_PORTION_COUNT }, (_, index) =>
    index < filledCount ? 'primary' : 'border',
  );
  const facts = [{ icon: 'people-outline', text: t('hizb.average') }];
  if (schedule?.currentDay) {
    const { dayNumber, planDays } = schedule.currentDay;
    const text = t('hizb.myDay', { day: dayNumber, dayCount: planDays });
    facts.push({ icon: 'today-outline', color: 'goldText', text });
  }
  return (
    <ScheduleSummary
      dotColors={dotColors}
      percentage={percentage}
      title={t('hizb.together')}
      facts={facts}
    />
  );
}

/** The body and footer of a Hizb group's board. */
export function HizbBoard({ board, onRefresh }) {
  const { t } = useTranslation('plans');
  const { userId } = useIdentity();
  const today = useToday();
  const { openDay } = useDayActions();
  const [selectedDay, setSelectedDay] = useState(null);
  const [isChangingPlan, setIsChangingPlan] = useState(false);
  const ownMember = board.members.find((member) => member.userId === userId);
  const { query, progress, schedule } = useHizbSchedule(board.group.id, ownMember);
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), query.refetch()]));
  const members = useMemo(
    () => listMemberProgress(board.members, { userId, progress }, today),
    [board.members, userId, progress, today],
  );

  return (
    <>
      <ScrollView contentContainerStyle={screenContentStyle} refreshControl={refreshControl}>
        <SyncStatus />
        <TipCard tipId="hizbBoard" message={t('hizb.tip')} />
        <GroupSummary members={members} schedule={schedule} />
        {schedule ? (
          <>
            <DayCard schedule={schedule} />
            {/* The list has no end, so the latest days come first. */}
            <MissedDays days={[...schedule.missedDays].reverse()} onSelect={setSelectedDay} />
          </>
        ) : (
          <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
        )}
        <HizbMembers members={members} />
        {schedule && (
          <>
            <PlanCalendar days={schedule.days} onSelect={setSelectedDay} />
            <RowGroup>
              <ListRow
                icon="swap-horizontal-outline"
                title={t('hizb.change')}
                subtitle={t('hizb.planName', { days: progress.planDays })}
                hasChevron
                onPress={() => setIsChangingPlan(true)}
              />
            </RowGroup>
          </>
        )}
      </ScrollView>
      {schedule && (
        <ScreenFooter>
          <NextReadingButton schedule={schedule} onOpen={openDay} />
        </ScreenFooter>
      )}
      <DaySheet day={selectedDay} onClose={() => setSelectedDay(null)} />
      {isChangingPlan && (
        <ChangePlanSheet progress={progress} onClose={() => setIsChangingPlan(false)} />
      )}
    </>
  );
}
