import { createRoute } from '@hono/zod-openapi';
import {
  passwordSignInRequestSchema,
  refreshRequestSchema,
  signInMethodsSchema,
  signInResponseSchema,
  tokenPairSchema,
} from '@quotepin/contracts';

import { signOutDevice } from '../account/deviceRows';
import { organizations } from '../db/tables/organizations';
import type { Dependencies } from '../dependencies';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { refreshTokens } from './deviceTokens';
import { registerEmailVerificationRoutes, registerPasswordResetRoutes } from './emailCodeRoutes';
import { getClientAddress } from './getClientAddress';
import { registerIdentityRoutes } from './identityRoutes';
import { signInWithPassword } from './passwordSignIn';
import { createRateLimiter } from './rateLimiter';

const getMethodsRoute = createRoute({
  method: 'get',
  path: '/auth/methods',
  summary: 'Get the sign-in methods that the server has configured',
  security: [],
  responses: describeJsonResponses(signInMethodsSchema),
});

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
  const { database, identityVerifier, mailer } = dependencies;
  const wrongPasswordLimiter = createRateLimiter(database, 'wrongPassword');

  app.openapi(getMethodsRoute, async context => {
    const methods = {
      hasApple: identityVerifier.hasApple,
      googleWebClientId: identityVerifier.googleWebClientId,
      hasOrganizations: (await database.$count(organizations)) > 0,
      hasMail: mailer.isConfigured,
    };
    return context.json(methods, 200);
  });

  app.openapi(passwordSignInRoute, async context => {
    const request = context.req.valid('json');
    const keys = { email: request.email, address: getClientAddress(context) };
    const response = await signInWithPassword(dependencies, request, runAttempt =>
      wrongPasswordLimiter.countFailure(keys, runAttempt)
    );
    return context.json(response, 200);
  });

  app.openapi(refreshRoute, async context =>
    context.json(await refreshTokens(dependencies, context.req.valid('json').refreshToken), 200)
  );

  registerIdentityRoutes(app, dependencies);
  registerPasswordResetRoutes(app, dependencies);
}

export function registerSessionRoutes(app: App, dependencies: Dependencies): void {
  app.openapi(signOutRoute, async context => {
    const { ownerId, deviceId } = context.var.session;
    await signOutDevice(dependencies.database, ownerId, deviceId);
    return context.body(null, 204);
  });

  registerEmailVerificationRoutes(app, dependencies);
}
