import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { Logger } from '../logger';

/** Logs the route pattern, never the URL: a query string can hold a search query. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'Request completed'
    );
  };
}
