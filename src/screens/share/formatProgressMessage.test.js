import { i18n } from '../../i18n';
import { parseInviteCode } from '../../utils/codes';
import { listIndexes } from '../../utils/indexRanges';
import { formatProgressMessage } from './formatProgressMessage';

const TODAY = '2027-01-10';
const GROUP = { name: 'Aile Hatmi', book: 'quran', inviteUrl: 'https://halka.example/j/A0B1CD' };

function createBoard({ book = 'quran', readCount = 0, openIndexes = [] }) {
  const getState = (index) => {
    if (index <= readCount) return 'read';
    return openIndexes.includes(index) ? 'open' : 'claimed';
  };
  const indexes = listIndexes(1, book === 'quran' ? 30 : 100);
  const parts = indexes.map((index) => ({ index, state: getState(index) }));
  return { group: { ...GROUP, book }, round: { number: 4 }, parts };
}

const formatMessage = (board, language = 'en') =>
  formatProgressMessage(i18n.getFixedT(language), board, TODAY);

test('has the percentage, the open parts as ranges and the link', () => {
  const board = createBoard({ readCount: 14, openIndexes: [15, 19, 20, 21, 28] });

  expect(formatMessage(board).split('\n')).toEqual([
    'Aile Hatmi',
    "Qur'an · Round 4",
    '●●●●○○○○○○ 46%',
    '14 of 30 juz read',
    '',
    'Open juz: 15, 19–21, 28',
    '',
    'Read with us in Halka:',
    'https://halka.example/j/A0B1CD',
  ]);
});

test('lists every open range, however many', () => {
  const openIndexes = listIndexes(1, 50).map((number) => 2 * number);

  expect(formatMessage(createBoard({ book: 'cevsen', openIndexes }))).toContain(
    `Open babs: ${openIndexes.join(', ')}\n`,
  );
});

test('leaves the bar unfilled while one part is unread', () => {
  expect(formatMessage(createBoard({ book: 'cevsen', readCount: 99 }))).toContain('●○ 99%');
});

test('says so when every part is taken', () => {
  expect(formatMessage(createBoard({}))).toContain('All parts are taken.');
});

test('says so when the round is complete', () => {
  expect(formatMessage(createBoard({ readCount: 30 }))).toContain('The round is complete.');
});

test("gives a Hizb group the mean of its members' progress", () => {
  const members = [['2027-01-10'], []].map((hizbReadDates) => ({
    hizbPlanDays: 7,
    hizbStartDate: '2027-01-04',
    hizbReadDates,
  }));

  expect(formatMessage({ group: { ...GROUP, book: 'hizb' }, members })).toContain(
    "Hizbü'l-Hakaik · 2 members\n●●●●●○○○○○ 50%",
  );
});

test.each(['tr', 'en', 'nl'])('can be pasted whole into the Join field in %s', (language) => {
  const message = formatMessage(createBoard({ openIndexes: [1] }), language);

  expect(parseInviteCode(message)).toBe('A0B1CD');
});
