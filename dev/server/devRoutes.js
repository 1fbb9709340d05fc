import { dayOf } from '@dalguji/core/days.js';
import express from 'express';
import { openSession, userWithEmail } from '../../server/src/auth/sessions.js';
import { sampleOrderSheet } from '../demo/sampleOrderSheet.js';
import { TEAM } from '../demo/team.js';
import { printToPdf } from './pdf.js';

/** What the preview's panel and the browser tests ask of the server. */
export function devRoutes({ store, clock, secret, inbox, faults }) {
  const router = express.Router();
  router.use(express.json({ limit: '50mb' }));

  router.post('/logins/:login', async (req, res) => {
    const { email } = TEAM[req.params.login];
    const user = await userWithEmail(store, email);
    const token = await openSession({ store, clock, secret }, { email, user });
    res.json({ token, user });
  });

  router.get('/mails', (_req, res) => res.json(inbox.mails));

  router.get('/faults', (_req, res) => res.json(faults.settings));

  router.patch('/faults', (req, res) =>
    res.json(Object.assign(faults.settings, req.body)),
  );

  router.put('/phones/:phone', (req, res) => {
    faults.setOnline(req.params.phone, req.body.online);
    res.sendStatus(204);
  });

  router.post('/pdf', async (req, res) =>
    res.type('pdf').send(await printToPdf(req.body.html)),
  );

  router.get('/sample-orders.xlsx', async (_req, res) =>
    res.type('xlsx').end(await sampleOrderSheet(dayOf(clock.now()))),
  );

  return router;
}
