import { z } from 'zod';
import { requireRow, saveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { searchKeyOf } from '../searchKey.js';
import { withFreeCodes } from './codes.js';

export const productFields = z.object({
  id: field.id,
  code: field.text(50),
  name: field.text(100),
  barcode: field.optional(field.text(50)),
  spec: field.optional(field.text(60)),
  unit: field.text(20),
  buyPrice: field.unitPrice,
  sellPrice: field.unitPrice,
  taxType: field.taxType,
  reorderLevel: field.wholeNumber(field.MAX_QTY).default(0),
});

export const saveProducts = {
  op: 'saveProducts',
  collection: 'products',
  roles: OFFICE,
  payload: z.object({ products: field.listOf(productFields) }),
  async run(context, payload) {
    const products = await withFreeCodes(context, 'products', payload.products);
    const rows = products.map(product => ({
      ...product,
      searchKey: searchKeyOf(product.name, product.code, product.barcode),
      deleted: false,
    }));
    await saveRows(context.store, 'products', rows);
  },
};

export const archiveProduct = {
  op: 'archiveProduct',
  collection: 'products',
  roles: OFFICE,
  payload: z.object({ id: field.id, archived: z.boolean() }),
  async run({ store }, { id, archived }) {
    await requireRow(store, 'products', id);
    await store.update('products', [{ id, archived }]);
  },
};

// Every posted document leaves a lot behind, if only a negative one.
async function isInUse(store, productId) {
  const lots = await store.find('lots', { productId }, { limit: 1 });
  if (lots.length > 0) {
    return true;
  }
  const openOrders = await store.find('orders', {
    state: ['new', 'confirmed', 'assigned'],
    deleted: false,
  });
  const drafts = await store.find('documents', {
    status: 'draft',
    deleted: false,
  });
  return [...openOrders, ...drafts].some(({ lines }) =>
    lines.some(line => line.productId === productId),
  );
}

export const deleteProduct = {
  op: 'deleteProduct',
  collection: 'products',
  roles: OFFICE,
  payload: z.object({ id: field.id }),
  async run({ store }, { id }) {
    await requireRow(store, 'products', id);
    if (await isInUse(store, id)) {
      throw new Problem('products.inUse');
    }
    await store.update('products', [{ id, deleted: true }]);
  },
};
