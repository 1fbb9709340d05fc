import { requireRow } from '@dalguji/core/actions/rows.js';

export const clientToPin = (db, { clientId }) =>
  requireRow(db.store, 'clients', clientId);

const NOT_MISSED_SINCE = `address NOT IN (SELECT address FROM unknownAddresses WHERE missedAt > ?)`;

/** Clients with an address but no location, less those asked about in vain since a time. */
export const clientsToLocate = (db, { since, limit }) =>
  db.all(
    `SELECT id, address FROM clients
     WHERE lat IS NULL AND address IS NOT NULL AND deleted = 0 AND archived = 0
       AND ${NOT_MISSED_SINCE}
     LIMIT ?`,
    [since, limit],
  );

export const businessToLocate = (db, { since }) =>
  db.first(
    `SELECT address FROM business
     WHERE lat IS NULL AND address IS NOT NULL AND ${NOT_MISSED_SINCE}`,
    [since],
  );

export const noteUnknownAddresses = (db, { addresses, at }) =>
  db.run(
    `INSERT INTO unknownAddresses (address, missedAt)
     SELECT value, ? FROM json_each(?) WHERE true
     ON CONFLICT (address) DO UPDATE SET missedAt = excluded.missedAt`,
    [at, JSON.stringify(addresses)],
  );
