import {about} from './about';

export const account = {
  about,
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{limits.passwordMinLength, integer}} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: {
    title: 'Your Hotar account',
    purpose:
      'An account keeps your measurements safe and lets you send them to the town hall.',
    signIn: 'Sign in',
    signUp: 'Sign up',
    createAccount: 'Create account',
    firstTime: 'New to Hotar? You need an account first.',
    switchToSignUp: 'Sign up with this address',
    requestLink: 'E-mail me a sign-in link',
    linkHint: 'Forgot your password?',
    linkHintSignUp: 'Prefer not to have a password?',
    privacy: 'How we use your data',
    skip: 'Continue without an account',
    expired: 'Sign in again to sync. Everything on this phone is kept.',
    success: 'Signed in as {{email}}',
  },
  link: {
    sentTitle: 'Check your e-mail',
    sentMessage:
      'We sent a link to {{email}}. Open it on this phone within 15 minutes. If you cannot find it, look in Spam.',
    resend: 'Send the link again',
    resent: 'We sent a new link.',
    changeAddress: 'Use another address',
    redeeming: 'Signing you in…',
    failedTitle: 'The link did not work',
    backToForm: 'Get a new link',
    switchTitle: 'You are already signed in',
    switchMessage:
      'This phone uses the account {{email}}. The link may open a different account.',
    switchConfirm: 'Sign in with the link',
    switchCancel: 'Stay in this account',
  },
  confirmEmail: {
    title: 'Confirm e-mail',
    pending: 'Confirming your address…',
    success: 'Your address is confirmed',
    successMessage:
      'Replies from the town hall and your copies will reach you.',
    failedHint: 'You can ask for a new link in Settings, under E-mail.',
  },
  moveItems: {
    title_one: 'Move {{count, integer}} measurement into your account?',
    title_other: 'Move {{count, integer}} measurements into your account?',
    message:
      'What was measured on this phone without an account will be saved to {{email}}. Otherwise it stays on this phone, and you see it when you sign out.',
    confirm: 'Move to my account',
    cancel: 'Do not move',
  },
  expired: {
    title: 'Sign in again',
    message:
      'You were signed out, so nothing syncs for now. Your measurements are kept on this phone, and are sent when you sign in.',
  },
  deletedElsewhere: {
    title: 'Your account was deleted',
    message: 'Its measurements have been removed from this phone too.',
    unsynced_one:
      '{{count, integer}} measurement was never synced and exists only here. Keep it on this phone, without an account?',
    unsynced_other:
      '{{count, integer}} measurements were never synced and exist only here. Keep them on this phone, without an account?',
    keep: 'Keep on this phone',
    discard: 'Delete for good',
  },
  conflicts: {
    title: 'Changed on two phones',
    message:
      'Nothing was lost. Check the result, and delete what you do not need.',
    copied: 'The other version, kept as a private copy',
    restored:
      'Deleted on one phone, but edited later on another, so it was kept',
  },
  settings: {
    title: 'Settings',
    account: 'Account',
    signedOutTitle: 'You are not signed in',
    signedOutMessage:
      'Your measurements exist only here. Sign in to keep them safe, share them and send them to the town hall.',
    confirmed: 'Confirmed',
    notConfirmed: 'Not confirmed',
    displayName: 'Display name',
    notSet: 'Not set',
    setPassword: 'Set a password',
    changePassword: 'Change password',
    moderation: 'Moderation',
    moderationHint: 'Reports, experts and town hall addresses',
    anonymousItems_one: '{{count, integer}} measurement without an account',
    anonymousItems_other: '{{count, integer}} measurements without an account',
    anonymousItemsHint: 'Move into this account',
    preferences: 'Preferences',
    inputFormat: 'Default input format',
    inputFormats: {
      stereo70: 'Stereo 70 (X, Y)',
      latLon: 'Latitude and longitude',
    },
    inputFormatHints: {
      stereo70: 'As in cadastre papers',
      latLon: 'As in map apps',
    },
    language: 'Language',
    phoneLanguage: 'Same as the phone',
    crashReports: 'Send crash reports',
    crashReportsHint: 'Technical details only, never your measurements',
    data: 'My data',
    exportAll: 'Export all my items',
    exportAllHint: 'CSV, DXF, KML or GeoJSON',
    nothingToExport: 'You have no measurements to export yet.',
    about: 'About Hotar',
    version: 'Hotar {{version}}',
    saved: 'Saved',
  },
  sync: {
    upToDate: 'Everything is saved to your account',
    syncing: 'Syncing…',
    offline: 'Offline. Sync continues when you are connected.',
    pending_one: '{{count, integer}} item is waiting to sync',
    pending_other: '{{count, integer}} items are waiting to sync',
    syncNow: 'Sync now',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will see your measurements again when you sign in.',
    unsynced_one:
      '{{count, integer}} item is not synced yet. It stays on this phone only, and is sent when you sign in to this account again.',
    unsynced_other:
      '{{count, integer}} items are not synced yet. They stay on this phone only, and are sent when you sign in to this account again.',
    pendingDeletion:
      'A deletion is not synced yet. Until you sign in again, the item stays in your account, and on the map if it is public.',
    queued_one:
      '{{count, integer}} e-mail is waiting, and is not sent until you sign in again.',
    queued_other:
      '{{count, integer}} e-mails are waiting, and are not sent until you sign in again.',
    done: 'You are signed out',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'The account {{email}} is deleted for good, on every phone. E-mails not sent yet are cancelled. Requests that a town hall has received cannot be taken back.',
    items_one:
      'You will lose {{count, integer}} measurement. Export it first if you need it.',
    items_other:
      'You will lose {{count, integer}} measurements. Export them first if you need them.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
  changeEmail: {
    title: 'E-mail address',
    confirmed: '{{email}} is confirmed.',
    unconfirmedTitle: 'Not confirmed yet',
    unconfirmed:
      'Open the link that we sent to {{email}}. If the address is wrong, correct it below.',
    resend: 'Send the link again',
    sent: 'We sent a confirmation link to {{email}}',
    hint: 'You sign in with it, and the town hall replies to it.',
  },
  displayName: {
    hint: 'Shown to the people you share a measurement with.',
  },
  setPassword: {
    label: 'New password',
    message:
      'Your other phones will be signed out. Their measurements are kept.',
    saved: 'Password saved',
  },
};

export const accountErrors = {
  network_unreachable:
    "Can't reach server. Check your connection and try again.",
  invalid_request:
    'The server did not accept this. Update the app and try again.',
  endpoint_not_found: 'This version of the app is too old. Update it.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'The server had a problem. Try again in a moment.',
  service_unavailable: 'The server is unavailable. Try again in a few minutes.',
  unauthorized: 'Sign in again to continue.',
  account_deleted: 'This account was deleted.',
  invalid_credentials: 'Wrong e-mail or password.',
  forbidden: 'Only moderators can do this.',
  email_taken: 'This address already has an account.',
  invalid_link: 'This link has expired or was already used.',
  invalid_email: 'Enter an e-mail address such as name@example.com.',
  password_required: 'Enter your password.',
  password_too_short:
    'Use at least {{limits.passwordMinLength, integer}} characters.',
  password_too_long:
    'Use at most {{limits.passwordMaxLength, integer}} characters.',
};
