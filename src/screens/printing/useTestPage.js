import { testSlip } from '@dalguji/core/paper/testSlip.js';
import { useTranslation } from 'react-i18next';
import { showProblem, showToast } from '../../components/index.js';
import { usePrinter } from '../../hooks/usePrinter.js';
import { usePrinterOptions } from '../../hooks/usePrinterOptions.js';
import { useSheet } from '../../hooks/useSheet.js';

/** Prints the test page and, if its Korean is garbled, turns to printing pictures. */
export function useTestPage() {
  const { t } = useTranslation();
  const { printSlip } = usePrinter();
  const [options, change] = usePrinterOptions();
  const question = useSheet();

  const print = () =>
    printSlip({
      slip: testSlip(options.columns),
      options: { copies: 1 },
      onPrinted: question.open,
    });

  function onAnswer(answer) {
    question.close();
    if (answer === 'readable') {
      showToast(t('printing.test.ready'));
    } else if (options.asPictures) {
      showProblem('printing.stillGarbled');
    } else {
      change({ asPictures: true });
      showToast(t('printing.test.switched'));
    }
  }

  return { print, question: { ...question.props, onAnswer } };
}
