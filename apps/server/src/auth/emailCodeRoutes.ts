import { createRoute } from '@hono/zod-openapi';
import {
  accountSchema,
  emailRequestSchema,
  resetPasswordRequestSchema,
  signInResponseSchema,
  verifyEmailRequestSchema,
} from '@quotepin/contracts';

import { getAccount, getProfile } from '../account/getAccount';
import { requireEmail } from '../account/profileRows';
import type { Dependencies } from '../dependencies';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { requireMailer, sendEmailCode } from './emailCodes';
import { verifyEmail } from './emailVerification';
import { getClientAddress } from './getClientAddress';
import { resetPassword, sendPasswordResetCode } from './passwordReset';
import { createRateLimiter } from './rateLimiter';

const sendResetCodeRoute = createRoute({
  method: 'post',
  path: '/auth/password-reset/code',
  summary: 'Mail a password reset code, if the email has an account',
  security: [],
  request: { body: describeJsonBody(emailRequestSchema) },
  responses: NO_CONTENT_RESPONSES,
});

const resetPasswordRoute = createRoute({
  method: 'post',
  path: '/auth/password-reset',
  summary: 'Set a new password with a code, sign out every device and sign in this one',
  security: [],
  request: { body: describeJsonBody(resetPasswordRequestSchema) },
  responses: describeJsonResponses(signInResponseSchema),
});

const sendVerificationCodeRoute = createRoute({
  method: 'post',
  path: '/auth/email-verification/code',
  summary: "Mail a verification code to the Profile's email",
  responses: NO_CONTENT_RESPONSES,
});

const verifyEmailRoute = createRoute({
  method: 'post',
  path: '/auth/email-verification',
  summary: "Verify the Profile's email with a code",
  request: { body: describeJsonBody(verifyEmailRequestSchema) },
  responses: describeJsonResponses(accountSchema),
});

export function registerPasswordResetRoutes(app: App, dependencies: Dependencies): void {
  const { database, mailer } = dependencies;
  const codeRequestLimiter = createRateLimiter(database, 'codeRequest');
  const wrongCodeLimiter = createRateLimiter(database, 'wrongCode');

  app.openapi(sendResetCodeRoute, async context => {
    requireMailer(mailer);
    const { email } = context.req.valid('json');
    await codeRequestLimiter.countRequest({ email, address: getClientAddress(context) });
    await sendPasswordResetCode(dependencies, email);
    return context.body(null, 204);
  });

  app.openapi(resetPasswordRoute, async context => {
    const request = context.req.valid('json');
    const response = await wrongCodeLimiter.countFailure(
      { email: request.email, address: getClientAddress(context) },
      () => resetPassword(dependencies, request)
    );
    return context.json(response, 200);
  });
}

export function registerEmailVerificationRoutes(app: App, dependencies: Dependencies): void {
  const { database, mailer } = dependencies;
  const codeRequestLimiter = createRateLimiter(database, 'codeRequest');
  const wrongCodeLimiter = createRateLimiter(database, 'wrongCode');

  app.openapi(sendVerificationCodeRoute, async context => {
    requireMailer(mailer);
    const profile = await getProfile(database, context.var.session.ownerId);
    await codeRequestLimiter.countRequest({
      email: requireEmail(profile),
      address: getClientAddress(context),
    });
    await sendEmailCode(dependencies, profile, 'email_verification');
    return context.body(null, 204);
  });

  app.openapi(verifyEmailRoute, async context => {
    const profile = await getProfile(database, context.var.session.ownerId);
    const verifiedProfile = await wrongCodeLimiter.countFailure(
      { email: requireEmail(profile), address: getClientAddress(context) },
      () => verifyEmail(database, profile.id, context.req.valid('json').code)
    );
    return context.json(await getAccount(database, verifiedProfile), 200);
  });
}
