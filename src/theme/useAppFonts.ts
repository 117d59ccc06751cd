import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure the system fonts are used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Manrope_800ExtraBold,
    NotoSansDevanagari_400Regular,
    NotoSansDevanagari_600SemiBold,
    Raleway_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
