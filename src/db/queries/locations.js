import { requireRow } from '@dalguji/core/actions/rows.js';

export const clientToPin = (db, { clientId }) =>
  requireRow(db.store, 'clients', clientId);
