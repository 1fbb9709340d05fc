// 위치정보요약DB, the Ministry of the Interior's list of building entrances.
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { TextDecoderStream } from '@exodus/bytes/encoding.js';
import proj4 from 'proj4';
import { contains } from '../region/box.js';
import { RegionError } from '../region/RegionError.js';
import { nameKey } from './addressText.js';
import { areasNamed } from './areas.js';
import { isRoadName } from './parseAddress.js';

const COLUMN_COUNT = 18;
const COLUMN = {
  code: 0,
  province: 3,
  district: 4,
  neighbourhood: 5,
  road: 7,
  underground: 8,
  main: 9,
  sub: 10,
  administeredBy: 15,
  x: 16,
  y: 17,
};

const EPSG_5179 =
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m';
const toLngLat = proj4(EPSG_5179, 'WGS84');

const KOREA = [124, 32.5, 132.5, 39];

function entryOf(cells) {
  const cell = name => cells[COLUMN[name]].trim();
  const point = toLngLat.forward([
    Number(cell('x')) || 0,
    Number(cell('y')) || 0,
  ]);
  const [lng, lat] = point.map(degrees => Number(degrees.toFixed(6)));
  const building = {
    road: nameKey(cell('road')),
    areas: areasNamed(cell('province'), cell('district')),
    underground: cell('underground') === '1',
    main: Number(cell('main')),
    sub: Number(cell('sub')),
    lat,
    lng,
    surveyed: true,
  };
  return {
    provinceCode: cell('code').slice(0, 2),
    building,
    // The 법정동 and the 행정동: people write either.
    neighbourhoods: [cell('neighbourhood'), cell('administeredBy')]
      .map(nameKey)
      .filter(Boolean),
    // Some entrances have no coordinates, or zeros.
    isLocated: contains(KOREA, point),
  };
}

const isReadable = ({ provinceCode, building: { road, areas, main, sub } }) =>
  /^\d\d$/.test(provinceCode) &&
  isRoadName(road) &&
  areas.length > 0 &&
  [main, sub].every(number => /^\d{1,5}$/.test(number));

/** The rows of one file, each as {provinceCode, building, neighbourhoods, isLocated}. */
export async function* readGovernmentList(file) {
  const bytes = Readable.toWeb(createReadStream(file));
  // In the Encoding Standard, this label means all of CP949.
  const input = Readable.fromWeb(
    bytes.pipeThrough(new TextDecoderStream('euc-kr')),
  );
  let lineNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    lineNumber += 1;
    const cells = line.split('|');
    const entry = cells.length === COLUMN_COUNT && entryOf(cells);
    if (entry && isReadable(entry)) {
      yield entry;
    } else if (line.trim() !== '' && !line.startsWith('시군구코드')) {
      throw new RegionError(
        `Line ${lineNumber} of ${file} is not a row of 위치정보요약DB. ` +
          'Use the file as it was downloaded: CP949, 18 columns separated by "|".',
      );
    }
  }
}
