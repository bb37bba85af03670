export const common = {
  appName: 'Quotepin',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  filter: 'Filter',
  tabLabel: '{{name}} tab',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  loading: 'Loading',
  loadFailed: 'This could not be loaded',
  retry: 'Retry',
  save: 'Save',
  tabs: {
    Library: 'Library',
    Search: 'Search',
    Templates: 'Templates',
    History: 'History',
    Account: 'Account',
  },
};

export const commonErrors = {
  unknown: 'Something went wrong. Please try again.',
  network_unavailable: 'The server cannot be reached. Check your connection and try again.',
  internal_error: 'The server had a problem. Please try again.',
  not_found: 'This no longer exists.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  storage_full: 'The server is out of storage. Tell its operator, then try again.',
};
