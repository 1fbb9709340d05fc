import { rememberSheets } from './memory.js';
import { importOrders, undoImport } from './orderImports.js';
import { importRecords } from './recordImports.js';

export const actions = [
  importOrders,
  undoImport,
  importRecords,
  rememberSheets,
];
