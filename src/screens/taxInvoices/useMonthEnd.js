import { sumOf } from '@dalguji/core/amounts.js';
import { inBatches } from '@dalguji/core/tax/inBatches.js';
import { MAX_INVOICES_AT_ONCE } from '@dalguji/core/tax/issue.js';
import { newId } from '../../db/newId.js';
import { uninvoicedByClient } from '../../db/queries/taxInvoices.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useTicks } from './useTicks.js';

/** A month's uninvoiced sales, as one invoice a client if `monthly`, else one a sale. */
export function useMonthEnd({ month, monthly }) {
  const perform = usePerform();
  const {
    data: clients = [],
    loading,
    error,
  } = useQuery(uninvoicedByClient, { month });
  const leftOut = useTicks();

  const isChosen = client => Boolean(client.regNo) && !leftOut.has(client.id);
  const chosen = loading ? [] : clients.filter(isChosen);
  const groups = chosen.flatMap(({ docIds }) =>
    monthly ? [docIds] : docIds.map(id => [id]),
  );

  async function issue() {
    const all = groups.map(docIds => ({ id: newId(), docIds }));
    for (const invoices of inBatches(all, MAX_INVOICES_AT_ONCE)) {
      await perform('issueTaxInvoices', { monthly, invoices });
    }
  }

  return {
    query: { rows: clients, loading, error },
    isChosen,
    toggle: leftOut.toggle,
    withoutRegNo: clients.filter(client => !client.regNo).length,
    clientCount: chosen.length,
    saleCount: groups.flat().length,
    invoiceCount: groups.length,
    total: sumOf(chosen, 'total'),
    issue,
  };
}
