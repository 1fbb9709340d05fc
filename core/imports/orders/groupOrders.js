import { mergeLines, sharedProductCount } from '../../orders/lines.js';
import { clientDayOf, groupsOf } from './groups.js';
import { joinNotes } from './notes.js';

// A revised sheet takes a line off by setting it to 0 or by marking it 취소.
const WANTS_NOTHING = ['imports.notPositive', 'imports.saysCancelled'];

const linesOf = rows =>
  mergeLines(
    rows.map(({ value }) => ({ productId: value.product.id, qty: value.qty })),
  );

const placeOf = ({ value }) => ({
  clientId: value.client.id,
  deliveryDate: value.date,
});

/**
 * One client's rows for one day, as the rows of each order. Files with no product in
 * common are parts of one order. A file that names a product again may be a revision.
 */
function versionsOf(rows) {
  const [first, ...others] = groupsOf(rows, row => row.fileIndex).values();
  const versions = [first];
  for (const file of others) {
    const shared = sharedProductCount(linesOf(file), linesOf(versions.flat()));
    if (shared > 0) {
      versions.push(file);
    } else {
      first.push(...file);
    }
  }
  return versions;
}

/**
 * The orders that a preview's rows make. One `isIncomplete` when a row that may be
 * its own is still to fix.
 */
export function groupOrders({ files, ready, toFix }) {
  const skipped = new Set(
    toFix
      .filter(row => !WANTS_NOTHING.includes(row.problem.code))
      .map(row => clientDayOf(row.place)),
  );
  const lacksRows = place =>
    skipped.has(clientDayOf(place)) ||
    skipped.has(clientDayOf({ clientId: place.clientId }));

  function orderOf(rows, version) {
    const [first] = rows;
    const place = placeOf(first);
    const fileName = files[first.fileIndex].name;
    return {
      key: `${clientDayOf(place)} ${version} ${fileName}`,
      ...place,
      clientName: first.value.client.name,
      fileName,
      rows,
      lines: linesOf(rows),
      note: joinNotes(rows.map(row => row.value.note)),
      isIncomplete: lacksRows(place),
    };
  }

  const days = groupsOf(ready, row => clientDayOf(placeOf(row)));
  return [...days.values()].flatMap(rows => versionsOf(rows).map(orderOf));
}
