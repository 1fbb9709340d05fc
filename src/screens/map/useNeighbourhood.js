import { useEffect, useState } from 'react';
import { findNeighbourhood } from '../../api/roads.js';
import { useApi } from '../../hooks/useApi.js';

/** The {name, lat, lng} of an address's neighbourhood. Null if it is unknown, or offline. */
export function useNeighbourhood(address) {
  const api = useApi();
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (address) {
      findNeighbourhood(api, address)
        .catch(() => null)
        .then(neighbourhood => setAnswer({ address, neighbourhood }));
    }
  }, [api, address]);

  return address && answer?.address === address ? answer.neighbourhood : null;
}
