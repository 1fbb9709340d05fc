import { Router } from 'express';
import { codeFields, codeRequestFields } from '@dalguji/core/team/signIn.js';
import { validate } from '@dalguji/core/validate.js';
import { formBody } from '../http/jsonBody.js';
import { authenticate } from './authenticate.js';
import { redeemCode, sendCode } from './codes.js';
import {
  endOtherSessions,
  endSession,
  openSession,
  userWithEmail,
} from './sessions.js';

const RESEND_AFTER_SECONDS = 30;

export function authRoutes(deps) {
  const router = Router();

  router.post('/auth/code', formBody, async (req, res) => {
    const request = validate(codeRequestFields, req.body);
    await sendCode(deps, { ...request, ip: req.ip });
    res.json({ resendAfterSeconds: RESEND_AFTER_SECONDS });
  });

  router.post('/auth/verify', formBody, async (req, res) => {
    const { email, code } = validate(codeFields, req.body);
    await redeemCode(deps, { email, code, ip: req.ip });
    const user = await userWithEmail(deps.store, email);
    const token = await openSession(deps, { email, user });
    res.json({ token, user, deactivated: user?.active === false });
  });

  router.post('/auth/sign-out', authenticate(deps), async (req, res) => {
    await endSession(deps.store, req.session.token);
    res.status(204).end();
  });

  router.post('/auth/sign-out-others', authenticate(deps), async (req, res) => {
    await endOtherSessions(deps.store, req.session);
    res.status(204).end();
  });

  return router;
}
