// Figures and dates as the current language writes them. Days are Seoul's, so
// nothing here goes through the phone's own time zone.
import { formatNumber, formatQty } from '@dalguji/core/amounts.js';
import { clockOf, dayOf, weekdayOf } from '@dalguji/core/days.js';
import i18n from 'i18next';

const MINUTE_MS = 60 * 1000;

// Korean counts large sums in 만 and 억, English in thousands and millions.
const LARGE_UNITS = {
  ko: [
    { size: 1e8, name: '억' },
    { size: 1e4, name: '만' },
  ],
  en: [
    { size: 1e9, name: 'B' },
    { size: 1e6, name: 'M' },
    { size: 1e3, name: 'K' },
  ],
};

const t = (key, values) => i18n.t(key, values);

const signOf = number => (number < 0 ? '−' : '');

export const formatWon = won =>
  signOf(won) + t('common.formats.won', { sum: formatNumber(Math.abs(won)) });

/** A sum rounded to fit a chart or a narrow column: ₩11.3M, or 1,130만. */
export function formatWonShort(won) {
  const size = Math.abs(won);
  const unit = LARGE_UNITS[i18n.language].find(large => size >= large.size);
  if (!unit) {
    return formatWon(won);
  }
  const count = size / unit.size;
  const rounded = Number(count.toFixed(count < 100 ? 1 : 0));
  const sum = formatNumber(rounded) + unit.name;
  return signOf(won) + t('common.formats.wonShort', { sum });
}

export const formatQuantity = (qty, unit) =>
  signOf(qty) +
  t('common.formats.quantity', {
    qty: formatQty(Math.abs(qty)),
    unit: unit ?? '',
  }).trim();

export const formatWeekday = weekday => t(`common.weekdays.${weekday}`);

function partsOf(day) {
  const [year, month, date] = day.split('-').map(Number);
  return {
    year,
    month,
    date,
    monthName: t(`common.months.${month - 1}`),
    weekday: formatWeekday(weekdayOf(day)),
  };
}

export const formatDay = day => t('common.formats.day', partsOf(day));

export const formatDate = day => t('common.formats.date', partsOf(day));

export const formatShortDay = day => t('common.formats.shortDay', partsOf(day));

export const formatMonth = month =>
  t('common.formats.month', partsOf(`${month}-01`));

export const formatTime = clockOf;

export const formatDayTime = time =>
  `${formatDay(dayOf(time))} ${clockOf(time)}`;

/** How long ago something happened, or its day and time once that is clearer. */
export function formatAgo(time, now = Date.now()) {
  const minutes = Math.floor((now - new Date(time).getTime()) / MINUTE_MS);
  if (minutes < 1) {
    return t('common.formats.justNow');
  }
  if (minutes < 60) {
    return t('common.formats.minutesAgo', { minutes });
  }
  if (dayOf(time) === dayOf(now)) {
    return t('common.formats.hoursAgo', { hours: Math.floor(minutes / 60) });
  }
  return formatDayTime(time);
}

export function formatDuration(seconds) {
  const allMinutes = Math.round(seconds / 60);
  const hours = Math.floor(allMinutes / 60);
  const minutes = allMinutes % 60;
  if (hours === 0) {
    return t('common.formats.minutes', { minutes });
  }
  return minutes === 0
    ? t('common.formats.hours', { hours })
    : t('common.formats.hoursMinutes', { hours, minutes });
}

export const formatDistance = meters =>
  meters < 1000
    ? `${Math.round(meters)} m`
    : `${(meters / 1000).toFixed(1)} km`;

/** Short facts on one line, leaving out those that are missing. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
