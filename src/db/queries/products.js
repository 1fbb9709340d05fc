import { requireRow } from '@dalguji/core/actions/rows.js';
import { priceFor } from '@dalguji/core/catalog/prices.js';
import { searchPage } from './searchPage.js';

const FIRST_CODE = 1001;

const FILTERS = {
  all: 'archived = 0',
  low: 'id IN (SELECT productId FROM stockLevels WHERE low = 1)',
  archived: 'archived = 1',
};

/** Products in the order of `ids`, each with its stock and the price for this deal. */
export async function productsByIds(
  db,
  { ids, clientId = null, priceKind = 'sell' },
) {
  const products = await db.rows(
    'products',
    `SELECT p.*, stock.onHand, stock.low, price.finalUnitPrice, price.sellingUnitPrice
     FROM json_each(?) wanted
     CROSS JOIN products p ON p.id = wanted.value
     LEFT JOIN stockLevels stock ON stock.productId = p.id
     LEFT JOIN clientPrices price ON price.clientId = ? AND price.productId = p.id
     ORDER BY wanted.key`,
    [JSON.stringify(ids), clientId],
  );
  const priceOf = product =>
    priceKind === 'buy'
      ? { unitPrice: product.buyPrice, source: 'product' }
      : priceFor(product, product);
  return products.map(product => Object.assign(product, priceOf(product)));
}

export async function findProducts(
  db,
  { filter = 'all', clientId, priceKind, ...page },
) {
  const ids = await searchPage(db, 'products', {
    ...page,
    where: FILTERS[filter],
  });
  return productsByIds(db, { ids, clientId, priceKind });
}

/**
 * The product that a scan names exactly, or null. An iPhone
 * reads a 12-digit UPC with a zero in front, and Android without.
 */
export function scannedProduct(db, { code }) {
  const twin = /^0\d{12}$/.test(code)
    ? code.slice(1)
    : code.replace(/^\d{12}$/, '0$&');
  return db.first(
    `SELECT id, archived FROM products
     WHERE (barcode IN (?, ?) OR code = ?) AND deleted = 0
     ORDER BY archived, barcode IN (?, ?) DESC LIMIT 1`,
    [code, twin, code, code, twin],
  );
}

/** The id of the product that a scan puts on a line: never an archived one. */
export async function scannedProductId(db, { code }) {
  const product = await scannedProduct(db, { code });
  return product && !product.archived ? product.id : null;
}

/** A short number that no product has as its code, for people who keep no codes. */
export async function freeProductCode(db) {
  const { highest } = await db.first(
    `SELECT max(CAST(code AS INTEGER)) AS highest FROM products
     WHERE code BETWEEN '1' AND '999999' AND length(code) <= 6 AND code NOT GLOB '*[^0-9]*'`,
  );
  return String(Math.max(FIRST_CODE, (highest ?? 0) + 1));
}

/** What a product's form starts from: the product, or a code for a new one. */
export async function productToEdit(db, { productId }) {
  return productId
    ? requireRow(db.store, 'products', productId)
    : { code: await freeProductCode(db) };
}
