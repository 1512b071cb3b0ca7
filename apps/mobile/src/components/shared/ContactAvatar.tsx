import type { ConversationRow } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui';
import { radius, themedStyles } from '@/theme';
import { ChannelMark } from './ChannelMark';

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
}));
