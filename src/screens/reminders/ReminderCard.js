import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BookBadge } from '../../components/BookBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { getBookName } from '../../i18n/describeReading';
import { useServices } from '../../runtime/RuntimeContext';
import { sizes } from '../../theme';

const TIME_PATTERN = 'HH:mm';
// A winter day on which every clock time exists; today may be a day that skips an hour.
const REFERENCE_DATE = new Date(2026, 0, 15);

export function ReminderCard({ book, reminder, onToggle, onTimeChange }) {
  const { t } = useTranslation('reminders');
  const { TimePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { isEnabled, time } = reminder;
  const bookName = getBookName(t, book);

  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<BookBadge book={book} size={sizes.iconTile} />}
          title={bookName}
          subtitle={t(isEnabled ? 'everyDay' : 'off')}
          value={isEnabled}
          onChange={onToggle}
        />
        {isEnabled && (
          <ListRow
            icon="time-outline"
            title={t('time')}
            aria-label={t('timeLabel', { book: bookName, time })}
            trailing={
              <AppText variant="figure" color="primary">
                {time}
              </AppText>
            }
            hasChevron
            onPress={() => setIsPickerVisible(true)}
          />
        )}
      </RowGroup>
      <TimePicker
        isVisible={isPickerVisible}
        title={bookName}
        value={parse(time, TIME_PATTERN, REFERENCE_DATE)}
        onChange={(date) => onTimeChange(format(date, TIME_PATTERN))}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
