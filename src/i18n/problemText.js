import { i18n } from './index.js';

/** Where the words of a problem code are: 'orders.late' at 'orders.problems.late'. */
export const problemKey = code => code.replace('.', '.problems.');

/**
 * What to tell the user about a Problem, a stored {code, details} or a bare
 * code. Anything else is a bug, whose own message is never shown.
 */
export function problemText(problem, fallbackCode = 'common.unexpected') {
  const key = problemKey(String(problem?.code ?? problem));
  // Under `replace`, a detail cannot be mistaken for one of i18next's options.
  const options = { replace: problem?.details, count: problem?.details?.count };
  return i18n.t([key, problemKey(fallbackCode)], options);
}
