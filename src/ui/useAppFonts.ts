import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

/** Returns true once text can render. After a load error, text uses the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Manrope_400Regular,
    [fontFamilies.semiBold]: Manrope_600SemiBold,
    [fontFamilies.bold]: Manrope_700Bold,
    [fontFamilies.extraBold]: Manrope_800ExtraBold,
    [fontFamilies.mono]: IBMPlexMono_500Medium,
  });
  return isLoaded || error !== null;
}
