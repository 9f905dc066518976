import { ApiError } from '../api/ApiError';
import { createMemoryStorage } from '../../dev/testing/createMemoryStorage';
import { createWriteQueue } from './createWriteQueue';

const queues = [];

async function startQueue({ storage = createMemoryStorage(), userId = 'a', ...overrides } = {}) {
  const { handler, saveCache = async () => {} } = overrides;
  const connection = { isOnline: false };
  const send = jest.fn(async (payload) => payload);
  const queue = createWriteQueue({
    storage,
    handlers: { note: { send: (payload) => send(payload), ...handler } },
    getUserId: () => userId,
    isOnline: () => connection.isOnline,
    saveCache,
  });
  queues.push(queue);
  await queue.load();
  return {
    queue,
    storage,
    send,
    enqueue: (key, payload) => queue.enqueue([{ kind: 'note', key, payload }]),
    listPayloads: () => queue.store.getState().writes.map((write) => write.payload),
    flushOnline() {
      connection.isOnline = true;
      return queue.flush().then(() => {
        connection.isOnline = false;
      });
    },
  };
}

const createRefusal = () => new ApiError({ code: 'part_taken', status: 409 });

afterEach(() => queues.splice(0).forEach((queue) => queue.stop()));

test('replays writes in order after a restart', async () => {
  const { enqueue, storage } = await startQueue();
  await enqueue('x', 1);
  await enqueue('y', 2);

  const restarted = await startQueue({ storage });
  await restarted.flushOnline();

  expect(restarted.send.mock.calls).toEqual([[1], [2]]);
  expect(restarted.listPayloads()).toEqual([]);
});

test('does not show a write that could not be persisted', async () => {
  const { enqueue, storage, listPayloads } = await startQueue();
  storage.setItem = () => Promise.reject(new Error('disk full'));

  await expect(enqueue('x', 1)).rejects.toThrow('disk full');

  expect(listPayloads()).toEqual([]);
});

test('keeps only the latest unsent write for a key', async () => {
  const { enqueue, listPayloads } = await startQueue();
  await enqueue('x', 1);
  await enqueue('y', 2);
  await enqueue('x', 3);

  expect(listPayloads()).toEqual([2, 3]);
});

test('settles an attempted write first and rebases its successor on the result', async () => {
  const rebase = (nextPayload, result) => `${nextPayload} after ${result}`;
  const { enqueue, flushOnline, send } = await startQueue({ handler: { rebase } });
  await enqueue('x', 'mark');
  send.mockRejectedValueOnce(new ApiError({ code: 'timeout' }));
  await flushOnline();

  await enqueue('x', 'undo');
  await flushOnline();

  expect(send.mock.calls).toEqual([['mark'], ['mark'], ['undo after mark']]);
});

test.each([
  ['timeout', undefined],
  ['network_unreachable', undefined],
  ['invalid_response', undefined],
  ['invalid_token', 401],
  ['rate_limited', 429],
  ['internal_error', 500],
])('keeps the queue after %s', async (code, status) => {
  const { enqueue, flushOnline, send, listPayloads } = await startQueue();
  await enqueue('x', 1);
  await enqueue('y', 2);
  send.mockRejectedValue(new ApiError({ code, status }));

  await flushOnline();

  expect(listPayloads()).toEqual([1, 2]);
});

test('continues after a refused write', async () => {
  const { enqueue, flushOnline, send, listPayloads } = await startQueue();
  await enqueue('x', 1);
  await enqueue('y', 2);
  send.mockRejectedValueOnce(createRefusal());

  await flushOnline();

  expect(send).toHaveBeenLastCalledWith(2);
  expect(listPayloads()).toEqual([]);
});

test('keeps a refusal report across a restart until it is dismissed', async () => {
  const handler = { onRefused: () => ({ messageKey: 'refused' }) };
  const { enqueue, flushOnline, send, storage } = await startQueue({ handler });
  await enqueue('x', 1);
  send.mockRejectedValueOnce(createRefusal());
  await flushOnline();

  const { queue } = await startQueue({ storage });
  const [report] = queue.store.getState().reports;
  await queue.dismissReports([report.id]);

  expect(report.messageKey).toBe('refused');
  expect((await startQueue({ storage })).queue.store.getState().reports).toEqual([]);
});

test('keeps a confirmed write until the cache is persisted', async () => {
  const saveCache = jest.fn(async () => queued.listPayloads());
  const queued = await startQueue({ saveCache });
  await queued.enqueue('x', 1);

  await queued.flushOnline();

  await expect(saveCache.mock.results[0].value).resolves.toEqual([1]);
});

test("never loads another identity's queue", async () => {
  const { enqueue, storage } = await startQueue({ userId: 'a' });
  await enqueue('x', 1);

  const { listPayloads } = await startQueue({ storage, userId: 'b' });

  expect(listPayloads()).toEqual([]);
});
