import { i18n } from '../../i18n/index.js';

/** "Bluetooth LE · 3F2A": the end of its address tells two of one model apart. */
export const printerKind = ({ id, transport }) =>
  i18n.t(`printing.transports.${transport}`, {
    tag: id.replace(/:/g, '').slice(-4).toUpperCase(),
  });
