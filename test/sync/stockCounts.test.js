import { toQty } from '@dalguji/core/amounts.js';
import { stockKnownUntil } from '@dalguji/core/books/counts.js';
import { HOUR_MS } from '../../server/src/durations.js';
import { newId } from '../../src/db/newId.js';
import { aSharedServer } from '../server/sharedServer.js';
import { aSyncedTeam, stockOn, syncAll } from './team.js';

const server = aSharedServer();

async function withTenInStock() {
  const team = await aSyncedTeam(server);
  await team.buy(team.owner, 10);
  await syncAll(team.owner, team.clerk);

  const count = async (phone, units) =>
    phone.perform('countStock', {
      id: newId(),
      productId: team.product.id,
      qty: toQty(units),
      reason: '실사',
      knownUntil: await stockKnownUntil(phone.db.store, team.product.id),
    });
  return { ...team, count };
}

function putClockOut(phone, hours) {
  phone.clock.now = () => new Date(Date.now() + hours * HOUR_MS);
}

test('a count on a phone that had not synced leaves the stock as counted', async () => {
  const { owner, clerk, books, sell, count } = await withTenInStock();
  await sell(owner, 3);
  await owner.sync();

  await count(clerk, 7);
  await clerk.sync();

  expect(await stockOn(books)).toBe(7);
});

test('a sale after a count comes off it, though the seller’s clock is slow', async () => {
  const { owner, clerk, books, sell, count } = await withTenInStock();
  await count(owner, 9);
  putClockOut(clerk, -5);

  await sell(clerk, 3);
  await syncAll(owner, clerk);

  expect(await stockOn(books)).toBe(6);
});

test('a sale after a count comes off it, though the counter’s clock is fast', async () => {
  const { owner, clerk, books, sell, count } = await withTenInStock();
  putClockOut(owner, 5);
  await count(owner, 9);

  await sell(clerk, 3);
  await syncAll(clerk, owner);

  expect(await stockOn(books)).toBe(6);
});

describe('with a move that version 1.0.0 timed years ahead', () => {
  async function withMoveAhead() {
    const team = await withTenInStock();
    const [{ id }] = await team.books.find('moves');
    await server.store.writeBusiness(team.owner.user.businessId, ({ store }) =>
      store.update('moves', [{ id, at: '2099-01-01T00:00:00.000Z' }]),
    );
    await syncAll(team.owner, team.clerk);
    return team;
  }

  test('a sale after a count still comes off it', async () => {
    const { owner, clerk, books, sell, count } = await withMoveAhead();
    await count(owner, 9);

    await sell(clerk, 3);
    await syncAll(clerk, owner);

    expect(await stockOn(books)).toBe(6);
  });

  test('the later of two counts still stands', async () => {
    const { owner, clerk, books, count } = await withMoveAhead();
    await count(owner, 9);

    await count(clerk, 8);
    await syncAll(clerk, owner);

    expect(await stockOn(books)).toBe(8);
  });
});
