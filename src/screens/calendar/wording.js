import { i18n } from '../../i18n/index.js';

export const EVENT_TONES = {
  sale: 'active',
  delivery: 'accent',
  collection: 'done',
};

/** An average interval to one decimal, as the `count` of a string. */
export const intervalOf = ({ averageDays }) => ({
  count: Number(averageDays.toFixed(1)),
});

export const lateChip = ({ daysLate }) =>
  daysLate > 0 && {
    tone: 'warning',
    label: i18n.t('calendar.late.days', { count: daysLate }),
  };
