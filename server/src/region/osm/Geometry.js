import { RegionError } from '../RegionError.js';
import { NumberList } from './NumberList.js';

const UNITS_PER_DEGREE = 1e7;

function pushId(ids, id) {
  if (ids.length > 0 && id < ids.values[ids.length - 1]) {
    throw new RegionError(
      'The extract is not sorted by id. Run `osmium sort` on it first.',
    );
  }
  ids.push(id);
}

/**
 * Where the nodes and ways read so far are, at 16 bytes a node and 4 for each use
 * of one. A node's slot is its position in the file.
 */
export class Geometry {
  nodeIds = new NumberList(Float64Array);
  lngs = new NumberList(Int32Array);
  lats = new NumberList(Int32Array);
  wayIds = new NumberList(Float64Array);
  wayEnds = new NumberList(Uint32Array);
  waySlots = new NumberList(Uint32Array);

  addNode({ id, lon, lat }) {
    pushId(this.nodeIds, id);
    this.lngs.push(Math.round(lon * UNITS_PER_DEGREE));
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
  }

  /** Remembers a way and gives its points. */
  addWay({ id, refs }) {
    const slots = this.slotsOf(refs);
    pushId(this.wayIds, id);
    slots.forEach(slot => this.waySlots.push(slot));
    this.wayEnds.push(this.waySlots.length);
    return slots.map(slot => this.pointAt(slot));
  }

  /** Nodes that were cut off at the extract's edge are left out. */
  slotsOf(nodeIds) {
    return nodeIds.map(id => this.nodeIds.search(id)).filter(slot => slot >= 0);
  }

  pointAt(slot) {
    return [
      this.lngs.values[slot] / UNITS_PER_DEGREE,
      this.lats.values[slot] / UNITS_PER_DEGREE,
    ];
  }

  pointsOfWay(id) {
    const index = this.wayIds.search(id);
    if (index < 0) {
      return [];
    }
    const ends = this.wayEnds.values;
    const slots = this.waySlots.values.subarray(
      index > 0 ? ends[index - 1] : 0,
      ends[index],
    );
    return Array.from(slots, slot => this.pointAt(slot));
  }
}
