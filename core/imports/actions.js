import { importOrders, undoImport } from './orderImports.js';

export const actions = [importOrders, undoImport];
