import { createContext, useContext } from 'react';

export const PrinterContext = createContext(null);

/** {printer, paired, state, printSlip}, as PaperProvider describes them. */
export const usePrinter = () => useContext(PrinterContext);
