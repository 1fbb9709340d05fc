import { mergeLines } from '../orders/lines.js';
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

/** The rows whose product one of the `earlier` orders has in just the same quantity. */
function repeatsOf(rows, earlier) {
  if (earlier.length === 0) {
    return [];
  }
  const lineKey = ({ productId, qty }) => `${productId} ${qty}`;
  const ordered = new Set(earlier.flatMap(order => order.lines.map(lineKey)));
  const productIds = new Set(
    linesOf(rows)
      .filter(line => ordered.has(lineKey(line)))
      .map(line => line.productId),
  );
  return rows.filter(row => productIds.has(row.value.product.id));
}

/** Parts one order's rows into those that are new and those that a file only repeats. */
function partRepeats(rows, existing) {
  const files = [...groupsOf(rows, row => row.fileIndex).values()];
  if (files.length === 1 && existing.length === 0) {
    return { fresh: rows, repeated: [] };
  }
  const before = index =>
    files.slice(0, index).map(file => ({ lines: linesOf(file) }));
  const repeated = new Set([
    ...repeatsOf(rows, existing),
    ...files.flatMap((file, index) =>
      repeatsOf(file, [...existing, ...before(index)]),
    ),
  ]);
  return {
    fresh: rows.filter(row => !repeated.has(row)),
    repeated: [...repeated],
  };
}

/**
 * Rows of one client and day make one order. A line that this client and day
 * already have, in `existing` or in an earlier file, is among the `repeats`
 * and is left out unless `keepRepeats`.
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
        isIncomplete:
          skipped.has(key) || skipped.has(orderKey(order.client.id)),
        isSecond: existingByKey.has(key),
        ...order,
      });
    }
  }
  return { orders, repeats };
}
