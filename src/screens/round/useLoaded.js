import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft.js';

/** A tick is for one quantity, so it comes off when the office changes an order. */
export const tickIdOf = ({ productId, qty }) => `${productId}:${qty}`;

/** The ids of the totals ticked as loaded. The latest list's outlive the screen and the app. */
export function useLoaded(listId) {
  const kept = useDraft('loading');
  const [tickedIds, setTickedIds] = useState(null);

  function tick(ids) {
    setTickedIds(ids);
    kept.save({ listId, ids });
  }

  const keptIds = kept.draft?.listId === listId ? kept.draft.ids : [];
  return [tickedIds ?? keptIds, tick];
}
