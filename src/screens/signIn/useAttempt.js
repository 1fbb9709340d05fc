import { Problem } from '@dalguji/core/Problem.js';
import { useState } from 'react';
import { usePress } from '../../hooks/usePress.js';

/** A call whose refusal stays beside the field, where a toast would pass too soon. */
export function useAttempt(call) {
  const [problem, setProblem] = useState(null);
  const { press, busy } = usePress(async (...args) => {
    setProblem(null);
    try {
      await call(...args);
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
      setProblem(error);
    }
  });
  return { run: press, busy, problem, reset: () => setProblem(null) };
}
