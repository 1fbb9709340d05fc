import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

/** The address of a database on the PostgreSQL server that DATABASE_URL names. */
export function urlOf(name) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export class PostgresUnreachable extends Error {}

async function connect() {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const where = `${client.host}:${client.port}`;
    throw new PostgresUnreachable(
      `PostgreSQL can't be reached at ${where} (${cause.message || cause.code}), so start it or set DATABASE_URL.`,
      { cause },
    );
  }
}

/** Gives `work` a connection from which databases can be made and dropped. */
export async function asAdministrator(work) {
  const client = await connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const administer = sql => asAdministrator(client => client.query(sql));

export const createDatabase = (name, template = 'template0') =>
  administer(`create database ${name} template ${template} encoding utf8`);

export const dropDatabase = name =>
  administer(`drop database if exists ${name} with (force)`);

export async function databaseNames() {
  const { rows } = await administer('select datname from pg_database');
  return rows.map(row => row.datname);
}
