import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { ConfirmDialog } from './ConfirmDialog.js';

const ConfirmContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel, danger})`, a promise of yes or no. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const resolveOpen = useRef(null);

  const confirm = useCallback(asked => {
    // A question that another replaces counts as declined.
    resolveOpen.current?.(false);
    setQuestion(asked);
    return new Promise(resolve => {
      resolveOpen.current = resolve;
    });
  }, []);

  function answer(isYes) {
    setQuestion(null);
    resolveOpen.current(isYes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <ConfirmDialog question={question} answer={answer} />}
    </ConfirmContext>
  );
}
