import { businessOf } from '@dalguji/core/team/business.js';
import { clientCondition } from './clientCondition.js';
import { withExports } from './hometaxExports.js';

const TO_FILE = "i.state = 'issued' AND i.filedAt IS NULL";

async function conditionFor(db, { toFile, terms }) {
  const { sql, params } = await clientCondition(db, 'i.clientId', terms);
  return { sql: toFile ? `${TO_FILE} AND ${sql}` : sql, params };
}

/** A page of invoices, newest first: all, or only those still `toFile`. */
export async function taxInvoiceList(db, { limit, offset, ...filter }) {
  const { sql, params } = await conditionFor(db, filter);
  return db.all(
    `SELECT i.id, i.number, i.date, i.state, i.filedAt, i.amendReason,
       i.supplyTotal + i.vatTotal AS total,
       i.parties ->> '$.client.name' AS clientName
     FROM taxInvoices i WHERE ${sql}
     ORDER BY i.date DESC, i.issuedAt DESC, i.number DESC LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
}

/** How many invoices are still to be filed, their sums and the oldest one's date. */
export const invoicesToFile = db =>
  db.first(
    `SELECT count(*) AS count, total(supplyTotal) AS supply, total(vatTotal) AS vat,
       min(date) AS oldest
     FROM taxInvoices i WHERE ${TO_FILE}`,
  );

/** Adds what each amends, and a representative that was entered after its issue. */
async function completed(db, invoices) {
  const amendedIds = invoices.map(invoice => invoice.amendsId).filter(Boolean);
  const amended = await db.store.getMany('taxInvoices', amendedIds);
  const clients = await db.store.getMany(
    'clients',
    invoices.map(invoice => invoice.clientId),
  );
  return invoices.map(invoice => {
    const { business, client } = invoice.parties;
    const representative =
      client.representative ?? clients.get(invoice.clientId).representative;
    return {
      ...invoice,
      parties: { business, client: { ...client, representative } },
      amended: amended.get(invoice.amendsId) ?? null,
    };
  });
}

/** The live invoices with these `ids` or, with none, all that a search leaves to file. */
export async function invoicesForHometax(db, { ids, terms }) {
  const { sql, params } =
    ids.length > 0
      ? {
          sql: "i.state = 'issued' AND i.id IN (SELECT value FROM json_each(?))",
          params: [JSON.stringify(ids)],
        }
      : await conditionFor(db, { toFile: true, terms });
  const invoices = await db.rows(
    'taxInvoices',
    `SELECT i.* FROM taxInvoices i WHERE ${sql} ORDER BY i.date, i.issuedAt, i.number`,
    params,
  );
  return completed(db, await withExports(db, invoices));
}

/** An invoice with its documents and its amendments. */
export async function taxInvoiceDetail(db, { invoiceId }) {
  const row = await db.store.get('taxInvoices', invoiceId);
  if (!row) {
    return null;
  }
  const [invoice] = await completed(db, [row]);
  const documents = await db.all(
    `SELECT id, kind, status, date, total, coalesce(number, provisionalNumber) AS number
     FROM documents WHERE id IN (SELECT value FROM json_each(?)) ORDER BY date, at`,
    [JSON.stringify(invoice.docIds)],
  );
  const amendments = await db.store.find(
    'taxInvoices',
    { amendsId: invoiceId },
    { orderBy: ['issuedAt'] },
  );
  return { ...invoice, documents, amendments };
}

/** A sale with today's details of both parties, which its invoice will carry. */
export async function saleToInvoice(db, { docId }) {
  const sale = await db.store.get('documents', docId);
  if (!sale) {
    return null;
  }
  const returns = await db.store.find('documents', {
    originalId: docId,
    status: 'posted',
  });
  return {
    ...sale,
    returnCount: returns.length,
    parties: {
      business: await businessOf(db.store),
      client: await db.store.get('clients', sale.clientId),
    },
  };
}
