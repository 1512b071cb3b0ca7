import { contentLabel, type Attachment, type ContentKind } from '@sales-chat/core';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { usePlayback } from './usePlayback';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { space, TOUCH_TARGET, useTheme, type ColorRole } from '@/theme';
import { AttachmentLink } from './AttachmentLink';
import { useLongPress } from './LongPress';

function formatLength(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${`${whole % 60}`.padStart(2, '0')}`;
}

interface VoiceNoteProps {
  attachment: Attachment;
  kind: ContentKind;
  ink: ColorRole;
}

export function VoiceNote({ attachment, kind, ink }: VoiceNoteProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const label = contentLabel(kind, useLanguage());
  const { colors } = useTheme();
  const onLongPress = useLongPress();
  const { state, position, toggle, ...loaded } = usePlayback(attachment.url);
  if (state === 'unplayable')
    return <AttachmentLink attachment={attachment} kind={kind} ink={ink} note={strings.cannotPlay} />;

  const seconds = attachment.seconds ?? loaded.seconds;
  const times = [state !== 'ended' && formatLength(position), seconds > 0 && formatLength(seconds)];
  const time = times.filter(Boolean).join(' / ');
  const played = seconds > 0 ? Math.min(1, position / seconds) : 0;
  const isPlaying = state === 'playing';
  const color = ink === 'body' ? 'accentText' : ink;
  return (
    <Touchable
      aria-label={[isPlaying ? strings.pause : strings.play, label, seconds > 0 && formatLength(seconds)]
        .filter(Boolean)
        .join(', ')}
      onPress={toggle}
      onLongPress={onLongPress}
      style={styles.player}
    >
      <Icon glyph={isPlaying ? IconPlayerPause : IconPlayerPlay} size={26} color={color} />
      <View style={styles.track}>
        <View style={styles.bar}>
          <View style={{ flex: played, backgroundColor: colors[color] }} />
          <View style={[styles.rest, { flex: 1 - played, backgroundColor: colors[color] }]} />
        </View>
        <Text variant="caption" color={ink}>
          {time ? `${label} · ${time}` : label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  player: {
    width: 220,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  track: { flex: 1, gap: 6, paddingTop: 6 },
  bar: { height: 4, flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
  rest: { opacity: 0.3 },
});
