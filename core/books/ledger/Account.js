import { balanceOf, settleOldestFirst, stateOf, UNSETTLED } from './settle.js';

// Allocations are never changed, only undone by negative ones, so add them up.
function standing(allocations) {
  const sums = new Map();
  for (const { paymentId, ledgerId, amount } of allocations) {
    const key = `${paymentId} ${ledgerId}`;
    const before = sums.get(key)?.amount ?? 0;
    sums.set(key, { paymentId, ledgerId, amount: before + amount });
  }
  return [...sums.values()].filter(({ amount }) => amount !== 0);
}

/**
 * One side of a client's ledger, held in memory while one action changes it.
 * Saving settles whatever can be settled, so an account never holds an unpaid
 * bill and an advance together.
 */
export class Account {
  /** New allocations get ids that start with `idPrefix`. */
  static async open(store, { clientId, direction }, idPrefix) {
    const where = { clientId, direction, state: UNSETTLED };
    return new Account(store, await store.find('ledger', where), idPrefix);
  }

  static async saveAll(store, accounts) {
    const changes = accounts.map(account => account.close());
    const all = name => changes.flatMap(change => change[name]);
    await store.update('ledger', all('changed'));
    await store.insert('ledger', all('added'));
    await store.insert('allocations', all('allocations'));
  }

  constructor(store, unsettledEntries, idPrefix) {
    this.store = store;
    this.idPrefix = idPrefix;
    this.entries = new Map(unsettledEntries.map(entry => [entry.id, entry]));
    this.added = new Set();
    this.touched = new Set();
    this.allocations = [];
  }

  get live() {
    return [...this.entries.values()].filter(
      entry => entry.state !== 'cancelled',
    );
  }

  get balance() {
    return balanceOf(this.live);
  }

  add(fields) {
    const entry = { paid: 0, ...fields };
    entry.state = stateOf(entry);
    this.entries.set(entry.id, entry);
    this.added.add(entry);
  }

  allocate({ paymentId, ledgerId, amount }) {
    const id = `${this.idPrefix}:${this.allocations.length + 1}`;
    this.allocations.push({ id, paymentId, ledgerId, amount });
    this.addPaid(ledgerId, amount);
    this.addPaid(paymentId, -amount);
  }

  addPaid(id, amount) {
    const entry = this.entries.get(id);
    entry.paid += amount;
    entry.state = stateOf(entry);
    this.touched.add(entry);
  }

  /** Undoes everything that an entry has settled or been settled by. */
  async release(id) {
    const allocations = standing([
      ...(await this.store.find('allocations', { paymentId: id })),
      ...(await this.store.find('allocations', { ledgerId: id })),
    ]);
    const involved = allocations.flatMap(one => [one.paymentId, one.ledgerId]);
    const missing = [...new Set([id, ...involved])].filter(
      other => !this.entries.has(other),
    );
    const settled = await this.store.getMany('ledger', missing);
    settled.forEach(entry => this.entries.set(entry.id, entry));
    allocations.forEach(one => this.allocate({ ...one, amount: -one.amount }));
  }

  async cancel(id) {
    await this.release(id);
    this.entries.get(id).state = 'cancelled';
    this.touched.add(this.entries.get(id));
  }

  /** Lets the given entries settle each other ahead of older ones. */
  settleTogether(ids) {
    const together = this.live.filter(entry => ids.includes(entry.id));
    settleOldestFirst(together).forEach(one => this.allocate(one));
  }

  close() {
    settleOldestFirst(this.live).forEach(one => this.allocate(one));
    return {
      added: [...this.added],
      changed: [...this.touched]
        .filter(entry => !this.added.has(entry))
        .map(({ id, paid, state }) => ({ id, paid, state })),
      allocations: this.allocations,
    };
  }

  save() {
    return Account.saveAll(this.store, [this]);
  }
}
