import { fireEvent, screen } from '@testing-library/react-native';

import { loadVerse } from '../../data/verses';
import { pressLabel } from '../../../dev/testing/interactions';
import {
  readBabs,
  readJuz,
  readPages,
  readPortions,
  renderReader,
} from '../../../dev/testing/readerFixtures';

const BASMALA = loadVerse('quran:1:1').arabic;

async function showTranslation() {
  await pressLabel('Text options');
  fireEvent(screen.getByLabelText('Show translation'), 'valueChange', true);
  await pressLabel('Close');
}

describe('basmala', () => {
  test('is verse 1 of sura 1, with no heading copy', async () => {
    await renderReader(readPages(1));

    expect(screen.getByTestId('verse-quran:1:1')).toHaveTextContent(BASMALA, { exact: false });
    expect(screen.queryByText(BASMALA)).toBeNull();
  });

  test('is absent from sura 9', async () => {
    await renderReader(readPages(187));

    expect(screen.getByLabelText('At-Tawbah · 129 verses')).toBeOnTheScreen();
    expect(screen.queryByText(BASMALA, { exact: false })).toBeNull();
  });

  test('opens each other sura once', async () => {
    await renderReader(readPages(604));

    expect(screen.getAllByText(BASMALA, { exact: false })).toHaveLength(3);
  });
});

test('ends a verse with its number in Arabic digits', async () => {
  await renderReader(readPages(42));

  expect(screen.getByText('\u06dd\u0662\u0665\u0665')).toBeOnTheScreen();
});

test('opens a juz that starts mid-page as the whole page, with its start marked', async () => {
  await renderReader(readJuz(7));

  expect(screen.getByTestId('verse-quran:5:77')).toBeOnTheScreen();
  expect(screen.getByText('Juz 7 starts here')).toBeOnTheScreen();
});

test('labels a sajda verse', async () => {
  await renderReader(readPages(176));

  expect(screen.getByText("Sajda verse · Al-A'raf 206")).toBeOnTheScreen();
});

test('shows the translation only after the switch is on', async () => {
  const translation = `2. ${loadVerse('quran:1:2').translation.en}`;
  await renderReader(readPages(1));
  expect(screen.queryByText(translation)).toBeNull();

  await showTranslation();

  expect(screen.getByText(translation)).toBeOnTheScreen();
});

test("labels the Cevşen's translation as a model's", async () => {
  await renderReader(readBabs(1));

  await showTranslation();

  expect(screen.getByText(/Translated by an AI model/)).toBeOnTheScreen();
});

test('resizes the page and the preview while the slider moves', async () => {
  await renderReader(readPages(2));
  await pressLabel('Text options');
  const listFontSizes = () =>
    screen.getAllByText(BASMALA).map(({ props }) => props.style[0].fontSize);
  const [initialSize] = listFontSizes();

  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 4);

  const [pageSize, previewSize] = listFontSizes();
  expect(pageSize).toBeGreaterThan(initialSize);
  expect(previewSize).toBe(pageSize);
});

test('tells where to start and stop in a printed copy', async () => {
  await renderReader(readPortions(10));

  expect(screen.getByText("From “Âyetü'l-Kürsî”")).toBeOnTheScreen();
  expect(screen.getByText('Stop before “Merhaben merhaben”')).toBeOnTheScreen();
});
