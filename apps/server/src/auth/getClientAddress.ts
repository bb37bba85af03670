import type { Context } from 'hono';

import type { AppEnvironment } from '../http/openApi';

/**
 * The API runs behind the reverse proxy that terminates TLS, which appends its peer to
 * X-Forwarded-For. Earlier entries come from the client and are ignored.
 */
export function getClientAddress(context: Context<AppEnvironment>): string {
  const forwardedAddress = context.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? context.env.incoming.socket.remoteAddress ?? '';
}
