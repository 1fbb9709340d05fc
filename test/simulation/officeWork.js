// What the office does, as [weight, op, (desk) => payload].
import { RETURN_OF } from '@dalguji/core/books/kinds.js';
import { addDays } from '@dalguji/core/days.js';
import { newId } from '../../src/db/newId.js';
import { aClient, aProduct } from '../builders.js';

const LISTED = { deleted: false };
const WAITING = { state: ['confirmed', 'assigned'], deleted: false };

const idOfAny =
  (collection, where) =>
  async ({ any }) => ({ id: (await any(collection, where)).id });

const idsOfSome =
  (collection, where) =>
  async ({ some }) => ({
    ids: (await some(collection, where, 2)).map(row => row.id),
  });

// Few codes, so that two phones often choose the same one.
export const newProduct = ({ chance }) => ({
  products: [aProduct({ id: newId(), code: `P${chance.below(12)}` })],
});

export const newClient = ({ chance }) => ({
  clients: [
    aClient({ id: newId(), code: `C${chance.below(12)}`, regNo: '1168200276' }),
  ],
});

const editedProduct = async ({ any, chance }) => ({
  products: [
    { ...(await any('products', LISTED)), buyPrice: chance.below(2000) },
  ],
});

const aPrice = async ({ any, chance }) => ({
  prices: [
    {
      clientId: (await any('clients', LISTED)).id,
      productId: (await any('products', LISTED)).id,
      finalUnitPrice: chance.below(2000),
    },
  ],
});

const anAdjustment = async ({ any, chance }) => ({
  id: newId(),
  productId: (await any('products', LISTED)).id,
  qty: chance.pick([-1, 1]) * chance.between(1, 4000),
  reason: '실사',
});

const aCount = async desk => ({
  ...(await anAdjustment(desk)),
  qty: desk.chance.below(9000),
});

export const aPayment = direction => async desk => ({
  ...desk.aPayment(),
  id: newId(),
  clientId: (await desk.any('clients', LISTED)).id,
  date: desk.date,
  direction,
});

const aBalanceAdjustment = async desk => ({
  ...(await aPayment('receivable')(desk)),
  amount: desk.chance.pick([-180, 5000]),
  reason: '조정',
});

export async function aReturn({ any, chance, date }) {
  const original = await any('documents', {
    status: 'posted',
    kind: Object.keys(RETURN_OF),
  });
  const [line] = original.lines;
  return {
    id: newId(),
    kind: RETURN_OF[original.kind],
    clientId: original.clientId,
    originalId: original.id,
    date,
    lines: [{ ...line, qty: chance.between(1, line.qty), originalLineNo: 1 }],
  };
}

async function aCorrection({ any, priced }) {
  const { id, kind, clientId, date, lines } = await any('documents', {
    status: 'posted',
    kind: Object.keys(RETURN_OF),
  });
  return {
    id: newId(),
    correctsId: id,
    kind,
    clientId,
    date,
    lines: lines.map(priced),
  };
}

export const anOrder = async ({ any, date, someLines }) => ({
  id: newId(),
  clientId: (await any('clients', LISTED)).id,
  deliveryDate: date,
  lines: await someLines(),
});

// One order revises an earlier one, and one is taken to be its client's first that day.
async function anImport(desk) {
  const { id, clientId, deliveryDate, lines } = await desk.any('orders', {
    deleted: false,
  });
  const earlier = [{ id, lines, isReplaced: true }];
  return {
    id: newId(),
    fileName: '발주서.xlsx',
    orders: [
      { ...(await anOrder(desk)), clientId, deliveryDate, earlier },
      { ...(await anOrder(desk)), earlier: [] },
      await anOrder(desk),
      await anOrder(desk),
    ],
  };
}

const editedOrder = async ({ any, someLines }) => ({
  id: (await any('orders', WAITING)).id,
  lines: await someLines(),
});

const movedOrders = async desk => ({
  ...(await idsOfSome('orders', WAITING)(desk)),
  deliveryDate: addDays(desk.date, 1),
});

// An order that is already on a list is thereby handed over.
export const aList = async ({ any, some, date }) => ({
  lists: [
    {
      id: newId(),
      date,
      driverId: (await any('users', { role: 'driver' })).id,
      stops: (await some('orders', WAITING, 4)).map(order => ({
        id: newId(),
        orderId: order.id,
      })),
    },
  ],
});

const anInvoice = async ({ any }) => ({
  id: newId(),
  docId: (await any('documents', { kind: 'sale', status: 'posted' })).id,
});

export const OFFICE_WORK = [
  [10, 'postSale', desk => desk.aDocument()],
  [5, 'postPurchase', desk => desk.aDocument()],
  [3, 'postReturn', aReturn],
  [3, 'voidDocument', idOfAny('documents', { status: 'posted' })],
  [2, 'correctDocument', aCorrection],
  [3, 'recordPayment', aPayment('receivable')],
  [1, 'recordPayment', aPayment('payable')],
  [2, 'reversePayment', idOfAny('payments', { reversesId: null })],
  [1, 'adjustBalance', aBalanceAdjustment],
  [2, 'adjustStock', anAdjustment],
  [2, 'countStock', aCount],
  [2, 'saveProducts', newProduct],
  [1, 'saveProducts', editedProduct],
  [2, 'saveClients', newClient],
  [1, 'setClientPrices', aPrice],
  [2, 'deleteProduct', idOfAny('products', LISTED)],
  [2, 'deleteClient', idOfAny('clients', LISTED)],
  [3, 'addOrder', anOrder],
  [3, 'importOrders', anImport],
  [1, 'undoImport', idOfAny('imports')],
  [1, 'editOrder', editedOrder],
  [1, 'moveOrders', movedOrders],
  [2, 'cancelOrders', idsOfSome('orders', WAITING)],
  [1, 'reopenOrders', idsOfSome('orders', { state: 'cancelled' })],
  [9, 'saveLists', aList],
  [1, 'markTaxInvoicesFiled', idsOfSome('taxInvoices', { state: 'issued' })],
  [1, 'dismissAttention', idsOfSome('attention', { state: 'open' })],
];

export const OWNER_WORK = [
  [4, 'issueTaxInvoice', anInvoice],
  [1, 'cancelTaxInvoice', idOfAny('taxInvoices', { state: 'issued' })],
  [
    8,
    'applyAttention',
    idOfAny('attention', { state: 'open', kind: 'refused' }),
  ],
];
