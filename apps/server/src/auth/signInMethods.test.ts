import { expect, onTestFinished, test } from 'vitest';

import { seedOrganization } from '../../../../tests/support/seedOrganization';
import { sendApiRequest } from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { createIdentityVerifier } from '../adapters/identity/identityVerifier';
import { createMailer } from '../adapters/mail/mailer';

async function startServerWithSettings(settings) {
  const adapters = {
    identityVerifier: createIdentityVerifier(settings),
    mailer: createMailer(settings),
  };
  const server = await startTestServer({ adapters, hasWorker: false });
  onTestFinished(server.stop);
  return server;
}

test('a server without settings offers only the password', async () => {
  const server = await startServerWithSettings({});
  expect((await sendApiRequest('GET', `${server.url}/auth/methods`)).body).toEqual({
    hasApple: false,
    googleWebClientId: null,
    hasOrganizations: false,
    hasMail: false,
  });
});

test('a server offers each method that it has configured', async () => {
  const server = await startServerWithSettings({
    APPLE_CLIENT_ID: 'apple-client',
    GOOGLE_WEB_CLIENT_ID: 'google-client',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'no-reply@example.com',
  });
  await seedOrganization(server);
  expect((await sendApiRequest('GET', `${server.url}/auth/methods`)).body).toEqual({
    hasApple: true,
    googleWebClientId: 'google-client',
    hasOrganizations: true,
    hasMail: true,
  });
});
