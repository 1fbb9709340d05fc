import { invoiceAmounts } from './invoiceLines.js';

/** An invoice that changes an earlier one by `lines`, which are mostly negative. */
export const amendmentOf = (invoice, { id, reason, date, docIds, lines }) => ({
  id,
  clientId: invoice.clientId,
  parties: invoice.parties,
  paid: invoice.paid,
  amendsId: invoice.amendsId ?? invoice.id,
  amendReason: reason,
  date,
  supplyDate: date,
  docIds,
  ...invoiceAmounts(lines),
});

/** A return is a negative invoice dated the day the goods came back. */
export const amendmentForReturn = (invoice, returned) =>
  amendmentOf(invoice, {
    id: `${invoice.id}:${returned.id}`,
    reason: 'return',
    date: returned.date,
    docIds: [returned.id],
    lines: returned.lines,
  });

/** Numbers the invoices and stores them as issued now. */
export async function insertInvoices(context, invoices) {
  const rows = [];
  for (const invoice of invoices) {
    const number = await context.nextNumber('taxInvoice', invoice.date);
    rows.push({ ...invoice, number, state: 'issued', issuedAt: context.at });
  }
  await context.store.insert('taxInvoices', rows);
  return rows;
}

export const markCancelled = ({ store, at }, invoices) =>
  store.update(
    'taxInvoices',
    invoices.map(({ id }) => ({ id, state: 'cancelled', cancelledAt: at })),
  );

/** Makes each invoice the live one of its documents. */
export const claimDocuments = (store, invoices) =>
  store.update(
    'documents',
    invoices.flatMap(invoice =>
      invoice.docIds.map(id => ({ id, taxInvoiceId: invoice.id })),
    ),
  );

export const freeDocuments = (store, docIds) =>
  store.update(
    'documents',
    [...new Set(docIds)].map(id => ({ id, taxInvoiceId: null })),
  );
