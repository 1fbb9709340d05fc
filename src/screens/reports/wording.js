import { formatWon, joinParts } from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';

export const rateText = ({ rate }) => (rate === null ? null : `${rate}%`);

export const marginText = figures =>
  joinParts(formatWon(figures.margin), rateText(figures));

export const marginTone = ({ margin }) => (margin < 0 ? 'error' : 'done');

/** Sales as the two segments of a bar. */
export const splitOf = figures => [
  {
    label: i18n.t('reports.cost'),
    value: figures.cost,
    text: formatWon(figures.cost),
    tone: 'brand',
  },
  {
    label: i18n.t('reports.margin'),
    value: figures.margin,
    text: marginText(figures),
    tone: marginTone(figures),
  },
];
