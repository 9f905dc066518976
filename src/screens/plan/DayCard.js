import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useFormatDate } from '../../hooks/useFormatDate';
import { describeReading } from '../../i18n/describeReading';
import { spacing } from '../../theme';
import { DayBadge } from './DayBadge';
import { useDayActions } from './useDayActions';

/** Today's part; before the plan starts, its first unread day; after its last day, nothing. */
export function DayCard({ schedule }) {
  const { t } = useTranslation('plans');
  const formatDate = useFormatDate();
  const { markDayFromPrint, undoDay } = useDayActions();
  const day = schedule.currentDay ?? schedule.nextDay;
  if (!day) return null;

  const { title, detail } = describeReading(t, day.reading);
  return (
    <Section title={schedule.currentDay ? t('day.todayTitle') : formatDate(day.date)}>
      <Card>
        <View style={styles.row}>
          <DayBadge day={day} />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <AppText variant="figure">{title}</AppText>
              {day.status === 'read' && <Badge icon="checkmark" label={t('status.read')} />}
            </View>
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          </View>
        </View>
        {day.status === 'read' ? (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('day.undoMark')}
            onPress={() => undoDay(day)}
          />
        ) : (
          <Button
            variant="secondary"
            icon="checkmark-done-outline"
            label={t('day.markPrint')}
            onPress={() => markDayFromPrint(day)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
