import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop, type QueryClient } from '@tanstack/react-query';

import { ApiError } from '../../src/api/errors';
import type { PagedData } from '../../src/api/pages';
import type { Job } from '../../src/api/types';
import { createPagedQuery } from '../../src/hooks/usePagedList';
import { startCachePersistence } from '../../src/offline/cachePersistence';
import { createQueryClient } from '../../src/offline/queryClient';
import { createJob, createPage } from '../support/records';

const CACHE_KEY = 'user/user-a/cache';
const DAY_MS = 86_400_000;
const HINDI_DESCRIPTION = 'चारदीवारी की चिनाई करनी है। '.repeat(35);

async function launch(userId = 'user-a') {
  const queryClient = createQueryClient();
  const persistence = startCachePersistence(queryClient, userId);
  await persistence.restored;
  async function exit() {
    await persistence.save();
    persistence.stop();
  }
  return { queryClient, persistence, exit };
}

function loadQuery(queryClient: QueryClient, name: string, meta = { persist: true }) {
  return queryClient.query({ queryKey: [name], queryFn: () => `${name} data`, meta });
}

function loadHindiPages(queryClient: QueryClient, queryKey: unknown[], pageCount: number) {
  const jobs = Array.from({ length: 20 }, () => createJob({ description: HINDI_DESCRIPTION }));
  const query = createPagedQuery(queryKey, async () => createPage(jobs, 'cursor'));
  return queryClient.infiniteQuery({ ...query, pages: pageCount });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('only queries that opt in are restored', async () => {
  const first = await launch();
  await loadQuery(first.queryClient, 'wallet');
  await loadQuery(first.queryClient, 'localities', { persist: false });
  await first.exit();

  const { queryClient } = await launch();
  expect(queryClient.getQueryData(['wallet'])).toBe('wallet data');
  expect(queryClient.getQueryData(['localities'])).toBeUndefined();
});

test('another user restores nothing', async () => {
  const first = await launch();
  await loadQuery(first.queryClient, 'wallet');
  await first.exit();
  expect((await launch('user-b')).queryClient.getQueryCache().getAll()).toEqual([]);
});

test('data survives a failed refetch, and is restored as stale with no error', async () => {
  const first = await launch();
  await loadQuery(first.queryClient, 'wallet');
  const queryFn = () => Promise.reject(new ApiError('timeout'));
  await first.queryClient
    .query({ queryKey: ['wallet'], queryFn, staleTime: 0, meta: { persist: true } })
    .catch(noop);
  await first.exit();

  expect((await launch()).queryClient.getQueryState(['wallet'])).toMatchObject({
    data: 'wallet data',
    error: null,
    isInvalidated: true,
  });
});

test('each query expires 7 days after its own fetch', async () => {
  const first = await launch();
  await loadQuery(first.queryClient, 'wallet');
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await loadQuery(first.queryClient, 'schemes');
  await first.exit();
  jest.setSystemTime(Date.now() + 6 * DAY_MS);

  const { queryClient } = await launch();
  expect(queryClient.getQueryData(['wallet'])).toBeUndefined();
  expect(queryClient.getQueryData(['schemes'])).toBe('schemes data');
});

test("5,000 Hindi jobs stay under 1 MB, and do not evict the worker's records", async () => {
  const first = await launch();
  await loadHindiPages(first.queryClient, ['applications'], 1);
  for (let filterIndex = 0; filterIndex < 50; filterIndex++) {
    jest.setSystemTime(Date.now() + 1);
    await loadHindiPages(first.queryClient, ['jobs', 'list', filterIndex], 5);
  }
  await first.exit();

  expect(Buffer.byteLength((await AsyncStorage.getItem(CACHE_KEY))!)).toBeLessThan(1_000_000);
  const { queryClient } = await launch();
  expect(queryClient.getQueryData(['applications'])).toBeDefined();
  expect(queryClient.getQueryData(['jobs', 'list', 49])).toBeDefined();
});

test('2,000 applications are truncated to whole pages, and leave room for jobs', async () => {
  const first = await launch();
  await loadHindiPages(first.queryClient, ['applications'], 100);
  await loadHindiPages(first.queryClient, ['jobs', 'list'], 1);
  await first.exit();

  const { queryClient } = await launch();
  const { pages, pageParams } = queryClient.getQueryData<PagedData<Job>>(['applications'])!;
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.length).toBeLessThan(100);
  expect(pageParams).toHaveLength(pages.length);
  expect(queryClient.getQueryData(['jobs', 'list'])).toBeDefined();
});

test('a failed read discards the cache, and keeps the language and the outbox', async () => {
  await AsyncStorage.multiSet([
    [CACHE_KEY, '{}'],
    ['language', 'hi'],
    ['outbox/user-a/item-1', '{}'],
  ]);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));
  jest.spyOn(console, 'error').mockImplementationOnce(noop);
  jest.spyOn(console, 'warn').mockImplementationOnce(noop);

  await launch();
  expect(await AsyncStorage.getAllKeys()).toEqual(['language', 'outbox/user-a/item-1']);
});

test('a throttled write does not recreate the cache after sign-out', async () => {
  const { queryClient, persistence } = await launch();
  await loadQuery(queryClient, 'wallet');
  persistence.stop();
  await AsyncStorage.clear();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
