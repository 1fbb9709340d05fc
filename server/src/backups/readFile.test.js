import { backupsOf, withRecords } from '../../../test/server/backups.js';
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

const replacing = (text, other) => file => file.replace(text, other);

// These faults come with a right checksum, as from a server with a bug.
const written = change => file => withRecords(file, change);
const writtenWithClient = fields =>
  written(records => ({
    ...records,
    clients: [{ ...records.clients[0], ...fields }],
  }));

const FAULTS = [
  ['is empty', 'notABackup', () => ''],
  ['is a spreadsheet', 'notABackup', () => 'PK\x03\x04'],
  ['is some other JSON', 'notABackup', () => '{"name": "dalguji"}'],
  ['is cut off halfway', 'truncated', file => file.slice(0, file.length / 2)],
  ['lacks its last brace', 'truncated', file => file.trimEnd().slice(0, -1)],
  [
    'is of a newer format',
    'newerFormat',
    replacing('Version":1', 'Version":2'),
  ],
  ['has lost a row', 'damaged', replacing(/(?<="moves":\[\n).*\n/, '')],
  ['has a digit changed', 'damaged', replacing('Price":1000', 'Price":9000')],
  ['is followed by a second copy', 'damaged', file => file + file],
  [
    'nests without end',
    'damaged',
    replacing('"lines":', `"lines":${'['.repeat(1e6)}`),
  ],
  ['has a 20 MB name', 'damaged', replacing('달빛분식', 'x'.repeat(2e7))],
  [
    'has text for an amount',
    'damaged',
    writtenWithClient({ creditLimit: '천' }),
  ],
  ['has a NUL in a name', 'damaged', writtenWithClient({ name: '\0' })],
  [
    'has an unknown collection',
    'damaged',
    written(records => ({ ...records, sessions: [{ id: 'a' }] })),
  ],
  [
    'has one client twice',
    'damaged',
    written(records => ({
      ...records,
      clients: [...records.clients, ...records.clients],
    })),
  ],
  [
    'has sales but no clients',
    'damaged',
    written(({ clients, ...rest }) => rest),
  ],
  ['has no business', 'damaged', written(({ business, ...rest }) => rest)],
];

describe.each(FAULTS)('a file that %s', (_fault, reason, spoil) => {
  const state = async () => ({
    head: await server.store.headOf(owner.user.businessId),
    documents: await rowsOf(server, owner, 'documents'),
    list: await backups.list(),
  });

  test(`is refused as ${reason}`, async () => {
    const reply = await backups.restoreFile(await spoil(saved));

    expect(outcomeOf(reply)).toBe(`400 backup.${reason}`);
  });

  test('changes nothing', async () => {
    const before = await state();

    await backups.restoreFile(await spoil(saved));

    expect(await state()).toEqual(before);
  });
});

test.each([
  [
    'with a BOM and Windows line ends',
    file => `\ufeff${file.replaceAll('\n', '\r\n')}`,
  ],
  ['indented', file => JSON.stringify(JSON.parse(file), null, 2)],
])('a file that an editor saved %s still restores', async (_how, resave) => {
  expect(outcomeOf(await backups.restoreFile(resave(saved)))).toBe('200');
});
