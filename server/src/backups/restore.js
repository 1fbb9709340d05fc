import { Problem } from '@dalguji/core/Problem.js';
import { collections } from '@dalguji/core/schema/index.js';
import { rowsOf } from './format.js';

const FROM_SIGNING_UP = ['business', 'users'];

// A repeated id, or PostgreSQL's class for a bad value, a broken rule or an
// outsize key. A missing client or product shows only when the restore commits.
const REFUSED_ROW = /^(sync\.alreadyRecorded|(22|23|54)\w{3})$/;

export const blameBackupFor = error =>
  REFUSED_ROW.test(error.code) ? new Problem('backup.damaged') : error;

async function isEmpty(store) {
  for (const collection of Object.keys(collections)) {
    const [row] = await store.find(collection, {}, { limit: 1 });
    if (row && !FROM_SIGNING_UP.includes(collection)) {
      return false;
    }
  }
  return true;
}

/** A backup goes into its own business or, on a new server, into an empty one. */
export async function assertMayRestore(business, parts, header) {
  const origin = header.business;
  if (origin.id === business.id) {
    return;
  }
  if (
    (await parts.accounts.anyIn(origin.id)) ||
    !(await isEmpty(business.store))
  ) {
    throw new Problem('backup.otherBusiness', { name: origin.name });
  }
}

/** Users are not rewound. Those known only to the backup are added, inactive. */
async function addFormerUsers(store, users) {
  const known = await store.getMany(
    'users',
    users.map(user => user.id),
  );
  await store.insert(
    'users',
    users
      .filter(user => !known.has(user.id))
      .map(user => ({ ...user, email: null, active: false })),
  );
}

function insertPage({ store, id }, page) {
  const rows = rowsOf(page);
  switch (page.collection) {
    case 'users':
      return addFormerUsers(store, rows);
    case 'business':
      return store.insert('business', [{ ...rows[0], id }]);
    default:
      return store.insert(page.collection, rows);
  }
}

/**
 * Puts the backup's rows in place of the business's. The new epoch makes every
 * phone reload, and counters only rise, so no document number is given twice.
 */
export async function replaceRecords(business, header, pages) {
  await business.startEpoch();
  await business.raiseCounters(header.counters);
  for await (const page of pages) {
    await insertPage(business, page);
  }
}
