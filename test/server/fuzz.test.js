import fc from 'fast-check';
import { spreadAddresses } from '../../dev/town/addresses.js';
import { openTownRoads } from '../../dev/town/openTownRoads.js';
import { backupsOf, withRecords } from './backups.js';
import { fuzzing, mutationsOf } from './mutations.js';
import { samplePayloads } from './samplePayloads.js';
import { outcomeOf } from './sharedServer.js';
import { BUSINESS_DETAILS, startServer } from './startServer.js';
import { pushAs } from './trade.js';
import { aWorkingDay } from './workingDay.js';

let server;

beforeAll(async () => {
  server = await startServer({ roads: await openTownRoads() });
});

afterAll(async () => {
  await server.stop();
  await server.roads.close();
});

/** Pairs of a name and a spoilt copy of its sample. */
const spoilt = samples =>
  fc.oneof(
    ...Object.entries(samples).map(([name, sample]) =>
      fc.tuple(fc.constant(name), mutationsOf(sample)),
    ),
  );

test('no spoilt form gives a server error', async () => {
  const owner = await server.anOwner();
  const [start, shop] = spreadAddresses(2);
  const trip = {
    start,
    departAt: '2027-01-08T00:00:00.000Z',
    stops: [{ id: 'a', ...shop, receiveFrom: '09:00', receiveUntil: '12:00' }],
  };
  const forms = {
    'POST /route': trip,
    'POST /plan': { ...trip, drivers: [{ id: 'kim' }] },
    'POST /geocode': { address: shop.address },
    'POST /geocode/neighbourhood': { address: shop.address },
    'POST /geocode/batch': { addresses: [shop.address] },
    'POST /auth/code': { email: 'kim@example.com', language: 'ko' },
    'POST /auth/verify': { email: 'kim@example.com', code: '123456' },
    'POST /business': { ...BUSINESS_DETAILS, displayName: '한대표' },
    'POST /join': { code: 'ABCD-2345', displayName: '김기사' },
    'POST /invites': { role: 'driver', note: '김기사', userId: owner.user.id },
    'DELETE /business': { confirmation: '아니오' },
    'POST /sync/push': {
      rows: [
        {
          id: owner.user.id,
          op: 'setRole',
          payload: {},
          at: '2027-01-08T00:00:00.000Z',
          epoch: 1,
        },
      ],
    },
  };

  await fc.assert(
    fc.asyncProperty(spoilt(forms), async ([endpoint, form]) => {
      const reply = await server
        .call(owner, endpoint)
        .type('json')
        .send(JSON.stringify(form));
      expect(reply.status).toBeLessThan(500);
    }),
    fuzzing(300),
  );
});

test('a spoilt payload is accepted, or refused with a reason: it never trips a bug', async () => {
  const day = await aWorkingDay(server);

  await fc.assert(
    fc.asyncProperty(spoilt(samplePayloads(day)), async ([op, payload]) => {
      const { body } = await pushAs(server, day.owner, op, payload ?? null);
      expect(body.results[0].reason).not.toBe('sync.failed');
    }),
    fuzzing(400),
  );
});

describe('a backup file', () => {
  const RESTORED_OR_EXPLAINED = /^(200|400 backup\.\w+)$/;
  let backups;
  let saved;

  beforeAll(async () => {
    const { owner } = await aWorkingDay(server);
    backups = backupsOf(server, owner);
    saved = await backups.saveFile();
  });

  test('with a spoilt row and a right checksum is restored or refused with a reason', () => {
    const firstRows = Object.fromEntries(
      Object.entries(JSON.parse(saved).records).map(([name, rows]) => [
        name,
        rows[0],
      ]),
    );
    return fc.assert(
      fc.asyncProperty(spoilt(firstRows), async ([name, row = null]) => {
        const file = await withRecords(saved, records => ({
          ...records,
          [name]: [row, ...records[name].slice(1)],
        }));
        expect(outcomeOf(await backups.restoreFile(file))).toMatch(
          RESTORED_OR_EXPLAINED,
        );
      }),
      fuzzing(60),
    );
  });

  test('with a byte changed is restored or refused with a reason', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(255), async (place, byte) => {
        const file = Buffer.from(saved);
        file[place % file.length] = byte;
        expect(outcomeOf(await backups.restoreFile(file))).toMatch(
          RESTORED_OR_EXPLAINED,
        );
      }),
      fuzzing(60),
    ));

  test('cut off anywhere is never taken for a whole one', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), async place => {
        const file = Buffer.from(saved.trimEnd());
        const reply = await backups.upload(
          file.subarray(0, place % file.length),
        );
        expect(outcomeOf(reply)).toMatch(
          /^400 backup\.(truncated|notABackup)$/,
        );
      }),
      fuzzing(60),
    ));
});
