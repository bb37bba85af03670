// SCAFFOLD
import type { MiddlewareHandler } from 'hono';

import type { Dependencies } from '../dependencies';
import type { AppEnvironment } from '../http/openApi';

export function auditRequests(dependencies: Dependencies): MiddlewareHandler<AppEnvironment> {
  return (_context, next) => next();
}
