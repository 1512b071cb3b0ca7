import type { ChannelType, ConversationRow } from '@sales-chat/core';
import IconAt from '@tabler/icons-react-native/IconAt';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, type Glyph } from '@/components/ui';
import { CENTRED, radius, themedStyles } from '@/theme';
import { channelFills } from '@/theme/colors';

export const CHANNEL_GLYPHS: Record<ChannelType, Glyph> = { messenger: IconMessageCircle, social_dm: IconAt };

/** Decorative: whatever shows it also names the channel in words. */
export function ChannelMark({ type, size = 18 }: { type: ChannelType; size?: number }): ReactElement {
  const styles = useStyles();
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

export function ContactAvatar({ row, size = 48 }: { row: ConversationRow; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Avatar name={row.contact.name} url={row.contact.avatarUrl} size={size} />
      <View style={styles.ring}>
        <ChannelMark type={row.channelType} size={size < 48 ? 14 : 18} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.page,
  },
  disc: { ...CENTRED, borderRadius: radius.full },
}));
