import { restoreBeforeImages } from './beforeImages.js';
import { addToInbox, applyInbox, inboxCursor } from './inbox.js';
import { countUnsent } from './outbox.js';
import { applyPage, clearSyncedData } from './pages.js';
import { readSyncState, updateSyncState } from './syncState.js';

const hasUnsent = async execute => (await countUnsent(execute)) > 0;

async function cursorToPullFrom(execute) {
  return (await inboxCursor(execute)) ?? (await readSyncState(execute)).cursor;
}

/**
 * Keeps a page for later. While the phone is loading everything and nobody can
 * work on it, the page goes straight to the tables instead. False if the page
 * starts the data afresh but must wait for the outbox.
 */
async function keepPage(execute, page) {
  if (page.fresh) {
    if (await hasUnsent(execute)) {
      return false;
    }
    await clearSyncedData(execute);
    await updateSyncState(execute, { ready: false });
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
  return true;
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

async function keepAndAnnounce(db, page) {
  const kept = await db.transaction(execute => keepPage(execute, page));
  db.announce('progress');
  return kept;
}

/** Downloads and keeps every page. Gives the last, or null if one must wait. */
async function keepAllPages({ db, api, signal }) {
  const fetchPage = async cursor =>
    (await api.get('/sync/pull', { params: cursor, signal })).data;

  let page = await fetchPage(await db.transaction(cursorToPullFrom));
  while (page.more) {
    // The next page downloads while this one is written.
    const [kept, next] = await Promise.all([
      keepAndAnnounce(db, page),
      fetchPage(page.cursor),
    ]);
    if (!kept) {
      return null;
    }
    page = next;
  }
  return (await keepAndAnnounce(db, page)) ? page : null;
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
