import { sumOf, toQty } from '@dalguji/core/amounts.js';
import { dayOf } from '@dalguji/core/days.js';
import { newId } from '../../src/db/newId.js';
import { aClient, aProduct } from '../builders.js';
import { BUSINESS_DETAILS } from '../server/startServer.js';
import { aPhoneFor } from './syncedPhone.js';

export async function syncAll(...phones) {
  // Twice round, so that the first phone also gets what the last one sent.
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
}

/** How many units a phone, or the server's books, have on hand. */
export const stockOn = async side =>
  sumOf(await side.find('lots'), 'qtyLeft') / toQty(1);

/** The server's own rows of a business, read like a phone's. */
export function booksOf({ store }, businessId) {
  const read = work => store.readBusiness(businessId, work);
  return {
    get: (...args) => read(business => business.store.get(...args)),
    find: (...args) => read(business => business.store.find(...args)),
    outcomeOf: id => read(business => business.outcomeOf(id)),
  };
}

export const backupsOf = ({ api }) => ({
  backUp: async () => (await api.post('/backups')).data.id,
  restore: id =>
    api.post(`/backups/${id}/restore`, { confirmation: BUSINESS_DETAILS.name }),
});

function tradeOf({ owner, driver, product, client }) {
  const today = dayOf(Date.now());

  const aDocument = (units, fields) => ({
    id: newId(),
    clientId: client.id,
    date: today,
    lines: [
      {
        productId: product.id,
        qty: toQty(units),
        unitPrice: fields?.unitPrice ?? product.sellPrice,
        taxType: fields?.taxType ?? product.taxType,
      },
    ],
    ...fields,
  });

  async function sell(phone, units = 1, fields = {}) {
    const provisionalNumber = await phone.db.nextProvisionalNumber(today);
    const sale = aDocument(units, { provisionalNumber, ...fields });
    return phone.perform('postSale', sale);
  }

  const buy = (phone, units) =>
    phone.perform(
      'postPurchase',
      aDocument(units, { unitPrice: product.buyPrice }),
    );

  async function putOnList(orderId, { to = driver, date = today } = {}) {
    const stop = { id: newId(), orderId };
    const list = { id: newId(), date, driverId: to.user.id, stops: [stop] };
    await owner.perform('saveLists', { lists: [list] });
    await syncAll(owner, to);
    return { ...stop, listId: list.id };
  }

  /** A new order on a new list, which has reached the driver's phone. */
  async function aStop(options) {
    const { id, clientId, lines } = aDocument(1);
    await owner.perform('addOrder', {
      id,
      clientId,
      lines,
      deliveryDate: today,
    });
    return putOnList(id, options);
  }

  const deliver = (phone, stop, fields) =>
    phone.perform('completeStop', {
      stopId: stop.id,
      sale: aDocument(1, fields),
    });

  return { today, aDocument, sell, buy, aStop, putOnList, deliver };
}

/** A new business with one product and one client, and three phones that have them. */
export async function aSyncedTeam(server) {
  const people = await server.aTeam();
  const owner = await aPhoneFor(server, people.owner);
  const clerk = await aPhoneFor(server, people.clerk);
  const driver = await aPhoneFor(server, people.driver);
  const product = aProduct();
  const client = aClient({ regNo: BUSINESS_DETAILS.regNo });

  await owner.sync();
  await owner.perform('saveProducts', { products: [product] });
  await owner.perform('saveClients', { clients: [client] });
  await syncAll(owner, clerk, driver);

  const team = { owner, clerk, driver, product, client };
  return {
    ...team,
    ...tradeOf(team),
    ...backupsOf(owner),
    books: booksOf(server, people.owner.user.businessId),
  };
}
