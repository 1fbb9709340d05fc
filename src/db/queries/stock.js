import { requireRow } from '@dalguji/core/actions/rows.js';

export const productStock = async (db, { productId }) => ({
  ...(await requireRow(db.store, 'products', productId)),
  ...(await db.first(
    'SELECT onHand, value, low FROM stockLevels WHERE productId = ?',
    [productId],
  )),
});

const OPEN_LOTS = 'SELECT id FROM lots WHERE productId = ? AND qtyLeft <> 0';

const LAST_EMPTIED = `
  SELECT id FROM lots INDEXED BY lotsByProduct
  WHERE productId = ? AND qtyLeft = 0 AND qtyIn > 0
  ORDER BY receivedAt DESC, id DESC LIMIT 1`;

/** The lots in the order that sales take them, with the latest one that ran out. */
export const productLots = (db, { productId, limit, offset }) =>
  db.rows(
    'lots',
    `SELECT l.*, d.kind AS documentKind, c.name AS clientName
     FROM lots l
     LEFT JOIN documents d ON d.id = l.purchaseId
     LEFT JOIN clients c ON c.id = d.clientId
     WHERE l.id IN (${OPEN_LOTS} UNION ALL SELECT * FROM (${LAST_EMPTIED}))
     ORDER BY l.receivedAt, l.id LIMIT ? OFFSET ?`,
    [productId, productId, limit, offset],
  );

/**
 * What came and went, newest first. A change of lot that moved no goods is left out.
 * A document and its void add up to one row of nothing, whose cause is 'void'.
 */
export const productMoves = (db, { productId, limit, offset }) =>
  db.all(
    `SELECT m.*, d.id AS docId, c.name AS clientName
     FROM (
       SELECT min(id) AS id, at, refId, kind, date, max(cause) AS cause, reason, sum(qty) AS qty
       FROM moves WHERE productId = ? AND cause <> 'recost'
       GROUP BY at, refId, kind
       ORDER BY at DESC, refId DESC, kind DESC LIMIT ? OFFSET ?
     ) m
     LEFT JOIN documents d ON d.id = m.refId
     LEFT JOIN clients c ON c.id = d.clientId
     ORDER BY m.at DESC, m.refId DESC, m.kind DESC`,
    [productId, limit, offset],
  );
