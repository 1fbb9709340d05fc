import { useState } from 'react';

/** The ids that have been ticked in a list. */
export function useTicks() {
  const [ids, setIds] = useState([]);
  return {
    ids,
    has: id => ids.includes(id),
    toggle: id =>
      setIds(
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    clear: () => setIds([]),
  };
}
