import { useInfiniteQuery } from '@tanstack/react-query';

import { unwrap } from '../api/client';
import { useApi } from '../contexts/ApiContext';
import { createPagedQuery, usePagedList } from './usePagedList';

/** Loads the transactions, and the balance and invite link that come with their first page. */
export function useWallet() {
  const api = useApi();
  const query = createPagedQuery(['wallet'], async (cursor, signal) => {
    const { transactions, nextCursor, ...summary } = await unwrap(
      api.GET('/wallet', { params: { query: { cursor } }, signal }),
    );
    return { items: transactions, nextCursor, summary };
  });
  const transactions = usePagedList(query);
  const summary = useInfiniteQuery(query).data?.pages[0]?.summary;
  return { summary, transactions };
}
