import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import * as field from '@dalguji/core/fields.js';
import { OWNER } from '@dalguji/core/roles.js';
import { backupFileName } from '@dalguji/core/team/backupFileName.js';
import { validate } from '@dalguji/core/validate.js';
import { allow } from '../http/allow.js';
import { formBody } from '../http/jsonBody.js';
import { MAX_BACKUP_BYTES } from '../limits.js';
import {
  lossesOf,
  makeBackup,
  restoreBackup,
  uploadBackup,
} from './backups.js';
import { backupTooLarge } from './fileValues.js';
import { fileText } from './format.js';
import { pagesOnShelf, requireBackup } from './shelf.js';

const shown = ({ id, kind, createdAt, sizeBytes, byUserId }) => ({
  id,
  kind,
  createdAt,
  fileRef: `/backups/${id}`,
  sizeBytes,
  byUserId,
});

const idIn = req => validate(field.rowId, req.params.id);

const statedBytes = req => Number(req.get('Content-Length'));

/** A file comes as raw bytes, even an empty one, or as JSON with something in it. */
const carriesFile = req =>
  req.get('Content-Type') === 'application/octet-stream' ||
  req.get('Transfer-Encoding') ||
  statedBytes(req) > '{}'.length;

async function receiveFile(deps, req) {
  if (statedBytes(req) > MAX_BACKUP_BYTES) {
    throw backupTooLarge();
  }
  // A phone reads no reply until it has sent its whole file, so the rest of a
  // refused one is drained instead of cut off.
  const chunks = req.iterator({ destroyOnReturn: false });
  const backup = await uploadBackup(deps, req.user, chunks).finally(() =>
    req.resume(),
  );
  const { exportedAt, business } = backup.header;
  return { ...shown(backup), exportedAt, business };
}

export function backupRoutes(deps) {
  const { store, spend } = deps;
  const router = Router();
  router.use('/backups', allow(OWNER));

  async function rationed(req, _res, next) {
    await spend('backupsPerBusiness', req.user.businessId);
    next();
  }

  router.get('/backups', async (req, res) => {
    const backups = await store.backups.list(req.user.businessId);
    res.json({
      backups: backups.filter(({ kind }) => kind !== 'uploaded').map(shown),
    });
  });

  router.post('/backups', rationed, async (req, res) => {
    const backup = carriesFile(req)
      ? await receiveFile(deps, req)
      : shown(await makeBackup(deps, req.user));
    res.status(201).json(backup);
  });

  router.get('/backups/:id', async (req, res) => {
    const backup = await requireBackup(store, req.user.businessId, idIn(req));
    res.attachment(backupFileName(backup.header.exportedAt));
    res.set('Content-Length', String(backup.sizeBytes));
    await pipeline(fileText(backup.header, pagesOnShelf(store, backup)), res);
  });

  router.delete('/backups/:id', async (req, res) => {
    const backup = await requireBackup(store, req.user.businessId, idIn(req));
    await store.backups.remove(backup.businessId, backup.id);
    res.status(204).end();
  });

  router.get('/backups/:id/losses', rationed, async (req, res) => {
    res.json(await lossesOf(deps, req.user, idIn(req)));
  });

  router.post('/backups/:id/restore', rationed, formBody, async (req, res) => {
    const undo = await restoreBackup(deps, req.user, idIn(req), req.body);
    res.json({ undo: shown(undo) });
  });

  return router;
}
