import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

const ConfirmContext = createContext(null);
const QuestionContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel, danger})`, a promise of yes or no. */
export const useConfirm = () => useContext(ConfirmContext);

/**
 * The open question and how to answer it, if the caller is the layer on top.
 * An iPhone shows a modal over another only from inside it, so the uppermost
 * sheet draws the question, or the app's root when no sheet is open.
 */
export function useQuestionOnTop() {
  const { question, answer, layers, setLayers } = useContext(QuestionContext);
  const id = useId();
  useEffect(() => {
    setLayers(below => [...below, id]);
    return () => setLayers(all => all.filter(layer => layer !== id));
  }, [id, setLayers]);
  return { question: layers.at(-1) === id ? question : null, answer };
}

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [layers, setLayers] = useState([]);
  const resolveOpen = useRef(null);

  const confirm = useCallback(asked => {
    Keyboard.dismiss();
    resolveOpen.current?.(false);
    setQuestion(asked);
    return new Promise(resolve => {
      resolveOpen.current = resolve;
    });
  }, []);

  const answer = useCallback(isYes => {
    setQuestion(null);
    resolveOpen.current(isYes);
  }, []);

  const asking = useMemo(
    () => ({ question, answer, layers, setLayers }),
    [question, answer, layers],
  );

  return (
    <ConfirmContext value={confirm}>
      <QuestionContext value={asking}>{children}</QuestionContext>
    </ConfirmContext>
  );
}
