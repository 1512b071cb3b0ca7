import type { ChannelType } from '@sales-chat/core';
import IconAt from '@tabler/icons-react-native/IconAt';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui';
import { radius } from '@/theme';
import { channelFills } from '@/theme/ramps';

export const CHANNEL_GLYPHS: Record<ChannelType, Glyph> = { messenger: IconMessageCircle, social_dm: IconAt };

/** Decorative: whatever shows it also names the channel in words. */
export function ChannelMark({ type, size = 18 }: { type: ChannelType; size?: number }): ReactElement {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: channelFills[type] ?? channelFills.messenger },
      ]}
    >
      <Icon
        glyph={CHANNEL_GLYPHS[type] ?? IconMessageCircle}
        size={Math.round(size * 0.3) * 2 + 2}
        color="onFill"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
