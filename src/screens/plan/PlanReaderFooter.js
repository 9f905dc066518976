import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useIsMarkPending } from '../../hooks/plans/useIsMarkPending';
import { useSourceDay } from '../../hooks/plans/useSourceDay';
import { describeReading } from '../../i18n/describeReading';
import { MarkConfirmation } from '../reader/MarkConfirmation';
import { NextReadingButton } from './NextReadingButton';
import { useDayActions } from './useDayActions';

function ReadDayActions({ day, schedule }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { undoDay } = useDayActions();
  const isPending = useIsMarkPending(day);
  const { type, planId } = day.source;

  // Changing the parameters keeps the Reader mounted, and with it a hosted live session.
  const openInReader = ({ reading, source }) => navigation.replaceParams({ reading, source });

  return (
    <>
      <MarkConfirmation
        title={describeReading(t, day.reading).title}
        isPending={isPending}
        onUndo={() => undoDay(day)}
      />
      {type === 'plan' && schedule.isComplete ? (
        <Button label={t('done')} onPress={() => navigation.popTo('Plan', { planId })} />
      ) : (
        <NextReadingButton schedule={schedule} onOpen={openInReader} />
      )}
    </>
  );
}

/** The Reader's buttons for a day of a solo plan or a Hizb plan: Mark read, then Read ahead. */
export function PlanReaderFooter({ source, viaPrint }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { day, schedule } = useSourceDay(source);
  const { markDay } = useDayActions();

  if (!day) {
    return <Button variant="secondary" label={t('close')} onPress={() => navigation.goBack()} />;
  }
  if (day.status === 'read') return <ReadDayActions day={day} schedule={schedule} />;
  return (
    <Button
      icon="checkmark-circle-outline"
      label={t(viaPrint ? 'day.markPrint' : 'day.mark')}
      onPress={() => markDay(day)}
    />
  );
}
