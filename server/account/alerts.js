// It names nobody, because it stays in the admins' inboxes after the person is erased.
export const DELETION_REQUESTED = {
  title: { ar: 'طلب حذف حساب', en: 'Account deletion requested' },
  body: {
    ar: 'طلب أحد المستخدمين حذف بياناته. يمكنك حذفها الآن، وإلا فستُحذف تلقائيًا خلال 30 يومًا.',
    en: 'Someone asked for their data to be deleted. Erase it now, or it will be erased within 30 days.',
  },
};
