import { useEffect, useEffectEvent } from 'react';
import { showProblem } from '../components/feedback/toast.js';
import { markPrinted, wasPrinted } from '../db/queries/printed.js';
import { useDb } from './useDb.js';
import { usePrinter } from './usePrinter.js';
import { usePrinterOptions } from './usePrinterOptions.js';

/**
 * Prints a delivery's paper by itself, if the user has asked for that. The try is
 * recorded first, so coming back to the screen never prints it again.
 */
export function useAutoPrint(paper) {
  const db = useDb();
  const { paired } = usePrinter();
  const [{ afterDelivery }] = usePrinterOptions();
  const loadedId = paper.slip ? paper.id : null;

  const printOnce = useEffectEvent(async id => {
    const attempt = `${id}:automatic`;
    if (!paired || !afterDelivery) {
      return;
    }
    if (!(await wasPrinted(db, attempt)) && !(await wasPrinted(db, id))) {
      await markPrinted(db, attempt);
      await paper.print();
    }
  });

  useEffect(() => {
    if (loadedId) {
      printOnce(loadedId).catch(showProblem);
    }
  }, [loadedId]);
}
