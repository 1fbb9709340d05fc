import { usePhone } from './usePhone.js';

/** The axios instance. Its calls fail with a Problem. */
export const useApi = () => usePhone().api;
