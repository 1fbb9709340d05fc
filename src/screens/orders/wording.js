import { i18n } from '../../i18n/index.js';

const TONES = {
  new: 'warning',
  confirmed: 'brand',
  assigned: 'active',
  delivered: 'done',
  cancelled: 'neutral',
};

export const ORDER_STATES = Object.keys(TONES);

/** Where an order stands, as a chip. */
export const orderChip = ({ state, hasFailed }) =>
  hasFailed
    ? { label: i18n.t('orders.failedBefore'), tone: 'error' }
    : { label: i18n.t(`orders.states.${state}`), tone: TONES[state] };
