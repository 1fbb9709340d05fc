import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrate } from '../server/src/migrations/index.js';
import { connectToPostgres } from '../server/src/store/connect.js';
import { createPostgresStore } from '../server/src/store/index.js';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

function urlOf(name) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function administer(sql) {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** A PostgreSQL database with no tables, for one test file alone. */
export async function anEmptyDatabase({ poolSize = 5 } = {}) {
  const name = `dalguji_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template template0 encoding utf8`);
  const knex = connectToPostgres(urlOf(name), { poolSize });
  return {
    name,
    url: urlOf(name),
    knex,
    async drop() {
      await knex.destroy();
      await administer(`drop database ${name} with (force)`);
    },
  };
}

/** The same, migrated and with its store: {url, knex, store, drop}. */
export async function aDatabase(options) {
  const database = await anEmptyDatabase(options);
  await migrate(database.knex);
  return { ...database, store: createPostgresStore(database.knex) };
}
