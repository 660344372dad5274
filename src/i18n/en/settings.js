import privacyNotice from './privacyNotice.js';

export default {
  editName: 'Edit your name',
  accountCode: 'Account code',
  accountCodeHint: 'An admin needs it to make you a supervisor.',

  language: 'Language',
  thisLanguage: 'English',
  otherLanguage: 'العربية',
  switchLanguageTitle: 'Switch to Arabic?',
  switchLanguageBody: 'Mahatta will restart to change its language.',
  useThisLanguage: 'Use English',
  governorate: 'Governorate',
  chooseGovernorate: 'Choose your governorate',

  signingIn: 'Signing in',
  fingerprint: 'Sign in with fingerprint',
  fingerprint_face: 'Sign in with Face ID',
  sensorProblems: {
    noSensor: 'This phone has no fingerprint sensor.',
    notEnrolled: "Add a fingerprint in the phone's settings first.",
    notEnrolled_face: "Set up Face ID in the phone's settings first.",
    tooWeak: "This phone's face unlock is not secure enough. Add a fingerprint in its settings.",
    notAllowed: "Allow Face ID for Mahatta in the phone's settings first.",
    lockedOut: 'Too many tries. Unlock the phone with its passcode, then try again.',
  },
  turnOff: {
    title: 'Turn off fingerprint sign-in?',
    title_face: 'Turn off Face ID sign-in?',
    body: 'You stay signed in, and Mahatta will open on this phone without a lock.',
    confirm: 'Turn off',
  },
  fingerprintPhones: 'Fingerprint phones',
  fingerprintPhones_face: 'Face ID and fingerprint phones',
  phonesIntro: 'These phones open your account without its password. Remove any that you lose.',
  noPhones: 'No phones yet',
  noPhonesHint: 'Turn on fingerprint sign-in in Settings, and this phone will be listed here.',
  noPhonesHint_face: 'Turn on Face ID sign-in in Settings, and this phone will be listed here.',
  unnamedPhone: 'Phone',
  thisPhone: 'This phone: {{name}}',
  lastUsed: 'Last used {{date}} at {{time}}',
  removeNamed: 'Remove {{name}}',
  removePhone: {
    title: 'Remove {{name}}?',
    body: 'It is signed out at once, and will need your password to sign in again.',
    confirm: 'Remove',
  },
  changePassword: 'Change password',
  currentPassword: 'Current password',
  changePasswordNote: 'Your other phones will be signed out, and will need the new password.',
  passwordChanged: 'Your password is changed.',

  yourData: 'Your data',
  privacy: 'Privacy notice',
  privacyNotice,
  requestDeletion: 'Request account deletion',
  deletionTitle: 'Delete your account?',
  deletionBody:
    'Your admin is told, and within 30 days your details, subscriptions and receipts are erased. Your pass stops working then. The request cannot be taken back.',
  confirmDeletion: 'Request deletion',
  deletionRequested: 'Account deletion requested',
  deletionDue: 'Your data will be erased by {{date}}.',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signingOut: {
    stopsSharing: "A trip is under way, and this phone will stop sharing the bus's position.",
    keepsFingerprint: 'Alerts stop on this phone. Your fingerprint will sign you back in.',
    keepsFingerprint_face: 'Alerts stop on this phone. Face ID will sign you back in.',
    needsPassword:
      'Alerts stop on this phone. You will need your password and a connection to sign back in.',
  },
};
