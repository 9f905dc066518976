import manifest from '../../assets/texts/manifest.json';
import { unitLoaders } from '../../assets/texts/unitLoaders';
import { listIndexes } from '../utils/indexRanges';
import { needsPrintedCopy } from './hizbPortions';
import { loadPage } from './pages';
import { findVersePageId, loadVerse } from './verses';

beforeEach(() => {
  const { arabic, translation } = loadVerse('quran:1:2');
  const assets = listIndexes(1, 12).map((verse) => ({
    book: 'hizb',
    unit: 19,
    verse,
    arabic,
    translation,
    repeat: 19,
  }));
  jest.replaceProperty(unitLoaders, 'hizb', { 19: () => assets });
  jest.replaceProperty(manifest, 'hizbPages', { 19: [{ rowCount: 10 }, { rowCount: 2 }] });
});

afterEach(() => jest.restoreAllMocks());

test('a mirrored portion needs no printed copy', () => {
  expect(needsPrintedCopy(19)).toBe(false);
});

test('its pages hold prayer rows with their repeat target', () => {
  expect(loadPage('hizb:portion19:p2').rows).toMatchObject([
    { key: 'hizb:19:11', script: 'prayer', repeat: 19 },
    { key: 'hizb:19:12', script: 'prayer', repeat: 19 },
  ]);
});

test('its rows can be found by key', () => {
  expect(findVersePageId('hizb:19:11')).toBe('hizb:portion19:p2');
});
