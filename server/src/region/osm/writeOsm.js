// Field numbers are those of the format's fileformat.proto and osmformat.proto.
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

const BLOCK_ELEMENTS = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

const deltas = numbers =>
  numbers.map((number, index) => number - (index > 0 ? numbers[index - 1] : 0));
const units = degrees => Math.round(degrees * UNITS_PER_DEGREE);

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function framed(type, content) {
  const blob = message(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32BE(header.length);
  return Buffer.concat([prefix, header, blob]);
}

function writeNodes({ nodes, stringId }, pbf) {
  const tagIds = ({ tags = {} }) => [
    ...Object.entries(tags).flat().map(stringId),
    0,
  ];
  pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
  pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => units(lat))));
  pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => units(lon))));
  pbf.writePackedVarint(10, nodes.flatMap(tagIds));
}

function writeIdAndTags({ element: { id, tags = {} }, stringId }, pbf) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
  pbf.writePackedVarint(3, Object.values(tags).map(stringId));
}

function writeWay({ element, stringId }, pbf) {
  writeIdAndTags({ element, stringId }, pbf);
  pbf.writePackedSVarint(8, deltas(element.refs));
}

function writeRelation({ element, stringId }, pbf) {
  const { members } = element;
  writeIdAndTags({ element, stringId }, pbf);
  pbf.writePackedVarint(
    8,
    members.map(({ role }) => stringId(role)),
  );
  pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
  pbf.writePackedVarint(
    10,
    members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
  );
}

function writeGroup({ elements, stringId }, pbf) {
  const [{ type }] = elements;
  if (type === 'node') {
    pbf.writeMessage(2, writeNodes, { nodes: elements, stringId });
    return;
  }
  const [field, write] = type === 'way' ? [3, writeWay] : [4, writeRelation];
  elements.forEach(element =>
    pbf.writeMessage(field, write, { element, stringId }),
  );
}

function dataBlock(elements) {
  // String 0 ends a node's tags, so real strings, even empty ones, start at 1.
  const ids = new Map();
  const stringId = text => ids.get(text) ?? ids.set(text, ids.size + 1).size;
  const group = message(pbf => writeGroup({ elements, stringId }, pbf));
  const strings = message(pbf =>
    ['', ...ids.keys()].forEach(text => pbf.writeStringField(1, text)),
  );
  return message(pbf => {
    pbf.writeBytesField(1, strings);
    pbf.writeBytesField(2, group);
  });
}

const headerBlock = () =>
  message(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });

async function* blocksOf(batches) {
  yield framed('OSMHeader', headerBlock());
  const block = [];
  for await (const batch of batches) {
    for (const element of batch) {
      if (
        block.length === BLOCK_ELEMENTS ||
        (block.length > 0 && block[0].type !== element.type)
      ) {
        yield framed('OSMData', dataBlock(block.splice(0)));
      }
      block.push(element);
    }
  }
  if (block.length > 0) {
    yield framed('OSMData', dataBlock(block));
  }
}

/** Writes batches of elements, shaped as readOsm gives them, as an .osm.pbf file. */
export const writeOsm = (file, batches) =>
  pipeline(blocksOf(batches), createWriteStream(file));
