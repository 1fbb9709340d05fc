import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { offsetInvoices } from './cancel.js';

/**
 * Records that the user has put these invoices through Hometax. That is a fact,
 * so one that another phone cancelled meanwhile is offset rather than refused.
 */
export const markTaxInvoicesFiled = {
  op: 'markTaxInvoicesFiled',
  collection: 'taxInvoices',
  roles: OFFICE,
  payload: z.object({ ids: field.listOf(field.rowId) }),
  async run(context, { ids }) {
    const invoices = await context.store.getMany('taxInvoices', ids);
    const unfiled = [...invoices.values()].filter(row => !row.filedAt);
    await context.store.update(
      'taxInvoices',
      unfiled.map(({ id }) => ({ id, filedAt: context.at })),
    );
    await offsetInvoices(
      context,
      unfiled.filter(row => row.state === 'cancelled'),
    );
  },
};

/** Takes back a mark made by mistake, unless a correction already rests on it. */
export const markTaxInvoiceUnfiled = {
  op: 'markTaxInvoiceUnfiled',
  collection: 'taxInvoices',
  roles: OFFICE,
  payload: z.object({ id: field.rowId }),
  async run({ store }, { id }) {
    const invoice = await requireRow(store, 'taxInvoices', id);
    const documents = await store.getMany('documents', invoice.docIds);
    const hasVoided = [...documents.values()].some(
      row => row.status === 'voided',
    );
    const withdrawsThem = ['void', 'cancel'].includes(invoice.amendReason);
    const wasCorrected =
      invoice.state === 'cancelled' || (hasVoided && !withdrawsThem);
    if (wasCorrected) {
      throw new Problem('taxInvoices.alreadyCorrected');
    }
    await store.update('taxInvoices', [{ id, filedAt: null }]);
  },
};
