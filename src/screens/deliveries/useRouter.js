import {
  listPayloadOf,
  routeRequestOf,
  withRoute,
} from '@dalguji/core/deliveries/drafts.js';
import { optimiseRoute } from '../../api/roads.js';
import { newId } from '../../db/newId.js';
import { useApi } from '../../hooks/useApi.js';
import { usePerform } from '../../hooks/usePerform.js';

/** Routes and saves drafts. One with no start or no stops is left as it is. */
export function useRouter() {
  const api = useApi();
  const perform = usePerform();

  async function route(draft, { keepOrder }) {
    const request = routeRequestOf(draft);
    if (!request.start || request.stops.length === 0) {
      return draft;
    }
    return withRoute(
      draft,
      await optimiseRoute(api, { ...request, keepOrder }),
    );
  }

  return {
    optimised: draft => route(draft, { keepOrder: false }),
    timed: draft => route(draft, { keepOrder: true }),
    save: drafts =>
      perform('saveLists', {
        lists: drafts.map(draft => listPayloadOf(draft, newId)),
      }),
  };
}
