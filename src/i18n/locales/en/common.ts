export const common = {
  back: 'Back',
  cancel: 'Cancel',
  change: 'Change',
  clear: 'Clear',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  go: 'Go',
  loading: 'Loading',
  notNow: 'Not now',
  retry: 'Retry',
  save: 'Save',
  signIn: 'Sign in',
  loadFailed: 'This could not be loaded',
  offlineTitle: 'You are offline',
  offlineMessage: 'Connect to the Internet and try again.',
  today: 'today, {{time}}',
  yesterday: 'yesterday, {{time}}',
  cornerCount_one: '{{count, integer}} corner',
  cornerCount_other: '{{count, integer}} corners',
  discardChanges: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
};

export const commonErrors = {
  unknown: 'Something went wrong. Try again.',
  storage_failed:
    'The phone could not store this. Free some space and try again.',
};
