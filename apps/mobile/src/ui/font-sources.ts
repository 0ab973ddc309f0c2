import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';

import { FONTS } from './tokens';

export const FONT_SOURCES = {
  [FONTS.regular]: Barlow_400Regular,
  [FONTS.semiBold]: Barlow_600SemiBold,
  [FONTS.condensed]: BarlowCondensed_700Bold,
};
