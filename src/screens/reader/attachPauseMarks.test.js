import { loadVerse } from '../../data/verses';
import { attachPauseMarks } from './attachPauseMarks';

const { arabic } = loadVerse('quran:2:255');

test('leaves no breakable space before a pause mark', () => {
  expect(arabic).toMatch(/ [\u06d6-\u06dc]/);
  expect(attachPauseMarks(arabic)).not.toMatch(/ [\u06d6-\u06dc]/);
});

test('changes nothing but spaces', () => {
  expect(attachPauseMarks(arabic).replaceAll('\u00a0', ' ')).toBe(arabic);
});
