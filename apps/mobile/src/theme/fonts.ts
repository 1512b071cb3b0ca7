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
