import { amountOf, shareOf, sumOf } from '../../amounts.js';
import { clockOf, dayOf, timeAt } from '../../days.js';
import { drawsOf, upTo } from './draws.js';
import { newestFirst, oldestFirst, startingWith } from './fifo.js';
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

// Back-dated goods take their place among the lots of their own day.
const arrivalOf = ({ date, at }) =>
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
      receivedAt: arrivalOf(document),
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
  return { value, unitCost, receivedAt: arrivalOf(document) };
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

/** Takes a posted document's goods out of stock, or brings them in. */
export async function moveGoods(context, document) {
  const productIds = productIdsOf(document);
  const room = await Stockroom.open(context, productIds, document.id);
  await MOVE_GOODS[document.kind](room, document);
  await room.save();
}

/**
 * Undoes `moveGoods`. What the document took goes back to the same lots. The
 * lots that it brought are emptied, and whoever drew on them moves to the next.
 */
export async function moveGoodsBack(context, document) {
  const productIds = productIdsOf(document);
  const room = await Stockroom.open(context, productIds, `${document.id}:void`);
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
