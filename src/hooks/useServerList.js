import { useCallback, useEffect, useRef, useState } from 'react';
import { useApi } from './useApi.js';
import { useSyncStatus } from './useSyncStatus.js';

/**
 * The rows of `fetchRows(api)`, for the few lists that only the server holds.
 * They are fetched again after each sync, so also on pulling and on reconnecting.
 */
export function useServerList(fetchRows) {
  const api = useApi();
  const { lastSyncAt } = useSyncStatus();
  const [list, setList] = useState({ rows: [], loading: true, error: null });
  const latest = useRef(null);

  const reload = useCallback(async () => {
    const request = fetchRows(api).then(
      rows => ({ rows, error: null }),
      error => ({ error }),
    );
    latest.current = request;
    const answer = await request;
    if (latest.current === request) {
      setList(last => ({ ...last, ...answer, loading: false }));
    }
  }, [api, fetchRows]);

  useEffect(() => {
    reload();
  }, [reload, lastSyncAt]);

  return { ...list, reload };
}
