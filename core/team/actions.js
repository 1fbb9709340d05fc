import { locateBusiness, saveBusiness, setReceiptText } from './business.js';
import { setActive, setRole } from './employees.js';
import { deleteWorkLog, saveWorkLog } from './workLogs.js';

export const actions = [
  saveBusiness,
  locateBusiness,
  setReceiptText,
  setRole,
  setActive,
  saveWorkLog,
  deleteWorkLog,
];
