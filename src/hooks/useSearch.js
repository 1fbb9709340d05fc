import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 300;

/**
 * The state of a search box. `terms` goes to `matching` in a query, and allows
 * for typos only once the typing has paused, because that costs more.
 */
export function useSearch(initialText = '') {
  const [typed, setTyped] = useState(initialText);
  const [pausedAt, setPausedAt] = useState(initialText.trim());
  const text = typed.trim();

  useEffect(() => {
    const pause = () => startTransition(() => setPausedAt(text));
    const timer = setTimeout(pause, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    text,
    active: text !== '',
    terms: { text, typos: text !== '' && text === pausedAt },
    bar: { value: typed, onChange: setTyped },
  };
}
