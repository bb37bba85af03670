import { expect, test } from 'vitest';

import { listOrderSteps } from './listOrderSteps';

test('an open order has every step up to its delivery', () => {
  expect(listOrderSteps({ status: 'paid', paymentRef: 'transfer 1' })).toEqual([
    { status: 'quoted', state: 'completed' },
    { status: 'paid', state: 'current' },
    { status: 'in_review', state: 'upcoming' },
    { status: 'delivered', state: 'upcoming' },
  ]);
});

test('a refunded order has no upcoming step', () => {
  const steps = listOrderSteps({ status: 'refunded', paymentRef: 'transfer 1' });
  expect(steps.map(step => step.status)).toEqual(['quoted', 'paid', 'refunded']);
});

test('an order that failed before its payment has no paid step', () => {
  const steps = listOrderSteps({ status: 'failed', paymentRef: null });
  expect(steps.map(step => step.status)).toEqual(['quoted', 'failed']);
});
