import { createMemoryStorage } from '../../dev/testing/createMemoryStorage';
import { createQueryClient } from './createQueryClient';
import { createQueryPersistence } from './createQueryPersistence';

async function startCache(storage, userId = 'a') {
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence({ queryClient, storage, getUserId: () => userId });
  await persistence.start();
  return { queryClient, save: persistence.save };
}

async function createStorageWithGroups() {
  const storage = createMemoryStorage();
  const { queryClient, save } = await startCache(storage);
  queryClient.setQueryData(['groups'], ['Aile Hatmi']);
  await save();
  return storage;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps data through a year offline and failed refetches', async () => {
  const storage = await createStorageWithGroups();
  jest.setSystemTime(Date.now() + 365 * 24 * 3_600_000);
  const { queryClient } = await startCache(storage);
  await queryClient.prefetchQuery({ queryKey: ['groups'], queryFn: () => Promise.reject({}) });
  await jest.runAllTimersAsync();

  const restarted = await startCache(storage);

  expect(restarted.queryClient.getQueryData(['groups'])).toEqual(['Aile Hatmi']);
});

test("does not load another identity's data", async () => {
  const { queryClient } = await startCache(await createStorageWithGroups(), 'b');

  expect(queryClient.getQueryData(['groups'])).toBeUndefined();
});

test('drops an entry of another version', async () => {
  const entry = JSON.stringify({ version: 0, userId: 'a', queryKey: ['groups'], data: [] });
  const storage = createMemoryStorage(new Map([['halka.query.["groups"]', entry]]));

  await (await startCache(storage)).save();

  expect(storage.entries.size).toBe(0);
});

test('writes only the query that changed', async () => {
  const storage = await createStorageWithGroups();
  const { queryClient, save } = await startCache(storage);
  jest.spyOn(storage, 'multiSet');

  queryClient.setQueryData(['plans'], []);
  await save();

  expect(storage.multiSet.mock.calls).toEqual([[[['halka.query.["plans"]', expect.any(String)]]]]);
});

test('removes the entries after an unreadable one, so that none outlives its user', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const entries = ['groups', 'plans'].map((name) => [`halka.query.["${name}"]`, '{']);
  const storage = createMemoryStorage(new Map(entries));

  await (await startCache(storage)).save();

  expect(await storage.getAllKeys()).toEqual([]);
});
