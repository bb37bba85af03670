import { readFile } from 'node:fs/promises';

import { createFakeBilling } from '../../../dev/mobile/fakeBilling';
import { createFilteredFile } from '../mediaFixtures';
import { createPhoneDevice, createUser, renderApps } from './renderApp';

/** Returns a phone on Order Review, for a new user's ready file of `durationSec`. */
export async function renderOrderReview(durationSec, createBilling = createFakeBilling) {
  const client = await createUser();
  const path = await createFilteredFile(`[0]apad=whole_dur=${durationSec}`, 'flac');
  const file = await client.uploadFile(await readFile(path));
  await client.waitForTranscription(file.id);

  const [phone] = renderApps([createPhoneDevice()], createBilling);
  await phone.signIn(client.profile.email);
  await phone.pressText(file.title);
  await phone.pressLabel('More actions');
  await phone.pressLabel('Order human review');
  const fetchOrders = async () =>
    (await client.fetchJson('GET', '/sync')).changes.reviewOrders ?? [];
  return { client, file, phone, fetchOrders };
}
