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
import { useMemo } from 'react';
import { invoicesForHometax } from '../../db/queries/taxInvoices.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useShareFile } from '../../hooks/useShareFile.js';

function sortOut(invoices) {
  const ready = invoices.filter(isReadyForHometax);
  const incomplete = new Map(
    invoices
      .filter(invoice => !isReadyForHometax(invoice))
      .map(({ clientId, parties }) => [
        clientId,
        { id: clientId, name: parties.client.name },
      ]),
  );
  return {
    files: hometaxFiles(ready),
    unfiledIds: ready
      .filter(invoice => !invoice.filedAt)
      .map(invoice => invoice.id),
    hasAmendments: ready.some(invoice => invoice.amendReason),
    incompleteClients: [...incomplete.values()],
  };
}

/** The upload files for a selection, {ids, terms}, and what can be done with them. */
export function useHometaxFiles(selection) {
  const { data: invoices } = useQuery(invoicesForHometax, selection);
  const perform = usePerform();
  const shareFile = useShareFile();
  const upload = useMemo(() => invoices && sortOut(invoices), [invoices]);

  async function share({ name, sheet }) {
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

  return upload && { ...upload, share, markFiled };
}
