import { statements as arrivalTimes } from './arrivalTimes.js';
import { statements as attention } from './attention.js';
import { statements as balanceAdjustments } from './balanceAdjustments.js';
import { statements as books } from './books.js';
import { statements as bookSummaries } from './bookSummaries.js';
import { statements as catalog } from './catalog.js';
import { statements as clientRhythms } from './clientRhythms.js';
import { statements as correctedDocuments } from './correctedDocuments.js';
import { statements as deliveries } from './deliveries.js';
import { statements as geocoding } from './geocoding.js';
import { statements as hometaxExports } from './hometaxExports.js';
import { statements as local } from './local.js';
import { statements as orders } from './orders.js';
import { statements as paper } from './paper.js';
import { statements as paymentsByDocument } from './paymentsByDocument.js';
import { statements as replacedOrders } from './replacedOrders.js';
import { statements as restOrders } from './restOrders.js';
import { statements as stockCounts } from './stockCounts.js';
import { statements as tax } from './tax.js';
import { statements as team } from './team.js';

/**
 * The steps that build a user's database. A phone remembers how many of them it
 * has run, so a released step never changes and a new one goes at the end.
 */
export const migrations = [
  local,
  team,
  catalog,
  books,
  bookSummaries,
  orders,
  deliveries,
  tax,
  attention,
  paper,
  geocoding,
  clientRhythms,
  replacedOrders,
  hometaxExports,
  stockCounts,
  balanceAdjustments,
  correctedDocuments,
  arrivalTimes,
  paymentsByDocument,
  restOrders,
];
