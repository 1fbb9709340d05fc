import { Geometry } from './Geometry.js';
import { isRing, polygonsOf } from './polygonsOf.js';
import { readOsm } from './readOsm.js';

const AREA_RELATIONS = ['multipolygon', 'boundary'];

function shapeOf(element, geometry) {
  const { type, tags } = element;
  if (type === 'node') {
    geometry.addNode(element);
    return (
      tags && { type, tags, points: [[element.lon, element.lat]], polygons: [] }
    );
  }
  if (type === 'way') {
    const points = geometry.addWay(element);
    return (
      tags && { type, tags, points, polygons: isRing(points) ? [[points]] : [] }
    );
  }
  if (type === 'relation' && AREA_RELATIONS.includes(tags?.type)) {
    const polygons = polygonsOf(element, geometry);
    return {
      type,
      tags,
      points: polygons.flatMap(([outer]) => outer),
      polygons,
    };
  }
  return null;
}

/** Calls `visit` with each tagged element, as {type, tags, points, polygons}. */
export async function readShapes(file, visit, onProgress) {
  const geometry = new Geometry();
  for await (const elements of readOsm(file, onProgress)) {
    for (const element of elements) {
      const shape = shapeOf(element, geometry);
      if (shape?.points.length > 0) {
        visit(shape);
      }
    }
  }
}
