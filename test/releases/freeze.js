// Keeps what this version stores, for every later version to open:
//   node test/releases/freeze.js
// A business has worked one day with every action and made a backup. Its
// owner's phone has then worked a second such day, offline.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import {
  clientAt,
  productAt,
  times,
} from '../../bench/scale/business/catalog.js';
import { aDaysWork } from '../../bench/scale/everyAction.js';
import { inProject } from '../../dev/paths.js';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { startServer } from '../server/startServer.js';
import { aPhoneFor } from '../sync/syncedPhone.js';

const { version } = JSON.parse(readFileSync(inProject('package.json')));
const folder = inProject(`test/releases/${version}`);

const keep = (name, content) =>
  writeFileSync(`${folder}/${name}.gz`, gzipSync(content));

/** Plain SQL, without the lines that only psql understands. */
const dumpOf = url =>
  execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-acl', url], {
    encoding: 'utf8',
  }).replace(/^\\.*$/gm, '');

async function performAll(phone, actions) {
  for (const [op, payload] of actions) {
    await phone.perform(op, payload);
  }
}

mkdirSync(folder);
const server = await startServer();
const { owner, driver } = await server.aTeam();
const disk = {
  read() {},
  write: (_name, bytes) => keep('phone.sqlite', bytes),
};
const phone = await aPhoneFor(server, owner, {
  database: createSqlJsDatabase({ disk }),
});

const [online, offline] = times(2, () => aDaysWork(driver.user.id));
await server.store.writeBusiness(owner.user.businessId, ({ store }) =>
  store.insert('attention', [...online.refusals, ...offline.refusals]),
);
await phone.sync();
await phone.perform('saveProducts', { products: times(150, productAt) });
await phone.perform('saveClients', { clients: times(40, clientAt) });
await performAll(phone, online.actions);
await phone.sync();

const { data: backup } = await phone.api.post('/backups');
const file = await server.as(owner).get(backup.fileRef).expect(200);
keep('backup.json', file.text);
keep('server.sql', dumpOf(server.database.url));

await performAll(phone, offline.actions);
await phone.db.close();
await server.stop();
