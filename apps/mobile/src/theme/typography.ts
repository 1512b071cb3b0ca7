import { fonts, type Font, type Weight } from './fonts';

interface TypeStyle extends Font {
  fontSize: number;
  lineHeight: number;
}

function face(weight: Weight, fontSize: number, lineHeight: number): TypeStyle {
  return { ...fonts[weight], fontSize, lineHeight };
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
