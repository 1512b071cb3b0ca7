import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '@/i18n';
import { ROW, space, TOUCH_TARGET, useTheme, type ColorRole } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  warning: { fill: 'warningFill', ink: 'onWarning' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  info: { fill: 'selected', ink: 'accentText' },
} satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

interface BannerProps {
  tone: keyof typeof TONES;
  icon: Glyph;
  message: string;
  onPress?: () => void;
}

/** A full-width strip. With `onPress` it is a button, and grows to a thumb's height. */
export function Banner({ tone, icon, message, onPress }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  const strip = [styles.strip, { backgroundColor: colors[fill] }];
  const content = (
    <>
      <Icon glyph={icon} size={onPress ? 18 : 14} color={ink} />
      <Text variant="captionStrong" color={ink} style={onPress ? styles.fill : styles.shrink}>
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={[strip, styles.pressable]}>
      {content}
      <Icon glyph={IconChevronRight} size={16} color={ink} />
    </Touchable>
  ) : (
    <View role="status" aria-live="polite" style={strip}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...ROW, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 6 },
  pressable: { minHeight: TOUCH_TARGET },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});

/** `detail` follows the word, such as how many replies wait to be sent. */
export function OfflineBanner({ detail }: { detail?: string }): ReactElement {
  const { offline } = useStrings(commonStrings);
  return <Banner tone="warning" icon={IconWifiOff} message={detail ? `${offline} · ${detail}` : offline} />;
}
