import { MAX_LINES } from '@dalguji/core/fields.js';
import {
  writeWorkbook,
  XLSX_TYPE,
} from '@dalguji/core/sheets/writeWorkbook.js';
import {
  hometaxFiles,
  isReadyForHometax,
} from '@dalguji/core/tax/hometaxFiles.js';
import { inBatches } from '@dalguji/core/tax/inBatches.js';
import { useMemo, useState } from 'react';
import { invoicesForHometax } from '../../db/queries/taxInvoices.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useShareFile } from '../../hooks/useShareFile.js';

function incompleteClientsOf(invoices) {
  const names = new Map(
    invoices
      .filter(invoice => !isReadyForHometax(invoice))
      .map(({ clientId, parties }) => [clientId, parties.client.name]),
  );
  return [...names].map(([id, name]) => ({ id, name }));
}

const uploadOf = invoices => ({
  files: hometaxFiles(invoices),
  unfiledIds: invoices.filter(row => !row.filedAt).map(row => row.id),
  filedCount: invoices.filter(row => row.filedAt).length,
  hasAmendments: invoices.some(row => row.amendReason),
});

/** The upload files for a selection, {ids, terms}, and what can be done with them. */
export function useHometaxFiles(selection) {
  const { data: invoices } = useQuery(invoicesForHometax, selection);
  const perform = usePerform();
  const shareFile = useShareFile();
  const latest = useMemo(
    () => invoices && uploadOf(invoices.filter(isReadyForHometax)),
    [invoices],
  );
  // Once a file has left the phone, a sync must not change what is marked filed.
  const [sent, setSent] = useState(null);
  const upload = sent ?? latest;

  async function share({ name, sheet }) {
    setSent(upload);
    await shareFile({
      name,
      bytes: await writeWorkbook([sheet()]),
      type: XLSX_TYPE,
    });
  }

  async function markFiled() {
    for (const ids of inBatches(upload.unfiledIds, MAX_LINES)) {
      await perform('markTaxInvoicesFiled', { ids });
    }
  }

  if (!invoices) {
    return null;
  }
  const incompleteClients = incompleteClientsOf(invoices);
  return { ...upload, incompleteClients, share, markFiled };
}
