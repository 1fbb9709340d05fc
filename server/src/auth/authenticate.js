import { HttpProblem } from '../http/HttpProblem.js';
import { resumeSession } from './sessions.js';

/**
 * Sets `req.session` from the bearer token, and `req.user` to
 * `{id, businessId, role, active}`, or to null for a newcomer.
 */
export const authenticate = deps => async (req, _res, next) => {
  const [, token] = /^Bearer (\S+)$/i.exec(req.get('Authorization')) ?? [];
  req.session = await resumeSession(deps, token);
  req.user = req.session.user;
  next();
};

/**
 * Lets a business's active users through. A deactivated one may still hand in
 * the work on their phone, which sync parks for the owner to judge.
 */
export const requireMember =
  ({ spend }) =>
  async (req, _res, next) => {
    if (!req.user) {
      throw new HttpProblem(403, 'signIn.noBusiness');
    }
    await spend('requestsPerUser', req.user.id);
    if (!req.user.active) {
      if (req.path !== '/sync/push') {
        throw new HttpProblem(403, 'signIn.deactivated');
      }
      await spend('pushesPerDeactivatedUser', req.user.id);
    }
    next();
  };
