import { eventually } from '../../dev/world/eventually.js';
import { aWorld } from '../aWorld.js';
import { aClient } from '../builders.js';

/** An owner on the Backup screen, who made a backup and then deleted 달빛분식. */
async function afterDeletingAClient() {
  const world = await aWorld();
  const client = aClient({ name: '달빛분식' });
  await world.perform('saveClients', { clients: [client] });
  const phone = await world.openPhone({ as: 'owner' });
  await phone.navigate('Backup');
  await phone.tap('Back up now');
  await phone.see('Backup made');
  await phone.perform('deleteClient', { id: client.id });
  await phone.sync();
  return { world, phone };
}

async function confirmRestore(phone) {
  await phone.fill(/to confirm/, '한빛식자재');
  await phone.tap('Restore');
  await phone.see('Backup restored');
}

async function restoreFromList(phone) {
  await phone.tap(/Manual/);
  await phone.tap('Restore this backup');
  await confirmRestore(phone);
}

async function savedFile(phone) {
  await phone.tap(/Manual/);
  await phone.tap('Save or share the file');
  return eventually('a shared file', async () => (await phone.shared())[0]);
}

async function clientsScreenOf(phone) {
  await phone.sync();
  await phone.navigate('Clients');
  await phone.see('달빛분식');
  return phone.text();
}

test('acceptance 12: a deleted client reappears after a restore', async () => {
  const { phone } = await afterDeletingAClient();

  await restoreFromList(phone);

  expect(await clientsScreenOf(phone)).toContain('달빛분식');
});

test("a restore reaches the clerk's phone", async () => {
  const { world, phone } = await afterDeletingAClient();
  const clerk = await world.openPhone({ as: 'clerk' });

  await restoreFromList(phone);

  expect(await clientsScreenOf(clerk)).toContain('달빛분식');
});

test('a backup saved as a file restores from that file', async () => {
  const { phone } = await afterDeletingAClient();
  await phone.offerFiles([await savedFile(phone)]);

  await phone.tap('From a file');
  await confirmRestore(phone);

  expect(await clientsScreenOf(phone)).toContain('달빛분식');
});

test('a file that was cut short is refused with the reason', async () => {
  const { phone } = await afterDeletingAClient();
  const { name, bytes } = await savedFile(phone);
  await phone.offerFiles([{ name, bytes: bytes.subarray(0, -100) }]);

  await phone.tap('From a file');

  await phone.see(/cut short/);
  expect(await phone.text()).not.toContain('Restore this backup?');
});
