import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export type Weight = 'regular' | 'medium' | 'semibold' | 'bold';
export type Font = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

/** A weight is a font file of its own: `fontWeight` would fall back to the phone's font. */
export const fonts: Record<Weight, Font> = {
  regular: { fontFamily: 'Inter_400Regular' },
  medium: { fontFamily: 'Inter_500Medium' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
};

/** Whether text can be drawn: the font has loaded, or has failed to. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  return isLoaded || error !== null;
}
