import fc from 'fast-check';
import { anInvoicingBusiness } from '../../test/invoicing.js';
import { sumOf } from '../amounts.js';
import { Problem } from '../Problem.js';

const STEPS = {
  sell: shop => shop.sell(5),
  takeBack: (shop, { docId }) => shop.takeBack(1, { originalId: docId }),
  takeBackLoose: shop => shop.takeBack(2),
  void: (shop, { docId }) => shop.voidDocument(docId),
  correct: (shop, { docId }) => docId && shop.correct(docId, 4),
  issue: (shop, { docId }) => shop.issue(docId),
  issueMonth: (shop, { docIds }) => shop.issueMonth(docIds),
  file: (shop, { invoiceId }) => shop.file(invoiceId),
  unfile: (shop, { invoiceId }) =>
    shop.perform('markTaxInvoiceUnfiled', { id: invoiceId }),
  cancel: (shop, { invoiceId }) => shop.cancel(invoiceId),
};

const anyHistory = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(50)),
  {
    minLength: 10,
    maxLength: 40,
    size: 'max',
  },
);

async function take(shop, [step, choice]) {
  const docIds = (await shop.store.find('documents')).map(row => row.id);
  const invoices = await shop.invoices();
  const docId = docIds[choice % docIds.length];
  const invoiceId = invoices[choice % invoices.length]?.id;
  try {
    await STEPS[step](shop, { docIds, docId, invoiceId });
  } catch (error) {
    if (!(error instanceof Problem)) {
      throw error;
    }
  }
}

test('after any history, what goes to Hometax adds up to the invoiced sales less their returns', () =>
  fc.assert(
    fc.asyncProperty(anyHistory, async history => {
      const shop = await anInvoicingBusiness();
      for (const step of history) {
        await take(shop, step);
      }

      const invoices = await shop.invoices();
      const forHometax = invoices.filter(
        row => row.state === 'issued' || row.filedAt,
      );
      const posted = await shop.store.find('documents', { status: 'posted' });
      const invoicedIds = posted
        .filter(row => row.taxInvoiceId)
        .map(row => row.id);
      const invoiced = posted.filter(row =>
        invoicedIds.includes(row.originalId ?? row.id),
      );
      expect(sumOf(forHometax, 'supplyTotal')).toBe(
        sumOf(invoiced, 'supplyTotal'),
      );
    }),
    { seed: 8, numRuns: 200 },
  ));
