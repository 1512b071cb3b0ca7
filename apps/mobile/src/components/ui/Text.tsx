import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { describeProblem } from '@/i18n';
import { themedStyles, typography, type ColorRole, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Left by default, so that a right-to-left name stays beside its avatar. `auto` follows the script. */
  align?: 'left' | 'center' | 'right' | 'auto';
}

// In style sheets, these are worked out once. A browser works out a plain style object at every render.
const faces = StyleSheet.create({ ...typography });
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useInks = themedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

/** Headings stand out and small print recedes, unless given a colour. */
const USUAL_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  hero: 'title',
  title: 'title',
  heading: 'title',
  headerTitle: 'title',
  name: 'title',
  footnote: 'secondary',
  caption: 'secondary',
};

export function Text({
  variant = 'body',
  color = USUAL_COLORS[variant] ?? 'body',
  align = 'left',
  style,
  ...rest
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[faces[variant], inks[color], align !== 'auto' && alignments[align], style]}
    />
  );
}

/** Shows nothing without a message. A screen reader hears each new one. */
export function ErrorText({ message }: { message?: string }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Text role="alert" variant="footnote" color="dangerText">
      {message}
    </Text>
  ) : null;
}

/** Why a request failed, in words. Shows nothing while `error` is null. */
export function RequestError({ error }: { error: Error | null }): ReactElement {
  return <ErrorText message={error ? describeProblem(error) : undefined} />;
}
