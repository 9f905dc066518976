import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';

import { arabicFonts } from './typography';

export const fontAssets = {
  ...Ionicons.font,
  [arabicFonts.quran]: AmiriQuran_400Regular,
  [arabicFonts.prayer]: NotoNaskhArabic_400Regular,
};
