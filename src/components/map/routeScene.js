import { isLocated, pointOf } from '@dalguji/core/routing/isLocated.js';
import { decodeShape } from '@dalguji/core/routing/shape.js';
import { mapColors } from '../../theme/mapColors.js';
import { routeColor } from './routeColor.js';
import { splitAtDriven } from './splitAtDriven.js';

// Which marker lies on top where two overlap.
const RANKS = {
  done: 0,
  failed: 0,
  start: 1,
  pending: 2,
  next: 3,
  position: 4,
};

const markerAt = ({ lat, lng }, kind, title) => ({
  lat,
  lng,
  kind,
  title,
  color: mapColors[kind],
  rank: RANKS[kind],
});

export const positionMarker = (position, t) =>
  markerAt(position, 'position', t('map.you'));

function linesOf({ shape, start, stops }, color) {
  if (!shape) {
    const points = [start, ...stops].filter(isLocated).map(pointOf);
    return [{ points, color, dashed: true }];
  }
  const { driven, ahead } = splitAtDriven(decodeShape(shape), stops);
  return [
    { points: driven, color: mapColors.driven },
    { points: ahead, color },
  ];
}

function stopMarker(stop, pendingColor, t) {
  const { id, label, name, state = 'pending' } = stop;
  const title = [t(`map.stop.${state}`, { label }), name]
    .filter(Boolean)
    .join(', ');
  const marker = { ...markerAt(stop, state, title), id, label };
  return state === 'pending' ? { ...marker, color: pendingColor } : marker;
}

/** Two orders of one client stand side by side rather than one on the other. */
const withShift = (marker, index, markers) => ({
  ...marker,
  shift: markers
    .slice(0, index)
    .filter(({ lat, lng }) => lat === marker.lat && lng === marker.lng).length,
});

/** The lines and markers that show some routes, as the map page draws them. */
export function routeScene(allRoutes, t) {
  const routes = allRoutes.map(route => ({
    ...route,
    stops: route.stops.filter(isLocated),
  }));
  const stopColor = index =>
    routes.length > 1 ? routeColor(index) : mapColors.pending;
  const stops = routes.flatMap((route, index) =>
    route.stops.map(stop => stopMarker(stop, stopColor(index), t)),
  );
  const starts = routes
    .filter(({ start }) => isLocated(start))
    .map(({ start }) => markerAt(start, 'start', t('map.start')))
    .map(withShift)
    .filter(({ shift }) => shift === 0);
  // Several routes crowd the map, so their markers shrink to leave the lines visible.
  const small = routes.length > 1;

  return {
    lines: routes
      .flatMap((route, index) => linesOf(route, routeColor(index)))
      .filter(({ points }) => points.length > 1),
    markers: [
      ...starts,
      ...stops.map(withShift).map(marker => ({ ...marker, small })),
    ],
  };
}
