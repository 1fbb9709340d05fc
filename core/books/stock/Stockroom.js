import { amountOf, ONE, shareOf, sumOf } from '../../amounts.js';
import { drawsOf, upTo } from './draws.js';
import { oldestFirst, takeInOrder } from './fifo.js';
import { keepCounts } from './keepCounts.js';

/**
 * The lots of some products, held in memory while one action moves goods and
 * then saved together. A lot changes only through a move, so it always equals
 * the sum of its moves.
 *
 * A `line` says whose move it is: {productId, kind, refId, lineNo, date}.
 */
export class Stockroom {
  /** New lots and moves get ids that start with `idPrefix`. */
  static async open(context, productIds, idPrefix) {
    const { store } = context;
    const ids = [...new Set(productIds)];
    const products = await store.getMany('products', ids);
    const room = new Stockroom(context, products, idPrefix);
    room.hold(
      await store.find('lots', { productId: ids, qtyLeft: { not: 0 } }),
    );
    return room;
  }

  constructor({ store, trueAt, gatheredMoves }, products, idPrefix) {
    this.store = store;
    this.at = trueAt;
    this.gatheredMoves = gatheredMoves;
    this.products = products;
    this.idPrefix = idPrefix;
    this.lots = new Map();
    this.shelves = new Map([...products.keys()].map(id => [id, []]));
    this.newLots = new Set();
    this.moves = [];
  }

  hold(lots) {
    for (const lot of lots) {
      this.lots.set(lot.id, lot);
      this.shelves.get(lot.productId).push(lot);
    }
  }

  /** A document's moves of these products. Their lots, even empty ones, are then at hand. */
  async recall(refId) {
    const all = await this.store.find('moves', { refId });
    const moves = all.filter(move => this.products.has(move.productId));
    const missing = moves.filter(move => !this.lots.has(move.lotId));
    const lotIds = [...new Set(missing.map(move => move.lotId))];
    this.hold((await this.store.getMany('lots', lotIds)).values());
    return moves;
  }

  async drawsOn(lots) {
    if (lots.length === 0) {
      return [];
    }
    const lotIds = new Set(lots.map(lot => lot.id));
    const saved = await this.store.find('moves', { lotId: [...lotIds] });
    const unsaved = this.moves.filter(move => lotIds.has(move.lotId));
    return drawsOf([...saved, ...unsaved]);
  }

  // Padded, so that the lots of one document sort in the order of its lines.
  idOf(number) {
    return `${this.idPrefix}:${String(number).padStart(4, '0')}`;
  }

  move(line, lot, qty, value) {
    lot.qtyLeft += qty;
    lot.valueLeft += value;
    lot.negative = lot.qtyLeft < 0;
    this.moves.push({
      cause: 'post',
      at: this.at,
      ...line,
      id: this.idOf(this.moves.length + 1),
      lotId: lot.id,
      qty,
      value,
    });
  }

  addLot(fields) {
    const id = this.idOf(this.newLots.size + 1);
    const lot = { id, qtyLeft: 0, valueLeft: 0, ...fields };
    this.newLots.add(lot);
    this.hold([lot]);
    return lot;
  }

  /** Brings goods worth `value` in as a new lot. */
  receive(line, { qty, value, ...fields }) {
    const lot = this.addLot({
      productId: line.productId,
      qtyIn: qty,
      unitCost: shareOf(value, ONE, qty),
      ...fields,
    });
    this.move(line, lot, qty, value);
    return lot;
  }

  /** Sends goods out. What is not there becomes a negative lot at the buy price. */
  take(line, qty, inOrder = oldestFirst) {
    const { productId } = line;
    const lots = inOrder(this.shelves.get(productId));
    const { takes, short } = takeInOrder(lots, qty);
    takes.forEach(take => this.move(line, take.lot, -take.qty, -take.value));
    if (short > 0) {
      const unitCost = this.products.get(productId).buyPrice;
      const receivedAt = this.at;
      const lot = this.addLot({ productId, qtyIn: 0, unitCost, receivedAt });
      this.move(line, lot, -short, -amountOf(short, unitCost));
    }
  }

  giveBack(draws, cause) {
    for (const { line, lotId, qty, value } of draws) {
      this.move({ ...line, cause }, this.lots.get(lotId), qty, value);
    }
  }

  /** Lets draws that were given back take their goods from the next lots. */
  takeAgain(draws) {
    for (const { line, qty } of draws) {
      this.take({ ...line, cause: 'recost' }, qty);
    }
  }

  // Stock on hand goes first to what was sold without it, at its real cost.
  async fillNegativeLots() {
    const onShelf = productId =>
      sumOf(
        this.shelves.get(productId).filter(lot => !lot.negative),
        'qtyLeft',
      );
    const fillable = [...this.lots.values()].filter(
      lot => lot.negative && onShelf(lot.productId) > 0,
    );
    for (const draw of await this.drawsOn(fillable)) {
      const filled = upTo(draw, onShelf(draw.line.productId));
      this.giveBack(filled, 'recost');
      this.takeAgain(filled);
    }
  }

  async save() {
    if (this.gatheredMoves) {
      this.gatheredMoves.push(...this.moves);
    } else {
      keepCounts(this, this.moves);
    }
    await this.fillNegativeLots();
    const moved = new Set(this.moves.map(move => this.lots.get(move.lotId)));
    const changed = [...moved].filter(lot => !this.newLots.has(lot));
    await this.store.update('lots', changed);
    await this.store.insert('lots', [...this.newLots]);
    await this.store.insert('moves', this.moves);
  }
}
