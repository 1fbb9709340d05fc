import { encodeSlip } from '@dalguji/core/paper/encodeSlip.js';
import { Problem } from '@dalguji/core/Problem.js';
import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useDevice } from '../../hooks/useDevice.js';
import { PrinterContext } from '../../hooks/usePrinter.js';
import { usePrinterOptions } from '../../hooks/usePrinterOptions.js';
import { useSetting } from '../../hooks/useSetting.js';
import { createPrinter } from '../../printing/printer.js';
import { selectSetting } from '../../store/settings.js';
import { PrintProblemSheet } from './PrintProblemSheet.js';
import { SlipEasel } from './SlipEasel.js';

/**
 * Holds the printer above the screens, so that a print goes on, and can still
 * report its failure, after the driver has moved to the next stop.
 *
 * `printSlip({slip, options, sharePdf, onPrinted})` prints or shows why it could
 * not. `state` is 'idle', 'printing' or 'failed'.
 */
export function PaperProvider({ children }) {
  const { bluetooth, permissions, crashes } = useDevice();
  const [paired, remember] = useSetting('printer', null);
  const store = useStore();
  const recall = () => selectSetting(store.getState(), 'printer');
  const [options] = usePrinterOptions();
  const [printer] = useState(() =>
    createPrinter({ bluetooth, permissions, recall, remember }),
  );
  // There is one easel, so a job waits its turn before it is even drawn.
  const [inTurn] = useState(() => pLimit(1));
  const [state, setState] = useState('idle');
  const [failure, setFailure] = useState(null);
  const easel = useRef(null);

  useEffect(
    () => () => {
      printer.close();
    },
    [printer],
  );

  async function send(job) {
    const settings = { ...options, ...job.options };
    await printer.print(
      await encodeSlip(job.slip, settings, easel.current.draw),
    );
  }

  function showFailure(job, error) {
    const isExpected = error instanceof Problem;
    if (!isExpected) {
      crashes.report(error);
    }
    setState(recall() ? 'failed' : 'idle');
    setFailure({
      job,
      problem: isExpected ? error : new Problem('printing.notPrepared'),
    });
  }

  async function attempt(job) {
    setState('printing');
    try {
      await send(job);
    } catch (error) {
      showFailure(job, error);
      return;
    }
    setState('idle');
    setFailure(shown => (shown?.job === job ? null : shown));
    await job.onPrinted?.();
  }

  const printSlip = job => inTurn(() => attempt(job));

  return (
    <PrinterContext value={{ printer, paired, state, printSlip }}>
      <SlipEasel ref={easel} />
      {children}
      {failure && (
        <PrintProblemSheet
          {...failure}
          onRetry={() => printSlip(failure.job)}
          onClose={() => setFailure(null)}
        />
      )}
    </PrinterContext>
  );
}
