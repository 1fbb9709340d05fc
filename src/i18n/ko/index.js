import backup from './backup.json';
import calendar from './calendar.json';
import clients from './clients.json';
import common from './common.json';
import deliveries from './deliveries.json';
import documents from './documents.json';
import employees from './employees.json';
import home from './home.json';
import imports from './imports.json';
import inventory from './inventory.json';
import map from './map.json';
import money from './money.json';
import orders from './orders.json';
import printing from './printing.json';
import products from './products.json';
import reports from './reports.json';
import round from './round.json';
import settings from './settings.json';
import signIn from './signIn.json';
import sync from './sync.json';
import taxInvoices from './taxInvoices.json';
import workLog from './workLog.json';

export const ko = {
  backup,
  calendar,
  clients,
  common,
  deliveries,
  documents,
  employees,
  home,
  imports,
  inventory,
  map,
  money,
  orders,
  printing,
  products,
  reports,
  round,
  settings,
  signIn,
  sync,
  taxInvoices,
  workLog,
};
