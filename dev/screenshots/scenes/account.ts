import type { Page } from 'playwright-core';

import { runOwnerTransaction } from '../../../apps/server/src/db/ownerTransaction';
import { reserveMinutes } from '../../../apps/server/src/usage/usageLedger';
import {
  locateLabel,
  locateText,
  pickFileOnPage,
  signInOnPage,
} from '../../../tests/support/browser';
import { createSpeechFile } from '../../../tests/support/mediaFixtures';
import { seedOrganization } from '../../../tests/support/seedOrganization';
import { seedReadyFile } from '../../../tests/support/seedReadyFile';
import { TEST_PASSWORD } from '../../../tests/support/testClient';
import type { SceneContext } from '../scene';

const USED_MINUTES = 31;

async function clickLabels(page: Page, ...labels: string[]): Promise<void> {
  for (const label of labels) await locateLabel(page, label).click();
}

export async function captureSignIn({ page, server, saveScreenshot }: SceneContext): Promise<void> {
  await seedOrganization(server, {
    domain: 'example.org',
    complianceStandards: ['SOC 2 Type II', 'HIPAA', 'CJIS'],
    retentionDays: 365,
  });
  await page.reload();
  await locateLabel(page, 'Sign in with your organization').waitFor();
  await saveScreenshot('sign-in');
  await clickLabels(page, 'Sign in');
  await saveScreenshot('sign-in-invalid');
  await locateLabel(page, 'Email').fill('reportr@example.com');
  await locateLabel(page, 'Password').fill(TEST_PASSWORD);
  await clickLabels(page, 'Sign in');
  await locateLabel(page, 'Create account').waitFor();
  await saveScreenshot('sign-in-new-account');
  await clickLabels(page, 'Cancel', 'Forgot password?');
  await saveScreenshot('reset-password');
  await clickLabels(page, 'Send code');
  await locateLabel(page, 'Code').waitFor();
  await saveScreenshot('reset-password-code');
  await clickLabels(page, 'Back', 'Sign in with your organization');
  await locateLabel(page, 'Work email').fill('member@example.org');
  await saveScreenshot('sign-in-organization');
  await clickLabels(page, 'Continue', 'Account tab');
  await locateText(page, 'HIPAA').waitFor();
  await saveScreenshot('account-member');
}

export async function captureAccount({
  page,
  server,
  saveScreenshot,
}: SceneContext): Promise<void> {
  const { database } = server.dependencies;
  const { profile } = await server.signIn('reporter@example.com');
  const { file } = await seedReadyFile(database, profile.id, []);
  await runOwnerTransaction(database, profile.id, transaction =>
    reserveMinutes(transaction, file.id, USED_MINUTES)
  );
  await signInOnPage(page, profile.email);
  await clickLabels(page, 'Account tab');
  await locateLabel(page, 'Verify').waitFor();
  await saveScreenshot('account');
  await clickLabels(page, 'Verify');
  await locateLabel(page, 'Code').waitFor();
  await saveScreenshot('account-verify-email');
  await clickLabels(page, 'Close', 'Edit name');
  await saveScreenshot('account-edit-name');
  await clickLabels(page, 'Close', 'Custom vocabulary');
  await saveScreenshot('vocabulary-empty');
  await locateLabel(page, 'Names or terms').fill('voir dire, Łódź, estoppel, mRNA');
  await clickLabels(page, 'Add');
  await locateLabel(page, 'Remove mRNA').waitFor();
  await saveScreenshot('vocabulary');
  await clickLabels(page, 'Back', 'Security and privacy');
  await saveScreenshot('security');
  await clickLabels(page, 'Back', 'Devices');
  await locateText(page, 'This device').waitFor();
  await saveScreenshot('devices');
  await clickLabels(page, 'Sign out Test client');
  await saveScreenshot('devices-sign-out');
}

export async function captureUnsentWork({
  page,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await signIn();
  await clickLabels(page, 'Import');
  await pickFileOnPage(page, 'Choose a file', await createSpeechFile(20, 'm4a'));
  await locateLabel(page, 'Title').fill('Call with the insurer');
  await page.context().setOffline(true);
  await clickLabels(page, 'Save');
  await locateText(page, 'Saved on this phone. It uploads').waitFor();
  await clickLabels(page, 'Back', 'Account tab', 'Devices');
  await saveScreenshot('devices-offline');
  await clickLabels(page, 'Back', 'Sign out');
  await saveScreenshot('account-sign-out');
  await clickLabels(page, 'Cancel');
  await saveScreenshot('account-offline');
  await clickLabels(page, 'Export all data');
  await saveScreenshot('account-export');
  await clickLabels(page, 'Cancel', 'Delete account');
  await saveScreenshot('delete-account');
  await client.fetchJson('DELETE', '/account', { confirmationEmail: client.profile.email });
  await page.context().setOffline(false);
  await locateLabel(page, 'Erase and sign out').waitFor();
  await saveScreenshot('account-deleted');
}
