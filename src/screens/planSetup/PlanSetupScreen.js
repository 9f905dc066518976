import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookBadge } from '../../components/BookBadge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ChoiceCard } from '../../components/ChoiceCard';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { TipCard } from '../../components/TipCard';
import { useCreatePlanMutation } from '../../hooks/plans/planMutations';
import { useToday } from '../../hooks/useToday';
import { getBookName } from '../../i18n/describeReading';
import { showToast } from '../../store/useToastStore';
import { spacing } from '../../theme';
import { countDaysBetween } from '../../utils/calendarDates';
import { MAX_PLAN_DAYS, MIN_PLAN_DAYS } from '../../utils/planSegments';
import { StartDateField } from '../plan/StartDateField';
import { PlanPreview } from './PlanPreview';

const BOOK_SIZES = { quran: ['juz', 30], cevsen: ['bab', 100] };
const DEFAULT_PLAN_DAYS = 30;
const LENGTH_OPTIONS = [7, 15, 30, 60].map((days) => ({ value: days, label: String(days) }));

export function PlanSetupScreen({ navigation }) {
  const { t } = useTranslation('plans');
  const today = useToday();
  const createPlan = useCreatePlanMutation();
  // One id for the visit, so a second tap on the button cannot create a second plan.
  const [id] = useState(() => randomUUID());
  const [book, setBook] = useState('quran');
  const [days, setDays] = useState(DEFAULT_PLAN_DAYS);
  const [chosenDate, setChosenDate] = useState(null);
  const [hasReadPastDays, setHasReadPastDays] = useState(false);
  const startDate = chosenDate ?? today;
  const pastDayCount = Math.min(days, Math.max(0, countDaysBetween(startDate, today)));

  function startPlan() {
    const readDayCount = hasReadPastDays ? pastDayCount : 0;
    createPlan.mutate(
      { id, book, days, startDate, readDayCount },
      {
        onSuccess() {
          showToast({ message: t('setup.created') });
          navigation.popTo('Home');
        },
      },
    );
  }

  const footer = (
    <>
      <ErrorBanner error={createPlan.error} />
      <Button
        icon="book-outline"
        label={t('setup.start')}
        isLoading={createPlan.isPending}
        onPress={startPlan}
      />
    </>
  );

  return (
    <Screen title={t('setup.title')} footer={footer}>
      <TipCard tipId="planSetup" message={t('setup.tip')} />
      <Section title={t('setup.book')}>
        <View role="radiogroup" aria-label={t('setup.book')} style={styles.books}>
          {Object.entries(BOOK_SIZES).map(([option, [unit, count]]) => (
            <ChoiceCard
              key={option}
              layout="tile"
              leading={<BookBadge book={option} />}
              title={getBookName(t, option)}
              subtitle={t(`books:counts.${unit}`, { count })}
              isSelected={option === book}
              onPress={() => setBook(option)}
            />
          ))}
        </View>
      </Section>
      <Section title={t('setup.length')}>
        <Card>
          <Stepper
            value={days}
            label={t('dayCount', { count: days })}
            minimum={MIN_PLAN_DAYS}
            maximum={MAX_PLAN_DAYS}
            onChange={setDays}
          />
          <ChipGroup
            label={t('setup.length')}
            options={LENGTH_OPTIONS}
            value={days}
            onChange={setDays}
          />
        </Card>
      </Section>
      <PlanPreview book={book} days={days} startDate={startDate} />
      <StartDateField value={startDate} onChange={setChosenDate}>
        {pastDayCount > 0 && (
          <SwitchRow
            title={t('setup.pastDaysRead', { count: pastDayCount })}
            subtitle={t('setup.pastDaysHint')}
            value={hasReadPastDays}
            onChange={setHasReadPastDays}
          />
        )}
      </StartDateField>
    </Screen>
  );
}

const styles = StyleSheet.create({ books: { flexDirection: 'row', gap: spacing.sm } });
