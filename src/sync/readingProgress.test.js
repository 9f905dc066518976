import { QueryClient } from '@tanstack/react-query';

import { enqueuePosition, readingKeys, selectNewestPositions } from './readingProgress';

test('keeps the newest position of each book, comparing across offsets', () => {
  const positions = [
    { book: 'quran', refId: 'quran:juz7:p2', updatedAt: '2026-03-01T12:00:00+03:00' },
    { book: 'cevsen', refId: 'cevsen:bab3', updatedAt: '2026-03-01T08:00:00Z' },
    { book: 'quran', refId: 'quran:juz7:p3', updatedAt: '2026-03-01T10:00:00Z' },
  ];

  expect(selectNewestPositions(positions).map(({ refId }) => refId)).toEqual([
    'quran:juz7:p3',
    'cevsen:bab3',
  ]);
});

test('a phone with a slow clock still moves the position', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const serverTime = Date.now() + 60_000;
  queryClient.setQueryData(readingKeys.positions(), [
    { book: 'quran', refId: 'quran:juz7:p2', updatedAt: new Date(serverTime).toISOString() },
  ]);
  const runtime = { queryClient, queue: { enqueue: async () => {} } };

  const updatedAt = await enqueuePosition(runtime, { book: 'quran', refId: 'quran:juz7:p3' });

  expect(Date.parse(updatedAt)).toBeGreaterThan(serverTime);
});
