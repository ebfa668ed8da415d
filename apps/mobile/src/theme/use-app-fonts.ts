import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { useFonts } from 'expo-font';

/** Returns true once loading has finished. If it fails, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Geist_400Regular, Geist_500Medium, Geist_600SemiBold });
  return isLoaded || error !== null;
}
