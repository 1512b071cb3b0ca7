import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { describeProblem } from '@/i18n';
import { typography, useTheme, type ColorRole, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Left by default, so that a right-to-left name stays beside its avatar. `auto` follows the script. */
  align?: 'left' | 'center' | 'right' | 'auto';
}

export function Text({
  variant = 'body',
  color = 'body',
  align = 'left',
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const tone = { color: colors[color], textAlign: align === 'auto' ? undefined : align };
  return <NativeText {...rest} style={[typography[variant], tone, style]} />;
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
