import { Router } from 'express';
import { OWNER } from '@dalguji/core/roles.js';
import { joinFields, newBusinessFields } from '@dalguji/core/team/signIn.js';
import { validate } from '@dalguji/core/validate.js';
import { requireMember } from '../auth/authenticate.js';
import { openSession } from '../auth/sessions.js';
import { allow } from '../http/allow.js';
import { formBody } from '../http/jsonBody.js';
import { acceptInvite } from '../invites/invites.js';
import { deleteAccount, deleteBusiness } from './deletion.js';
import { foundBusiness } from './founding.js';

/** Entering and leaving a business. All but its deletion are open to any session. */
export function accountRoutes(deps) {
  const router = Router();

  async function welcome(res, user) {
    const token = await openSession(deps, { email: user.email, user });
    res.status(201).json({ token, user });
  }

  router.post('/business', formBody, async (req, res) => {
    const fields = validate(newBusinessFields, req.body);
    const { email } = req.session;
    await welcome(res, await foundBusiness(deps, { ...fields, email }));
  });

  router.post('/join', formBody, async (req, res) => {
    const fields = validate(joinFields, req.body);
    const { email } = req.session;
    await deps.spend('joinsPerIp', req.ip);
    await deps.spend('joinsPerEmail', email);
    await welcome(res, await acceptInvite(deps, { ...fields, email }));
  });

  router.delete('/account', async (req, res) => {
    await deleteAccount(deps.store, req.session.email);
    res.status(204).end();
  });

  const ownerOnly = [requireMember(deps), allow(OWNER)];
  router.delete('/business', ownerOnly, formBody, async (req, res) => {
    await deleteBusiness(deps.store, req.user, req.body);
    res.status(204).end();
  });

  return router;
}
