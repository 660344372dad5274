const DAY_AND_MONTH = { day: 'numeric', month: 'long', numberingSystem: 'latn', timeZone: 'UTC' };
const DATE_FORMATS = {
  ar: new Intl.DateTimeFormat('ar-EG', DAY_AND_MONTH),
  en: new Intl.DateTimeFormat('en-GB', DAY_AND_MONTH),
};

const lastDay = (subscription, locale) => DATE_FORMATS[locale].format(new Date(subscription.endAt));

const about = ({ id, userId, lineId, endAt }) => ({
  userId,
  data: { subscriptionId: id, lineId, endAt },
});

export const activatedAlert = (subscription) => ({
  ...about(subscription),
  kind: 'subscription_activated',
  title: { ar: 'تم تفعيل اشتراكك', en: 'Your subscription is active' },
  body: {
    ar: `بطاقة الركوب على خط ${subscription.line.name} صالحة حتى ${lastDay(subscription, 'ar')}.`,
    en: `Your pass for ${subscription.line.name} is valid until ${lastDay(subscription, 'en')}.`,
  },
});

export const rejectedAlert = (subscription, reason) => ({
  ...about(subscription),
  kind: 'receipt_rejected',
  title: { ar: 'لم يُقبل إيصالك', en: 'Your receipt was rejected' },
  body: {
    ar: `ارفع إيصالًا جديدًا لخط ${subscription.line.name}. السبب: ${reason}`,
    en: `Upload a new receipt for ${subscription.line.name}. Reason: ${reason}`,
  },
});

export const expiringAlert = (subscription, expiresAt) => ({
  ...about(subscription),
  kind: 'subscription_expiring',
  onceKey: subscription.reminderKey,
  expiresAt,
  title: { ar: 'اشتراكك ينتهي قريبًا', en: 'Your subscription ends soon' },
  body: {
    ar: `ينتهي اشتراكك في خط ${subscription.line.name} يوم ${lastDay(subscription, 'ar')}. جدّده لتواصل الركوب.`,
    en: `Your subscription to ${subscription.line.name} ends on ${lastDay(subscription, 'en')}. Renew it to keep riding.`,
  },
});

export const expiredAlert = (subscription) => ({
  ...about(subscription),
  kind: 'subscription_expired',
  title: { ar: 'انتهى اشتراكك', en: 'Your subscription has ended' },
  body: {
    ar: `انتهى اشتراكك في خط ${subscription.line.name} يوم ${lastDay(subscription, 'ar')}. جدّده لتعود إلى الركوب.`,
    en: `Your subscription to ${subscription.line.name} ended on ${lastDay(subscription, 'en')}. Renew it to ride again.`,
  },
});
