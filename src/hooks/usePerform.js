import { useDb } from './useDb.js';

/** `perform(op, payload)` runs an action here and queues it for the server. */
export const usePerform = () => useDb().perform;
