import {
  zCreateLiveSessionBody,
  zSaveCounterPath,
  zSavePositionBody,
} from '../api/generated/zod.gen';
import { listIndexes } from '../utils/indexRanges';
import { listPageIds, loadPage } from './pages';

const PAGE_IDS = [
  { book: 'quran', unit: 'page', indexes: listIndexes(1, 604) },
  { book: 'cevsen', unit: 'bab', indexes: listIndexes(1, 100) },
  { book: 'hizb', unit: 'portion', indexes: listIndexes(1, 32) },
  { book: 'quran', unit: 'closing' },
  { book: 'cevsen', unit: 'closing' },
].flatMap((reading) => listPageIds(reading));

const listRefusedIds = (schema, ids) => ids.filter((id) => !schema.safeParse(id).success);

test('the server accepts every page id as a position', () => {
  expect(listRefusedIds(zSavePositionBody.shape.refId, PAGE_IDS)).toEqual([]);
});

test('the server accepts every page id for a live session', () => {
  expect(listRefusedIds(zCreateLiveSessionBody.shape.page, PAGE_IDS)).toEqual([]);
});

test('the server accepts a counter on every passage', () => {
  const passageIds = PAGE_IDS.map((pageId) => loadPage(pageId)).flatMap(({ rows, printedCopy }) =>
    printedCopy ? [printedCopy.key] : rows.map(({ key }) => key),
  );

  expect(listRefusedIds(zSaveCounterPath.shape.passageId, passageIds)).toEqual([]);
});
