import { v7 } from 'uuid';

/** An id for a new record. Later ones sort after earlier ones. */
export const newId = () => v7();
