import { useEffect, useState } from 'react';

const secondsUntil = time => Math.max(0, Math.ceil((time - Date.now()) / 1000));

/** Counts down by the clock, since timers stop while the user is in their mail app. */
export function useCountdown(seconds) {
  const [endsAt, setEndsAt] = useState(() => Date.now() + seconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  const isOver = secondsLeft === 0;

  useEffect(() => {
    if (isOver) {
      return undefined;
    }
    const timer = setInterval(() => setSecondsLeft(secondsUntil(endsAt)), 500);
    return () => clearInterval(timer);
  }, [endsAt, isOver]);

  function restart() {
    setEndsAt(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return { secondsLeft, isOver, restart };
}
