/** A weight is a font file of its own: `fontWeight` would fall back to the phone's font. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function face(weight: keyof typeof fonts, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily: fonts[weight], fontSize, lineHeight };
}

export const typography = {
  hero: face('bold', 26, 32),
  title: face('bold', 20, 25),
  heading: face('bold', 18, 24),
  headerTitle: face('bold', 16, 22),
  name: face('semibold', 16, 22),
  body: face('regular', 16, 22),
  previewStrong: face('semibold', 15, 20),
  preview: face('regular', 15, 20),
  button: face('semibold', 14, 20),
  label: face('medium', 14, 20),
  help: face('regular', 14, 20),
  pill: face('medium', 13, 18),
  footnote: face('regular', 13, 18),
  captionStrong: face('semibold', 12, 16),
  caption: face('regular', 12, 16),
  badge: face('bold', 11, 14),
  tab: face('medium', 11, 14),
};

export type TextVariant = keyof typeof typography;
