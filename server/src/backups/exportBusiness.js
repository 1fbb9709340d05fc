import { collections } from '@dalguji/core/schema/index.js';
import { businessOf } from '@dalguji/core/team/business.js';
import { timeNow } from '../durations.js';
import { FORMAT, FORMAT_VERSION, PAGE_ROWS, pageOf } from './format.js';

// A restore never rewinds who can sign in, and an e-mail in a backup would
// outlive the deletion of its account.
const withoutEmail = user => ({ ...user, email: null });

export async function* rowsByPage(store, collection) {
  const rowsAfter = id =>
    store.find(collection, { id: { gt: id } }, { limit: PAGE_ROWS });

  let rows = await rowsAfter('');
  while (rows.length > 0) {
    yield rows;
    rows = await rowsAfter(rows.at(-1).id);
  }
}

async function* pagesOf(store) {
  for (const collection of Object.keys(collections)) {
    for await (const rows of rowsByPage(store, collection)) {
      yield pageOf(
        collection,
        collection === 'users' ? rows.map(withoutEmail) : rows,
      );
    }
  }
}

/** The business as a header and pages, which must be read before its transaction ends. */
export async function exportBusiness(business, clock) {
  const { id, name, createdAt } = await businessOf(business.store);
  const header = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    business: { id, name, createdAt },
    exportedAt: timeNow(clock),
    counters: await business.counters(),
  };
  return { header, pages: pagesOf(business.store) };
}
