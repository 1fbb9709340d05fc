import { WHOLESALER } from '../../dev/town/addresses.js';
import { aWorld } from '../aWorld.js';
import { aClient, aProduct } from '../builders.js';

async function aShop() {
  const world = await aWorld();
  const client = aClient();
  // Or the first phone would look it up, and have one more thing to send.
  await world.perform('locateBusiness', WHOLESALER);
  await world.perform('saveProducts', { products: [aProduct()] });
  await world.perform('saveClients', { clients: [client] });

  async function enterSale(phone) {
    await phone.navigate('DocumentForm', { kind: 'sale', clientId: client.id });
    await phone.tap('Add product');
    await phone.tap('쌀 20kg');
    await phone.tap('Save sale');
    await phone.reach('Document');
  }

  const finalNumber = count => `${world.today.replaceAll('-', '')}-00${count}`;
  return { world, enterSale, finalNumber };
}

const PROVISIONAL = /P\d{6}-\w{4}-0\d/;

test('acceptance 11: three offline sales get final numbers and reach a second phone', async () => {
  const { world, enterSale, finalNumber } = await aShop();
  const phone = await world.openPhone({ as: 'clerk' });
  const second = await world.openPhone({ as: 'owner' });
  await phone.setOnline(false);
  await enterSale(phone);
  await enterSale(phone);
  await enterSale(phone);
  await phone.see(PROVISIONAL);
  await phone.tap('Offline');
  await phone.see('Waiting to be sent (3)');

  await phone.setOnline(true);

  await phone.see('Nothing is waiting');
  await second.sync();
  for (const device of [phone, second]) {
    await device.navigate('Sales');
    for (const count of [1, 2, 3]) {
      await device.see(finalNumber(count));
    }
    await device.seeNo(PROVISIONAL);
  }
});

test('a sale parked when its clerk was deactivated is applied by the owner', async () => {
  const { world, enterSale, finalNumber } = await aShop();
  const clerk = await world.openPhone({ as: 'clerk' });
  await clerk.setOnline(false);
  await enterSale(clerk);
  await world.perform('setActive', { id: world.users.clerk.id, active: false });
  await clerk.setOnline(true);
  await clerk.reach('SignIn');
  const owner = await world.openPhone({ as: 'owner' });

  await owner.tap('Synced');
  await owner.tap('Needs attention');
  await owner.tap('Apply');
  await owner.tap('Apply it');

  await owner.navigate('Sales');
  await owner.see(finalNumber(1));
});
