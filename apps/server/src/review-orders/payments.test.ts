import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { CORRECTED_DRAFT, seedReviewOrder } from '../../../../tests/support/seedReviewOrder';
import { startTestServer } from '../../../../tests/support/testServer';
import { reviewOrders } from '../db/tables/reviewOrders';
import { purgeAccount } from '../purge/purgeAccount';
import { deliverOrder } from './deliverOrder';
import { listPayments } from './listings';
import { setOrderStatus } from './orderRows';
import { recordPayment, recordRefund } from './payments';

const PAYMENT_REF = 'transfer 1';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;

const findListedPayment = async orderId =>
  (await listPayments(database)).find(payment => payment.orderId === orderId);

async function seedPaidOrder() {
  const order = await seedReviewOrder(server);
  await recordPayment(database, order.orderId, PAYMENT_REF);
  return order;
}

test('the ETA counts from the payment, not from the quote', async () => {
  const { orderId } = await seedReviewOrder(server);
  await database
    .update(reviewOrders)
    .set({ etaAt: '2020-01-01T00:00:00Z' })
    .where(eq(reviewOrders.id, orderId));
  const { etaAt } = await recordPayment(database, orderId, PAYMENT_REF);
  expect(Date.parse(etaAt)).toBeGreaterThan(Date.now());
});

test('a repeated payment changes nothing', async () => {
  const { orderId, fetchOrder } = await seedPaidOrder();
  await setOrderStatus(database, orderId, 'in_review');
  const expectedOrder = await fetchOrder();
  await recordPayment(database, orderId, PAYMENT_REF);
  expect(await fetchOrder()).toEqual(expectedOrder);
});

test('a second payment with another reference is refused', async () => {
  const { orderId } = await seedPaidOrder();
  await expect(recordPayment(database, orderId, 'transfer 2')).rejects.toThrow(
    'already paid, with the reference transfer 1'
  );
});

test('the payment of a failed quote is not recorded', async () => {
  const { orderId } = await seedReviewOrder(server);
  await setOrderStatus(database, orderId, 'failed');
  await expect(recordPayment(database, orderId, PAYMENT_REF)).rejects.toThrow('cannot become paid');
  expect(await findListedPayment(orderId)).toBeUndefined();
});

test('an unpaid order cannot be refunded', async () => {
  const { orderId } = await seedReviewOrder(server);
  await setOrderStatus(database, orderId, 'failed');
  await expect(recordRefund(database, orderId)).rejects.toThrow('No payment is recorded');
});

test('a paid order that fails is listed as due for a refund', async () => {
  const { orderId } = await seedPaidOrder();
  await setOrderStatus(database, orderId, 'failed');
  expect((await findListedPayment(orderId)).state).toBe('refund_due');
});

test('a repeated refund changes nothing', async () => {
  const { orderId, fetchOrder } = await seedPaidOrder();
  await recordRefund(database, orderId);
  const { changeSequence } = await fetchOrder();
  await recordRefund(database, orderId);
  expect(await fetchOrder()).toMatchObject({ status: 'refunded', changeSequence });
});

test.each(['in_review', 'failed'])('a refunded order cannot become %s', async status => {
  const { orderId } = await seedPaidOrder();
  await recordRefund(database, orderId);
  await expect(setOrderStatus(database, orderId, status)).rejects.toThrow(
    `cannot become ${status}`
  );
});

test('the payment of a purged file is listed as due for a refund', async () => {
  const { orderId, purgeFile } = await seedPaidOrder();
  await purgeFile();
  expect(await findListedPayment(orderId)).toMatchObject({
    state: 'refund_due',
    paymentRef: PAYMENT_REF,
    amountCents: 150,
  });
});

test('the payment of a purged file can be refunded', async () => {
  const { orderId, purgeFile } = await seedPaidOrder();
  await purgeFile();
  await recordRefund(database, orderId);
  expect((await findListedPayment(orderId)).state).toBe('refunded');
});

test('no refund is due for a file that is purged after its delivery', async () => {
  const { orderId, purgeFile } = await seedPaidOrder();
  await deliverOrder(database, orderId, CORRECTED_DRAFT);
  await purgeFile();
  expect((await findListedPayment(orderId)).state).toBe('delivered');
});

test('the payment of a purged account stays, without its email', async () => {
  const { client, orderId } = await seedPaidOrder();
  await client.fetchJson('DELETE', '/account', { confirmationEmail: client.profile.email });
  await purgeAccount(server.dependencies, client.profile.id);
  expect(await findListedPayment(orderId)).toMatchObject({ email: null, paymentRef: PAYMENT_REF });
});
