import { attentionCollections } from './attention.js';
import { bookCollections } from './books.js';
import { catalogCollections } from './catalog.js';
import { deliveryCollections } from './deliveries.js';
import { orderCollections } from './orders.js';
import { taxCollections } from './tax.js';
import { teamCollections } from './team.js';

/**
 * Every synced collection, as field name to type. Each row also has a text `id`.
 *
 *   text  a string              won   whole won
 *   int   a whole number        qty   whole thousandths of a unit
 *   real  a coordinate          day   '2027-01-08', a day in Seoul
 *   bool  never null            time  '2027-01-07T23:27:00.000Z'
 *   json  lines and payloads
 *
 * A field left out of an insert is null, or false for a bool.
 */
export const collections = {
  ...teamCollections,
  ...catalogCollections,
  ...bookCollections,
  ...orderCollections,
  ...deliveryCollections,
  ...taxCollections,
  ...attentionCollections,
};

/** Fields are only ever added, so their number tells an older app from a newer one. */
export const FIELD_COUNT = Object.values(collections).flatMap(
  Object.keys,
).length;
