import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { anExtract, collect } from '../../../../test/roads/extract.js';
import { scratchFolder } from '../../../../test/roads/scratchFolder.js';
import { clipRoads } from './clipRoads.js';
import { readOsm } from './readOsm.js';
import { readShapes } from './readShapes.js';
import { writeOsm } from './writeOsm.js';

const inScratch = scratchFolder();

async function saved(elements) {
  await writeOsm(inScratch('a.osm.pbf'), [elements]);
  return inScratch('a.osm.pbf');
}

const elementsIn = async file =>
  (await collect(readOsm(file))).filter(({ type }) => type);

async function shapesOf(elements) {
  const shapes = [];
  await readShapes(await saved(elements), shape => shapes.push(shape));
  return shapes;
}

test('what is written is read back the same, with ids beyond 32 bits', async () => {
  const elements = [
    {
      type: 'node',
      id: 7,
      lat: 37.5665123,
      lon: 126.978,
      tags: { name: '시청', note: '' },
    },
    { type: 'node', id: 13_000_000_001, lat: 33.5, lon: 126.5 },
    {
      type: 'way',
      id: 3,
      refs: [13_000_000_001, 7],
      tags: { highway: 'primary' },
    },
    {
      type: 'relation',
      id: 9,
      members: [{ type: 'way', ref: 3, role: '' }],
      tags: { type: 'route' },
    },
  ];

  expect(await elementsIn(await saved(elements))).toEqual(elements);
});

test('a download that was cut short is refused', async () => {
  const file = await saved([{ type: 'node', id: 1, lat: 37, lon: 127 }]);
  truncateSync(file, statSync(file).size - 5);

  await expect(elementsIn(file)).rejects.toThrow('not a whole .osm.pbf');
});

test.each(['', '<html>Not found</html>'])(
  'a file that holds "%s" is refused',
  async text => {
    writeFileSync(inScratch('a.osm.pbf'), text);

    await expect(elementsIn(inScratch('a.osm.pbf'))).rejects.toThrow(
      'not a whole .osm.pbf',
    );
  },
);

test('an unsorted extract is refused with the command that sorts it', async () => {
  const nodes = [2, 1].map(id => ({ type: 'node', id, lat: 37, lon: 127 }));

  await expect(shapesOf(nodes)).rejects.toThrow('osmium sort');
});

test('two banks and an island make one polygon with a hole', async () => {
  const { way, relation, elements } = anExtract();
  const south = way([
    [0, 0],
    [9, 0],
    [9, 9],
  ]);
  const north = way([
    [0, 0],
    [0, 9],
    [9, 9],
  ]);
  const island = way([
    [4, 4],
    [5, 4],
    [5, 5],
    [4, 4],
  ]);
  relation(
    [
      ['outer', south],
      ['inner', island],
      ['outer', north],
    ],
    { type: 'multipolygon' },
  );

  const [{ polygons }] = await shapesOf(elements());

  expect(polygons.map(rings => rings.map(ring => ring.length))).toEqual([
    [5, 4],
  ]);
});

describe('clipping', () => {
  async function clipped(type) {
    const { road, relation, elements } = anExtract();
    const inside = road('inside', [1, 1], [2, 2]);
    const leaving = road('leaving', [2, 2], [8, 8]);
    const outside = road('outside', [8, 8], [9, 9]);
    relation(
      [
        ['from', inside],
        ['to', leaving],
      ],
      { type: 'restriction', name: 'near ban' },
    );
    relation(
      [
        ['from', leaving],
        ['to', outside],
      ],
      { type: 'restriction', name: 'far ban' },
    );
    const to = inScratch('clipped.osm.pbf');
    await clipRoads({
      from: await saved(elements()),
      to,
      box: [0, 0, 5, 5],
      onProgress() {},
    });
    return (await elementsIn(to)).filter(element => element.type === type);
  }

  test('keeps the roads that touch the box', async () => {
    expect((await clipped('way')).map(({ tags }) => tags.name)).toEqual([
      'inside',
      'leaving',
    ]);
  });

  test('keeps a road whole where it leaves the box', async () => {
    expect((await clipped('node')).map(({ lon }) => lon)).toEqual([1, 2, 8]);
  });

  test('keeps the turn bans between kept roads', async () => {
    expect((await clipped('relation')).map(({ tags }) => tags.name)).toEqual([
      'near ban',
    ]);
  });
});
