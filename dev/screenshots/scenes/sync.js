import { randomUUID } from 'node:crypto';
import { toQty } from '@dalguji/core/amounts.js';

async function aSale(phone, world, clientName) {
  const client = await phone.first('SELECT id FROM clients WHERE name = ?', [
    clientName,
  ]);
  const products = await phone.query(
    'SELECT * FROM products ORDER BY code LIMIT 3',
  );
  return {
    id: randomUUID(),
    clientId: client.id,
    date: world.today,
    payment: { method: 'cash', amount: 50_000 },
    lines: products.map(({ id, sellPrice, taxType }, index) => ({
      productId: id,
      qty: toQty(index + 2),
      unitPrice: sellPrice,
      taxType,
    })),
  };
}

async function workOffline(phone, world) {
  await phone.setOnline(false);
  const sale = await aSale(phone, world, '소나무식당');
  const other = await aSale(phone, world, '달빛분식');
  await phone.perform('postSale', sale);
  await phone.perform('addOrder', { ...other, deliveryDate: world.today });
  await phone.perform('recordPayment', {
    ...other,
    ...other.payment,
    id: randomUUID(),
    direction: 'receivable',
  });
}

// A sale from an earlier epoch, a delete that came too late, and a code in use.
async function causeTrouble(phone, world) {
  const sale = await aSale(phone, world, '달빛분식');
  const rice = await phone.first(
    "SELECT * FROM products WHERE code = 'RC-020'",
  );
  const products = ['찹쌀 10kg', '현미 10kg'].map(name => ({
    ...rice,
    id: randomUUID(),
    name,
  }));
  const rows = [
    { op: 'postSale', payload: sale, epoch: 0 },
    { op: 'deleteClient', payload: { id: sale.clientId }, epoch: 1 },
    { op: 'saveProducts', payload: { products }, epoch: 1 },
  ].map((row, index) => ({
    ...row,
    id: randomUUID(),
    at: new Date(world.now() - (30 - index) * 60_000).toISOString(),
  }));
  await world.apiAs('clerk').post('/sync/push', { rows });
  await phone.sync();
}

/** A new role makes the phone load everything; its second page meets `fate`. */
const reloadScene = (name, login, fate) => ({
  name,
  screen: 'SyncStatus',
  as: login,
  async act(phone, world) {
    await phone.page.route(/sync\/pull.*role=office/, fate);
    await world.perform('setRole', {
      id: world.users[login].id,
      role: 'office',
    });
    await phone.tap('Sync now');
    await phone.see(/^[1-9]\d?%/);
  },
});

export const scenes = [
  { name: 'status', screen: 'SyncStatus' },
  { name: 'attention-empty', screen: 'Attention', business: 'empty' },
  { name: 'attention', screen: 'Attention', act: causeTrouble },
  {
    name: 'attention-entered',
    screen: 'Attention',
    act: phone => phone.tap('See what was entered'),
  },
  { name: 'attention-clerk', screen: 'Attention', as: 'clerk' },
  {
    name: 'status-offline',
    screen: 'SyncStatus',
    as: 'clerk',
    act: workOffline,
  },
  reloadScene('first-sync', 'driver3', () => {}),
  reloadScene('first-sync-paused', 'driver2', request => request.abort()),
];
