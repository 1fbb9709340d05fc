import { anId } from '../../test/builders.js';
import { aShop } from '../../test/shop.js';

let shop;
let atTheDoor;
beforeEach(async () => {
  shop = await aShop();
  const { listId } = await shop.add('stops', {
    listId: anId(),
    driverId: shop.driver.id,
    clientId: shop.client.id,
  });
  atTheDoor = { as: shop.driver, listId };
});

test('a driver collects from a client on his round', async () => {
  await shop.pay(3000, atTheDoor);

  expect(await shop.balance()).toBe(-3000);
});

test('a driver cannot collect from a client he was never sent to', async () => {
  const { id } = await shop.add('clients');

  await expect(shop.pay(3000, { ...atTheDoor, clientId: id })).rejects.toThrow(
    'common.notAllowed',
  );
});

test('a driver cannot put money on another driver’s round', async () => {
  await expect(
    shop.pay(3000, { ...atTheDoor, listId: anId() }),
  ).rejects.toThrow('common.notAllowed');
});

test('a driver cannot pay a supplier', async () => {
  await expect(
    shop.pay(3000, { ...atTheDoor, direction: 'payable' }),
  ).rejects.toThrow('common.notAllowed');
});

test('a driver cannot send goods back to a supplier', async () => {
  await expect(shop.sendBack({}, atTheDoor)).rejects.toThrow(
    'common.notAllowed',
  );
});

test('a driver’s return at the client’s price raises no flag', async () => {
  await shop.takeBack({ unitPrice: 1100, taxType: 'taxable' }, atTheDoor);

  expect(await shop.flags()).toEqual([]);
});

test('a driver’s return at another price posts as printed, flagged', async () => {
  const returned = await shop.takeBack(
    { unitPrice: 1500, taxType: 'taxable' },
    atTheDoor,
  );

  expect(returned.supplyTotal).toBe(-1500);
  expect(await shop.flags()).toEqual(['documents.priceDiffers']);
});

test('a driver cannot hand money back without a return', async () => {
  await expect(
    shop.pay(3000, { ...atTheDoor, isRefund: true }),
  ).rejects.toThrow('common.notAllowed');
});
