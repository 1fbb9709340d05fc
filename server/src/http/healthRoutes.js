import { Router } from 'express';

/** For a load balancer: 200 while this process can reach its database. */
export function healthRoutes({ store, logger }) {
  return Router().get('/health', async (_req, res) => {
    try {
      await store.ping();
      res.json({ status: 'ok' });
    } catch (error) {
      logger.error({ err: error }, 'database unreachable');
      res.status(503).json({ status: 'noDatabase' });
    }
  });
}
