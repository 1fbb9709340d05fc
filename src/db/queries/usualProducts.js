import { productsByIds } from './products.js';

const RECENT_DOCUMENTS = 5;
const MOST_PRODUCTS = 8;

/** The products on a client's latest documents of one kind, priced. */
export async function usualProducts(db, { kind, clientId, priceKind }) {
  const documents = await db.rows(
    'documents',
    `SELECT lines FROM documents INDEXED BY documentsByClient
     WHERE clientId = ? AND kind = ? AND status = 'posted'
     ORDER BY date DESC, at DESC LIMIT ${RECENT_DOCUMENTS}`,
    [clientId, kind],
  );
  const lines = documents.flatMap(document => document.lines);
  const ids = [...new Set(lines.map(line => line.productId))].slice(
    0,
    MOST_PRODUCTS,
  );
  const products = await productsByIds(db, { ids, clientId, priceKind });
  return products.filter(product => !product.archived);
}
