import { renderOrderReview } from '../support/jest/renderOrderReview';

test('a review of 10 minutes costs 1,500 cents, is paid, and delivers a human transcript', async () => {
  const { client, file, phone, fetchOrders } = await renderOrderReview(600);
  expect(await phone.findByText(/15[.,]00/)).toBeOnTheScreen();

  await phone.pressLabel('Continue to payment');
  await phone.pressLabel('Simulate payment');
  await phone.findByText('Your recording is in line for a reviewer.');
  const [order] = await fetchOrders();
  expect(order).toMatchObject({ minutes: 10, amountCents: 1500, status: 'paid' });

  await client.fetchJson('POST', `/dev/review-orders/${order.id}/deliver`);
  await phone.pressLabel('Open the transcript');
  expect(await phone.findByText('Reviewed by a person.')).toBeOnTheScreen();
  const { transcript } = await client.fetchJson('GET', `/files/${file.id}/transcript`);
  expect(transcript.kind).toBe('human');
});
