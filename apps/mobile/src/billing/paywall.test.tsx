import { createFakeBilling } from '../../../../dev/mobile/fakeBilling';
import {
  createPhoneDevice,
  createUser,
  renderApps,
  renderSignedInApp,
} from '../../../../tests/support/jest/renderApp';
import { CONTRACT_CLIP_PATH } from '../../../../tests/support/mediaFixtures';
import { createServerBilling } from './serverBilling';

const grantPro = client => client.fetchJson('PUT', '/dev/plan', { plan: 'pro' });
const fetchEntitlement = client => client.fetchJson('GET', '/billing/entitlement');

async function renderPaywall(createBilling) {
  const client = await createUser();
  const [phone] = renderApps([createPhoneDevice()], createBilling);
  await phone.signIn(client.profile.email);
  await phone.openTab('Account');
  await phone.pressLabel('See plans');
  return { client, phone };
}

test('in a release build a purchase is a request to the operator', async () => {
  const { client, phone } = await renderPaywall(createServerBilling);
  await phone.findByText('Ask this server’s operator how to pay.');
  await phone.pressLabel('Get Pro');
  await phone.findByText(/^Request sent/);
  expect(await fetchEntitlement(client)).toEqual({ plan: 'free', requestedPlan: 'pro' });
});

test("the operator's confirmation reaches an open Paywall", async () => {
  const { client, phone } = await renderPaywall(createServerBilling);
  await phone.pressLabel('Get Pro');
  await phone.findByText(/^Request sent/);
  await grantPro(client);
  expect(await phone.findByText(/^You’re on Pro/)).toBeOnTheScreen();
});

test.each([
  ['Is cancelled', 'Purchase cancelled. You were not charged.'],
  ['Fails', 'The payment did not go through. You were not charged.'],
])('the simulated result "%s" keeps the free plan', async (result, expectedMessage) => {
  const { client, phone } = await renderPaywall(createFakeBilling);
  await phone.pressLabel(result);
  await phone.pressLabel('Get Pro');
  await phone.findByText(expectedMessage);
  expect((await fetchEntitlement(client)).plan).toBe('free');
});

test.each([
  ['free', 'No purchase was found for this account.'],
  ['pro', 'Pro is active on this account.'],
])('Restore purchases reports the %s plan', async (plan, expectedMessage) => {
  const { client, phone } = await renderPaywall(createServerBilling);
  await client.fetchJson('PUT', '/dev/plan', { plan });
  await phone.pressLabel('Restore purchases');
  expect(await phone.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a Pro user at the limit sees the reset date and no offer', async () => {
  const client = await createUser();
  await grantPro(client);
  await client.fetchJson('POST', '/dev/exhaust-minutes');
  const phone = await renderSignedInApp(client);
  await phone.device.filePicker.selectFile(CONTRACT_CLIP_PATH);
  for (const label of ['Import', 'Choose a file', 'Save']) await phone.pressLabel(label);

  await phone.findByText('Your plan');
  expect(phone.getByText(/They reset .*\d{4}/)).toBeOnTheScreen();
  expect(phone.queryByLabelText('Get Pro')).toBeNull();
});
