import { formatWon, joinParts } from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';

/** A line's second row, as '₩23,000 · bag · Exempt'. */
export const priceDetail = ({ unitPrice, unit, taxType }) =>
  joinParts(
    formatWon(unitPrice),
    unit,
    taxType === 'exempt' && i18n.t('common.taxTypes.exempt'),
  );
