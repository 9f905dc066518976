import { getBookName } from '../../i18n/describeReading';
import { getDayReached, getGroupPercentage } from '../../utils/hizbSchedule';
import { formatRanges } from '../../utils/indexRanges';
import { getPercentage } from '../../utils/roundProgress';

const BAR_LENGTH = 10;

function formatProgressBar(t, percentage) {
  const filledLength = Math.floor((percentage * BAR_LENGTH) / 100);
  const bar = '●'.repeat(filledLength).padEnd(BAR_LENGTH, '○');
  return `${bar} ${t('percentage', { value: percentage })}`;
}

function listHizbLines(t, { members }, today) {
  const progress = members.map(({ hizbPlanDays, hizbStartDate, hizbReadDates }) => {
    const plan = { planDays: hizbPlanDays, startDate: hizbStartDate, readDates: hizbReadDates };
    return { planDays: hizbPlanDays, dayReached: getDayReached(plan, today) };
  });
  return [
    `${getBookName(t, 'hizb')} · ${t('memberCount', { count: members.length })}`,
    formatProgressBar(t, getGroupPercentage(progress)),
  ];
}

function listRoundLines(t, { group, round, parts }) {
  const listIndexes = (state) =>
    parts.filter((part) => part.state === state).map((part) => part.index);
  const readCount = listIndexes('read').length;
  const openIndexes = listIndexes('open');

  function describeRemainder() {
    if (readCount === parts.length) return t('organiser:progress.complete');
    if (openIndexes.length === 0) return t('organiser:progress.allTaken');
    const values = { count: openIndexes.length, ranges: formatRanges(openIndexes) };
    return t(`organiser:progress.open.${group.book}`, values);
  }

  return [
    `${getBookName(t, group.book)} · ${t('organiser:round', { number: round.number })}`,
    formatProgressBar(t, getPercentage(readCount, parts.length)),
    t(`organiser:progress.read.${group.book}`, { readCount, partCount: parts.length }),
    '',
    describeRemainder(),
  ];
}

/** The board as a chat message. It names no member, because the chat may hold outsiders. */
export function formatProgressMessage(t, board, today) {
  const { name, book, inviteUrl } = board.group;
  const lines = book === 'hizb' ? listHizbLines(t, board, today) : listRoundLines(t, board);
  return [name, ...lines, '', t('organiser:progress.invitation'), inviteUrl].join('\n');
}
