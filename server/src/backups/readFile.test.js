import { backupsOf, edited } from '../../../test/server/backups.js';
import { aSharedServer, outcomeOf } from '../../../test/server/sharedServer.js';
import { aTradingBusiness, rowsOf } from '../../../test/server/trade.js';

const server = aSharedServer();
let owner;
let backups;
let saved;

beforeAll(async () => {
  ({ owner } = await aTradingBusiness(server));
  backups = backupsOf(server, owner);
  saved = await backups.saveFile();
});

const editing = change => file => edited(file, change);

function withoutClients({ records, rowCounts }) {
  delete records.clients;
  delete rowCounts.clients;
}

function withClientTwice({ records, rowCounts }) {
  records.clients.push(records.clients[0]);
  rowCounts.clients += 1;
}

const FAULTS = [
  ['is empty', 'notABackup', () => ''],
  ['is a spreadsheet', 'notABackup', () => 'PK\x03\x04'],
  ['is some other JSON', 'notABackup', () => '{"name": "dalguji"}'],
  ['is cut off halfway', 'truncated', file => file.slice(0, file.length / 2)],
  ['lacks its last brace', 'truncated', file => file.trimEnd().slice(0, -1)],
  [
    'is of a newer format',
    'newerFormat',
    file => file.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  ['has lost a row', 'damaged', editing(({ records }) => records.moves.pop())],
  [
    'has text for a price',
    'damaged',
    file => file.replace('"buyPrice":1000', '"buyPrice":"천"'),
  ],
  [
    'has an unknown collection',
    'damaged',
    file => file.replaceAll('"moves"', '"__proto__"'),
  ],
  [
    'has a NUL in a name',
    'damaged',
    file => file.replace('달빛분식', '\\u0000'),
  ],
  ['has one client twice', 'damaged', editing(withClientTwice)],
  ['has sales to a client that it lacks', 'damaged', editing(withoutClients)],
  ['is followed by a second copy', 'damaged', file => file + file],
  [
    'nests without end',
    'damaged',
    file => file.replace('"lines":', `"lines":${'['.repeat(1e6)}`),
  ],
  [
    'has a 20 MB name',
    'damaged',
    file => file.replace('달빛분식', 'x'.repeat(2e7)),
  ],
];

describe.each(FAULTS)('a file that %s', (_fault, reason, spoil) => {
  const state = async () => ({
    head: await server.store.headOf(owner.user.businessId),
    documents: await rowsOf(server, owner, 'documents'),
    list: await backups.list(),
  });

  test(`is refused as ${reason}`, async () => {
    const reply = await backups.restoreFile(spoil(saved));

    expect(outcomeOf(reply)).toBe(`400 backup.${reason}`);
  });

  test('changes nothing', async () => {
    const before = await state();

    await backups.restoreFile(spoil(saved));

    expect(await state()).toEqual(before);
  });
});

const sortedKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort())
    : value;

test.each([
  [
    'with a BOM and Windows line ends',
    file => `\ufeff${file.replaceAll('\n', '\r\n')}`,
  ],
  ['indented', file => JSON.stringify(JSON.parse(file), null, 2)],
  [
    'with its keys sorted',
    file => JSON.stringify(JSON.parse(file), sortedKeys),
  ],
])('a file that an editor saved %s still restores', async (_how, resave) => {
  expect(outcomeOf(await backups.restoreFile(resave(saved)))).toBe('200');
});
