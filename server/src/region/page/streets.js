/* global L, protomapsL, REGION */
/* exported streetLayer */

const PALETTE = {
  land: '#e8ecf0',
  building: '#dfe4ea',
  park: '#d2e8d2',
  water: '#bfdcf2',
  railway: '#b9c2cc',
  street: '#ffffff',
  avenue: '#fce7bd',
  highway: '#f9d79a',
  label: '#556270',
};

const BEND_PIXELS = 5;

const tileNames = new Set(REGION.tiles);

/** Runs a tile's script, which leaves the tile in REGION.loaded. */
function loadTile(name) {
  return new Promise(resolve => {
    const script = document.createElement('script');
    script.src = `tiles/${name}.js`;
    script.onload = script.onerror = () => {
      const base64 = REGION.loaded[name];
      delete REGION.loaded[name];
      script.remove();
      resolve(
        base64 && {
          data: Uint8Array.from(atob(base64), letter => letter.charCodeAt(0)),
        },
      );
    };
    document.head.append(script);
  });
}

const tileSource = {
  async getZxy(z, x, y) {
    const name = `${z}-${x}-${y}`;
    return tileNames.has(name) ? loadTile(name) : undefined;
  },
};

const ofKind =
  (...kinds) =>
  (_zoom, { props }) =>
    kinds.includes(props.kind);

const fill = (dataLayer, color, minzoom) => ({
  dataLayer,
  minzoom,
  symbolizer: new protomapsL.PolygonSymbolizer({ fill: color }),
});

/** A line whose widths are given for zooms 10, 14 and 18. */
const stroke = (dataLayer, color, [far, middle, near], filter) => ({
  dataLayer,
  filter,
  symbolizer: new protomapsL.LineSymbolizer({
    color,
    width: protomapsL.exp(1.5, [
      [10, far],
      [14, middle],
      [18, near],
    ]),
    lineCap: 'round',
    lineJoin: 'round',
  }),
});

const lettering = (size, weight) => ({
  font: `${weight} ${size}px system-ui, sans-serif`,
  fill: PALETTE.label,
  stroke: PALETTE.street,
});

/** A name needs a straight stretch, so slight bends are overlooked. */
class RoadNameSymbolizer extends protomapsL.LineLabelSymbolizer {
  place(layout, lines, feature) {
    const straightened = lines.map(line =>
      L.LineUtil.simplify(line, BEND_PIXELS),
    );
    return super.place(layout, straightened, feature);
  }
}

const roadNames = (minzoom, filter) => ({
  dataLayer: 'roads',
  minzoom,
  filter,
  symbolizer: new RoadNameSymbolizer({
    ...lettering(12, 500),
    width: 3,
    repeatDistance: 220,
    // Beside the road, where a route's line does not hide it.
    offset: 7,
  }),
});

const placeNames = (kind, { size, weight, maxzoom }) => ({
  dataLayer: 'places',
  maxzoom,
  filter: ofKind(kind),
  symbolizer: new protomapsL.CenteredTextSymbolizer({
    ...lettering(size, weight),
    width: 1.5,
  }),
});

/** The bundled streets. Outside the region the layer is plain land. */
function streetLayer() {
  return protomapsL.leafletLayer({
    url: tileSource,
    maxDataZoom: REGION.maxZoom,
    backgroundColor: PALETTE.land,
    paintRules: [
      fill('parks', PALETTE.park),
      fill('water', PALETTE.water),
      stroke('streams', PALETTE.water, [0.8, 2, 10]),
      fill('buildings', PALETTE.building, 16),
      stroke('railways', PALETTE.railway, [0.5, 1, 3]),
      stroke('roads', PALETTE.street, [0, 0.8, 7], ofKind('alley')),
      stroke('roads', PALETTE.street, [0, 2, 16], ofKind('minor')),
      stroke('roads', PALETTE.street, [0.8, 5, 28], ofKind('medium')),
      stroke('roads', PALETTE.avenue, [1, 7, 36], ofKind('major')),
      stroke('roads', PALETTE.highway, [1.5, 7, 36], ofKind('highway')),
    ],
    labelRules: [
      placeNames('city', { size: 15, weight: 700, maxzoom: 12 }),
      placeNames('district', { size: 14, weight: 700, maxzoom: 13 }),
      roadNames(13, ofKind('highway', 'major')),
      roadNames(14, ofKind('medium')),
      placeNames('quarter', { size: 12, weight: 400, maxzoom: 14 }),
      roadNames(16, ofKind('minor', 'alley')),
    ],
  });
}
