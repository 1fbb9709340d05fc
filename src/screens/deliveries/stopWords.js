import { isPending } from '@dalguji/core/deliveries/stops.js';
import { isLocated } from '@dalguji/core/routing/isLocated.js';
import {
  formatDistance,
  formatDuration,
  joinParts,
} from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';

const POSTCODE = /^\(?\d{5}\)? */;
const SHORT_PROVINCE =
  /^(서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|제주|[충전경][남북]) /;
const CITY_AND_DISTRICT = /^(\S+[시도군구] )+(?=\S)/;

/** Every stop of a round is in the same city, so its name only takes up room. */
export const streetOf = address =>
  address
    ?.replace(POSTCODE, '')
    .replace(SHORT_PROVINCE, '')
    .replace(CITY_AND_DISTRICT, '');

const unbroken = words => words.replaceAll(' ', '\u00a0');

/** '역삼로 7 · 3 items' */
export const stopSummary = ({ address, lineCount }) =>
  joinParts(
    streetOf(address),
    unbroken(i18n.t('common.items', { count: lineCount })),
  );

function hoursOf({ receiveFrom: from, receiveUntil: until }) {
  if (from && until) {
    return `${from}–${until}`;
  }
  if (until) {
    return i18n.t('deliveries.stop.until', { until });
  }
  return from && i18n.t('deliveries.stop.from', { from });
}

export const needsPin = stop => !isLocated(stop) || stop.warning === 'offMap';

const isLate = stop => isPending(stop) && stop.warning === 'late';

/** The string at `key` with these clients' names in it, or null if there are none. */
export function namingClients(key, clients) {
  const names = [...new Set(clients.map(client => client.name))].join(', ');
  return clients.length > 0 ? i18n.t(key, { names }) : null;
}

export const lateNote = list =>
  namingClients('deliveries.runningLate', list.stops.filter(isLate));

export const lateChip = stop =>
  stop.warning === 'late' && {
    label: joinParts(i18n.t('deliveries.stop.late'), hoursOf(stop)),
    tone: 'error',
  };

/** The one thing that matters most about a stop, as a chip. */
export function stopChip(stop) {
  const { t } = i18n;
  const hours = hoursOf(stop);
  const chips = [
    stop.result === 'done' && {
      label: t('deliveries.stop.done'),
      tone: 'done',
    },
    stop.result === 'failed' && {
      label: t('deliveries.stop.failed'),
      tone: 'error',
    },
    !isLocated(stop) && {
      label: t('deliveries.stop.noLocation'),
      tone: 'warning',
    },
    stop.warning === 'offMap' && {
      label: t('deliveries.stop.offMap'),
      tone: 'warning',
    },
    lateChip(stop),
    stop.overdue && { label: t('deliveries.stop.overdue'), tone: 'error' },
    hours && { label: hours, tone: 'active' },
  ];
  return chips.find(Boolean);
}

export const drivingTime = route =>
  route?.seconds > 0
    ? i18n.t('deliveries.driving', { time: formatDuration(route.seconds) })
    : null;

/** '6 stops · 41 min drive · 12.4 km' */
export const routeSummary = (count, route) =>
  joinParts(
    i18n.t('deliveries.stops', { count }),
    drivingTime(route),
    route?.meters > 0 && unbroken(formatDistance(route.meters)),
  );

export const routeChip = ({ approximate }) =>
  approximate
    ? { label: i18n.t('deliveries.approximate'), tone: 'warning' }
    : { label: i18n.t('deliveries.byRoad'), tone: 'done' };

/** Drivers as a picker's options, each with what he already has to do. */
export const driverOptions = drivers =>
  drivers.map(({ id, displayName, role, pendingCount }) => ({
    value: id,
    label: displayName,
    hint: joinParts(
      i18n.t(`common.roles.${role}`),
      pendingCount > 0 &&
        i18n.t('deliveries.hasStops', { count: pendingCount }),
    ),
  }));
