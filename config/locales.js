/** What the system itself shows: the app's name, and why it asks for each permission on iOS. */
export const locales = {
  en: {
    android: { app_name: 'Mahatta' },
    ios: {
      CFBundleDisplayName: 'Mahatta',
      NSCameraUsageDescription:
        'Mahatta uses the camera to photograph payment receipts and scan boarding passes.',
      NSFaceIDUsageDescription: 'Mahatta uses Face ID to sign you in without your password.',
      NSLocationWhenInUseUsageDescription:
        'While you run a trip, Mahatta shares your location so that riders can see where the bus is.',
      NSPhotoLibraryUsageDescription: 'Mahatta uploads only the receipt photo that you choose.',
    },
  },
  ar: {
    android: { app_name: 'محطة' },
    ios: {
      CFBundleDisplayName: 'محطة',
      NSCameraUsageDescription: 'يستخدم تطبيق محطة الكاميرا لتصوير إيصالات الدفع ومسح بطاقات الركوب.',
      NSFaceIDUsageDescription: 'يستخدم تطبيق محطة بصمة الوجه لتسجيل دخولك دون كلمة المرور.',
      NSLocationWhenInUseUsageDescription:
        'يشارك تطبيق محطة موقعك أثناء إشرافك على الرحلة ليعرف الركاب مكان الحافلة.',
      NSPhotoLibraryUsageDescription: 'لا يرفع تطبيق محطة إلا صورة الإيصال التي تختارها.',
    },
  },
};
