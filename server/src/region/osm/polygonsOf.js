import isInRing from 'point-in-polygon';

const isSame = (a, b) => a[0] === b[0] && a[1] === b[1];

export const isRing = points =>
  points.length > 3 && isSame(points[0], points.at(-1));

/** Joins lines end to end. What does not close, at the extract's edge, is dropped. */
function ringsOf(lines) {
  const loose = lines.filter(line => line.length > 1);
  const rings = [];
  while (loose.length > 0) {
    let ring = loose.pop();
    while (!isRing(ring)) {
      const end = ring.at(-1);
      const index = loose.findIndex(
        line => isSame(line[0], end) || isSame(line.at(-1), end),
      );
      if (index < 0) {
        break;
      }
      const [line] = loose.splice(index, 1);
      ring = ring.concat(
        (isSame(line[0], end) ? line : line.toReversed()).slice(1),
      );
    }
    rings.push(ring);
  }
  return rings.filter(isRing);
}

/** A relation's polygons, each an outer ring followed by its holes. */
export function polygonsOf({ members }, geometry) {
  const ways = members.filter(({ type }) => type === 'way');
  const ringsAs = (...roles) =>
    ringsOf(
      ways
        .filter(({ role }) => roles.includes(role))
        .map(({ ref }) => geometry.pointsOfWay(ref)),
    );
  const holes = ringsAs('inner');
  return ringsAs('outer', '').map(outer => [
    outer,
    ...holes.filter(([point]) => isInRing(point, outer)),
  ]);
}
