const columnOf = (lng, z) => Math.floor(((lng + 180) / 360) * 2 ** z);

function rowOf(lat, z) {
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return Math.floor(((1 - mercator / Math.PI) / 2) * 2 ** z);
}

/** The tiles {z, x, y} of one zoom that cover a box, or only those inside `parent`. */
export function tilesOver(
  [west, south, east, north],
  z,
  parent = { z: 0, x: 0, y: 0 },
) {
  const span = 2 ** (z - parent.z);
  const left = Math.max(columnOf(west, z), parent.x * span);
  const right = Math.min(columnOf(east, z), (parent.x + 1) * span - 1);
  const top = Math.max(rowOf(north, z), parent.y * span);
  const bottom = Math.min(rowOf(south, z), (parent.y + 1) * span - 1);

  const tiles = [];
  for (let x = left; x <= right; x += 1) {
    for (let y = top; y <= bottom; y += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export const nameOfTile = ({ z, x, y }) => `${z}-${x}-${y}`;
