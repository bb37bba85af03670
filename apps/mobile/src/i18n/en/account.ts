export const account = {
  editName: 'Edit name',
  name: 'Name',
  nameInvalid: 'Enter a name of up to 80 characters.',
  usage: {
    title: 'Plan and usage',
    plan: 'Plan',
    plans: { free: 'Free', pro: 'Pro' },
    minutes: 'Minutes this month',
    analysisRuns: 'Analysis runs',
    usedOfLimit: '{{used, number}} of {{limit, number}}',
    usedWithoutLimit: '{{used, number}} · no limit',
    resetDate: 'Resets {{date}}',
    seePlans: 'See plans',
  },
  organization: {
    title: 'Organization',
    standardsSource: 'Compliance standards as recorded by this server’s operator.',
    retention_one:
      'Recordings move to the trash {{count}} day after they are made, and are erased {{trashDays}} days later.',
    retention_other:
      'Recordings move to the trash {{count, number}} days after they are made, and are erased {{trashDays}} days later.',
    noRetention: 'Recordings are kept until you delete them.',
    auditLog: 'Sign-ins, reads, exports, edits and deletions are logged, without their content.',
  },
  settings: 'Settings',
  yourData: 'Your data',
  devices: {
    title: 'Devices',
    current: 'This device',
    lastSeen: 'Last active {{date}}',
    signOut: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'It loses access to your account at once. What it has already downloaded stays stored on it, and can be opened until it next connects.',
    confirm: 'Sign out device',
    onlyDevice: 'Sign in on another phone, and your recordings sync to it.',
  },
  vocabulary: {
    title: 'Custom vocabulary',
    description: 'Names and terms to spell your way',
    intro:
      'Add the names, places and terms in your recordings. New transcripts are more likely to spell them your way.',
    unsupported: 'This server’s speech engine does not use a custom vocabulary. Your list is kept.',
    offline: 'You can change the list when you are back online.',
    empty: 'Start with the people and organizations in your next interview.',
    field: 'Names or terms',
    fieldHint: 'Separate several with commas.',
    add: 'Add',
    remove: 'Remove {{term}}',
    termCount: '{{count}} of {{limit}} terms',
    tooLong: 'A term can have up to {{limit}} characters.',
    tooMany: 'The list holds up to {{limit}} terms. Remove some first.',
    discardTitle: 'Discard what you typed?',
    discardMessage: 'It has not been added to the list.',
  },
  export: {
    title: 'Export all data',
    description: 'Recordings, transcripts and analyses',
    message:
      'You get one ZIP file with your original recordings, every transcript and every analysis, the trash included. It can be large, so Wi-Fi is best.',
    unsent: 'Not on the server yet, so not included: {{summary}}.',
    start: 'Download ZIP',
    downloading: 'Downloading. Keep Quotepin open until it finishes.',
  },
  unsent: {
    recordings_one: '{{count}} recording',
    recordings_other: '{{count}} recordings',
    changes_one: '{{count}} change',
    changes_other: '{{count}} changes',
    both: '{{recordings}} and {{changes}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    synced: 'Everything on this phone has reached the server.',
    unsent:
      'Not sent yet: {{summary}}. Unsent work stays on this phone, and is sent when you sign in here again.',
  },
  security: {
    title: 'Security and privacy',
    server: 'Your server',
    unencrypted: 'This development build connects without encryption.',
    transit: {
      title: 'Encrypted in transit',
      text: 'The released app reaches its server only over an encrypted connection (TLS).',
    },
    training: {
      title: 'Never used for training',
      text: 'Quotepin trains no model on your data. Unless you share them, your audio and text go only to your server, and to the storage, speech engine and language model that its operator chose. The language model is told not to store what it receives.',
    },
    access: {
      title: 'Who can see your data',
      text: 'No other account can. Your server’s operator can, because data is not end-to-end encrypted. If you order a human review, the reviewer hears that recording. The app has no advertising or analytics.',
    },
    phone: {
      title: 'On this phone',
      text: 'Your sign-in is kept in the system keychain. Recordings and transcripts are in the app’s private storage, are left out of cloud backups, and stay there when you sign out.',
    },
    deletion: {
      title: 'Deletion',
      text: 'A deleted recording is erased after {{trashDays}} days in the trash. Deleting your account starts erasing its content from the server at once, and from each signed-in device when it next connects. Payment records and an organization’s audit log stay, without your content. The operator decides how long server backups are kept.',
    },
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone.',
    message:
      'Your recordings, transcripts and analyses are erased from the server and from every signed-in device. Your plan and any open human review end, with no automatic refund.',
    unsent: 'Only on this phone, and also erased: {{summary}}.',
    exportFirst: 'Export all data first',
    field: 'Type your email to confirm',
    confirm: 'Delete my account',
    done: 'The account has been deleted, and its data erased from this phone.',
  },
  deleted: {
    title: 'This account was deleted',
    message:
      'These recordings never reached the server. Save what you want to keep, then erase the account’s data.',
    save: 'Save “{{title}}”',
    erase: 'Erase and sign out',
    confirmTitle: 'Erase from this phone?',
    confirmMessage: 'Any recording that you have not saved elsewhere is lost for good.',
    confirm: 'Erase',
  },
};

export const accountErrors = {
  confirmation_mismatch: 'That is not this account’s email.',
  export_incomplete: 'The export was cut off. Check this phone’s free storage, and try again.',
};
