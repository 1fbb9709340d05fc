import { useCallback, useState } from 'react';
import { useQuery } from './useQuery.js';

const FIRST_PAGE = 40;
const NO_ROWS = [];

/**
 * A list that grows as it is scrolled; `queryFn` also gets `limit` and `offset`.
 * It is always read from its top, so a row that arrives meanwhile is neither
 * skipped nor shown twice, and it doubles, so the work stays linear.
 */
export function usePagedQuery(queryFn, args) {
  const key = JSON.stringify(args);
  const [grown, setGrown] = useState({ key, limit: FIRST_PAGE });
  const limit = grown.key === key ? grown.limit : FIRST_PAGE;
  const query = useQuery(queryFn, { ...args, limit, offset: 0 });
  const { data: rows = NO_ROWS, loading, error } = query;

  const mayHaveMore = !loading && rows.length >= limit;
  const loadMore = useCallback(() => {
    if (mayHaveMore) {
      setGrown({ key, limit: limit * 2 });
    }
  }, [key, limit, mayHaveMore]);

  return { rows, loading: loading && limit === FIRST_PAGE, error, loadMore };
}
