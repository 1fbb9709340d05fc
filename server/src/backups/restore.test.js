import { aClient } from '../../../test/builders.js';
import { backupsOf } from '../../../test/server/backups.js';
import { onBothStores, outcomeOf } from '../../../test/server/sharedServer.js';
import {
  aTradingBusiness,
  deactivate,
  perform,
  pushAs,
  rowsOf,
} from '../../../test/server/trade.js';

const recordsIn = file => JSON.parse(file).records;

onBothStores(server => {
  async function aBackedUpBusiness() {
    const business = await aTradingBusiness(server);
    const backups = backupsOf(server, business.owner);
    return { ...business, backups, backup: await backups.make() };
  }

  async function parkSomeWork(owner) {
    const clerk = await server.anEmployee(owner, 'office');
    await deactivate(server, owner, clerk);
    const { body } = await pushAs(server, clerk, 'saveClients', {
      clients: [aClient()],
    });
    return body.results[0];
  }

  test('a backup restored and exported again holds the same data', async () => {
    const { backups, backup, sell } = await aBackedUpBusiness();
    await sell();

    await backups.restore(backup);

    expect(recordsIn(await backups.saveFile())).toEqual(
      recordsIn(await backups.download(backup)),
    );
  });

  test('a saved file of several pages restores to the same data', async () => {
    const { owner, backups, sell } = await aBackedUpBusiness();
    const clients = Array.from({ length: 2000 }, () =>
      aClient({ note: '"뒷문"\n\\ 🚚' }),
    );
    await perform(server, owner, 'saveClients', { clients });
    const file = await backups.saveFile();
    await sell();

    await backups.restoreFile(file);

    expect(recordsIn(await backups.saveFile())).toEqual(recordsIn(file));
  });

  test('an export posted as JSON comes back as it was sent', async () => {
    const { owner, backups, sell } = await aBackedUpBusiness();
    const file = await backups.saveFile();
    await sell();

    const { body } = await server
      .as(owner)
      .post('/backups')
      .type('json')
      .send(file);

    expect(await backups.download(body)).toBe(file);
  });

  test('a sale after a restore does not reuse the number of one that it undid', async () => {
    const { backups, backup, sell } = await aBackedUpBusiness();
    await sell();

    await backups.restore(backup);

    expect((await sell()).number).toBe('20270108-003');
  });

  test('the backup made before a restore undoes it', async () => {
    const { owner, backups, backup, sell } = await aBackedUpBusiness();
    await sell();
    const before = await rowsOf(server, owner, 'documents');
    const { body } = await backups.restore(backup);

    await backups.restore(body.undo);

    expect(await rowsOf(server, owner, 'documents')).toEqual(before);
  });

  test('work that waits for the owner is still waiting after a restore', async () => {
    const { owner, backups, backup } = await aBackedUpBusiness();
    await parkSomeWork(owner);

    await backups.restore(backup);

    expect(await rowsOf(server, owner, 'attention')).toMatchObject([
      { op: 'saveClients', state: 'open' },
    ]);
  });

  test('work that the owner applied waits again when a restore undoes it', async () => {
    const { owner, backups, backup } = await aBackedUpBusiness();
    const { id } = await parkSomeWork(owner);
    await perform(server, owner, 'applyAttention', { id });

    await backups.restore(backup);

    expect(await rowsOf(server, owner, 'attention')).toMatchObject([
      { id, state: 'open' },
    ]);
  });

  test('after a restore a phone is told to load everything afresh', async () => {
    const { owner, backups, backup } = await aBackedUpBusiness();
    const { cursor } = (await server.as(owner).get('/sync/pull')).body;

    await backups.restore(backup);

    const { body } = await server.as(owner).get('/sync/pull').query(cursor);
    expect(body.fresh).toBe(true);
  });

  test('a restore does not let a dismissed driver back in', async () => {
    const { owner, backups } = await aBackedUpBusiness();
    const driver = await server.anEmployee(owner, 'driver');
    const backup = await backups.make();
    await deactivate(server, owner, driver);

    await backups.restore(backup);

    expect(outcomeOf(await server.as(driver).get('/sync/pull'))).toBe(
      '403 signIn.deactivated',
    );
  });

  test('someone hired since the backup is still there after its restore', async () => {
    const { owner, backups, backup } = await aBackedUpBusiness();
    const driver = await server.anEmployee(owner, 'driver');

    await backups.restore(backup);

    expect(outcomeOf(await server.as(driver).get('/sync/pull'))).toBe('200');
  });

  test("a restore needs the business's name typed", async () => {
    const { backups, backup } = await aBackedUpBusiness();

    const reply = await backups.restore(backup, 'yes');

    expect(outcomeOf(reply)).toBe('400 settings.wrongConfirmation');
  });
});
