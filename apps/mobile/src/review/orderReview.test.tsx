import { renderOrderReview } from '../../../../tests/support/jest/renderOrderReview';
import { createServerBilling } from '../billing/serverBilling';

const DURATION_SEC = 5;

test('the quote says that a person will hear the audio, before any order exists', async () => {
  const { phone, fetchOrders } = await renderOrderReview(DURATION_SEC);
  await phone.findByText(/A person will hear this recording/);
  expect(await fetchOrders()).toEqual([]);
});

test("in a release build the pay sheet has the operator's instructions and the order id", async () => {
  const { phone, fetchOrders } = await renderOrderReview(DURATION_SEC, createServerBilling);
  await phone.pressLabel('Continue to payment');
  await phone.findByText('Ask this server’s operator how to pay.');
  const [order] = await fetchOrders();
  expect(phone.getByText(order.id)).toBeOnTheScreen();
});

test('a failed payment leaves the order quoted', async () => {
  const { phone, fetchOrders } = await renderOrderReview(DURATION_SEC);
  for (const label of ['Continue to payment', 'Fails', 'Simulate payment'])
    await phone.pressLabel(label);
  await phone.findByText(/The payment did not go through/);
  expect(await fetchOrders()).toMatchObject([{ status: 'quoted' }]);
});

test('withdrawing an unpaid order returns to the quote', async () => {
  const { phone, fetchOrders } = await renderOrderReview(DURATION_SEC);
  for (const label of ['Continue to payment', 'Close', 'Withdraw order', 'Withdraw'])
    await phone.pressLabel(label);
  await phone.findByLabelText('Continue to payment');
  expect(await fetchOrders()).toEqual([]);
});

test('an order whose response is lost arrives through the sync', async () => {
  const { phone } = await renderOrderReview(DURATION_SEC);
  phone.device.network.injectFaults(request =>
    request === 'POST /review-orders' ? 'loseResponse' : undefined
  );
  await phone.pressLabel('Continue to payment');
  expect(await phone.findByText('Waiting for your payment to be confirmed.')).toBeOnTheScreen();
});
