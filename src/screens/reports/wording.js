import { formatWon, joinParts } from '../../i18n/format.js';

export const rateText = ({ rate }) => (rate === null ? null : `${rate}%`);

export const marginText = figures =>
  joinParts(formatWon(figures.margin), rateText(figures));

export const marginTone = ({ margin }) => (margin < 0 ? 'error' : 'done');
