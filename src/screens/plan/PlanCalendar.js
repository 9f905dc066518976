import { getDate } from 'date-fns/getDate';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useFormatDate } from '../../hooks/useFormatDate';
import { formatMonth, listWeekdayNames } from '../../i18n/formatCalendarDate';
import { COMPACT_FONT_SCALE, radius, sizes, spacing, useTheme } from '../../theme';
import { DAY_STYLES } from './dayStyles';

// Rounded down, so that seven columns never add up to more than a row and wrap.
const COLUMN_WIDTH_PERCENT = 14.28;
const CELL_INSET = spacing.xs / 2;

function groupByMonth(days) {
  const months = [...new Set(days.map((day) => day.date.slice(0, 7)))];
  return months.map((month) => days.filter((day) => day.date.startsWith(month)));
}

function DayCell({ day, label, onPress }) {
  const { colors } = useTheme();
  const { icon, fill, border, text } = DAY_STYLES[day.status];
  return (
    <Touchable aria-label={label} onPress={onPress} hitSlop={CELL_INSET} style={styles.column}>
      <View style={[styles.cell, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <AppText variant="row" color={text} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getDate(parseISO(day.date))}
        </AppText>
        {icon && <Icon name={icon} color={text} size={sizes.iconSmall} />}
      </View>
    </Touchable>
  );
}

/** The plan's days on a month grid that starts on Monday. */
export function PlanCalendar({ days, onSelect }) {
  const { t, i18n } = useTranslation('plans');
  const formatDate = useFormatDate();
  const getLabel = ({ dayNumber, date, status }) =>
    `${t('day.number', { day: dayNumber })}, ${formatDate(date)}, ${t(`status.${status}`)}`;

  return groupByMonth(days).map((monthDays) => {
    const firstDate = monthDays[0].date;
    const blankCount = getISODay(parseISO(firstDate)) - 1;
    return (
      <Section key={firstDate} title={formatMonth(i18n.language, firstDate)}>
        <View style={styles.grid}>
          {listWeekdayNames(i18n.language).map((name) => (
            <AppText
              key={name}
              variant="cell"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              aria-hidden
              style={styles.column}
            >
              {name}
            </AppText>
          ))}
          <View style={{ width: `${blankCount * COLUMN_WIDTH_PERCENT}%` }} />
          {monthDays.map((day) => (
            <DayCell key={day.date} day={day} label={getLabel(day)} onPress={() => onSelect(day)} />
          ))}
        </View>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_INSET },
  column: { width: `${COLUMN_WIDTH_PERCENT}%`, padding: CELL_INSET },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
