/* global L */
/* exported lineLayers, markerLayer, nearestTo, thinOut */

const TOUCH_SIZE = 44;
const SHIFT_PIXELS = 26;

// Badges nearer than this cover each other's numbers.
const ROOM_PIXELS = 22;

// Far more than the pixels by which Leaflet itself stacks markers.
const RANK_HEIGHT = 10000;

const GLYPHS = {
  done: 'M5 12.5l4.5 4.5L19 7.5',
  failed: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  start: 'M4 20V9.5L12 4l8 5.5V20zM12 20v-6',
};

/** Each line is drawn on a white casing, which sets it off from the streets. */
function lineLayers({ points, color, dashed }) {
  const style = { interactive: false, dashArray: dashed ? '2 9' : null };
  return [
    L.polyline(points, { ...style, color: '#fff', weight: 8, opacity: 0.7 }),
    L.polyline(points, { ...style, color, weight: 5 }),
  ];
}

// Labels and names come from users, so they are only ever set as text.
function badgeOf({ kind, label, color, small }) {
  const badge = document.createElement('div');
  badge.classList.add(kind);
  badge.classList.toggle('small', Boolean(small));
  badge.style.setProperty('--color', color);
  if (GLYPHS[kind]) {
    badge.innerHTML = `<svg viewBox="0 0 24 24"><path d="${GLYPHS[kind]}"/></svg>`;
  } else {
    badge.textContent = label;
  }
  return badge;
}

function markerLayer(marker) {
  const { lat, lng, title, rank = 0, shift = 0 } = marker;
  return L.marker([lat, lng], {
    title,
    interactive: Boolean(marker.id),
    keyboard: Boolean(marker.id),
    zIndexOffset: rank * RANK_HEIGHT,
    icon: L.divIcon({
      html: badgeOf(marker),
      className: 'marker',
      iconSize: TOUCH_SIZE,
      iconAnchor: [TOUCH_SIZE / 2 - shift * SHIFT_PIXELS, TOUCH_SIZE / 2],
    }),
  });
}

const pixelOf = (map, { lat, lng, shift = 0 }) =>
  map.latLngToContainerPoint([lat, lng]).add([shift * SHIFT_PIXELS, 0]);

/** Of badges that would cover one another, all but the highest ranked shrink to dots. */
function thinOut(map, markers) {
  const taken = [];
  for (const marker of [...markers].sort((a, b) => b.rank - a.rank)) {
    const pixel = pixelOf(map, marker);
    const isCrowded = taken.some(
      other => other.distanceTo(pixel) < ROOM_PIXELS,
    );
    marker.layer.getElement().classList.toggle('crowded', isCrowded);
    marker.layer.setZIndexOffset((isCrowded ? -1 : marker.rank) * RANK_HEIGHT);
    if (!isCrowded) {
      taken.push(pixel);
    }
  }
}

/** Neighbours' touch targets overlap, so a tap means the marker nearest to it. */
function nearestTo(map, markers, tap) {
  const pixel = map.mouseEventToContainerPoint(tap);
  const distanceOf = marker => pixelOf(map, marker).distanceTo(pixel);
  return markers.reduce((best, marker) =>
    distanceOf(marker) < distanceOf(best) ? marker : best,
  );
}
