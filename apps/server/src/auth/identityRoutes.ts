import { createRoute } from '@hono/zod-openapi';
import {
  emailRequestSchema,
  identitySignInRequestSchema,
  organizationProviderSchema,
  organizationSignInRequestSchema,
  signInResponseSchema,
} from '@quotepin/contracts';

import type { Dependencies } from '../dependencies';
import { type App, describeJsonBody, describeJsonResponses } from '../http/openApi';
import { getEmailDomain, getOrganizationByDomain } from '../organizations/organizationRows';
import { signInWithOrganization, signInWithPublicProvider } from './identitySignIn';

const appleSignInRoute = createRoute({
  method: 'post',
  path: '/auth/apple',
  summary: 'Sign in with an identity token from Apple',
  security: [],
  request: { body: describeJsonBody(identitySignInRequestSchema) },
  responses: describeJsonResponses(signInResponseSchema),
});

const googleSignInRoute = createRoute({
  method: 'post',
  path: '/auth/google',
  summary: 'Sign in with an identity token from Google',
  security: [],
  request: { body: describeJsonBody(identitySignInRequestSchema) },
  responses: describeJsonResponses(signInResponseSchema),
});

const findProviderRoute = createRoute({
  method: 'post',
  path: '/auth/organization/provider',
  summary: "Find the OpenID Connect provider of an email's domain",
  security: [],
  request: { body: describeJsonBody(emailRequestSchema) },
  responses: describeJsonResponses(organizationProviderSchema),
});

const organizationSignInRoute = createRoute({
  method: 'post',
  path: '/auth/organization',
  summary: "Sign in with an identity token from an organization's provider",
  security: [],
  request: { body: describeJsonBody(organizationSignInRequestSchema) },
  responses: describeJsonResponses(signInResponseSchema),
});

export function registerIdentityRoutes(app: App, dependencies: Dependencies): void {
  const { database, identityVerifier } = dependencies;

  app.openapi(appleSignInRoute, async context => {
    const request = context.req.valid('json');
    const identity = await identityVerifier.verifyAppleToken(request);
    return context.json(
      await signInWithPublicProvider(dependencies, 'apple', identity, request),
      200
    );
  });

  app.openapi(googleSignInRoute, async context => {
    const request = context.req.valid('json');
    const identity = await identityVerifier.verifyGoogleToken(request);
    return context.json(
      await signInWithPublicProvider(dependencies, 'google', identity, request),
      200
    );
  });

  app.openapi(findProviderRoute, async context => {
    const domain = getEmailDomain(context.req.valid('json').email);
    const organization = await getOrganizationByDomain(database, domain);
    return context.json(organizationProviderSchema.parse(organization), 200);
  });

  app.openapi(organizationSignInRoute, async context =>
    context.json(await signInWithOrganization(dependencies, context.req.valid('json')), 200)
  );
}
