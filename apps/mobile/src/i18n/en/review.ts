export const review = {
  title: 'Human review',
  headline: 'A person checks every word',
  accuracy: 'The review service commits to 99% accuracy or better.',
  privacy: 'A person will hear this recording and read its transcript.',
  versions: 'The reviewed transcript becomes the current one. The machine version is kept.',

  price: 'Price',
  length: 'Length',
  minuteCount_one: '{{count}} minute',
  minuteCount_other: '{{count}} minutes',
  pricePerMinute: 'Price per minute',
  total: 'Total',
  eta: 'Delivery',
  turnaround: '{{days}} days after payment',
  paymentRef: 'Reference',

  continueToPayment: 'Continue to payment',
  pay: 'Pay {{total}}',
  paySheetTitle: 'Pay for the review',
  cancelOrder: 'Withdraw order',
  cancelTitle: 'Withdraw this order?',
  cancelMessage:
    'If you have already sent the payment, keep the order so that the operator can confirm it.',
  confirmCancel: 'Withdraw',
  openTranscript: 'Open the transcript',
  orderAgain: 'Order again',

  statusTitle: 'Order status',
  status: {
    quoted: 'Ordered',
    paid: 'Paid',
    in_review: 'In review',
    delivered: 'Delivered',
    refunded: 'Refunded',
    failed: 'Failed',
  },
  statusDetail: {
    quoted: 'Waiting for your payment to be confirmed.',
    paid: 'Your recording is in line for a reviewer.',
    in_review: 'A reviewer is working on your transcript.',
    delivered: 'Your reviewed transcript is ready.',
    refunded: 'The operator has returned your payment.',
    failed:
      'This order could not be completed, and your transcript is unchanged. If you paid, the operator owes you a refund.',
  },
  stepState: { completed: '{{status}}, done', upcoming: '{{status}}, still to come' },
};

export const reviewErrors = {
  order_already_open: 'This recording already has an open order.',
  invalid_order_status: 'This order has moved on, so that is no longer possible.',
  file_not_reviewable:
    'A recording can be reviewed once it is transcribed, and not while it is in the Trash.',
};
