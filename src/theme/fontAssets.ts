import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { NotoSans_300Light } from '@expo-google-fonts/noto-sans/300Light';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { fontFamilies } from './fonts';

/** The bundled font files, by family name. */
export const fontAssets = {
  [fontFamilies.light]: NotoSans_300Light,
  [fontFamilies.regular]: NotoSans_400Regular,
  [fontFamilies.semiBold]: NotoSans_600SemiBold,
  [fontFamilies.serif]: Lora_400Regular,
};
