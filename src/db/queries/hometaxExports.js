// What this phone has sent out in Hometax's sheets. Only that may be marked filed.
import { newId } from '../newId.js';

export const recordExport = (db, { taxType, invoiceIds }) =>
  db.run(
    `REPLACE INTO hometaxExports (invoiceId, taxType, fileId)
     SELECT value, ?, ? FROM json_each(?)`,
    [taxType, newId(), JSON.stringify(invoiceIds)],
  );

export const forgetExports = (db, invoiceIds) =>
  db.run(
    'DELETE FROM hometaxExports WHERE invoiceId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(invoiceIds)],
  );

/** Adds `sentIn` to each invoice: by tax type, the file that this part went out in. */
export async function withExports(db, invoices) {
  const rows = await db.all(
    `SELECT invoiceId, json_group_object(taxType, fileId) AS files
     FROM hometaxExports WHERE invoiceId IN (SELECT value FROM json_each(?))
     GROUP BY invoiceId`,
    [JSON.stringify(invoices.map(invoice => invoice.id))],
  );
  const files = new Map(
    rows.map(row => [row.invoiceId, JSON.parse(row.files)]),
  );
  return invoices.map(invoice => ({
    ...invoice,
    sentIn: files.get(invoice.id),
  }));
}

/** Cancelled after they were sent, so only the user knows if Hometax has them. */
export const cancelledAfterExport = db =>
  db.all(
    `SELECT id, parties ->> '$.client.name' AS name, supplyTotal + vatTotal AS total
     FROM taxInvoices
     WHERE id IN (SELECT invoiceId FROM hometaxExports)
       AND state = 'cancelled' AND filedAt IS NULL
     ORDER BY cancelledAt, id`,
  );
