/** One line a request. It names the route's pattern, never what the caller typed. */
export const logRequests = logger => (req, res, next) => {
  const start = performance.now();
  res.on('close', () => {
    logger.info(
      {
        method: req.method,
        route: req.route?.path,
        status: res.writableFinished ? res.statusCode : 'aborted',
        ms: Math.round(performance.now() - start),
        businessId: req.user?.businessId,
        userId: req.user?.id,
      },
      'request',
    );
  });
  next();
};
