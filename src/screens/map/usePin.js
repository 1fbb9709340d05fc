import { Problem } from '@dalguji/core/Problem.js';
import { isLocated, pointOf } from '@dalguji/core/routing/isLocated.js';
import { useState } from 'react';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useDevice } from '../../hooks/useDevice.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useNeighbourhood } from './useNeighbourhood.js';

const DOOR_ZOOM = 17;
const NEIGHBOURHOOD_ZOOM = 15;

const viewOf = (point, zoom) => point && { points: [point], zoom };

/** The spot under the pin, which is null until the client has one or one is chosen. */
export function usePin(client) {
  const business = useBusiness();
  const { location } = useDevice();
  const askForLocation = usePermission('location');
  const [chosen, setChosen] = useState(null);
  const neighbourhood = useNeighbourhood(
    isLocated(client) ? null : client?.address,
  );

  const spot = chosen?.spot ?? pointOf(client);
  const view =
    viewOf(spot, DOOR_ZOOM) ??
    viewOf(pointOf(neighbourhood ?? business), NEIGHBOURHOOD_ZOOM);

  async function moveToMe() {
    if (await askForLocation()) {
      const position = await location.current().catch(() => {
        throw new Problem('map.noPosition');
      });
      setChosen({ spot: pointOf(position), byHand: false });
    }
  }

  return {
    spot,
    neighbourhood,
    view: chosen?.byHand ? null : view,
    hasMoved: chosen !== null,
    moveByHand: centre => setChosen({ spot: centre, byHand: true }),
    moveToMe,
  };
}
