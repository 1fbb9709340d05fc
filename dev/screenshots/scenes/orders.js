import { addDays } from '@dalguji/core/days.js';
import { randomUUID } from 'node:crypto';

const tomorrow = (phone, world) => ({ date: addDays(world.today, 1) });

const latestOrder = (phone, state) =>
  phone.first(
    `SELECT id, clientId FROM orders WHERE state = ? AND deleted = 0
     ORDER BY json_array_length(lines) <> 3, deliveryDate DESC`,
    [state],
  );

const anOrderThatIs = state => async phone => ({
  orderId: (await latestOrder(phone, state)).id,
});

async function anOrderDeliveredShort(phone, world) {
  const { stopId, orderId, lines } = await phone.first(
    `SELECT stops.id AS stopId, orderId, lines FROM stops JOIN orders ON orders.id = orderId
     WHERE result = 'pending' AND json_array_length(lines) > 1`,
  );
  const line = { ...JSON.parse(lines)[0], unitPrice: 9000, taxType: 'exempt' };
  await phone.perform('completeStop', {
    stopId,
    sale: { id: randomUUID(), date: world.today, lines: [line] },
  });
  return { orderId };
}

async function aRegular(phone, world) {
  const { clientId } = await latestOrder(phone, 'delivered');
  return { clientId, date: addDays(world.today, 3) };
}

async function aDayWithShortages(phone, world) {
  const { clientId, date } = await aRegular(phone, world);
  const lines = await phone.query(
    `SELECT productId, onHand + 20000 AS qty FROM stockLevels
     WHERE onHand > 0 ORDER BY onHand LIMIT 6`,
  );
  await phone.perform('addOrder', {
    id: randomUUID(),
    clientId,
    deliveryDate: date,
    lines,
  });
  return { date };
}

export const scenes = [
  { name: 'list', screen: 'Orders' },
  { name: 'list-tomorrow', screen: 'Orders', params: tomorrow },
  {
    name: 'selecting',
    screen: 'Orders',
    params: tomorrow,
    async act(phone) {
      await phone.tap('Select orders');
      await phone.settle();
      await phone.tap('Select all');
    },
  },
  { name: 'form', screen: 'OrderForm', params: aRegular },
  {
    name: 'form-repeated',
    screen: 'OrderForm',
    params: async (phone, world) => ({
      ...(await aRegular(phone, world)),
      repeatLast: true,
    }),
  },
  {
    name: 'form-edit',
    screen: 'OrderForm',
    params: anOrderThatIs('confirmed'),
  },
  {
    name: 'detail-assigned',
    screen: 'Order',
    params: anOrderThatIs('assigned'),
  },
  {
    name: 'detail-delivered',
    screen: 'Order',
    params: anOrderThatIs('delivered'),
  },
  { name: 'detail-short', screen: 'Order', params: anOrderDeliveredShort },
  {
    name: 'detail-rest-ordered',
    screen: 'Order',
    params: anOrderDeliveredShort,
    async act(phone) {
      await phone.tap('Order the rest');
      await phone.tap('Save order');
    },
  },
  { name: 'needs', screen: 'OrderNeeds', params: tomorrow },
  {
    name: 'needs-suppliers',
    screen: 'OrderNeeds',
    params: aDayWithShortages,
    act: phone => phone.tap('Record purchase'),
  },
  {
    name: 'needs-purchase',
    screen: 'OrderNeeds',
    shows: 'DocumentForm',
    params: aDayWithShortages,
    async act(phone) {
      await phone.tap('Record purchase');
      await phone.tap('가람청과');
    },
  },
  { name: 'empty', screen: 'Orders', business: 'empty' },
];
