// Callers other than the app, which send neither an epoch nor a role.
import { newId } from '../../src/db/newId.js';
import { aProduct } from '../builders.js';
import { aSharedServer } from '../server/sharedServer.js';

const server = aSharedServer({ pageRows: 1 });

test('a row with no time and no epoch is run as of now', async () => {
  const caller = server.as(await server.anOwner());
  const row = {
    id: newId(),
    op: 'saveProducts',
    payload: { products: [aProduct()] },
  };

  const reply = await caller.post('/sync/push').send({ rows: [row] });

  expect(reply.body.results).toMatchObject([{ status: 'accepted' }]);
});

test('a pull can be paged by version alone', async () => {
  const caller = server.as(await server.anOwner());

  const first = await caller.get('/sync/pull?since=');
  const second = await caller.get(
    `/sync/pull?since=${first.body.cursor.since}`,
  );

  expect(Object.keys(first.body.changes)).toEqual(['business']);
  expect(Object.keys(second.body.changes)).toEqual(['users']);
});
