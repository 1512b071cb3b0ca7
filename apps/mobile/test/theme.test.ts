import type { ColorRole } from '@/theme';
import { avatarFills, channelFills, darkColors, lightColors, white } from '@/theme/colors';

const GROUNDS_OF: Partial<Record<ColorRole, ColorRole[]>> = {
  title: ['page', 'card', 'control'],
  body: ['page', 'card', 'control', 'composer'],
  secondary: ['page', 'card', 'control', 'tabBar'],
  placeholder: ['control', 'composer'],
  accentText: ['page', 'card', 'selected', 'tabBar'],
  dangerText: ['page', 'card', 'dangerTint'],
  successText: ['page', 'card'],
  onFill: ['accentFill', 'dangerFill'],
  onWarning: ['warningFill'],
};

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s scheme, text has a contrast of 4.5 on every ground that it is used on', (_scheme, colors) => {
  const tooFaint = Object.entries(GROUNDS_OF).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => contrast(colors[ink as ColorRole], colors[ground]) < 4.5)
      .map((ground) => `${ink} on ${ground}`),
  );
  expect(tooFaint).toEqual([]);
});

test('white initials and channel marks have a contrast of 4.5 on every fill', () => {
  const fills = [...avatarFills, ...Object.values(channelFills)];
  expect(fills.filter((fill) => contrast(white, fill) < 4.5)).toEqual([]);
});
