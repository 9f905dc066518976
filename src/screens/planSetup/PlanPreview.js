import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatDate } from '../../hooks/useFormatDate';
import { createThemedStyles, spacing } from '../../theme';
import { addCalendarDays } from '../../utils/calendarDates';
import { formatDailyAmount } from '../plan/formatDailyAmount';

/** The daily amount and finish date of the plan being set up. */
export function PlanPreview({ book, days, startDate }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const formatDate = useFormatDate();
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <AppText variant="figure" color="primary" align="center">
        {formatDailyAmount(t, book, days)}
      </AppText>
      <AppText align="center">
        {t('plan.lastDay', { date: formatDate(addCalendarDays(startDate, days - 1)) })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, borderColor: colors.primarySoft, backgroundColor: colors.primaryTint },
}));
