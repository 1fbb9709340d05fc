import { filingDeadline } from '@dalguji/core/tax/deadline.js';
import { i18n } from '../../i18n/index.js';

const TONES = {
  cancelled: 'neutral',
  filed: 'done',
  late: 'error',
  toFile: 'warning',
};

/** 'cancelled', 'filed', 'toFile' or, past its deadline, 'late'. */
function standingOf({ state, filedAt, date }, today) {
  if (state === 'cancelled') {
    return 'cancelled';
  }
  if (filedAt) {
    return 'filed';
  }
  return today > filingDeadline(date) ? 'late' : 'toFile';
}

export function invoiceChip(invoice, today) {
  const standing = standingOf(invoice, today);
  return {
    label: i18n.t(`taxInvoices.standings.${standing}`),
    tone: TONES[standing],
  };
}
