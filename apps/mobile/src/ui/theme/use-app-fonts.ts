import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from './typography';

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.heading]: Literata_600SemiBold,
    [FONT_FAMILIES.regular]: AtkinsonHyperlegibleNext_400Regular,
    [FONT_FAMILIES.semibold]: AtkinsonHyperlegibleNext_600SemiBold,
    [FONT_FAMILIES.bold]: AtkinsonHyperlegibleNext_700Bold,
  });
  return isLoaded || error !== null;
}
