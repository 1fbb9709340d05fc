import { createHash } from 'node:crypto';
import { dayOf } from '@dalguji/core/days.js';
import { driverView } from './driverView.js';
import { followedBy, visibleTo } from './visibility.js';

const PAGE_ROWS = 2000;

const digestOf = (collection, rows) =>
  createHash('sha256')
    .update(JSON.stringify([collection, rows]))
    .digest('base64url')
    .slice(0, 16);

/** The collections of a driver's view that differ from those his phone holds. */
async function changedViews(store, driverId, { day, held = '' }) {
  const view = await driverView(store, driverId, day);
  const digests = [];
  const views = {};
  for (const [collection, rows] of Object.entries(view)) {
    digests.push(digestOf(collection, rows));
    if (!held.split('.').includes(digests.at(-1))) {
      views[collection] = rows;
    }
  }
  return { views, day, held: digests.join('.') };
}

// A caller that gives only a version is taken to be of this epoch and role.
function canGoOnFrom(cursor, now) {
  const { since, epoch = now.epoch, role = now.role } = cursor;
  return (
    since > 0 && since <= now.latest && epoch === now.epoch && role === now.role
  );
}

async function readPage(business, userId, from, { today, pageRows }) {
  const { store, epoch, version: latest } = business;
  const user = await store.get('users', userId);
  const fresh = !canGoOnFrom(from, { epoch, role: user.role, latest });

  const found = await business.changesSince(fresh ? 0 : from.since, {
    collections: followedBy(user),
    limit: pageRows,
  });
  const more = found.count === pageRows;
  const since = more ? found.lastVersion : latest;

  const held = fresh ? undefined : from.held;
  const { views = {}, ...viewCursor } =
    user.role === 'driver' && !more
      ? await changedViews(store, user.id, { day: today, held })
      : {};

  return {
    fresh,
    changes: visibleTo(user, found.changes),
    views,
    cursor: { epoch, role: user.role, since, ...viewCursor },
    more,
    latest,
  };
}

const isUpToDate = (cursor, { head, user, today }) =>
  cursor.epoch === head.epoch &&
  cursor.since === head.version &&
  cursor.role === user.role &&
  (user.role !== 'driver' || cursor.day === today);

/**
 * The next page for a phone that stands at `cursor`. After a restore or a change
 * of role it is `fresh`: the first page of everything, to replace what it has.
 */
export async function pull(
  { store, clock, pageRows = PAGE_ROWS },
  user,
  cursor,
) {
  const today = dayOf(clock.now());
  const head = await store.headOf(user.businessId);
  if (head && isUpToDate(cursor, { head, user, today })) {
    const nothing = { fresh: false, changes: {}, views: {}, more: false };
    return { ...nothing, cursor, latest: head.version };
  }
  return store.readBusiness(user.businessId, business =>
    readPage(business, user.id, cursor, { today, pageRows }),
  );
}
