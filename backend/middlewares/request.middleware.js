import { randomUUID } from 'node:crypto';

const GIVES_WAY_FOR_MS = 30;

/** Gives every reply an id and the server's time. Nothing is cached unless its route says so. */
export const stampReply = (clock) => (req, res, next) => {
  req.id = randomUUID();
  res.setHeader('X-Request-Id', req.id);
  res.setHeader('X-Server-Time', clock.now().getTime());
  res.setHeader('Cache-Control', 'no-store');
  next();
};

/** Logs the route's pattern and never the URL, which can hold search text, a position or a link's token. */
export const logRequests = (logger) => (req, res, next) => {
  const startedAt = performance.now();
  res.on('close', () =>
    logger.log({
      level: 'http',
      message: `${req.method} ${req.route?.path ?? '(no route)'}`,
      status: res.headersSent ? res.statusCode : null,
      ms: Math.round(performance.now() - startedAt),
      requestId: req.id,
    }),
  );
  next();
};

/** Holds a request back until `whenDone()` resolves, though never for long enough to be noticed. */
export const giveWayTo = (whenDone) => async (req, res, next) => {
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, GIVES_WAY_FOR_MS);
    whenDone().then(() => resolve(clearTimeout(timer)));
  });
  next();
};
