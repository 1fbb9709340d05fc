import { hasLines, mergeLines } from '../orders/lines.js';
import { MAX_NOTE_LENGTH } from '../orders/orders.js';

function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

const orderKey = (clientId, date) => `${date} ${clientId}`;

const linesOf = rows =>
  mergeLines(
    rows.map(({ value }) => ({ productId: value.product.id, qty: value.qty })),
  );

function orderOf(key, rows) {
  const { client, date } = rows[0].value;
  const notes = new Set(rows.map(row => row.value.note).filter(Boolean));
  const note = [...notes].join(' · ').slice(0, MAX_NOTE_LENGTH);
  return { key, client, date, rows, lines: linesOf(rows), note };
}

/** Parts one order's rows into those that are new and those that a file only repeats. */
function partRepeats(rows, existing) {
  if (
    existing.length === 0 &&
    rows.every(row => row.fileIndex === rows[0].fileIndex)
  ) {
    return { fresh: rows, repeated: [] };
  }
  const earlier = existing.map(order => order.lines);
  const isRepeat = lines => earlier.some(other => hasLines(other, lines));
  if (isRepeat(linesOf(rows))) {
    return { fresh: [], repeated: rows };
  }
  const parts = { fresh: [], repeated: [] };
  for (const fileRows of groupsOf(rows, row => row.fileIndex).values()) {
    const lines = linesOf(fileRows);
    parts[isRepeat(lines) ? 'repeated' : 'fresh'].push(...fileRows);
    earlier.push(lines);
  }
  return parts;
}

/**
 * Rows of one client and day make one order. A file's order is a repeat when
 * that client and day already have all of its lines, in `existing` or in an
 * earlier file, and is then left out unless `keepRepeats`.
 *
 * An order `isIncomplete` when a row that may be its own is still to fix, and
 * `isSecond` when its client has another order that day.
 */
export function groupOrders(
  { ready, toFix },
  { existing = [], keepRepeats } = {},
) {
  const existingByKey = groupsOf(existing, order =>
    orderKey(order.clientId, order.deliveryDate),
  );
  const skipped = new Set(
    toFix.map(({ place }) => orderKey(place.clientId, place.date)),
  );
  const rowsByKey = groupsOf(ready, ({ value }) =>
    orderKey(value.client.id, value.date),
  );

  const orders = [];
  const repeats = [];
  for (const [key, rows] of rowsByKey) {
    const { fresh, repeated } = partRepeats(rows, existingByKey.get(key) ?? []);
    const kept = keepRepeats ? rows : fresh;
    if (repeated.length > 0) {
      repeats.push(orderOf(key, repeated));
    }
    if (kept.length > 0) {
      const order = orderOf(key, kept);
      orders.push({
        ...order,
        isIncomplete:
          skipped.has(key) || skipped.has(orderKey(order.client.id)),
        isSecond: existingByKey.has(key),
      });
    }
  }
  return { orders, repeats };
}
