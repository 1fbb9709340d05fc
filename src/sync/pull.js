import { FIELD_COUNT } from '@dalguji/core/schema/index.js';
import { restoreBeforeImages } from './beforeImages.js';
import { addToInbox, applyInbox, emptyInbox, inboxCursor } from './inbox.js';
import { countUnsent } from './outbox.js';
import { applyPage, clearSyncedData } from './pages.js';
import { readSyncState, updateSyncState } from './syncState.js';

const hasUnsent = async execute => (await countUnsent(execute)) > 0;

async function cursorToPullFrom(execute) {
  return (await inboxCursor(execute)) ?? (await readSyncState(execute)).cursor;
}

/** Stops work on the phone so that its data can be replaced, unless some is unsent. */
async function beginReload(execute) {
  if (await hasUnsent(execute)) {
    return false;
  }
  await emptyInbox(execute);
  await updateSyncState(execute, { ready: false, cursor: null, progress: 0 });
  return true;
}

/**
 * Keeps a page for later. While the phone is loading everything and nobody can
 * work on it, the page goes straight to the tables instead.
 */
async function writePage(execute, page) {
  if (page.fresh) {
    await clearSyncedData(execute);
  }
  if ((await readSyncState(execute)).ready) {
    await addToInbox(execute, page);
  } else {
    await applyPage(execute, page);
    await updateSyncState(execute, {
      cursor: page.cursor,
      progress: page.cursor.since / page.latest,
    });
  }
}

/** Swaps what the phone worked out for what the server did, all at once. */
async function settle(execute, cursor, now) {
  if (await hasUnsent(execute)) {
    return { settled: false };
  }
  const { ready } = await readSyncState(execute);
  const undone = await restoreBeforeImages(execute);
  const applied = await applyInbox(execute);
  await updateSyncState(execute, { cursor, ready: true, lastSyncAt: now });
  return { settled: true, changed: undone || applied || !ready };
}

/** False if the page starts the data afresh but must wait for the outbox. */
async function keepPage(db, page) {
  if (page.fresh) {
    if (!(await db.transaction(beginReload))) {
      return false;
    }
    // Clearing years of data takes a while, so the progress screen comes first.
    db.announce('progress');
  }
  await db.transaction(execute => writePage(execute, page));
  db.announce('progress');
  return true;
}

/** Downloads and keeps every page. Gives the last, or null if one must wait. */
async function keepAllPages({ db, api, signal }) {
  async function fetchPage(cursor) {
    const params = { ...cursor, fields: FIELD_COUNT };
    return (await api.get('/sync/pull', { params, signal })).data;
  }

  let page = await fetchPage(await db.transaction(cursorToPullFrom));
  while (page.more) {
    // The next page downloads while this one is written, and fails when awaited.
    const download = fetchPage(page.cursor);
    download.catch(() => {});
    if (!(await keepPage(db, page))) {
      return null;
    }
    page = await download;
  }
  return (await keepPage(db, page)) ? page : null;
}

/**
 * Brings the phone up to the server. False if the user did something meanwhile,
 * which must be pushed before the pulled pages can be applied.
 */
export async function pullAll(link) {
  const { db, clock } = link;
  const lastPage = await keepAllPages(link);
  if (!lastPage) {
    return false;
  }
  const { settled, changed } = await db.transaction(execute =>
    settle(execute, lastPage.cursor, clock.now().toISOString()),
  );
  db.announce(changed ? 'pull' : 'progress');
  return settled;
}
