import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../runtime/RuntimeContext';
import { addCalendarDays, toCalendarDate } from '../../utils/calendarDates';

const MAX_DAYS_FROM_TODAY = 365;

/** Picks a calendar date within a year of today. `children` are further rows of the card. */
export function StartDateField({ value, onChange, children }) {
  const { t } = useTranslation('plans');
  const { DatePicker } = useServices();
  const today = useToday();
  const formatDate = useFormatDate();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('setup.startDate')}
          subtitle={
            value === today ? t('setup.today', { date: formatDate(value) }) : formatDate(value)
          }
          hasChevron
          onPress={() => setIsPickerVisible(true)}
        />
        {children}
      </RowGroup>
      <DatePicker
        isVisible={isPickerVisible}
        title={t('setup.startDate')}
        value={parseISO(value)}
        minimumDate={parseISO(addCalendarDays(today, -MAX_DAYS_FROM_TODAY))}
        maximumDate={parseISO(addCalendarDays(today, MAX_DAYS_FROM_TODAY))}
        onChange={(date) => onChange(toCalendarDate(date))}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
