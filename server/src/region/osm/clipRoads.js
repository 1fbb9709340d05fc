import { contains } from '../box.js';
import { Geometry } from './Geometry.js';
import { readOsm } from './readOsm.js';
import { writeOsm } from './writeOsm.js';

const isRoad = ({ type, tags }) =>
  type === 'way' && (tags?.highway || tags?.route === 'ferry');

/** The roads that touch the box, and a mark on each of their nodes, by slot. */
async function findRoads(file, box, onProgress) {
  const geometry = new Geometry();
  const wayIds = new Set();
  let marks;
  for await (const elements of readOsm(file, onProgress)) {
    for (const element of elements) {
      if (element.type === 'node') {
        geometry.addNode(element);
      } else if (isRoad(element)) {
        marks ??= new Uint8Array(geometry.nodeIds.length);
        const slots = geometry.slotsOf(element.refs);
        if (slots.some(slot => contains(box, geometry.pointAt(slot)))) {
          wayIds.add(element.id);
          slots.forEach(slot => marks.fill(1, slot, slot + 1));
        }
      }
    }
  }
  return { wayIds, marks };
}

async function* keptElements(file, { wayIds, marks }, onProgress) {
  let slot = -1;
  function isKept({ type, id, tags, members }) {
    if (type === 'node') {
      slot += 1;
      return marks[slot] === 1;
    }
    if (type === 'way') {
      return wayIds.has(id);
    }
    return (
      tags?.type === 'restriction' &&
      members.every(member => member.type !== 'way' || wayIds.has(member.ref))
    );
  }
  for await (const elements of readOsm(file, onProgress)) {
    yield elements.filter(isKept);
  }
}

/** Copies the roads that touch a box, whole and with their turn bans, to a new file. */
export async function clipRoads({ from, to, box, onProgress }) {
  const roads = await findRoads(from, box, done => onProgress(done / 2));
  await writeOsm(
    to,
    keptElements(from, roads, done => onProgress(0.5 + done / 2)),
  );
}
