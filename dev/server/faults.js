import { setTimeout as sleep } from 'node:timers/promises';

const PROBLEMS = { 401: 'signIn.signedOut', 500: 'common.serverError' };

/**
 * The switches in front of the API. `settings` ({delayMs, status}) apply to
 * everyone; a phone that is set offline has its connections cut.
 */
export function createFaults() {
  const settings = { delayMs: 0, status: null };
  const offlinePhones = new Set();

  async function middleware(req, res, next) {
    if (offlinePhones.has(req.params.phone)) {
      req.socket.destroy();
      return;
    }
    const { delayMs, status } = settings;
    if (delayMs > 0) {
      await sleep(delayMs);
    }
    if (status) {
      const message = 'The development server was told to answer this.';
      res.status(status).json({ error: { code: PROBLEMS[status], message } });
      return;
    }
    next();
  }

  const setOnline = (phone, online) =>
    online ? offlinePhones.delete(phone) : offlinePhones.add(phone);

  return { settings, setOnline, middleware };
}
