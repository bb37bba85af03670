export const billing = {
  title: 'Plans',
  currentPlan: 'Your plan',
  monthlyPrice: '{{price}} a month',
  planMinutes: '{{minutes, number}} transcription minutes a month',
  planRuns: '{{runs, number}} analysis runs a month',
  planUnlimitedRuns: 'Unlimited analysis runs',
  includedInEveryPlan:
    'Recording, playback, editing, search and export are in every plan. Human review is paid per order.',

  limitReached: {
    minutes_zero: 'You’ve used this month’s minutes',
    minutes_one: 'Only {{count}} minute is left this month',
    minutes_other: 'Only {{count, number}} minutes are left this month',
    analysisRuns: 'You’ve used this month’s analysis runs',
  },
  limitReset: {
    minutes:
      'Your recording is safe, and will be transcribed when you have enough minutes. They reset {{date}}.',
    analysisRuns: 'Your earlier results stay in History. Runs reset {{date}}.',
  },

  getPro: 'Get Pro',
  restore: 'Restore purchases',
  restored: {
    free: 'No purchase was found for this account.',
    pro: 'Pro is active on this account.',
  },
  purchaseCancelled: 'Purchase cancelled. You were not charged.',
  requestSent:
    'Request sent. Pay as described above, and Pro starts when the operator confirms it.',
  upgraded: 'You’re on Pro. Anything that was waiting now continues.',

  howToPay: 'How to pay',
  planPayment:
    'The app does not charge you. Get Pro sends a request to this server’s operator, who confirms it once you have paid.',
  orderPayment:
    'The app does not charge you. Pay this server’s operator, who then starts the review.',
  reference: 'Include this reference',
};

export const billingErrors = {
  minutes_exhausted: 'Your plan does not have enough minutes left this month.',
  analysis_runs_exhausted: 'Your plan has no analysis runs left this month.',
  payment_failed: 'The payment did not go through. You were not charged.',
};
