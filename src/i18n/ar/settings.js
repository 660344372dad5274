import privacyNotice from './privacyNotice.js';

export default {
  editName: 'تعديل الاسم',
  accountCode: 'رمز الحساب',
  accountCodeHint: 'يحتاج إليه المسؤول لتعيينك مشرفًا.',

  language: 'اللغة',
  thisLanguage: 'العربية',
  otherLanguage: 'English',
  switchLanguageTitle: 'التبديل إلى الإنجليزية؟',
  switchLanguageBody: 'سيُعاد تشغيل التطبيق لتغيير اللغة.',
  useThisLanguage: 'استخدام العربية',
  governorate: 'المحافظة',
  chooseGovernorate: 'اختر محافظتك',

  signingIn: 'الدخول والأمان',
  fingerprint: 'الدخول بالبصمة',
  fingerprint_face: 'الدخول ببصمة الوجه',
  sensorProblems: {
    noSensor: 'لا يوجد مستشعر بصمة في هذا الهاتف.',
    notEnrolled: 'أضف بصمة من إعدادات الهاتف أولًا.',
    notEnrolled_face: 'أضف بصمة الوجه من إعدادات الهاتف أولًا.',
    tooWeak: 'فتح هذا الهاتف بالوجه ليس آمنًا بما يكفي. أضف بصمة إصبع من إعداداته.',
    notAllowed: 'اسمح للتطبيق باستخدام بصمة الوجه من إعدادات الهاتف أولًا.',
    lockedOut: 'محاولات كثيرة. افتح الهاتف برمز القفل، ثم حاول مرة أخرى.',
  },
  turnOff: {
    title: 'إيقاف الدخول بالبصمة؟',
    title_face: 'إيقاف الدخول ببصمة الوجه؟',
    body: 'سيبقى حسابك مسجّلًا، وسيُفتح التطبيق على هذا الهاتف دون قفل.',
    confirm: 'إيقاف',
  },
  fingerprintPhones: 'هواتف الدخول بالبصمة',
  fingerprintPhones_face: 'هواتف الدخول ببصمة الوجه أو الإصبع',
  phonesIntro: 'هذه الهواتف تفتح حسابك دون كلمة المرور. أزل أي هاتف تفقده.',
  noPhones: 'لا توجد هواتف بعد',
  noPhonesHint: 'فعّل الدخول بالبصمة من الإعدادات ليظهر هذا الهاتف هنا.',
  noPhonesHint_face: 'فعّل الدخول ببصمة الوجه من الإعدادات ليظهر هذا الهاتف هنا.',
  unnamedPhone: 'هاتف',
  thisPhone: 'هذا الهاتف: {{name}}',
  lastUsed: 'آخر استخدام {{date}} الساعة {{time}}',
  removeNamed: 'إزالة {{name}}',
  removePhone: {
    title: 'إزالة {{name}}؟',
    body: 'سيُسجَّل خروجه فورًا، ولن يدخل مرة أخرى إلا بكلمة المرور.',
    confirm: 'إزالة',
  },
  changePassword: 'تغيير كلمة المرور',
  currentPassword: 'كلمة المرور الحالية',
  changePasswordNote: 'سيُسجَّل خروجك من هواتفك الأخرى، وستحتاج فيها إلى كلمة المرور الجديدة.',
  passwordChanged: 'تم تغيير كلمة المرور.',

  yourData: 'بياناتك',
  privacy: 'بيان الخصوصية',
  privacyNotice,
  requestDeletion: 'طلب حذف الحساب',
  deletionTitle: 'حذف حسابك؟',
  deletionBody:
    'سيُبلَّغ المسؤول، وتُمحى بياناتك واشتراكاتك وإيصالاتك خلال 30 يومًا، وعندها تتوقف بطاقة الركوب. لا يمكن التراجع عن الطلب.',
  confirmDeletion: 'طلب الحذف',
  deletionRequested: 'تم طلب حذف الحساب',
  deletionDue: 'ستُمحى بياناتك في موعد أقصاه {{date}}.',

  signOut: 'تسجيل الخروج',
  signOutTitle: 'تسجيل الخروج؟',
  signingOut: {
    stopsSharing: 'هناك رحلة جارية، وسيتوقف هذا الهاتف عن مشاركة موقع الحافلة.',
    keepsFingerprint: 'ستتوقف الإشعارات على هذا الهاتف. يمكنك الدخول مرة أخرى بالبصمة.',
    keepsFingerprint_face: 'ستتوقف الإشعارات على هذا الهاتف. يمكنك الدخول مرة أخرى ببصمة الوجه.',
    needsPassword:
      'ستتوقف الإشعارات على هذا الهاتف. ستحتاج إلى كلمة المرور والإنترنت للدخول مرة أخرى.',
  },
};
