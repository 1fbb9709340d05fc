// Google Play wants an account to be deletable on the web, without the app.
import express from 'express';
import { z } from 'zod';
import { Problem } from '@dalguji/core/Problem.js';
import { businessOf } from '@dalguji/core/team/business.js';
import { isLastOwner } from '@dalguji/core/team/employees.js';
import { codeFields, codeRequestFields } from '@dalguji/core/team/signIn.js';
import { validate } from '@dalguji/core/validate.js';
import { deleteAccount, deleteBusiness } from '../accounts/deletion.js';
import { redeemCode, sendCode } from '../auth/codes.js';
import { openSession, resumeSession, userWithEmail } from '../auth/sessions.js';
import { MAX_FORM_BYTES } from '../limits.js';
import * as pages from './pages.js';
import { WORDING } from './wording.js';

/** The business that would be left with no owner if this user went. */
const ownedAlone = (store, user) =>
  store.readBusiness(user.businessId, async business =>
    (await isLastOwner(business.store, user.id))
      ? businessOf(business.store)
      : null,
  );

// Each step has the page that asks for it, and a `submit` that gives the next page.
const STEPS = {
  email: {
    page: pages.emailPage,
    async submit(deps, words, { body, ip }) {
      const { email } = validate(codeRequestFields, body);
      await sendCode(deps, { email, language: words.language, ip });
      return pages.codePage(words, { email });
    },
  },
  code: {
    page: pages.codePage,
    async submit(deps, words, { body, ip }) {
      const { email, code } = validate(codeFields, body);
      await redeemCode(deps, { email, code, ip });
      // The page may be left open, so its token is short-lived and reads no data.
      const token = await openSession(deps, { email, user: null });
      const user = await userWithEmail(deps.store, email);
      const business = user && (await ownedAlone(deps.store, user));
      return business
        ? pages.businessPage(words, { token, name: business.name })
        : pages.accountPage(words, { token, email });
    },
  },
  account: {
    page: pages.accountPage,
    async submit(deps, words, { body }) {
      const { email } = await resumeSession(deps, body.token);
      await deleteAccount(deps.store, email);
      return pages.donePage(words);
    },
  },
  business: {
    page: pages.businessPage,
    async submit(deps, words, { body }) {
      const { email } = await resumeSession(deps, body.token);
      const user = await userWithEmail(deps.store, email);
      await deleteBusiness(deps.store, user, body);
      return pages.donePage(words);
    },
  },
};

const postedFields = z
  .object({ step: z.enum(Object.keys(STEPS)) })
  .catchall(z.string());

function wordsFor(req) {
  const language = req.acceptsLanguages('ko', 'en') || 'en';
  return { ...WORDING[language], language };
}

export function deletionPageRoutes(deps) {
  const router = express.Router();
  const postedForm = express.urlencoded({ limit: MAX_FORM_BYTES });

  router.get(pages.PAGE_PATH, (req, res) => {
    res.send(pages.emailPage(wordsFor(req), {}));
  });

  router.post(pages.PAGE_PATH, postedForm, async (req, res) => {
    const words = wordsFor(req);
    const body = validate(postedFields, req.body);
    const step = STEPS[body.step];
    try {
      res.send(await step.submit(deps, words, { body, ip: req.ip }));
    } catch (problem) {
      if (!(problem instanceof Problem)) {
        throw problem;
      }
      const error = words.problems[problem.code] ?? words.problems.other;
      res
        .status(problem.status ?? 400)
        .send(step.page(words, { ...body, error }));
    }
  });

  return router;
}
