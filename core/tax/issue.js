import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import { dayOf } from '../days.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OWNER } from '../roles.js';
import { businessOf } from '../team/business.js';
import { draftInvoices } from './draftInvoices.js';
import { claimDocuments, insertInvoices } from './invoiceRows.js';

export const MAX_INVOICES_AT_ONCE = 100;

// A return of a known sale is never invoiced alone: it follows that sale.
const awaitsInvoice = document =>
  document?.status === 'posted' &&
  !document.taxInvoiceId &&
  (document.kind === 'sale' ||
    (document.kind === 'saleReturn' && !document.originalId));

/** Everything that drafting needs to know about these documents, read at once. */
async function readBooks({ store, at }, documents) {
  const ids = documents.map(document => document.id);
  const clientIds = new Set(documents.map(document => document.clientId));
  const returns = await store.find('documents', { originalId: ids });
  const entries = await store.getMany('ledger', ids);
  return {
    business: await businessOf(store),
    today: dayOf(at),
    clients: await store.getMany('clients', [...clientIds]),
    returns: returns.filter(
      row => row.status === 'posted' && !row.taxInvoiceId,
    ),
    paidIds: new Set(ids.filter(id => entries.get(id)?.state === 'settled')),
  };
}

async function issueAll(context, invoices) {
  const issued = await insertInvoices(context, invoices);
  await claimDocuments(context.store, issued);
  return issued;
}

export const issueTaxInvoice = {
  op: 'issueTaxInvoice',
  collection: 'taxInvoices',
  roles: OWNER,
  payload: z.object({ id: field.id, docId: field.rowId }),
  async run(context, { id, docId }) {
    const { store } = context;
    const sale = await requireRow(store, 'documents', docId);
    if (sale.kind !== 'sale' || sale.status !== 'posted') {
      throw new Problem('taxInvoices.notPosted');
    }
    if (sale.taxInvoiceId) {
      const first = await requireRow(store, 'taxInvoices', sale.taxInvoiceId);
      return { id: first.id, number: first.number };
    }
    const books = await readBooks(context, [sale]);
    const client = books.clients.get(sale.clientId);
    if (!client.regNo) {
      throw new Problem('taxInvoices.noRegNo', { name: client.name });
    }
    const drafts = draftInvoices(books, { id, documents: [sale] });
    const [{ number }] = await issueAll(context, drafts);
    return { id, number };
  },
};

/**
 * Month end. What was invoiced or voided since the list was drawn up is left
 * out, as is a buyer with no number, so one stale row cannot stop the rest.
 */
export const issueTaxInvoices = {
  op: 'issueTaxInvoices',
  collection: 'taxInvoices',
  roles: OWNER,
  payload: z.object({
    monthly: z.boolean(),
    invoices: field.listOf(
      z.object({ id: field.id, docIds: field.listOf(field.rowId) }),
      MAX_INVOICES_AT_ONCE,
    ),
  }),
  async run(context, { monthly, invoices }) {
    const docIds = invoices.flatMap(invoice => invoice.docIds);
    if (new Set(docIds).size < docIds.length) {
      throw new Problem('taxInvoices.saleTwice');
    }
    const byId = await context.store.getMany('documents', docIds);
    const books = await readBooks(context, [...byId.values()]);
    const canInvoice = document =>
      awaitsInvoice(document) && books.clients.get(document.clientId).regNo;

    const drafts = invoices
      .map(invoice => ({
        id: invoice.id,
        monthly,
        documents: invoice.docIds.map(id => byId.get(id)).filter(canInvoice),
      }))
      .filter(group => group.documents.length > 0)
      .flatMap(group => draftInvoices(books, group));
    await issueAll(context, drafts);
    return { count: drafts.length };
  },
};
