import { rememberSheets } from './memory.js';
import { importOrders } from './orders/importOrders.js';
import { undoImport } from './orders/undoImport.js';
import { importRecords } from './recordImports.js';

export const actions = [
  importOrders,
  undoImport,
  importRecords,
  rememberSheets,
];
