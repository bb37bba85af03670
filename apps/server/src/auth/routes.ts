import { createRoute } from '@hono/zod-openapi';
import {
  passwordSignInRequestSchema,
  refreshRequestSchema,
  signInResponseSchema,
  tokenPairSchema,
} from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { devices } from '../db/tables/devices';
import type { Dependencies } from '../dependencies';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { refreshTokens } from './deviceTokens';
import { signInWithPassword } from './passwordSignIn';

const passwordSignInRoute = createRoute({
  method: 'post',
  path: '/auth/password',
  summary: 'Sign in with email and password; the first sign-in creates the Profile',
  security: [],
  request: { body: describeJsonBody(passwordSignInRequestSchema) },
  responses: describeJsonResponses(signInResponseSchema),
});

const refreshRoute = createRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new token pair',
  security: [],
  request: { body: describeJsonBody(refreshRequestSchema) },
  responses: describeJsonResponses(tokenPairSchema),
});

const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'Invalidate the tokens of the calling device',
  responses: NO_CONTENT_RESPONSES,
});

export function registerPublicAuthRoutes(app: App, dependencies: Dependencies): void {
  app.openapi(passwordSignInRoute, async context =>
    context.json(await signInWithPassword(dependencies, context.req.valid('json')), 200)
  );

  app.openapi(refreshRoute, async context =>
    context.json(await refreshTokens(dependencies, context.req.valid('json').refreshToken), 200)
  );
}

export function registerSessionRoutes(app: App, { database }: Dependencies): void {
  app.openapi(signOutRoute, async context => {
    await database.delete(devices).where(eq(devices.id, context.var.session.deviceId));
    return context.body(null, 204);
  });
}
