// Keeps backups in the store, each page gzipped on its own.
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { DAY_MS, HOUR_MS, timeIn, timeNow } from '../durations.js';
import { notFound } from '../http/HttpProblem.js';
import { fileText } from './format.js';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const KEEP_MS = {
  manual: null,
  daily: 30 * DAY_MS,
  beforeRestore: 30 * DAY_MS,
  uploaded: DAY_MS,
};

// A backup that is unfinished after this long has lost its process.
const UNFINISHED_MS = 2 * HOUR_MS;

/** A backup with no pages yet, or null if its id is taken. */
export async function beginBackup({ backups }, clock, fields) {
  const backup = {
    id: randomUUID(),
    byUserId: null,
    ...fields,
    createdAt: timeNow(clock),
    expiresAt: timeIn(clock, UNFINISHED_MS),
  };
  return (await backups.begin(backup)) ? backup : null;
}

/** Stores the pages. Only then can the backup be listed, fetched or restored. */
export async function fillBackup({ backups }, clock, backup, pages) {
  const { businessId, id: backupId, kind, header } = backup;
  let pageCount = 0;
  async function* storedPages() {
    for await (const page of pages) {
      const { collection, count, text } = page;
      const gzipped = await gzip(text, { level: zlib.constants.Z_BEST_SPEED });
      const number = pageCount;
      await backups.addPage({
        businessId,
        backupId,
        number,
        collection,
        count,
        gzipped,
      });
      pageCount += 1;
      yield page;
    }
  }

  let sizeBytes = 0;
  for await (const text of fileText(header, storedPages())) {
    sizeBytes += Buffer.byteLength(text);
  }
  const expiresAt = KEEP_MS[kind] && timeIn(clock, KEEP_MS[kind]);
  const ending = { sizeBytes, pageCount, expiresAt };
  await backups.finish(businessId, backupId, ending);
  return { ...backup, ...ending };
}

export async function requireBackup({ backups }, businessId, id) {
  const backup = await backups.find(businessId, id);
  if (!backup) {
    throw notFound();
  }
  return backup;
}

export async function* pagesOnShelf(
  { backups },
  { businessId, id, pageCount },
) {
  for (let number = 0; number < pageCount; number += 1) {
    const page = await backups.findPage(businessId, id, number);
    if (!page) {
      // The backup expired, or was deleted, while it was being read.
      throw notFound();
    }
    const text = (await gunzip(page.gzipped)).toString();
    yield { collection: page.collection, count: page.count, text };
  }
}
