import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatDate } from '../../hooks/useFormatDate';
import { describeReading } from '../../i18n/describeReading';
import { sizes } from '../../theme';
import { DayBadge } from './DayBadge';
import { ExpandableRows } from './ExpandableRows';

const INITIAL_ROW_COUNT = 3;

export function MissedDays({ days, onSelect }) {
  const { t } = useTranslation('plans');
  const formatDate = useFormatDate();
  if (days.length === 0) return null;

  return (
    <Section title={t('missed.title')} note={t('missed.note')}>
      <ExpandableRows
        items={days}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(day) => (
          <ListRow
            key={day.date}
            leading={<DayBadge day={day} size={sizes.iconTile} />}
            title={describeReading(t, day.reading).title}
            subtitle={`${t('day.number', { day: day.dayNumber })} · ${formatDate(day.date)}`}
            hasChevron
            onPress={() => onSelect(day)}
          />
        )}
      />
    </Section>
  );
}
