import { usePhone } from './usePhone.js';

/** The signed-in user's database. */
export const useDb = () => usePhone().db;
