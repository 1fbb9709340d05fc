import { timeAt } from '@dalguji/core/days.js';

const START = { lat: 36.4, lng: 127.7 };

// Ten minutes' drive by the straight-line estimate.
const DEGREES_PER_TEN_MINUTES = 0.027757;

export const AT_EIGHT = {
  start: START,
  departAt: timeAt('2027-01-08', '08:00'),
};

/** A stop that many minutes north of the start. */
export const aStop = (id, minutes, fields) => ({
  id,
  lat: START.lat + (minutes / 10) * DEGREES_PER_TEN_MINUTES,
  lng: START.lng,
  ...fields,
});

export const manyStops = count =>
  Array.from({ length: count }, (_, index) =>
    aStop(`stop${index}`, 1 + index / 10),
  );

export const idsOf = ({ stops }) => stops.map(({ id }) => id);
