import {
  applyChangedParts,
  mergeBoards,
  overlayIntents,
  overlayMarksOnSummaries,
} from './boardChanges';

const createPart = (id, changes) => ({
  id,
  state: 'open',
  claimedBy: null,
  version: 1,
  ...changes,
});
const createBoard = (parts, number = 1) => ({ round: { number }, parts });
const claimedBy = (userId, version = 2) => ({ state: 'claimed', claimedBy: userId, version });

test('ignores an event with a stale version', () => {
  const board = createBoard([createPart('a', claimedBy('ali', 3))]);

  expect(applyChangedParts(board, [createPart('a', { version: 2 })])).toEqual(board);
});

test('keeps a newer event over an older fetch', () => {
  const fetched = createBoard([createPart('a'), createPart('b', claimedBy('emre'))]);
  const cached = createBoard([createPart('a', claimedBy('ali')), createPart('b')]);

  expect(mergeBoards(fetched, cached).parts.map((part) => part.claimedBy)).toEqual(['ali', 'emre']);
});

test('keeps a newer round over an older fetch', () => {
  const cached = createBoard([createPart('new')], 2);

  expect(mergeBoards(createBoard([createPart('old')], 1), cached)).toBe(cached);
});

test("does not show a queued mark on another member's part", () => {
  const board = createBoard([createPart('a', claimedBy('ali'))]);

  expect(overlayIntents(board, [{ partId: 'a', action: 'read' }], 'me')).toEqual(board);
});

describe('overlayMarksOnSummaries', () => {
  const summary = { id: 'g', currentRoundId: 'r' };
  const beforeMark = { myClaimedIndexes: [5, 7], myReadCount: 0, readCount: 3, claimedCount: 4 };
  const afterMark = { myClaimedIndexes: [7], myReadCount: 1, readCount: 4, claimedCount: 3 };
  const mark = { action: 'read', partId: 'p', groupId: 'g', roundId: 'r', index: 5 };
  const undo = { ...mark, action: 'undo', isConfirmedRead: true };

  test.each([
    ['counts a queued mark', beforeMark, [mark], afterMark],
    ['does not count a mark that the server already has', afterMark, [mark], afterMark],
    ['counts a queued undo', afterMark, [undo], beforeMark],
    ['shows only the latest intent', beforeMark, [mark, undo], beforeMark],
    ['ignores a mark from an earlier round', beforeMark, [{ ...mark, roundId: 'q' }], beforeMark],
  ])('%s', (_description, counts, marks, expected) => {
    expect(overlayMarksOnSummaries([{ ...summary, ...counts }], marks)[0]).toMatchObject(expected);
  });
});
