export default {
  title: 'Notifications',
  unread_one: 'Notifications, {{count}} unread',
  unread_other: 'Notifications, {{count}} unread',
  new: 'New',
  todayAt: 'Today, {{time}}',
  yesterdayAt: 'Yesterday, {{time}}',
  dayAt: '{{day}}, {{time}}',
  empty: 'No notifications yet',
  emptyHint: 'News of your trips and subscriptions will be kept here.',

  bannerTitle: 'Notifications are off',
  bannerText:
    'Allow them to hear when your subscription is active or your supervisor makes a change.',
  allow: 'Allow',
  later: 'Later',

  channel: 'Trips and subscriptions',
  onThisPhone: 'Show notifications',
  permissions: {
    allowed: 'On. They can come late while Mahatta is closed.',
    notAllowed: 'Off. Tap to allow them.',
    blocked: "Off. Allow them in the phone's settings.",
  },
  busAlert: 'When my bus is near',
  alertMe: 'Alert me',
  busAlertHint:
    'One alert a trip, before the bus reaches your pickup stop. To get it on time, open Mahatta once after the trip starts.',
  busAlertChoices: { 0: 'Off', 5: '5 minutes before', 10: '10 minutes before' },

  busComing: 'Your bus is on its way to {{stop}}',
  busExpected: 'Expected about {{time}}, as of {{asOf}}',
  endsSoon: 'Your subscription ends soon',
  endsOn: 'Your subscription to {{line}} ends on {{day}}. Renew it to keep riding.',
};
