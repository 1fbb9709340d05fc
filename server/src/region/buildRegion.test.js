import { readdirSync, rmSync } from 'node:fs';
import { createMemoryAddressBook } from '../../../dev/town/memoryAddressBook.js';
import { anExtract } from '../../../test/roads/extract.js';
import { scratchFolder } from '../../../test/roads/scratchFolder.js';
import { geocode } from '../addresses/geocode.js';
import { neighbourhoodOf } from '../addresses/neighbourhoods.js';
import { buildRegion } from './buildRegion.js';
import { loadAddresses } from './loadAddresses.js';
import { writeOsm } from './osm/writeOsm.js';

const inScratch = scratchFolder();

const AROUND_SEOUL = [126.9, 37.5, 127.1, 37.6];
const AT_SEA = [125, 35, 125.1, 35.1];

/** A road in Seoul, whose address says so, and one in Busan, inside its boundary. */
function twoCities() {
  const { road, address, node, way, relation, elements } = anExtract();
  road('세종대로', [126.977, 37.565], [126.977, 37.568]);
  address('세종대로', '110', [126.9772, 37.5663], {
    'addr:city': '서울특별시',
  });
  road('무교로', [126.979, 37.565], [126.979, 37.568]);
  address('무교로', '6', [126.9792, 37.5665]);
  node([126.979, 37.567], { place: 'quarter', name: '무교동' });
  road('중앙대로', [129.075, 35.178], [129.075, 35.181]);
  address('중앙대로', '1001', [129.0752, 35.1798]);
  const border = way([
    [129, 35],
    [129.3, 35],
    [129, 35.4],
    [129, 35],
  ]);
  relation([['outer', border]], {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '4',
    name: '부산광역시',
  });
  return elements();
}

async function build(options) {
  const file = inScratch('cities.osm.pbf');
  await writeOsm(file, [twoCities()]);
  return buildRegion({ file, regionDir: inScratch('region'), ...options });
}

async function loaded() {
  const addressBook = createMemoryAddressBook();
  await loadAddresses(addressBook, inScratch('region'));
  return addressBook;
}

const find = async address => geocode(await loaded(), address);

test('an address takes its city from the boundary around it', async () => {
  await build();

  expect(await find('부산 중앙대로 1001')).toEqual({
    lat: 35.1798,
    lng: 129.0752,
    exact: true,
  });
});

test('with no boundary an address takes its city from its neighbours', async () => {
  await build();

  expect(await find('서울 무교로 6')).toMatchObject({ exact: true });
});

test('a neighbourhood is found where the map names it', async () => {
  await build();

  expect(await neighbourhoodOf(await loaded(), '서울 무교동 45')).toEqual({
    name: '무교동',
    lat: 37.567,
    lng: 126.979,
  });
});

test('a region built by 1.0.0, with no neighbourhoods, still gives its addresses', async () => {
  await build();
  rmSync(inScratch('region/spots.ndjson'));

  expect(await find('서울 세종대로 110')).toMatchObject({ exact: true });
});

test('a box leaves out the addresses beyond it', async () => {
  await build({ box: AROUND_SEOUL });

  expect(await find('중앙대로 1001')).toBeNull();
});

test('a box leaves only its own tiles', async () => {
  await build({ box: AROUND_SEOUL });

  const tiles = readdirSync(inScratch('region/map/tiles'));
  expect(tiles.filter(name => name.startsWith('14-'))).toEqual([
    '14-13970-6344.js',
  ]);
});

test('every step reports its progress to the end', async () => {
  const progress = {};

  await build({
    box: AROUND_SEOUL,
    onProgress: ({ step, done }) => (progress[step] = done),
  });

  expect(Object.values(progress)).toEqual([1, 1, 1, 1, 1]);
});

test('a box with no roads in it is refused', async () => {
  await expect(build({ box: AT_SEA })).rejects.toThrow(
    'no roads inside that box',
  );
});

test('a build that fails leaves the last region as it was', async () => {
  await build();
  const files = () => readdirSync(inScratch('region'), { recursive: true });
  const before = files();

  await build({ box: AT_SEA }).catch(() => {});

  expect(files()).toEqual(before);
});
