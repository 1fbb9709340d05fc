import { backupsOf } from '../../../test/server/backups.js';
import { aSharedServer, outcomeOf } from '../../../test/server/sharedServer.js';
import {
  aTradingBusiness,
  perform,
  rowsOf,
} from '../../../test/server/trade.js';
import { anId } from '../../../test/builders.js';

const oldServer = aSharedServer();
const newServer = aSharedServer();

async function aSavedFile() {
  const { owner } = await aTradingBusiness(oldServer);
  const driver = await oldServer.anEmployee(owner, 'driver');
  return { owner, driver, file: await backupsOf(oldServer, owner).saveFile() };
}

async function aMovedBusiness() {
  const old = await aSavedFile();
  const owner = await newServer.anOwner();
  await backupsOf(newServer, owner).restoreFile(old.file);
  return { old, owner };
}

test('a saved file moves the books into an empty business on a new server', async () => {
  const { old, owner } = await aMovedBusiness();

  expect(await rowsOf(newServer, owner, 'documents')).toEqual(
    await rowsOf(oldServer, old.owner, 'documents'),
  );
});

test('numbering goes on where the old server stopped', async () => {
  const { owner } = await aMovedBusiness();
  const [{ clientId, lines }] = await rowsOf(newServer, owner, 'documents');

  const sale = await perform(newServer, owner, 'postSale', {
    id: anId(),
    clientId,
    date: '2027-01-08',
    lines,
  });

  expect(sale.number).toBe('20270108-002');
});

test('PostgreSQL learns how many rows came, so that checking them stays linear', async () => {
  await aMovedBusiness();

  const { knex } = newServer.database;
  const [believed] = await knex('pg_class')
    .where({ relname: 'lots' })
    .pluck('reltuples');
  expect(await knex('lots')).toHaveLength(believed);
});

test('former users come along by name, inactive', async () => {
  const { old, owner } = await aMovedBusiness();

  expect(await rowsOf(newServer, owner, 'users')).toContainEqual({
    id: old.driver.user.id,
    displayName: '김기사',
    role: 'driver',
    email: null,
    active: false,
  });
});

test('a former driver who is invited again takes up his old place', async () => {
  const { old, owner } = await aMovedBusiness();
  const userId = old.driver.user.id;
  const { code } = await newServer.anInvite(owner, { role: 'driver', userId });

  const { body } = await newServer
    .as(await newServer.signIn())
    .post('/join')
    .send({ code, displayName: '김기사' });

  expect(body.user.id).toBe(userId);
});

test('after a trial move, a later file from the old server still goes in', async () => {
  const { old, owner } = await aMovedBusiness();
  const file = await backupsOf(oldServer, old.owner).saveFile();

  const reply = await backupsOf(newServer, owner).restoreFile(file);

  expect(outcomeOf(reply)).toBe('200');
});

test("a business with records of its own refuses another's file", async () => {
  const { file } = await aSavedFile();
  const { owner } = await aTradingBusiness(newServer);

  const reply = await backupsOf(newServer, owner).restoreFile(file);

  expect(outcomeOf(reply)).toBe('400 backup.otherBusiness');
});

test("on one server even an empty business refuses another's file", async () => {
  const { file } = await aSavedFile();
  const neighbour = await oldServer.anOwner();

  const reply = await backupsOf(oldServer, neighbour).restoreFile(file);

  expect(outcomeOf(reply)).toBe('400 backup.otherBusiness');
});

test('a file holds no e-mail, token or invite code', async () => {
  const { owner } = await aTradingBusiness(oldServer);
  const { code } = await oldServer.anInvite(owner);

  const file = await backupsOf(oldServer, owner).saveFile();

  expect(
    [owner.email, owner.token, code].filter(secret => file.includes(secret)),
  ).toEqual([]);
});
