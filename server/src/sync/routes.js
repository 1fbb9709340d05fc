import * as field from '@dalguji/core/fields.js';
import { EVERYONE } from '@dalguji/core/roles.js';
import { MAX_PUSH_ROWS } from '@dalguji/core/store/protocol.js';
import { validate } from '@dalguji/core/validate.js';
import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';
import { jsonBody } from '../http/jsonBody.js';
import { clockCorrection } from './clockCorrection.js';
import { pullForApp } from './olderApps.js';
import { push } from './push.js';

// Only the envelope. A bad payload refuses its own row, not the whole push.
const outboxRow = z.object({
  id: field.id.lowercase(),
  op: z.string().regex(/^\w{1,60}$/),
  payload: z.unknown(),
  at: field.time.refine(time => time >= '1000').optional(),
  epoch: z.int32().optional(),
});

const pushBody = z.object({
  rows: field.listOf(outboxRow, MAX_PUSH_ROWS),
  sentAt: field.time.optional(),
});

const count = z
  .string()
  .regex(/^\d{0,15}$/)
  .transform(Number);

const cursor = z.object({
  since: count.default(0),
  epoch: count.optional(),
  role: z.enum(EVERYONE).optional(),
  day: z.string().max(10).optional(),
  held: z.string().max(1000).optional(),
  partSince: count.optional(),
  fields: count.default(0),
});

export function syncRoutes(deps) {
  const router = Router();

  router.post('/sync/push', jsonBody, async (req, res) => {
    const { rows, sentAt } = validate(pushBody, req.body);
    const now = deps.clock.now().toISOString();
    const correctTime = clockCorrection(now, sentAt);
    const timed = rows.map(row => ({
      ...row,
      at: row.at ?? now,
      trueAt: row.at ? correctTime(row.at) : now,
      arrivedAt: now,
    }));
    res.json({ results: await push(deps, req.user, timed) });
  });

  // Rows repeat themselves so much that the quickest level is enough.
  router.get('/sync/pull', compression({ level: 1 }), async (req, res) => {
    res.json(await pullForApp(deps, req.user, validate(cursor, req.query)));
  });

  return router;
}
