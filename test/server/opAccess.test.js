import { actionsByOp } from '@dalguji/core/actions/index.js';
import { createFakeStore } from '../../dev/fake/store.js';
import { samplePayloads } from './samplePayloads.js';
import { aSharedServer } from './sharedServer.js';
import { deactivate, pushAs } from './trade.js';
import { aWorkingDay } from './workingDay.js';

const OPS = [...actionsByOp.keys()];

// Any op in neither list is for the owner and the office.
const OWNER_ONLY = [
  'saveBusiness',
  'setReceiptText',
  'setRole',
  'setActive',
  'issueTaxInvoice',
  'issueTaxInvoices',
  'cancelTaxInvoice',
  'applyAttention',
  // Others have these two for their own entries. The samples are the owner's.
  'deleteWorkLog',
  'dismissAttention',
];
const AT_THE_DOOR = [
  'startRound',
  'reorderStops',
  'completeStop',
  'failStop',
  'closeRound',
  'recordPayment',
  'postReturn',
  'pinClient',
  'saveWorkLog',
];

const allBut = ops => OPS.filter(op => !ops.includes(op));

async function outcomeOn(server, day, person, op) {
  const { body } = await pushAs(server, person, op, samplePayloads(day)[op]);
  const [{ status, reason }] = body.results;
  return reason ?? status;
}

// An accepted op changes the day, so each gets a new one, which is quick in memory.
describe('allowed', () => {
  const server = aSharedServer({ store: createFakeStore() });

  test.each([
    ...OPS.map(op => ['owner', op]),
    ...allBut(OWNER_ONLY).map(op => ['clerk', op]),
    ...AT_THE_DOOR.map(op => ['driver', op]),
  ])(
    'the %s may %s (a new op needs a payload in samplePayloads.js)',
    async (who, op) => {
      const day = await aWorkingDay(server);

      expect(await outcomeOn(server, day, day[who], op)).toBe('accepted');
    },
  );
});

describe('not allowed', () => {
  const server = aSharedServer();
  const outcomeFor = (person, op) => outcomeOn(server, day, person, op);
  let day;
  let otherDriver;
  let dismissedOwner;

  beforeAll(async () => {
    day = await aWorkingDay(server);
    otherDriver = await server.anEmployee(day.owner, 'driver');
    dismissedOwner = await server.anEmployee(day.owner, 'owner');
    await deactivate(server, day.owner, dismissedOwner);
  });

  test.each(OWNER_ONLY)('a clerk may not %s', async op => {
    expect(await outcomeFor(day.clerk, op)).toBe('common.notAllowed');
  });

  test.each(allBut(AT_THE_DOOR))('a driver may not %s', async op => {
    expect(await outcomeFor(day.driver, op)).toBe('common.notAllowed');
  });

  test.each(AT_THE_DOOR)("a driver may not %s on another's round", async op => {
    expect(await outcomeFor(otherDriver, op)).toBe('common.notAllowed');
  });

  test.each(OPS)('%s by a deactivated owner is parked, not run', async op => {
    expect(await outcomeFor(dismissedOwner, op)).toBe('sync.deactivated');
  });

  test.each(OPS)('%s with no token is turned away', async op => {
    const reply = await pushAs(server, undefined, op, samplePayloads(day)[op]);

    expect(reply.status).toBe(401);
  });

  test.each(OPS)(
    '%s by another business, with our ids, changes nothing of ours',
    async op => {
      const everything = async () =>
        (await server.as(day.owner).get('/sync/pull')).body;
      const before = await everything();

      await outcomeFor(await server.anOwner(), op);

      expect(await everything()).toEqual(before);
    },
  );

  test("another business's pull holds nothing of ours", async () => {
    const { body } = await server.as(await server.anOwner()).get('/sync/pull');

    expect(JSON.stringify(body)).not.toMatch(
      new RegExp(`${day.clientId}|${day.owner.user.id}`),
    );
  });
});
