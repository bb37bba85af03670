import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startBundledPreview } from '../../../../dev/server/startPreview';
import {
  launchBrowser,
  locateLabel,
  locateText,
  openPreview,
  signInOnPage,
} from '../../../../tests/support/browser';
import { seedOrganization } from '../../../../tests/support/seedOrganization';
import { startTestServer } from '../../../../tests/support/testServer';

// These flows need the server's mail or database, which Jest cannot reach, so they run in Chromium.
const server = await startTestServer({ hasWorker: false });
const preview = await startBundledPreview(server.url);
const browser = await launchBrowser();
afterAll(async () => {
  await browser.close();
  await preview.stop();
  await server.stop();
});

async function openPage() {
  const page = await openPreview(browser, preview.url);
  onTestFinished(() => page.close());
  return page;
}

async function enterMailedCode(page) {
  await locateLabel(page, 'Code').waitFor();
  await locateLabel(page, 'Code').fill(server.mailLines.at(-1).match(/code is (\d+)/)[1]);
}

const expectText = (page, text) => expect.poll(() => locateText(page, text).isVisible()).toBe(true);

test('a mailed code resets the password and signs in', async () => {
  const { profile } = await server.signIn();
  const page = await openPage();
  await locateLabel(page, 'Email').fill(profile.email);
  await locateLabel(page, 'Forgot password?').click();
  await locateLabel(page, 'Send code').click();
  await enterMailedCode(page);
  await locateLabel(page, 'New password').fill('new-password-1');
  await locateLabel(page, 'Save and sign in').click();
  await expectText(page, 'No recordings yet');
});

test('a mailed code verifies the email', async () => {
  const { profile } = await server.signIn();
  const page = await openPage();
  await signInOnPage(page, profile.email);
  await locateLabel(page, 'Account tab').click();
  await locateLabel(page, 'Verify').click();
  await enterMailedCode(page);
  await locateLabel(page, 'Verify email').click();
  await expectText(page, 'Your email is verified.');
});

test('a member who types a password is led to the organization, then sees its badge and retention', async () => {
  const { domain } = await seedOrganization(server, {
    complianceStandards: ['HIPAA'],
    retentionDays: 90,
  });
  const page = await openPage();
  await locateLabel(page, 'Email').fill(`member@${domain}`);
  await locateLabel(page, 'Password').fill('any-password');
  for (const label of ['Sign in', 'Continue', 'Account tab'])
    await locateLabel(page, label).click();
  await expectText(page, 'HIPAA');
  await expectText(page, 'Recordings move to the trash 90 days after they are made');
});
