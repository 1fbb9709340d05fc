import { createMemoryAddressBook } from '../../../dev/town/memoryAddressBook.js';
import { aDatabase } from '../../../test/postgres.js';
import { building, line, spot } from '../../../test/roads/streets.js';
import { createPostgresAddressBook } from './postgresAddressBook.js';

let database;
beforeAll(async () => {
  database = await aDatabase();
});
afterAll(() => database.drop());
afterEach(() =>
  database.knex.raw('truncate addresses, road_lines, neighbourhood_spots'),
);

const numbered = (...mains) => ({
  buildings: mains.map(main => building(main, [0, 0])),
});

async function numbersIn(book) {
  const { buildings } = await book.lookUp(['중앙로']);
  return buildings.map(({ main }) => main).sort();
}

describe.each([
  ['in PostgreSQL', () => createPostgresAddressBook(database.knex)],
  ['in memory', createMemoryAddressBook],
])('the address book %s', (_, open) => {
  test('gives back the entries of the roads asked for', async () => {
    const book = open();
    const house = building(5, [50, 20]);
    const street = line([
      [0, 0],
      [90, 0],
    ]);
    await book.replace('osm', {
      buildings: [house, { ...house, road: '시장로' }],
      lines: [street],
    });

    expect(await book.lookUp(['중앙로'])).toEqual({
      buildings: [{ ...house, source: 'osm' }],
      lines: [{ ...street, source: 'osm' }],
    });
  });

  test('gives back the spots of the neighbourhoods asked for', async () => {
    const book = open();
    const lot = spot('다동', [0, 0], { lot: '31-5' });
    await book.replace('osm', {
      buildings: [],
      spots: [lot, spot('정동', [500, 0])],
    });

    expect(await book.spotsIn(['다동'])).toEqual([{ ...lot, source: 'osm' }]);
  });

  test('an import replaces only what its own source gave', async () => {
    const book = open();
    await book.replace('osm', numbered(1));
    await book.replace('government:11', numbered(2));

    await book.replace('osm', numbered(3));

    expect(await numbersIn(book)).toEqual([2, 3]);
  });

  test('an import that fails halfway changes nothing', async () => {
    const book = open();
    await book.replace('osm', numbered(1));
    function* broken() {
      yield* numbered(2).buildings;
      throw new Error('cut short');
    }

    await book.replace('osm', { buildings: broken() }).catch(() => {});

    expect(await numbersIn(book)).toEqual([1]);
  });
});
