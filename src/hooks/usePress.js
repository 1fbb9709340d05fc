import { Problem } from '@dalguji/core/Problem.js';
import { useRef, useState } from 'react';
import { showProblem } from '../components/feedback/toast.js';
import { useDevice } from './useDevice.js';

/**
 * Makes a handler safe to hang on a tap: while its promise is pending it is
 * `busy` and further taps do nothing, and whatever it throws is shown.
 */
export function usePress(handler) {
  const { crashes } = useDevice();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press(...args) {
    if (isRunning.current) {
      return;
    }
    try {
      const result = handler?.(...args);
      if (result?.then) {
        isRunning.current = true;
        setBusy(true);
        await result;
      }
    } catch (error) {
      showProblem(error);
      if (!(error instanceof Problem)) {
        crashes.report(error);
      }
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { press, busy };
}
