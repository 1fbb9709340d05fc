import { useSetting } from './useSetting.js';

const DEFAULTS = {
  columns: 32,
  copies: 1,
  cut: true,
  asPictures: false,
  afterDelivery: false,
};

/** How this phone prints, and a function that changes some of it. */
export function usePrinterOptions() {
  const [options, save] = useSetting('printerOptions', DEFAULTS);
  return [options, changes => save({ ...options, ...changes })];
}
