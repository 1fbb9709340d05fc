import { useEffect, useState } from 'react';
import { usePrinter } from '../../hooks/usePrinter.js';

// Android's search for serial devices takes about this long.
const SEARCH_MS = 12_000;

// A printer with both radios is listed once, by its faster, serial one.
function withPrinter(printers, found) {
  const known = printers.find(printer => printer.id === found.id);
  if (!known) {
    return [...printers, found];
  }
  return known.transport === 'ble' && found.transport === 'classic'
    ? printers.map(printer => (printer === known ? found : printer))
    : printers;
}

/** Looks for printers from the moment it is mounted, for a while. */
export function usePrinterSearch() {
  const { printer } = usePrinter();
  const [printers, setPrinters] = useState([]);
  const [searching, setSearching] = useState(true);
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    if (!searching) {
      return undefined;
    }
    const timer = setTimeout(() => setSearching(false), SEARCH_MS);
    const started = printer
      .startScan(found => setPrinters(known => withPrinter(known, found)))
      .catch(error => {
        setProblem(error);
        setSearching(false);
      });
    return () => {
      clearTimeout(timer);
      started.then(stopScan => stopScan?.());
    };
  }, [printer, searching]);

  function restart() {
    setProblem(null);
    setSearching(true);
  }

  return {
    printers,
    searching,
    problem,
    restart,
    stop: () => setSearching(false),
  };
}
