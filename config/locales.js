const NAMES = { en: 'Mahatta', ar: 'محطة' };

/**
 * Why the app asks for each permission, as iOS shows it. It never asks for motion, but expo-location
 * links Core Motion, and App Store Connect refuses such a build without a text for it.
 */
export const permissionTexts = {
  en: {
    NSCameraUsageDescription:
      'Mahatta uses the camera to photograph payment receipts and scan boarding passes.',
    NSFaceIDUsageDescription: 'Mahatta uses Face ID to sign you in without your password.',
    NSLocationWhenInUseUsageDescription:
      'While you run a trip, Mahatta shares your location so that riders can see where the bus is.',
    NSMotionUsageDescription: 'Mahatta does not read your motion or fitness activity.',
    NSPhotoLibraryUsageDescription: 'Mahatta uploads only the receipt photo that you choose.',
  },
  ar: {
    NSCameraUsageDescription: 'يستخدم تطبيق محطة الكاميرا لتصوير إيصالات الدفع ومسح بطاقات الركوب.',
    NSFaceIDUsageDescription: 'يستخدم تطبيق محطة بصمة الوجه لتسجيل دخولك دون كلمة المرور.',
    NSLocationWhenInUseUsageDescription:
      'يشارك تطبيق محطة موقعك أثناء إشرافك على الرحلة ليعرف الركاب مكان الحافلة.',
    NSMotionUsageDescription: 'لا يقرأ تطبيق محطة بيانات الحركة واللياقة.',
    NSPhotoLibraryUsageDescription: 'لا يرفع تطبيق محطة إلا صورة الإيصال التي تختارها.',
  },
};

const textsIn = (language) => ({
  android: { app_name: NAMES[language] },
  ios: { CFBundleDisplayName: NAMES[language], ...permissionTexts[language] },
});

export const locales = { en: textsIn('en'), ar: textsIn('ar') };
