import {
  writeWorkbook,
  XLSX_TYPE,
} from '@dalguji/core/sheets/writeWorkbook.js';
import {
  hometaxFiles,
  isReadyForHometax,
  wasSent,
} from '@dalguji/core/tax/hometaxFiles.js';
import { useMemo } from 'react';
import { recordExport } from '../../db/queries/hometaxExports.js';
import { invoicesForHometax } from '../../db/queries/taxInvoices.js';
import { useDb } from '../../hooks/useDb.js';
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

function uploadOf(invoices) {
  const ready = invoices.filter(isReadyForHometax);
  const unfiled = ready.filter(invoice => !invoice.filedAt);
  return {
    files: hometaxFiles(ready),
    sentIds: unfiled.filter(wasSent).map(invoice => invoice.id),
    halfSentCount: unfiled.filter(
      invoice => invoice.sentIn && !wasSent(invoice),
    ).length,
    unfiledCount: unfiled.length,
    filedCount: ready.length - unfiled.length,
    hasAmendments: ready.some(invoice => invoice.amendReason),
    incompleteClients: incompleteClientsOf(invoices),
  };
}

/** The upload files for a selection, {ids, terms}, and `share(file)`. */
export function useHometaxFiles(selection) {
  const db = useDb();
  const shareFile = useShareFile();
  const { data: invoices } = useQuery(invoicesForHometax, selection);
  const upload = useMemo(() => invoices && uploadOf(invoices), [invoices]);

  async function share(file) {
    const bytes = await writeWorkbook([file.sheet()]);
    if (await shareFile({ name: file.name, bytes, type: XLSX_TYPE })) {
      await recordExport(db, file);
    }
  }

  return upload && { ...upload, share };
}
