import {
  draftOf,
  timesOf,
  withoutRoute,
} from '@dalguji/core/deliveries/drafts.js';
import { Problem } from '@dalguji/core/Problem.js';
import { useRef, useState } from 'react';
import { useDevice } from '../../hooks/useDevice.js';
import { usePerform } from '../../hooks/usePerform.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useRouter } from '../deliveries/useRouter.js';

/** The stops that a round has left, and the driver's two ways of reordering them. */
export function useReorder(list) {
  const { location } = useDevice();
  const askForLocation = usePermission('location');
  const perform = usePerform();
  const router = useRouter();
  const latestDrag = useRef(null);
  const [dragged, setDragged] = useState(null);

  const currentDraft = () => draftOf(list, new Date().toISOString());

  const save = ({ stops, route }) =>
    perform('reorderStops', {
      listId: list.id,
      route,
      stops: stops.map(stop => ({ id: stop.stopId, ...timesOf(stop) })),
    });

  // The new order is saved at once. Its times follow, unless it has changed again.
  async function drag(stops) {
    const draft = withoutRoute({ ...currentDraft(), stops });
    latestDrag.current = draft;
    setDragged({ from: list, stops: draft.stops });
    await save(draft);
    const timed = await router.timed(draft);
    if (latestDrag.current === draft) {
      await save(timed);
    }
  }

  /** Without a position, "here" is the last stop that was made. */
  async function optimiseFromHere() {
    const position = (await askForLocation())
      ? await location.current().catch(() => null)
      : null;
    const draft = currentDraft();
    const start = position ?? draft.resume?.start ?? draft.start;
    if (!start) {
      throw new Problem('round.noPosition');
    }
    latestDrag.current = null;
    const best = await router.optimised({
      ...draft,
      resume: { ...draft.resume, start },
    });
    await save(best);
    return best.route;
  }

  const stops = dragged?.from === list ? dragged.stops : currentDraft().stops;
  return { stops, drag, optimiseFromHere };
}
