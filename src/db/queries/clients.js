import { requireRow } from '@dalguji/core/actions/rows.js';
import { searchPage } from './searchPage.js';

const FILTERS = {
  all: 'archived = 0',
  customer: "archived = 0 AND type <> 'supplier'",
  supplier: "archived = 0 AND type <> 'customer'",
  archived: 'archived = 1',
};

const IN_A_LIST = 'c.id, c.code, c.name, c.type, c.address, c.phone, c.lat';

/** Clients in the order of `ids`, each with what it owes and is owed. */
export const clientsByIds = (db, { ids, columns = 'c.*' }) =>
  db.rows(
    'clients',
    `SELECT ${columns}, coalesce(b.receivable, 0) AS receivable, coalesce(b.payable, 0) AS payable,
       coalesce(b.receivable, 0) - c.creditLimit AS overLimit
     FROM json_each(?) wanted
     CROSS JOIN clients c ON c.id = wanted.value
     LEFT JOIN balances b ON b.clientId = c.id
     ORDER BY wanted.key`,
    [JSON.stringify(ids)],
  );

const idsFound = (db, { filter = 'all', ...page }) =>
  searchPage(db, 'clients', { ...page, where: FILTERS[filter] });

/** A page of clients, with only what a list shows of them. */
export const findClients = async (db, search) =>
  clientsByIds(db, { ids: await idsFound(db, search), columns: IN_A_LIST });

export const clientsToExport = async (db, search) =>
  clientsByIds(db, { ids: await idsFound(db, search) });

export const clientById = (db, { clientId }) =>
  clientId ? db.store.get('clients', clientId) : null;

/** What a client's form starts from: the client, or nothing for a new one. */
export const clientToEdit = (db, { clientId }) =>
  clientId ? requireRow(db.store, 'clients', clientId) : {};

export async function hasNamesake(db, { id, name }) {
  const namesake = await db.first(
    'SELECT 1 FROM clients WHERE deleted = 0 AND name = ? AND id <> ? LIMIT 1',
    [name?.trim() ?? '', id],
  );
  return Boolean(namesake);
}
