import { Problem } from '@dalguji/core/Problem.js';
import { collections } from '@dalguji/core/schema/index.js';
import { businessOf } from '@dalguji/core/team/business.js';
import { rowsOf } from './format.js';
import { insertMissing } from './insertMissing.js';

const FROM_SIGNING_UP = ['business', 'users'];

// A repeated id, or PostgreSQL's class for a bad value, a broken rule or an
// outsize key.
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
  // A business that has moved here has a new id, but the same founding time.
  const { createdAt } = await businessOf(business.store);
  const isItsNewHome =
    createdAt === origin.createdAt || (await isEmpty(business.store));
  if (!isItsNewHome || (await parts.accounts.anyIn(origin.id))) {
    throw new Problem('backup.otherBusiness', { name: origin.name });
  }
}

// Users are not rewound. Those known only to the backup are added, inactive.
const asFormerUser = user => ({ ...user, email: null, active: false });

function insertPage({ store, id }, page) {
  const rows = rowsOf(page);
  switch (page.collection) {
    case 'users':
      return insertMissing(store, 'users', rows.map(asFormerUser));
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
