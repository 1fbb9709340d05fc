import { fromQty, sumOf, toQty } from '@dalguji/core/amounts.js';
import { RETURN_OF } from '@dalguji/core/books/kinds.js';
import { balanceOf, UNSETTLED } from '@dalguji/core/books/ledger/settle.js';
import { aBusiness, anId, TODAY } from './builders.js';

/**
 * A business that trades one product with one client, unless a call names
 * another. Lines are {qty, unitPrice}, with quantities in units.
 */
export async function aShop(business) {
  const { store, add, perform, ...rest } = business ?? (await aBusiness());
  const product = await add('products');
  const client = await add('clients');

  const lineOf = ({ qty = 1, ...fields }) => ({
    productId: product.id,
    qty: toQty(qty),
    unitPrice: 1000,
    taxType: 'exempt',
    ...fields,
  });

  async function record(op, collection, { as, at, ...fields }) {
    const id = anId();
    const payload = { id, clientId: client.id, date: TODAY, ...fields };
    await perform(op, payload, { as, at });
    return store.get(collection, id);
  }

  const poster = (op, fixed) => (lines, fields) =>
    record(op, 'documents', {
      ...fixed,
      lines: [lines].flat().map(lineOf),
      ...fields,
    });

  const lots = () =>
    store.find(
      'lots',
      { productId: product.id },
      { orderBy: ['receivedAt', 'id'] },
    );

  return {
    ...rest,
    store,
    add,
    perform,
    product,
    client,

    sell: poster('postSale'),
    buy: poster('postPurchase'),
    draft: poster('saveDraft', { kind: 'sale' }),
    takeBack: poster('postReturn', { kind: 'saleReturn' }),
    sendBack: poster('postReturn', { kind: 'purchaseReturn' }),
    returnPartOf: ({ id, kind, clientId }, line, fields) =>
      poster('postReturn', { kind: RETURN_OF[kind], clientId, originalId: id })(
        { originalLineNo: 1, ...line },
        fields,
      ),
    correct: ({ id, kind, clientId, date }, lines, fields) =>
      poster('correctDocument', { kind, clientId, date, correctsId: id })(
        lines,
        fields,
      ),
    void: ({ id }, options) => perform('voidDocument', { id }, options),
    pay: (amount, fields) =>
      record('recordPayment', 'payments', {
        direction: 'receivable',
        method: 'cash',
        amount,
        ...fields,
      }),
    reverse: ({ id }, options) => perform('reversePayment', { id }, options),
    adjustBalance: (amount, fields) =>
      record('adjustBalance', 'ledger', {
        direction: 'receivable',
        reason: '절사',
        amount,
        ...fields,
      }),
    adjust: (qty, productId = product.id) =>
      perform('adjustStock', {
        id: anId(),
        productId,
        qty: toQty(qty),
        reason: '실사',
      }),
    count: ({ difference, earlierCounts }) =>
      perform('adjustStock', {
        id: anId(),
        productId: product.id,
        qty: toQty(difference),
        earlierCounts: toQty(earlierCounts),
        reason: '실사',
      }),

    lots,
    lotsLeft: async () => (await lots()).map(lot => fromQty(lot.qtyLeft)),
    stockValue: async () => sumOf(await store.find('lots'), 'valueLeft'),
    costOf: async ({ id }) =>
      0 - sumOf(await store.find('moves', { refId: id }), 'value'),
    entryOf: ({ id }) => store.get('ledger', id),
    balance: async (direction = 'receivable', clientId = client.id) =>
      balanceOf(
        await store.find('ledger', { clientId, direction, state: UNSETTLED }),
      ),
  };
}
