import { followVan } from '@dalguji/core/deliveries/followVan.js';
import { useMemo } from 'react';
import { listWithStops } from '../../db/queries/deliveries.js';
import { useNow } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';

/** The query of a list and its stops, with arrival times that follow the van. */
export function useLiveList(listId, nextStopId) {
  const { data: list, ...query } = useQuery(listWithStops, { listId });
  const now = useNow();
  const data = useMemo(
    () => list && followVan(list, { now, nextStopId }),
    [list, now, nextStopId],
  );
  return { ...query, data };
}
