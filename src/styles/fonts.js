import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

export const fontFiles = { IBMPlexSansArabic_400Regular, IBMPlexSansArabic_600SemiBold };

// Each file is its own family, so the weight stays normal. Letter spacing would break Arabic's joins.
const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal', letterSpacing: 0 });
const regular = face('IBMPlexSansArabic_400Regular');
const bold = face('IBMPlexSansArabic_600SemiBold');

// Arabic's dots and tails are clipped at Material's line heights.
const sized = (font, fontSize) => ({ ...font, fontSize, lineHeight: Math.round(fontSize * 1.55) });

export const fonts = {
  default: regular,
  displayLarge: sized(bold, 48),
  displayMedium: sized(bold, 40),
  displaySmall: sized(bold, 34),
  headlineLarge: sized(bold, 30),
  headlineMedium: sized(bold, 26),
  headlineSmall: sized(bold, 22),
  titleLarge: sized(bold, 20),
  titleMedium: sized(bold, 17),
  titleSmall: sized(bold, 15),
  labelLarge: sized(bold, 15),
  labelMedium: sized(bold, 13),
  labelSmall: sized(bold, 12),
  bodyLarge: sized(regular, 16),
  bodyMedium: sized(regular, 14),
  bodySmall: sized(regular, 13),
};
