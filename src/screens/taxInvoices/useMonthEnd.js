import { inBatches } from '@dalguji/core/tax/inBatches.js';
import { MAX_INVOICES_AT_ONCE } from '@dalguji/core/tax/issue.js';
import { newId } from '../../db/newId.js';
import {
  documentsToInvoice,
  monthEndTotals,
} from '../../db/queries/monthEnd.js';
import { useDb } from '../../hooks/useDb.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useTicks } from './useTicks.js';

const NO_TOTALS = { withoutRegNo: 0, clientCount: 0, saleCount: 0, total: 0 };

/** A month's uninvoiced sales, as one invoice a client if `monthly`, else one a sale. */
export function useMonthEnd({ month, monthly }) {
  const db = useDb();
  const perform = usePerform();
  const leftOut = useTicks();
  const choice = { month, leftOutIds: leftOut.ids };
  const { data: totals = NO_TOTALS, loading } = useQuery(
    monthEndTotals,
    choice,
  );

  async function issue() {
    const byClient = await documentsToInvoice(db, choice);
    const groups = monthly ? byClient : byClient.flat().map(id => [id]);
    const all = groups.map(docIds => ({ id: newId(), docIds }));
    for (const invoices of inBatches(all, MAX_INVOICES_AT_ONCE)) {
      await perform('issueTaxInvoices', { monthly, invoices });
    }
  }

  return {
    ...totals,
    invoiceCount: monthly ? totals.clientCount : totals.saleCount,
    loading,
    leftOut,
    issue,
  };
}
