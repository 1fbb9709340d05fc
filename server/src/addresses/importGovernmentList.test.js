import { writeFileSync } from 'node:fs';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createMemoryAddressBook } from '../../../dev/town/memoryAddressBook.js';
import { scratchFolder } from '../../../test/roads/scratchFolder.js';
import { geocode } from './geocode.js';
import { importGovernmentList } from './importGovernmentList.js';
import { neighbourhoodOf } from './neighbourhoods.js';

const inScratch = scratchFolder();
const asCp949 = createMultibyteEncoder('euc-kr');

// EPSG:5179 puts its origin, 38° N 127.5° E, at these coordinates.
const aRow = ({ main = 110, x = 1_000_000, y = 2_000_000 } = {}) =>
  `11140|1|1114010300|서울특별시|중구|태평로1가|111402005001|세종대로|0|${main}|0|똠양빌딩|04524|업무시설|0|명동|${x}|${y}`;

let addressBook;
beforeEach(() => {
  addressBook = createMemoryAddressBook();
});

function importRows(rows, { encode = asCp949, box } = {}) {
  const file = inScratch('entrc_seoul.txt');
  writeFileSync(file, encode(rows.join('\r\n')));
  return importGovernmentList(addressBook, { file, box });
}

test('an imported entrance is found at its latitude and longitude', async () => {
  await importRows([aRow()]);

  expect(await geocode(addressBook, '서울 중구 세종대로 110')).toEqual({
    lat: 38,
    lng: 127.5,
    exact: true,
  });
});

test.each(['태평로1가', '명동'])(
  'an entrance shows where %s is',
  async name => {
    await importRows([aRow()]);

    expect(await neighbourhoodOf(addressBook, `서울 중구 ${name} 31`)).toEqual({
      name,
      lat: 38,
      lng: 127.5,
    });
  },
);

test("an entrance's number is not taken for a lot's", async () => {
  await importRows([aRow({ main: 110 })]);

  expect(await geocode(addressBook, '서울 중구 태평로1가 110')).toBeNull();
});

test('X counts eastward', async () => {
  await importRows([aRow({ x: 1_000_878 })]);

  expect((await geocode(addressBook, '세종대로 110')).lng).toBeCloseTo(
    127.51,
    4,
  );
});

test('entrances with empty or zero coordinates are skipped and counted', async () => {
  const rows = [aRow(), aRow({ x: '', y: '' }), aRow({ x: 0, y: 0 })];

  expect(await importRows(rows)).toEqual({ imported: 1, skipped: 2 });
});

test('entrances outside the box are skipped', async () => {
  expect(await importRows([aRow()], { box: [126, 37, 127, 38] })).toEqual({
    imported: 0,
    skipped: 1,
  });
});

test('a header and empty lines are passed over', async () => {
  expect(
    await importRows(['시군구코드|출입구일련번호', '', aRow(), '']),
  ).toEqual({ imported: 1, skipped: 0 });
});

test("a province's new file replaces its last one", async () => {
  await importRows([aRow({ main: 110 })]);
  await importRows([aRow({ main: 500 })]);

  expect(await geocode(addressBook, '세종대로 110')).toBeNull();
});

test('a row with the wrong columns is refused by its line number', async () => {
  await expect(importRows([aRow(), '서울특별시|중구'])).rejects.toThrow(
    'Line 2 ',
  );
});

test('a file saved in another encoding is refused rather than imported garbled', async () => {
  await expect(importRows([aRow()], { encode: Buffer.from })).rejects.toThrow(
    'CP949',
  );
});
