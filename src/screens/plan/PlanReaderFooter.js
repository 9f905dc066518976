import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useSourceDay } from '../../hooks/plans/useSourceDay';
import { spacing } from '../../theme';
import { NextReadingButton } from './NextReadingButton';
import { useDayActions } from './useDayActions';

/** The Reader's buttons for a day of a solo plan or a Hizb plan: Mark read, then Read ahead. */
export function PlanReaderFooter({ source, viaPrint = false, onMarked }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { day, schedule } = useSourceDay(source);
  const { markDay, undoDay } = useDayActions();
  const goBack = () => navigation.goBack();

  if (!day) return <Button variant="secondary" label={t('close')} onPress={goBack} />;

  if (day.status !== 'read') {
    const markRead = async () => {
      if (await markDay(day)) onMarked?.();
    };
    const label = t(viaPrint ? 'day.markPrint' : 'day.mark');
    return <Button icon="checkmark-circle-outline" label={label} onPress={markRead} />;
  }

  // Changing the parameters keeps the Reader mounted, and with it a hosted live session.
  const openInPlace = (nextDay) =>
    navigation.replaceParams({ reading: nextDay.reading, source: nextDay.source });

  return (
    <>
      <View style={styles.status}>
        <Icon name="checkmark-circle" color="primary" />
        <AppText variant="row" color="primary" aria-live="polite" style={styles.label}>
          {schedule.isComplete && source.type === 'plan'
            ? t('complete.title')
            : t('day.isRead', { day: day.dayNumber })}
        </AppText>
        <Button variant="plain" label={t('undo')} onPress={() => undoDay(day)} />
      </View>
      {schedule.isComplete && source.type === 'plan' ? (
        <Button
          label={t('done')}
          onPress={() => navigation.popTo('Plan', { planId: source.planId })}
        />
      ) : (
        <NextReadingButton schedule={schedule} onOpen={openInPlace} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
  label: { flex: 1 },
});
