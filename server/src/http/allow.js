import { HttpProblem } from './HttpProblem.js';

/** Lets only users with one of these roles through. */
export const allow = roles => (req, _res, next) => {
  if (!roles.includes(req.user.role)) {
    throw new HttpProblem(403, 'common.notAllowed');
  }
  next();
};
