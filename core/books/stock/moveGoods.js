import { amountOf, shareOf, sumOf } from '../../amounts.js';
import { clockOf, dayOf, earliest, timeAt } from '../../days.js';
import { drawsOf, upTo } from './draws.js';
import { newestFirst, oldestFirst, startingWith } from './fifo.js';
import { keepCounts } from './keepCounts.js';
import { latestCostOf } from './latestCost.js';
import { Stockroom } from './Stockroom.js';

/** Each of a document's items, with the `line` that its moves carry. */
const itemsOf = ({ id, kind, date, lines }) =>
  lines.map((item, index) => ({
    ...item,
    qty: Math.abs(item.qty),
    line: {
      productId: item.productId,
      kind,
      refId: id,
      lineNo: index + 1,
      date,
    },
  }));

// Goods take their place among the lots of their document's day, whatever a clock said.
const arrivalOf = ({ at }, { date }) =>
  dayOf(at) === date ? at : timeAt(date, clockOf(at));

function sell(room, document) {
  itemsOf(document).forEach(({ line, qty }) => room.take(line, qty));
}

function buy(room, document) {
  for (const { line, qty, supply, unitPrice } of itemsOf(document)) {
    room.receive(line, {
      qty,
      value: supply,
      unitCost: unitPrice,
      receivedAt: arrivalOf(room, document),
      purchaseId: document.id,
    });
  }
}

// Goods that come back cost what they did, and are as old as they were.
function lotAsSold(room, saleDraws, { originalLineNo, qty }) {
  const draws = saleDraws.filter(draw => draw.line.lineNo === originalLineNo);
  const [oldest] = oldestFirst(draws.map(draw => room.lots.get(draw.lotId)));
  return {
    value: shareOf(sumOf(draws, 'value'), qty, sumOf(draws, 'qty')),
    receivedAt: oldest.receivedAt,
  };
}

async function lotAtLatestCost(room, document, { productId, qty }) {
  const unitCost = await latestCostOf(room, productId);
  const value = amountOf(qty, unitCost);
  return { value, unitCost, receivedAt: arrivalOf(room, document) };
}

async function takeBackFromClient(room, document) {
  const { id, originalId } = document;
  const saleDraws = originalId && drawsOf(await room.recall(originalId));
  for (const item of itemsOf(document)) {
    const { line, qty, scrapped } = item;
    const fields = originalId
      ? lotAsSold(room, saleDraws, item)
      : await lotAtLatestCost(room, document, item);
    const lot = room.receive(line, { ...fields, qty, purchaseId: id });
    if (scrapped) {
      room.move({ ...line, kind: 'scrap' }, lot, -qty, -fields.value);
    }
  }
}

/** The latest draws on the items' lots, as many as must go for the items to fit. */
async function drawsInTheWay(room, items) {
  const missing = new Map(items.map(({ lot }) => [lot, -lot.qtyLeft]));
  items.forEach(({ lot, qty }) => missing.set(lot, missing.get(lot) + qty));
  const crowded = [...missing.keys()].filter(lot => missing.get(lot) > 0);
  const draws = await room.drawsOn(crowded);
  const movable = draws.filter(draw => draw.line.kind !== 'purchaseReturn');

  const inTheWay = [];
  for (const draw of movable.reverse()) {
    const lot = room.lots.get(draw.lotId);
    inTheWay.push(...upTo(draw, missing.get(lot)));
    missing.set(lot, missing.get(lot) - draw.qty);
  }
  return inTheWay.reverse();
}

// The goods leave the very lot they came in with. If FIFO has given that lot to
// sales, the latest of them make room by moving to the next lots.
async function sendBackPurchase(room, document) {
  const receipts = await room.recall(document.originalId);
  const lots = new Map(
    receipts.map(({ lineNo, lotId }) => [lineNo, room.lots.get(lotId)]),
  );
  const items = itemsOf(document).map(item => ({
    ...item,
    lot: lots.get(item.originalLineNo),
  }));

  const displaced = await drawsInTheWay(room, items);
  room.giveBack(displaced, 'recost');
  items.forEach(({ line, qty, lot }) =>
    room.take(line, qty, startingWith(lot)),
  );
  room.takeAgain(displaced);
}

async function sendBackToSupplier(room, document) {
  if (document.originalId) {
    await sendBackPurchase(room, document);
    return;
  }
  for (const { line, qty } of itemsOf(document)) {
    room.take(line, qty, newestFirst);
  }
}

const MOVE_GOODS = {
  sale: sell,
  purchase: buy,
  saleReturn: takeBackFromClient,
  purchaseReturn: sendBackToSupplier,
};

const productIdsOf = document => document.lines.map(line => line.productId);

async function firstMoveOf(store, refId) {
  const where = { refId, cause: 'post' };
  const [move] = await store.find('moves', where, { limit: 1 });
  return move;
}

/**
 * When a document's goods moved: with those of the one that it corrects, at the
 * end of the day that it is back-dated to, or else as it was entered.
 */
async function timeOfGoods({ store, trueAt }, { date, at }, correctsId) {
  const corrected = correctsId && (await firstMoveOf(store, correctsId));
  if (corrected?.date === date) {
    return corrected.at;
  }
  return date < dayOf(at) ? earliest([trueAt, timeAt(date, '23:59')]) : trueAt;
}

/** Takes a posted document's goods out of stock, or brings them in. */
export async function moveGoods(context, document, correctsId) {
  const trueAt = await timeOfGoods(context, document, correctsId);
  const room = await Stockroom.open(
    { ...context, trueAt },
    productIdsOf(document),
    document.id,
  );
  await MOVE_GOODS[document.kind](room, document);
  await room.save();
}

/**
 * Undoes `moveGoods`, as of the same time. What the document took goes back to the
 * same lots. Those that it brought are emptied, and whoever drew on them moves to the next.
 */
export async function moveGoodsBack(context, document) {
  const { at } = await firstMoveOf(context.store, document.id);
  const room = await Stockroom.open(
    { ...context, trueAt: at },
    productIdsOf(document),
    `${document.id}:void`,
  );
  const moves = await room.recall(document.id);
  room.giveBack(drawsOf(moves), 'void');

  const lotOf = move => room.lots.get(move.lotId);
  const receipts = moves.filter(
    move => move.qty > 0 && lotOf(move).purchaseId === document.id,
  );
  const displaced = await room.drawsOn(receipts.map(lotOf));
  room.giveBack(displaced, 'recost');
  for (const receipt of receipts) {
    const lot = lotOf(receipt);
    room.move({ ...receipt, cause: 'void' }, lot, -receipt.qty, -receipt.value);
    lot.qtyIn = 0;
  }
  room.takeAgain(displaced);
  await room.save();
}

/** Runs `work` that moves goods to and fro, and sets only the difference against later counts. */
export async function asOneMovement(context, idPrefix, work) {
  const gatheredMoves = [];
  await work({ ...context, gatheredMoves });
  const productIds = gatheredMoves.map(move => move.productId);
  const room = await Stockroom.open(context, productIds, idPrefix);
  keepCounts(room, gatheredMoves);
  await room.save();
}
