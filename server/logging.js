/** An error without its message and details, which can quote what a user sent. */
export const describeError = (error) => ({
  name: error.name,
  code: error.code,
  constraint: error.constraint,
  stack: error.stack?.replace(error.message, ''),
});

/** Logs the route's pattern and never its address, headers or body. */
export const logRequests = (logger) => (request, response, next) => {
  const startedAt = performance.now();
  response.on('finish', () => {
    const { method, route } = request;
    const ms = Math.round(performance.now() - startedAt);
    logger.info({ method, route: route?.path, status: response.statusCode, ms }, 'Request');
  });
  next();
};
