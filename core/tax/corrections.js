// What a void or a return does to the invoice that its sale is on.
import { dayOf } from '../days.js';
import { invoiceAmounts, negateLines } from './invoiceLines.js';
import {
  amendmentForReturn,
  amendmentOf,
  claimDocuments,
  freeDocuments,
  insertInvoices,
  markCancelled,
} from './invoiceRows.js';

// Null too on a driver's phone, which holds no invoices: the server amends.
const liveInvoiceOf = (store, document) =>
  document?.taxInvoiceId
    ? store.get('taxInvoices', document.taxInvoiceId)
    : null;

async function reissueWithout(context, invoice, voided) {
  const { store } = context;
  const rest = {
    ...invoice,
    id: `${voided.id}:rest`,
    docIds: invoice.docIds.filter(id => id !== voided.id),
    ...invoiceAmounts([...invoice.lines, ...negateLines(voided.lines)]),
  };
  await claimDocuments(store, await insertInvoices(context, [rest]));

  const amendments = await store.find('taxInvoices', { amendsId: invoice.id });
  await store.update(
    'taxInvoices',
    amendments.map(({ id }) => ({ id, amendsId: rest.id })),
  );
}

/**
 * Takes a voided document off its invoice. A filed invoice exists in law and can
 * only be amended. Any other is cancelled, and issued again for its other sales.
 */
export async function withdrawFromTaxInvoice(context, voided, purpose) {
  const invoice = await liveInvoiceOf(
    context.store,
    await context.store.get('documents', voided.id),
  );
  if (!invoice) {
    return;
  }
  await freeDocuments(context.store, [voided.id]);

  if (invoice.filedAt) {
    // A corrected copy is invoiced in the old month, so that is where this one must go.
    const isCorrection = purpose === 'correction';
    const amendment = amendmentOf(invoice, {
      id: `${voided.id}:void`,
      reason: isCorrection ? 'cancel' : 'void',
      date: isCorrection ? invoice.date : dayOf(context.at),
      docIds: [voided.id],
      lines: negateLines(voided.lines),
    });
    await insertInvoices(context, [amendment]);
    return;
  }
  await markCancelled(context, [invoice]);
  if (invoice.docIds.length > 1) {
    await reissueWithout(context, invoice, voided);
  }
}

/** Issues the negative invoice for goods that come back from an invoiced sale. */
export async function amendTaxInvoiceForReturn(context, returned) {
  const { store } = context;
  const original = returned.originalId
    ? await store.get('documents', returned.originalId)
    : null;
  const invoice = await liveInvoiceOf(store, original);
  if (invoice) {
    const amendment = amendmentForReturn(invoice, returned);
    await claimDocuments(store, await insertInvoices(context, [amendment]));
  }
}
