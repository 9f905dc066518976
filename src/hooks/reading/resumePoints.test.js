import { getPartIdentity, selectContinueTarget, selectStartPageId } from './resumePoints';

const EARLIER_TIME = '2026-03-01T10:00:00.000Z';
const LATER_TIME = '2026-03-01T11:00:00.000Z';
const JUZ_7 = { book: 'quran', unit: 'juz', indexes: [7] };
const SOURCE = { type: 'round', groupId: 'family' };
const OTHER_SOURCE = { type: 'round', groupId: 'friends' };

const createPosition = (refId, updatedAt = LATER_TIME) => ({
  book: refId.split(':')[0],
  refId,
  updatedAt,
});

const createEntry = (pageId, updatedAt, { source = SOURCE, isFinished = false } = {}) => ({
  ...getPartIdentity(JUZ_7, source),
  pageId,
  updatedAt,
  isFinished,
});

describe('selectStartPageId', () => {
  const selectPage = (positions, lastPages) =>
    selectStartPageId({ reading: JUZ_7, source: SOURCE, positions, lastPages });

  test('starts an unopened part at its first page', () => {
    expect(selectPage([createPosition('quran:juz9:p4')], [])).toBe('quran:juz7:p1');
  });

  test('prefers a newer position from another phone', () => {
    const lastPages = [createEntry('quran:juz7:p2', EARLIER_TIME)];

    expect(selectPage([createPosition('quran:juz7:p9')], lastPages)).toBe('quran:juz7:p9');
  });

  test("prefers this phone's page to an older position", () => {
    const positions = [createPosition('quran:juz7:p9', EARLIER_TIME)];

    expect(selectPage(positions, [createEntry('quran:juz7:p2', LATER_TIME)])).toBe('quran:juz7:p2');
  });

  test('ignores the page reached in the same juz of another group', () => {
    const lastPages = [createEntry('quran:juz7:p9', LATER_TIME, { source: OTHER_SOURCE })];

    expect(selectPage([createPosition('quran:juz7:p9')], lastPages)).toBe('quran:juz7:p1');
  });

  test('starts a finished part again at its first page', () => {
    const lastPages = [createEntry('quran:juz7:p21', LATER_TIME, { isFinished: true })];

    expect(selectPage([createPosition('quran:juz7:p21')], lastPages)).toBe('quran:juz7:p1');
  });

  test('ignores a position that names no page', () => {
    expect(selectPage([createPosition('quran:juz7:p99')], [])).toBe('quran:juz7:p1');
  });
});

describe('selectContinueTarget', () => {
  const ASSIGNMENT = { reading: JUZ_7, source: SOURCE, name: 'Family', isDue: true };
  const selectTarget = (values) =>
    selectContinueTarget({ positions: [], assignments: [ASSIGNMENT], lastPages: [], ...values });

  test('resumes a position outside every assignment in the Library', () => {
    expect(selectTarget({ positions: [createPosition('quran:juz9:p4')] })).toEqual({
      reading: { ...JUZ_7, indexes: [9] },
      source: { type: 'library' },
      startPageId: 'quran:juz9:p4',
    });
  });

  test('resumes in the group where the page was read when two hold it', () => {
    const target = selectTarget({
      positions: [createPosition('quran:juz7:p3')],
      assignments: [ASSIGNMENT, { ...ASSIGNMENT, source: OTHER_SOURCE }],
      lastPages: [createEntry('quran:juz7:p3', LATER_TIME, { source: OTHER_SOURCE })],
    });

    expect(target.source).toEqual(OTHER_SOURCE);
  });

  test('prefers a due assignment to an older position after a part is finished', () => {
    const target = selectTarget({
      positions: [createPosition('quran:juz9:p20'), createPosition('cevsen:bab3', EARLIER_TIME)],
      lastPages: [createEntry('quran:juz9:p20', LATER_TIME, { isFinished: true })],
    });

    expect(target).toEqual(ASSIGNMENT);
  });

  test('offers no assignment that is not due', () => {
    expect(selectTarget({ assignments: [{ ...ASSIGNMENT, isDue: false }] })).toBeNull();
  });

  test('skips a position that names no page', () => {
    expect(selectTarget({ positions: [createPosition('quran:juz99:p1')] })).toEqual(ASSIGNMENT);
  });
});
