import { Router } from 'express';
import * as field from '@dalguji/core/fields.js';
import { OWNER } from '@dalguji/core/roles.js';
import { inviteFields } from '@dalguji/core/team/signIn.js';
import { validate } from '@dalguji/core/validate.js';
import { allow } from '../http/allow.js';
import { notFound } from '../http/HttpProblem.js';
import { formBody } from '../http/jsonBody.js';
import { createInvite, listInvites } from './invites.js';

const shown = ({ businessId, createdBy, ...invite }) => invite;

export function inviteRoutes(deps) {
  const router = Router();
  router.use('/invites', allow(OWNER));

  router.get('/invites', async (req, res) => {
    const invites = await listInvites(deps, req.user.businessId);
    res.json({ invites: invites.map(shown) });
  });

  router.post('/invites', formBody, async (req, res) => {
    const fields = validate(inviteFields, req.body);
    await deps.spend('invitesPerBusiness', req.user.businessId);
    res.status(201).json(shown(await createInvite(deps, req.user, fields)));
  });

  router.delete('/invites/:id', async (req, res) => {
    const id = validate(field.id, req.params.id);
    if (!(await deps.store.invites.remove(req.user.businessId, id))) {
      throw notFound();
    }
    res.status(204).end();
  });

  return router;
}
