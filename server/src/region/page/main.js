/* global L, REGION, lineLayers, markerLayer, nearestTo, streetLayer, thinOut */
// The page only draws. What to draw comes from src/components/map in the app.

const MARGIN = 28;

const map = L.map('map', {
  zoomControl: false,
  attributionControl: false,
  // The map stops where the finger does, so a pin saved at once is where it looks.
  inertia: false,
  zoomSnap: 0.25,
  minZoom: 3,
  maxZoom: 19,
});
const scene = L.layerGroup().addTo(map);
const position = L.layerGroup().addTo(map);

let inset = { top: 0, bottom: 0 };
let stops = [];

// What the app last asked to see. It stays in view until the user moves the map.
let wanted = null;
let isFraming = false;

const tellApp = message =>
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));

function frame() {
  if (!wanted) {
    return;
  }
  isFraming = true;
  map.fitBounds(wanted.points, {
    maxZoom: wanted.zoom,
    animate: false,
    paddingTopLeft: [MARGIN, MARGIN + inset.top],
    paddingBottomRight: [MARGIN, MARGIN + inset.bottom + wanted.clearance],
  });
  isFraming = false;
}

function press({ originalEvent }) {
  tellApp({ type: 'pressed', id: nearestTo(map, stops, originalEvent).id });
}

const commands = {
  layout({ top, bottom, credit }) {
    const element = document.getElementById('credit');
    element.textContent = credit;
    element.style.marginBottom = `${bottom}px`;
    inset = { top, bottom };
    frame();
  },

  scene({ lines, markers }) {
    scene.clearLayers();
    lines.flatMap(lineLayers).forEach(layer => layer.addTo(scene));
    const drawn = markers.map(marker => ({
      ...marker,
      layer: markerLayer(marker).on('click', press).addTo(scene),
    }));
    stops = drawn.filter(marker => marker.id);
    thinOut(map, stops);
  },

  position({ marker }) {
    position.clearLayers();
    if (marker) {
      markerLayer(marker).addTo(position);
    }
  },

  view({ points, zoom, clearance = 0 }) {
    wanted = { points, zoom, clearance };
    frame();
  },
};

function obey({ data }) {
  const { type, ...details } = JSON.parse(data);
  commands[type](details);
}

// iOS delivers the app's messages to the window, Android to the document.
window.addEventListener('message', obey);
document.addEventListener('message', obey);

map.on('resize', frame);
map.on('zoomend', () => thinOut(map, stops));
map.on('dragstart zoomstart', () => {
  if (!isFraming) {
    wanted = null;
  }
});
map.on('moveend', () => {
  if (!wanted) {
    tellApp({ type: 'moved', centre: map.getCenter().wrap() });
  }
});

const [west, south, east, north] = REGION.bounds;
commands.view({
  points: [
    [south, west],
    [north, east],
  ],
  zoom: 16,
});
streetLayer().addTo(map);
