export const trash = {
  title: 'Trash',
  moved: 'Moved to Trash.',
  undo: 'Undo',
  emptyTitle: 'Trash is empty',
  emptyMessage: 'A recording that you delete stays here for 30 days. Then it is erased for good.',
  daysLeft_zero: '{{summary}} · Being erased',
  daysLeft_one: '{{summary}} · {{count}} day left',
  daysLeft_other: '{{summary}} · {{count}} days left',
  restore: 'Restore',
  purge: 'Delete now',
  purgeTitle: 'Delete for good?',
  purgeMessage:
    '“{{title}}” will be erased from the server and all your devices, with its transcript and its quotes in your analyses. This cannot be undone.',
  purgeConfirm: 'Delete for good',
};
