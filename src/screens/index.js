import { screens as backup } from './backup/index.js';
import { screens as calendar } from './calendar/index.js';
import { screens as clients } from './clients/index.js';
import { screens as deliveries } from './deliveries/index.js';
import { screens as documents } from './documents/index.js';
import { screens as employees } from './employees/index.js';
import { screens as home } from './home/index.js';
import { screens as imports } from './imports/index.js';
import { screens as inventory } from './inventory/index.js';
import { screens as map } from './map/index.js';
import { screens as money } from './money/index.js';
import { screens as orders } from './orders/index.js';
import { screens as printing } from './printing/index.js';
import { screens as products } from './products/index.js';
import { screens as reports } from './reports/index.js';
import { screens as round } from './round/index.js';
import { screens as settings } from './settings/index.js';
import { screens as sync } from './sync/index.js';
import { screens as taxInvoices } from './taxInvoices/index.js';
import { screens as workLog } from './workLog/index.js';

/** Every screen of a signed-in user, with the roles that may open it. */
export const screens = [
  ...backup,
  ...calendar,
  ...clients,
  ...deliveries,
  ...documents,
  ...employees,
  ...home,
  ...imports,
  ...inventory,
  ...map,
  ...money,
  ...orders,
  ...printing,
  ...products,
  ...reports,
  ...round,
  ...settings,
  ...sync,
  ...taxInvoices,
  ...workLog,
];
