import pLimit from 'p-limit';
import { dayOf } from '@dalguji/core/days.js';
import { Problem } from '@dalguji/core/Problem.js';
import { businessOf, confirmationFields } from '@dalguji/core/team/business.js';
import { validate } from '@dalguji/core/validate.js';
import { MAX_MANUAL_BACKUPS } from '../limits.js';
import { exportBusiness } from './exportBusiness.js';
import { countLosses } from './losses.js';
import { readBackupFile } from './readFile.js';
import { assertMayRestore, blameBackupFor, replaceRecords } from './restore.js';
import {
  beginBackup,
  fillBackup,
  pagesOnShelf,
  requireBackup,
} from './shelf.js';
import { keepSurvivors } from './survivors.js';

// A backup or restore holds connections for long. Two at a time leave the rest
// of the pool to the phones.
const inTurn = pLimit(2);

/** Pages are committed one by one here, so a failure has to clear up after itself. */
async function shelve({ store, clock }, fields, { header, pages }) {
  const backup = await beginBackup(store, clock, { ...fields, header });
  try {
    return backup && (await fillBackup(store, clock, backup, pages));
  } catch (error) {
    await store.backups.remove(backup.businessId, backup.id);
    throw error;
  }
}

/** Reads one snapshot, which holds nobody's work up. */
const backUp = (deps, fields) =>
  inTurn(() =>
    deps.store.readBusiness(fields.businessId, async business =>
      shelve(deps, fields, await exportBusiness(business, deps.clock)),
    ),
  );

export async function makeBackup(deps, { id, businessId }) {
  const kept = await deps.store.backups.list(businessId);
  const manual = kept.filter(backup => backup.kind === 'manual');
  if (manual.length >= MAX_MANUAL_BACKUPS) {
    throw new Problem('backup.tooMany', { max: MAX_MANUAL_BACKUPS });
  }
  return backUp(deps, { businessId, kind: 'manual', byUserId: id });
}

/** The day is the id, so of several processes only one makes the day's backup. */
export async function makeDailyBackup(deps, businessId) {
  const id = `daily-${dayOf(deps.clock.now())}`;
  if (!(await deps.store.backups.has(businessId, id))) {
    await backUp(deps, { businessId, id, kind: 'daily' });
  }
}

/** Checks a saved file and keeps it for a day, to be restored like any other backup. */
export async function uploadBackup(deps, { id, businessId }, chunks) {
  const file = await readBackupFile(chunks);
  await deps.store.readBusiness(businessId, (business, parts) =>
    assertMayRestore(business, parts, file.header),
  );
  return shelve(deps, { businessId, kind: 'uploaded', byUserId: id }, file);
}

/** What restoring a backup would undo. */
export function lossesOf({ store }, { businessId }, backupId) {
  async function compare(business, parts) {
    const backup = await requireBackup(parts, businessId, backupId);
    return countLosses(business.store, pagesOnShelf(parts, backup));
  }
  return inTurn(() => store.readBusiness(businessId, compare));
}

/**
 * One transaction under the business's lock: nothing can slip in between the
 * backup of what is there and its replacement, and a failure changes nothing.
 * Gives that backup, which undoes the restore.
 */
export function restoreBackup({ store, clock }, user, backupId, typed) {
  const { businessId } = user;

  async function restore(business, parts) {
    const backup = await requireBackup(parts, businessId, backupId);
    validate(confirmationFields(await businessOf(business.store)), typed);
    await assertMayRestore(business, parts, backup.header);

    const { header, pages } = await exportBusiness(business, clock);
    const fields = {
      businessId,
      kind: 'beforeRestore',
      byUserId: user.id,
      header,
    };
    const begun = await beginBackup(parts, clock, fields);
    const undo = await fillBackup(parts, clock, begun, pages);

    await replaceRecords(business, backup.header, pagesOnShelf(parts, backup));
    await parts.refreshStatistics();
    // Now, or a survivor could stand in for a client that a damaged backup lacks.
    await parts.checkForeignKeys();
    await keepSurvivors(business.store, pagesOnShelf(parts, undo));
    return undo;
  }

  return inTurn(() => store.writeBusiness(businessId, restore)).catch(error => {
    throw blameBackupFor(error);
  });
}
