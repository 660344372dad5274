export default {
  kept: {
    title: 'What Mahatta keeps',
    body: 'To run your bus service, the server keeps your name, phone number, organization, role, governorate and settings; your subscriptions and their stops; your receipts and their photos; the trips you board; and your alerts.\n\nYour password is kept only in a form that cannot be read back. A receipt photo loses its hidden details, such as where it was taken.',
  },
  seenBy: {
    title: 'Who sees it',
    body: "Your line's supervisors and your organization's admins see your name, subscription, receipts and boardings. Admins see your phone number if you become a supervisor or ask for deletion. Other riders and other organizations see none of it.",
  },
  location: {
    title: 'Location',
    body: "Riders are never asked for their location. A supervisor's phone shares its position only during a trip that it started, and the organization's riders see it as the bus.",
  },
  fingerprint: {
    title: 'Fingerprint and Face ID',
    body: "Your phone checks them itself, and Mahatta never receives them. The server keeps only the phone's model, when it was added and last used, and a way to recognize its sign-in key.",
  },
  onPhone: {
    title: 'On this phone',
    body: 'Your profile, pass and lists are saved so that they open with no signal. Signing out removes them. With fingerprint on, they stay until you choose "Forget this phone" or another account signs in.\n\nFavourites, and receipts and scans that were not sent yet, wait here for your account alone. Uninstalling the app removes them.',
  },
  others: {
    title: 'Other services',
    body: 'WhatsApp receives your phone number and a code when you reset your password. Google or Apple draws the map, and so learns which area it shows.\n\nIf the app crashes, a technical report may go to Sentry, without your name, phone number or photos. Mahatta has no advertising.',
  },
  howLong: {
    title: 'For how long',
    body: "Alerts are deleted after 90 days, and a trip's positions after 30. A sign-in ends after 180 days without use. The rest stays as long as your account does.",
  },
  choices: {
    title: 'Your choices',
    body: "In Settings you can correct your name and ask for your account to be deleted. It is erased within 30 days, with its subscriptions, receipts, photos and alerts. Boarding records and a supervisor's posted updates stay, no longer tied to the account.\n\nFor any question about your data, ask your organization's admin.",
  },
};
