/** The store failed for a reason that passes, so the same work may be tried again. */
export class StoreUnavailable extends Error {
  constructor(cause) {
    super('The store is unavailable', { cause });
    this.name = 'StoreUnavailable';
    this.code = cause.code;
  }
}
