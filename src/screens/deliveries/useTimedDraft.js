import {
  routeRequestOf,
  withoutRoute,
} from '@dalguji/core/deliveries/drafts.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { showProblem } from '../../components/index.js';
import { useRouter } from './useRouter.js';

const keyOf = draft => JSON.stringify(routeRequestOf(draft));

/** A draft with its times, worked out again after each change while it is `shown`. */
export function useTimedDraft(draft, { shown }) {
  const router = useRouter();
  const [routed, setRouted] = useState(null);
  const key = keyOf(draft);
  const isCurrent = routed !== null && keyOf(routed) === key;
  const untimed = withoutRoute(draft);
  const time = useEffectEvent(() => router.timed(untimed));

  useEffect(() => {
    let isWanted = true;
    if (shown && !isCurrent) {
      time().then(timed => isWanted && setRouted(timed), showProblem);
    }
    return () => {
      isWanted = false;
    };
  }, [key, shown, isCurrent]);

  const timed = isCurrent
    ? { ...draft, stops: routed.stops, route: routed.route }
    : untimed;
  return [timed, setRouted];
}
