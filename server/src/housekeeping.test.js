import { backupsOf } from '../../test/server/backups.js';
import { onBothStores } from '../../test/server/sharedServer.js';
import { DAY_MS } from './durations.js';
import { keepHouse } from './housekeeping.js';

onBothStores(server => {
  const someBackups = async () => backupsOf(server, await server.anOwner());

  async function daysLater(days) {
    server.clock.advance(days * DAY_MS);
    await keepHouse(server);
  }

  test('a business gets one backup a day, however many processes keep house', async () => {
    const backups = await someBackups();

    await Promise.all([keepHouse(server), keepHouse(server)]);
    await keepHouse(server);

    expect(await backups.list()).toMatchObject([{ kind: 'daily' }]);
  });

  test('a daily backup is still there after 29 days', async () => {
    const backups = await someBackups();
    await keepHouse(server);
    const [daily] = await backups.list();

    await daysLater(29);

    expect(await backups.list()).toContainEqual(daily);
  });

  test('a daily backup is gone after 30 days', async () => {
    const backups = await someBackups();
    await keepHouse(server);
    const [daily] = await backups.list();

    await daysLater(30);

    expect(await backups.list()).not.toContainEqual(daily);
  });

  test('a backup that the owner made is kept', async () => {
    const backups = await someBackups();
    const manual = await backups.make();

    await daysLater(60);

    expect(await backups.list()).toContainEqual(manual);
  });
});
