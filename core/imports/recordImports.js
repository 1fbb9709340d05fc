import { z } from 'zod';
import {
  openBalances,
  openingBalanceFields,
  openingStockFields,
  openStock,
} from '../books/opening.js';
import { clientFields, saveClients } from '../catalog/clients.js';
import { clientPriceFields, setClientPrices } from '../catalog/prices.js';
import { productFields, saveProducts } from '../catalog/products.js';
import { dayOf } from '../days.js';
import * as field from '../fields.js';
import { OFFICE } from '../roles.js';
import { MAX_ROWS_AT_ONCE } from '../sheets/limits.js';

/** Each kind's rules, the action that saves it, and what that action calls its list. */
const KINDS = {
  products: { fields: productFields, action: saveProducts, list: 'products' },
  clients: { fields: clientFields, action: saveClients, list: 'clients' },
  prices: {
    fields: clientPriceFields,
    action: setClientPrices,
    list: 'prices',
  },
  stock: { fields: openingStockFields, action: openStock, list: 'rows' },
  balances: {
    fields: openingBalanceFields,
    action: openBalances,
    list: 'rows',
  },
};

/** The records of all the files of one go, saved together or not at all. */
export const importRecords = {
  op: 'importRecords',
  collection: 'imports',
  roles: OFFICE,
  payload: z.discriminatedUnion(
    'kind',
    Object.entries(KINDS).map(([kind, { fields }]) =>
      z.object({
        kind: z.literal(kind),
        records: field.listOf(fields, MAX_ROWS_AT_ONCE),
      }),
    ),
  ),
  async run(context, { kind, records }) {
    const { action, list } = KINDS[kind];
    await action.run(context, { [list]: records, date: dayOf(context.at) });
  },
};
