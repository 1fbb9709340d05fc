import { toQty } from '@dalguji/core/amounts.js';
import { aBusiness, anId, TODAY } from './builders.js';
import { BUYER } from './papers.js';

/** A business that sells one taxable product at 1,000 to a buyer with a number. */
export async function anInvoicingBusiness(create = aBusiness) {
  const business = await create();
  const { store, perform, add } = business;
  const buyer = await add('clients', BUYER);
  const product = await add('products');
  const lineOf = count => ({
    productId: product.id,
    qty: toQty(count),
    unitPrice: 1000,
    taxType: 'taxable',
  });

  async function post(op, fields) {
    const { id } = await perform(op, {
      id: anId(),
      clientId: buyer.id,
      date: TODAY,
      ...fields,
    });
    return id;
  }

  async function issueMonth(docIds, options) {
    const id = anId();
    await perform(
      'issueTaxInvoices',
      { monthly: true, invoices: [{ id, docIds }] },
      options,
    );
    return id;
  }

  return {
    ...business,
    buyer,
    lineOf,
    sell: (count, fields) =>
      post('postSale', { lines: [lineOf(count)], ...fields }),
    takeBack: (count, fields) =>
      post('postReturn', {
        kind: 'saleReturn',
        lines: [{ ...lineOf(count), originalLineNo: 1 }],
        ...fields,
      }),
    async correct(correctsId, count, options) {
      const { date } = await store.get('documents', correctsId);
      const copy = {
        id: anId(),
        clientId: buyer.id,
        date,
        lines: [lineOf(count)],
      };
      await perform(
        'correctDocument',
        { ...copy, kind: 'sale', correctsId },
        options,
      );
      return copy.id;
    },
    voidDocument: id => perform('voidDocument', { id }),
    issue: async (docId, options) =>
      (await perform('issueTaxInvoice', { id: anId(), docId }, options)).id,
    issueMonth,
    file: id => perform('markTaxInvoicesFiled', { ids: [id] }),
    cancel: id => perform('cancelTaxInvoice', { id }),
    invoices: () =>
      store.find('taxInvoices', {}, { orderBy: ['issuedAt', 'id'] }),
  };
}
