import { formatNumber } from '@dalguji/core/amounts.js';

export function formatSize(bytes) {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${formatNumber(Math.round(kilobytes / 100) / 10)} MB`;
}
