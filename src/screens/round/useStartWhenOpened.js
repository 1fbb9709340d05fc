import { useEffect } from 'react';
import { showProblem } from '../../components/index.js';
import { departingLoad } from '../../db/queries/round.js';
import { useDb } from '../../hooks/useDb.js';
import { useToday } from '../../hooks/useToday.js';
import { useUser } from '../../hooks/useUser.js';

/** A round starts when its own driver opens its map on the day, not when others look. */
export function useStartWhenOpened({ id: listId, state, driverId, date }) {
  const db = useDb();
  const user = useUser();
  const today = useToday();
  const isDue = state === 'planned' && driverId === user.id && date <= today;
  useEffect(() => {
    if (isDue) {
      departingLoad(db, { listId })
        .then(load => db.perform('startRound', { listId, load }))
        .catch(showProblem);
    }
  }, [db, listId, isDue]);
}
