import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OWNER } from '../roles.js';
import { negateLines } from './invoiceLines.js';
import {
  amendmentOf,
  freeDocuments,
  insertInvoices,
  markCancelled,
} from './invoiceRows.js';

/**
 * Hometax never forgets an invoice, so one that is both filed and cancelled needs
 * its opposite. That keeps the first one's date, as the invoice issued anew will.
 */
export const offsetInvoices = (context, invoices) =>
  insertInvoices(
    context,
    invoices.map(invoice =>
      amendmentOf(invoice, {
        id: `${invoice.id}:offset`,
        reason: 'cancel',
        date: invoice.date,
        docIds: [],
        lines: negateLines(invoice.lines),
      }),
    ),
  );

const isOffset = invoice => invoice.docIds.length === 0;

/** Cancels an invoice with its amendments, so that its sales can be issued again. */
export const cancelTaxInvoice = {
  op: 'cancelTaxInvoice',
  collection: 'taxInvoices',
  roles: OWNER,
  payload: z.object({ id: field.rowId }),
  async run(context, { id }) {
    const { store } = context;
    const invoice = await requireRow(store, 'taxInvoices', id);
    if (invoice.state === 'cancelled') {
      return;
    }
    if (invoice.amendsId) {
      throw new Problem('taxInvoices.amendmentStays');
    }
    const amendments = await store.find('taxInvoices', {
      amendsId: id,
      state: 'issued',
    });
    // An offset stays: it answers a cancelled amendment that Hometax still has.
    const live = [invoice, ...amendments.filter(row => !isOffset(row))];
    await markCancelled(context, live);
    await freeDocuments(
      store,
      live.flatMap(row => row.docIds),
    );
    await offsetInvoices(
      context,
      live.filter(row => row.filedAt),
    );
  },
};
