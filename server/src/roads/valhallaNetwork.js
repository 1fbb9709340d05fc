import { metersBetween } from '@dalguji/core/routing/metersBetween.js';
import { encodeShape } from '@dalguji/core/routing/shape.js';
import { straightLeg } from '@dalguji/core/routing/straightLines.js';
import polyline from '@mapbox/polyline';
import pLimit from 'p-limit';
import { valhallaConfig } from './valhallaConfig.js';

// Valhalla's times are for empty roads: 42 km/h downtown. This makes that 28.
const TRAFFIC = 1.5;

// Valhalla works on Node's pool of four threads, which files and crypto need too.
// One always stays free for them, and no request takes all the others.
const THREADS = 3;
const THREADS_PER_REQUEST = 2;

// Flooding outward from each stop is exact, and the quicker way while there are
// few roads to flood. Otherwise searches from both ends meet on the main roads.
const FLOOD_GRAPH_BYTES = 20_000_000;
const FLOOD_METERS = 5000;
const FLOOD_ROWS = 7;

const SHAPE_PRECISION = 6;

const locationOf = ({ lat, lng }) => ({ lat, lon: lng });

function mapInTurns(items, work) {
  const limit = pLimit(THREADS_PER_REQUEST);
  return Promise.all(items.map((item, index) => limit(work, item, index)));
}

const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );

/** The `covers`, `matrix` and `drive` of a router (see routeStops) on real roads. */
export function valhallaNetwork({ Actor }, { graphDir, graphBytes }) {
  const flooding = new Actor(valhallaConfig(graphDir, 'timedistancematrix'));
  const meeting = new Actor(valhallaConfig(graphDir, 'costmatrix'));
  const onThread = pLimit(THREADS);
  const ask = (actor, service, query) =>
    onThread(() => actor[service]({ costing: 'auto', ...query }));

  async function timesBetween(actor, sources, targets) {
    const reply = await ask(actor, 'matrix', {
      sources: sources.map(locationOf),
      targets: targets.map(locationOf),
      verbose: false,
    });
    return reply.sources_to_targets.durations;
  }

  async function covers(points) {
    const found = await ask(flooding, 'locate', {
      locations: points.map(locationOf),
    });
    const nearRoad = points.filter(
      (_, index) => found[index].edges?.length > 0,
    );
    if (nearRoad[0] !== points[0]) {
      return points.map(() => false);
    }
    const [times] = await timesBetween(flooding, [points[0]], nearRoad);
    const reached = nearRoad.filter((_, index) => times[index] !== null);
    return points.map(point => reached.includes(point));
  }

  async function freeFlowTimes(points) {
    const isFewRoads =
      graphBytes < FLOOD_GRAPH_BYTES ||
      points.every(point => metersBetween(points[0], point) < FLOOD_METERS);
    if (!isFewRoads) {
      return timesBetween(meeting, points, points);
    }
    const groups = await mapInTurns(inGroupsOf(FLOOD_ROWS, points), sources =>
      timesBetween(flooding, sources, points),
    );
    return groups.flat();
  }

  // At the map's edge the way out of a stop can be cut off. Such a leg is estimated.
  async function matrix(points) {
    const times = await freeFlowTimes(points);
    return times.map((row, from) =>
      row.map((time, to) =>
        time === null
          ? straightLeg(points[from], points[to]).seconds
          : Math.round(time * TRAFFIC),
      ),
    );
  }

  async function driveLeg(from, to) {
    try {
      const { trip } = await ask(flooding, 'route', {
        locations: [from, to].map(locationOf),
        directions_type: 'none',
      });
      return {
        seconds: Math.round(trip.summary.time * TRAFFIC),
        meters: Math.round(trip.summary.length * 1000),
        line: polyline.decode(trip.legs[0].shape, SHAPE_PRECISION),
      };
    } catch (error) {
      if (error.httpCode !== 400) {
        throw error;
      }
      const line = [from, to].map(({ lat, lng }) => [lat, lng]);
      return { ...straightLeg(from, to), line };
    }
  }

  async function drive(points) {
    const legs = await mapInTurns(points.slice(1), (to, index) =>
      driveLeg(points[index], to),
    );
    return { legs, shape: encodeShape(legs.map(({ line }) => line)) };
  }

  return { covers, matrix, drive };
}
