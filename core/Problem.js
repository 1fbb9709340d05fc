/**
 * Something a user can understand and act on, as opposed to a bug.
 * The code, such as 'orders.alreadyDelivered', picks the words; details fill them in.
 */
export class Problem extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}
