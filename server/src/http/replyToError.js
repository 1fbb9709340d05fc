import { STATUS_CODES } from 'node:http';
import { Problem } from '@dalguji/core/Problem.js';
import { HttpProblem } from './HttpProblem.js';
import { StoreUnavailable } from '../store/StoreUnavailable.js';

function problemOf(error) {
  if (error instanceof Problem) {
    return error;
  }
  // Express and its body readers give a request's own faults a 4xx status.
  if (error.status === 413) {
    return new HttpProblem(413, 'common.requestTooLarge');
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpProblem(error.status, 'common.invalid');
  }
  return null;
}

const failureOf = error =>
  new HttpProblem(
    error instanceof StoreUnavailable ? 503 : 500,
    'common.serverError',
  );

/** Answers every failure as `{error: {code, message, details}}`, and logs bugs. */
export const replyToError = logger => (error, req, res, _next) => {
  const problem = problemOf(error);
  if (!problem && !req.socket?.destroyed) {
    logger.error({ err: error, route: req.route?.path }, 'request failed');
  }
  if (res.headersSent) {
    res.destroy();
    return;
  }

  const { status = 400, code, details } = problem ?? failureOf(error);
  if (status === 429) {
    res.set('Retry-After', String(details.seconds));
  }
  res
    .status(status)
    .json({ error: { code, message: STATUS_CODES[status], details } });
};
