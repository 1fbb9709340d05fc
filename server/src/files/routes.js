import { randomUUID } from 'node:crypto';
import express from 'express';
import { z } from 'zod';
import * as field from '@dalguji/core/fields.js';
import { validate } from '@dalguji/core/validate.js';
import { timeNow } from '../durations.js';
import { HttpProblem, notFound } from '../http/HttpProblem.js';
import { MAX_FILE_BYTES } from '../limits.js';

const FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

// The phone names the file, so an upload whose reply was lost can be repeated.
const uploadFields = z.object({
  id: field.id.default(() => randomUUID()),
  docId: field.optional(field.rowId),
});

const mayRead = (user, file) =>
  user.role !== 'driver' || file.userId === user.id;

/** Receipts, invoices and photos taken at the door. */
export function fileRoutes({ store, clock, spend }) {
  const router = express.Router();
  const fileBody = express.raw({ type: FILE_TYPES, limit: MAX_FILE_BYTES });

  router.post('/files', fileBody, async (req, res) => {
    const { id, docId } = validate(uploadFields, req.query);
    if (!req.body?.length) {
      throw new HttpProblem(415, 'common.invalid');
    }
    await spend('filesPerUser', req.user.id);
    await store.files.addOnce({
      businessId: req.user.businessId,
      id,
      docId,
      userId: req.user.id,
      type: req.is(FILE_TYPES),
      bytes: req.body,
      createdAt: timeNow(clock),
    });
    res.status(201).json({ id });
  });

  router.get('/files/:id', async (req, res) => {
    const id = validate(field.id, req.params.id);
    const file = await store.files.find(req.user.businessId, id);
    if (!file || !mayRead(req.user, file)) {
      throw notFound();
    }
    res.attachment().type(file.type).send(file.bytes);
  });

  return router;
}
