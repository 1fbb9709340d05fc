/* global protomapsL, REGION */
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

const roadNames = (minzoom, filter) => ({
  dataLayer: 'roads',
  minzoom,
  filter,
  symbolizer: new protomapsL.LineLabelSymbolizer({
    ...lettering(12, 500),
    width: 3,
    repeatDistance: 220,
    position: protomapsL.LineLabelPlacement.Center,
  }),
});

const placeNames = (kind, size, maxzoom) => ({
  dataLayer: 'places',
  maxzoom,
  filter: ofKind(kind),
  symbolizer: new protomapsL.CenteredTextSymbolizer({
    ...lettering(size, 700),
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
      placeNames('city', 15, 12),
      placeNames('district', 14, 13),
      roadNames(13, ofKind('highway', 'major')),
      roadNames(14, ofKind('medium')),
      placeNames('quarter', 12, 15),
      roadNames(16, ofKind('minor', 'alley')),
    ],
  });
}
