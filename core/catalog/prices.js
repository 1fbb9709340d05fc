import { z } from 'zod';
import { reviveRows, saveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { OFFICE } from '../roles.js';

export const clientPriceId = (clientId, productId) =>
  `${clientId}:${productId}`;

/** The client's final price, else its selling price, else the product's own. */
export function priceFor(clientPrice, product) {
  const { finalUnitPrice = null, sellingUnitPrice = null } = clientPrice ?? {};
  if (finalUnitPrice !== null) {
    return { unitPrice: finalUnitPrice, source: 'final' };
  }
  if (sellingUnitPrice !== null) {
    return { unitPrice: sellingUnitPrice, source: 'selling' };
  }
  return { unitPrice: product.sellPrice, source: 'product' };
}

// A price that is left out stays as it is; null clears it.
export const clientPriceFields = z.object({
  clientId: field.id,
  productId: field.id,
  finalUnitPrice: field.unitPrice.nullish(),
  sellingUnitPrice: field.unitPrice.nullish(),
});

export const setClientPrices = {
  op: 'setClientPrices',
  collection: 'clientPrices',
  roles: OFFICE,
  payload: z.object({ prices: field.listOf(clientPriceFields) }),
  async run(context, { prices }) {
    const { store, at } = context;
    await reviveRows(
      context,
      'clients',
      prices.map(price => price.clientId),
    );
    await reviveRows(
      context,
      'products',
      prices.map(price => price.productId),
    );
    const rows = prices.map(price => ({
      ...price,
      id: clientPriceId(price.clientId, price.productId),
      updatedAt: at,
    }));
    await saveRows(store, 'clientPrices', rows);
  },
};
