import { getDailyAmount } from '../../utils/planSegments';

/** Returns "1 juz a day" or "15–16 pages a day". */
export function formatDailyAmount(t, book, dayCount) {
  const { unit, min, max } = getDailyAmount(book, dayCount);
  const maxLabel = t(`books:counts.${unit}`, { count: max });
  return t('plans:setup.dailyAmount', { amount: min === max ? maxLabel : `${min}–${maxLabel}` });
}
