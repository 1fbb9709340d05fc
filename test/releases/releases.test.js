import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { inProject } from '../../dev/paths.js';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { migrate } from '../../server/src/migrations/index.js';
import { createPostgresStore } from '../../server/src/store/index.js';
import { migrations } from '../../src/db/migrations/index.js';
import { openConnection } from '../../src/db/openConnection.js';
import { aDatabase, anEmptyDatabase } from '../postgres.js';
import { BUSINESS_DETAILS, startServer } from '../server/startServer.js';
import { aPhoneFor } from '../sync/syncedPhone.js';

const FOLDER = inProject('test/releases');
const VERSIONS = readdirSync(FOLDER).filter(name => /^\d/.test(name));

const PHONE_TABLES = "SELECT name FROM sqlite_schema WHERE type = 'table'";
const PHONE_SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

const SERVER_TABLES = `select tablename as name from pg_tables
  where schemaname = 'public' and tablename not like 'knex%'`;
const SERVER_SCHEMA = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable) as part
  from information_schema.columns where table_schema = 'public'
  union select indexdef from pg_indexes where schemaname = 'public'
  order by part`;

const queryOn =
  ({ knex }) =>
  async sql =>
    (await knex.raw(sql)).rows;

const byId = rows => rows.toSorted((a, b) => `${a.id}`.localeCompare(b.id));

/** The rows of every table, by its name. */
async function contentsOf(query, tablesSql) {
  const contents = {};
  for (const { name } of await query(tablesSql)) {
    contents[name] = byId(await query(`select * from ${name}`));
  }
  return contents;
}

const restore = (server, owner, { fileRef }) =>
  server
    .as(owner)
    .post(`${fileRef}/restore`)
    .send({ confirmation: BUSINESS_DETAILS.name });

describe.each(VERSIONS)('what %s stored', version => {
  const stored = name =>
    gunzipSync(readFileSync(`${FOLDER}/${version}/${name}.gz`));

  const itsPhoneDatabase = () =>
    createSqlJsDatabase({ disk: { read: () => stored('phone.sqlite') } });

  describe('on a phone', () => {
    const upgraded = database => openConnection(database, 'user', migrations);

    test('is all there after the upgrade', async () => {
      const before = await itsPhoneDatabase().open('user');
      const after = await upgraded(itsPhoneDatabase());

      expect(await contentsOf(after.execute, PHONE_TABLES)).toMatchObject(
        await contentsOf(before.execute, PHONE_TABLES),
      );
    });

    test('ends up with the schema of a new install', async () => {
      const old = await upgraded(itsPhoneDatabase());
      const fresh = await upgraded(createSqlJsDatabase());

      expect(await old.execute(PHONE_SCHEMA)).toEqual(
        await fresh.execute(PHONE_SCHEMA),
      );
    });
  });

  describe('on a server', () => {
    let database, before, server, owner;

    beforeEach(async () => {
      database = await anEmptyDatabase();
      // A dump changes its connection's settings, so it gets one of its own.
      const loader = new pg.Pool({ connectionString: database.url });
      await loader.query(stored('server.sql').toString());
      await loader.end();
      before = await contentsOf(queryOn(database), SERVER_TABLES);

      await migrate(database.knex);
      server = await startServer({ store: createPostgresStore(database.knex) });
      owner = before.users.find(user => user.role === 'owner');
    });

    afterEach(async () => {
      await server.stop();
      await database.drop();
    });

    test('is all there after the upgrade', async () => {
      expect(await contentsOf(queryOn(database), SERVER_TABLES)).toMatchObject(
        before,
      );
    });

    test('ends up with the schema of a new install', async () => {
      const fresh = await aDatabase();
      const schema = await queryOn(fresh)(SERVER_SCHEMA).finally(fresh.drop);

      expect(await queryOn(database)(SERVER_SCHEMA)).toEqual(schema);
    });

    test('takes in every action that its phone had not sent', async () => {
      const phone = await aPhoneFor(server, await server.signIn(owner.email), {
        database: itsPhoneDatabase(),
      });
      const unsent = (await phone.outbox()).map(row => row.id);

      await phone.sync();

      const accepted = await database
        .knex('outcomes')
        .whereIn('id', unsent)
        .where({ status: 'accepted' })
        .pluck('id');
      expect(unsent).not.toEqual([]);
      expect(accepted.sort()).toEqual(unsent.sort());
    });

    test('has a backup that can still be restored', async () => {
      const person = await server.signIn(owner.email);
      const [{ id }] = before.backups;

      const reply = await restore(server, person, {
        fileRef: `/backups/${id}`,
      });

      expect(reply.ok).toBe(true);
    });
  });

  describe('in a backup file', () => {
    let server;

    beforeAll(async () => {
      server = await startServer();
    });

    afterAll(() => server.stop());

    test('restores whole on a new server', async () => {
      const owner = await server.anOwner();
      const upload = await server
        .as(owner)
        .post('/backups')
        .type('application/octet-stream')
        .send(stored('backup.json'));
      await restore(server, owner, upload.body);

      const phone = await aPhoneFor(server, owner);
      await phone.sync();

      const { business, users, ...traded } = JSON.parse(
        stored('backup.json'),
      ).records;
      for (const [collection, rows] of Object.entries(traded)) {
        expect(byId(await phone.find(collection))).toMatchObject(byId(rows));
      }
    });
  });
});
