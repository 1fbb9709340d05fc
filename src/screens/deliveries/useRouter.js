import {
  draftAfter,
  listPayloadOf,
  routeRequestOf,
  stopAhead,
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

  const optimised = draft => route(draft, { keepOrder: false });
  const timed = draft => route(draft, { keepOrder: true });

  /** For someone else's van: were his next stop to change, he would sell to the wrong client. */
  async function optimisedAfterNext(draft) {
    const next = stopAhead(draft);
    if (!next) {
      return optimised(draft);
    }
    const rest = await optimised(draftAfter(draft, next));
    return timed({ ...draft, stops: [next, ...rest.stops] });
  }

  return {
    optimised,
    optimisedAfterNext,
    timed,
    save: drafts =>
      perform('saveLists', {
        lists: drafts.map(draft => listPayloadOf(draft, newId)),
      }),
  };
}
