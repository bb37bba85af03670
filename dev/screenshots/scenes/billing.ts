import { randomUUID } from 'node:crypto';

import { PLAN_LIMITS } from '@quotepin/core';
import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../../../apps/server/src/db/database';
import { runOwnerTransaction } from '../../../apps/server/src/db/ownerTransaction';
import { reviewOrders } from '../../../apps/server/src/db/tables/reviewOrders';
import { setOrderStatus } from '../../../apps/server/src/review-orders/orderRows';
import { recordRefund } from '../../../apps/server/src/review-orders/payments';
import { reserveAnalysisRun } from '../../../apps/server/src/usage/usageLedger';
import { locateLabel, locateText, pickFileOnPage } from '../../../tests/support/browser';
import { CONTRACT_CLIP_PATH } from '../../../tests/support/mediaFixtures';
import { seedReadyFile } from '../../../tests/support/seedReadyFile';
import { orderReview } from '../../../tests/support/seedReviewOrder';
import type { SceneContext } from '../scene';

const FILE_FIELDS = { title: 'Deposition of the site manager', durationSec: 600 };

async function openReadyFile({ page, server, client, signIn }: SceneContext): Promise<string> {
  const turns = ['The contract was signed on the third of March.'];
  const { file } = await seedReadyFile(
    server.dependencies.database,
    client.profile.id,
    turns,
    FILE_FIELDS
  );
  await signIn();
  await locateText(page, file.title).click();
  return file.id;
}

async function captureText(
  { page, saveScreenshot }: SceneContext,
  text: string,
  name: string
): Promise<void> {
  await locateText(page, text).waitFor();
  await saveScreenshot(name);
}

async function importFileAtLimit({ page, client, signIn }: SceneContext): Promise<void> {
  await client.fetchJson('POST', '/dev/exhaust-minutes');
  await signIn();
  await locateLabel(page, 'Import').click();
  await pickFileOnPage(page, 'Choose a file', CONTRACT_CLIP_PATH);
  await locateLabel(page, 'Save').click();
}

export async function capturePaywall(context: SceneContext): Promise<void> {
  const { page } = context;
  await importFileAtLimit(context);
  await captureText(context, 'Get Pro', 'paywall');
  await locateLabel(page, 'Get Pro').click();
  await captureText(context, 'You’re on Pro', 'paywall-upgraded');
}

export async function captureProLimit(context: SceneContext): Promise<void> {
  const { page, client } = context;
  await client.fetchJson('PUT', '/dev/plan', { plan: 'pro' });
  await importFileAtLimit(context);
  await captureText(context, 'Restore purchases', 'paywall-pro-limit');
  await page.context().setOffline(true);
  for (const label of ['Back', 'See plans']) await locateLabel(page, label).click();
  await captureText(context, 'This could not be loaded', 'paywall-offline');
}

export async function captureFailedPurchase(context: SceneContext): Promise<void> {
  const { page, server, client } = context;
  await runOwnerTransaction(server.dependencies.database, client.profile.id, async transaction => {
    for (let runCount = 0; runCount < PLAN_LIMITS.free.analysisRuns; runCount++)
      await reserveAnalysisRun(transaction, randomUUID());
  });
  await openReadyFile(context);
  for (const label of ['Summary', 'Run']) await locateLabel(page, label).click();
  await captureText(context, 'Get Pro', 'paywall-runs');
  for (const label of ['Fails', 'Get Pro']) await locateLabel(page, label).click();
  await captureText(context, 'did not go through', 'paywall-failed');
}

export async function captureOrderReview(context: SceneContext): Promise<void> {
  const { page, server, client } = context;
  const { database } = server.dependencies;
  const fileId = await openReadyFile(context);
  for (const label of ['More actions', 'Order human review'])
    await locateLabel(page, label).click();
  await captureText(context, 'Price per minute', 'review-quote');
  await locateLabel(page, 'Continue to payment').click();
  await captureText(context, 'Pay for the review', 'review-pay-sheet');
  await locateLabel(page, 'Close').click();
  await captureText(context, 'Waiting for your payment', 'review-quoted');
  for (const label of [/^Pay /, 'Simulate payment']) await locateLabel(page, label).click();
  await captureText(context, 'in line for a reviewer', 'review-paid');

  const { id } = await database
    .select()
    .from(reviewOrders)
    .where(eq(reviewOrders.fileId, fileId))
    .then(getOnlyRow);
  await setOrderStatus(database, id, 'in_review');
  await captureText(context, 'A reviewer is working', 'review-in-review');
  await client.fetchJson('POST', `/dev/review-orders/${id}/deliver`);
  await captureText(context, 'Open the transcript', 'review-delivered');
  await recordRefund(database, id);
  await captureText(context, 'has returned your payment', 'review-refunded');

  const { orderId } = await orderReview(client, fileId);
  await setOrderStatus(database, orderId, 'failed');
  await locateText(page, 'could not be completed').waitFor();
  await page.context().setOffline(true);
  await captureText(context, 'You’re offline', 'review-failed-offline');
}
