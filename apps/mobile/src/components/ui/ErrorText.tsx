import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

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
