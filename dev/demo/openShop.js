import { toQty } from '@dalguji/core/amounts.js';
import { addDays } from '@dalguji/core/days.js';
import { WHOLESALER } from '../town/addresses.js';
import { BUSINESS, TEAM } from './team.js';

const DETAILS = {
  ...BUSINESS,
  phone: '043-000-1212',
  email: TEAM.owner.email,
  businessType: '도매업',
  businessItem: '식자재',
  bankAccount: '가람은행 110-2345-6789 한빛식자재',
};

const discounted = (price, percent) =>
  Math.round((price * (100 - percent)) / 10_000) * 100;

/** Every other customer has bargained over the two things that it buys most. */
const agreedPrices = customers =>
  customers
    .filter(customer => customer.index % 2 === 0)
    .flatMap(({ id: clientId, basket: [first, second] }) => [
      {
        clientId,
        productId: first.id,
        finalUnitPrice: discounted(first.sellPrice, 6),
      },
      {
        clientId,
        productId: second.id,
        sellingUnitPrice: discounted(second.sellPrice, 3),
      },
    ]);

const oldDebts = ({ customers, chance }, date) =>
  customers
    .filter(customer => customer.pays === 'slow')
    .map((customer, index) => ({
      clientId: customer.id,
      direction: 'receivable',
      amount: chance.between(70, 160) * 10_000,
      date: addDays(date, -10 - 14 * index),
    }));

/** The first day in the app: the catalogue, and what was in the old books. */
export function openShop(shop, date) {
  const { products, customers, suppliers, users } = shop;
  const clients = [...customers, ...suppliers].map(client => ({
    ...client,
    usualDriverId: users[client.driver]?.id,
  }));
  const stock = products.map(product => ({
    productId: product.id,
    qty: toQty(product.usualUnits * 12),
    unitCost: product.buyPrice,
  }));

  return Object.entries({
    saveBusiness: DETAILS,
    locateBusiness: WHOLESALER,
    setReceiptText: { receiptFooter: '이용해 주셔서 감사합니다' },
    saveProducts: { products },
    saveClients: { clients },
    locateClients: {
      places: clients.map(client => ({ ...client, located: 'exact' })),
    },
    setClientPrices: { prices: agreedPrices(customers) },
    openStock: { date, rows: stock },
    openBalances: { date, rows: oldDebts(shop, date) },
  }).map(([op, payload]) => ({ as: 'owner', op, payload }));
}
