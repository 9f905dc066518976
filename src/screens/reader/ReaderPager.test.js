import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Dimensions } from 'react-native';

import { pressLabel } from '../../../dev/testing/interactions';
import { readBabs, readJuz, readPages, renderReader } from '../../../dev/testing/readerFixtures';
import { listIndexes } from '../../utils/indexRanges';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function scrollToPage(pageIndex) {
  const { width, height } = Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('reader-pager'), {
    nativeEvent: {
      contentOffset: { x: pageIndex * width, y: 0 },
      contentSize: { width: 21 * width, height },
      layoutMeasurement: { width, height },
    },
  });
}

test.each(['tr', 'en', 'nl'])('lays pages out from right to left in %s', async (language) => {
  await renderReader(readJuz(7), { language });

  expect(screen.getByTestId('reader-pager').props).toMatchObject({
    horizontal: true,
    inverted: true,
  });
});

test('follows a swipe', async () => {
  await renderReader(readJuz(7));

  scrollToPage(1);

  expect(screen.getByText('Juz 7 · page 2 of 21')).toBeOnTheScreen();
});

test('ignores a scroll event that precedes the arrival of a jump', async () => {
  await renderReader(readJuz(7));
  await pressLabel('Next page');
  await pressLabel('Next page');

  scrollToPage(1);

  expect(screen.getByText('Juz 7 · page 3 of 21')).toBeOnTheScreen();
});

test('has no previous page at the start', async () => {
  await renderReader(readJuz(7));

  expect(screen.getByLabelText('Previous page')).toBeDisabled();
});

test('reads non-contiguous babs as one reading', async () => {
  await renderReader(readBabs(2, 5, 8));

  await pressLabel('Next page');

  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  expect(screen.getAllByText('Bab 5')).not.toHaveLength(0);
});

test('jumps to a page from the list', async () => {
  await renderReader(readJuz(7));
  await pressLabel(/^Go to page/);

  await pressLabel('Juz 7 · page 15 of 21');

  expect(screen.getByText('15 / 21')).toBeOnTheScreen();
});

test('jumps to a juz in a long reading', async () => {
  await renderReader(readPages(...listIndexes(1, 604)));
  await pressLabel(/^Go to page/);

  await pressLabel('Juz 30');

  expect(screen.getByText('582 / 604')).toBeOnTheScreen();
});

test('reads on into the next juz from the Library', async () => {
  await renderReader(readJuz(7), { startPageId: 'quran:juz7:p21' });

  await pressLabel(/^Read on/);

  expect(screen.getByText('Juz 8 · page 1 of 20')).toBeOnTheScreen();
});

test('keeps the screen awake', async () => {
  useKeepAwake.mockClear();

  await renderReader(readBabs(1));

  expect(useKeepAwake).toHaveBeenCalled();
});

test('keeps its page when the hidden list reports offset 0', async () => {
  await renderReader(readJuz(7));
  scrollToPage(2);

  fireEvent.scroll(screen.getByTestId('reader-pager'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 0, height: 0 },
      layoutMeasurement: { width: 0, height: 0 },
    },
  });

  expect(screen.getByText('Juz 7 · page 3 of 21')).toBeOnTheScreen();
});
