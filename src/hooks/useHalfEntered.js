import { useEffect } from 'react';
import { halfEnteredKey } from '../db/queries/halfEntered.js';
import { useDraft } from './useDraft.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/**
 * Guards a form's `unsaved` values, which are null while there are none. Leaving
 * asks first, and `halfEntered` finds them should the app be killed. Returns
 * `leave`, with which a form that is done with forgets them and goes.
 */
export function useHalfEntered(collection, id, unsaved) {
  const { save, clear } = useDraft(halfEnteredKey(collection, id));
  const leave = useLeaveGuard(unsaved, { onDiscard: clear });

  useEffect(() => {
    if (unsaved) {
      save(unsaved);
    } else {
      clear();
    }
  }, [unsaved, save, clear]);

  return async function forgetAndLeave(go) {
    await clear();
    leave(go);
  };
}
