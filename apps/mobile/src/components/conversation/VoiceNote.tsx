import { contentLabel } from '@sales-chat/core';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { describeProblem, useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { startPlayback, type Playback, type PlaybackStatus } from '@/services/device/audio';
import { noteFileOpened } from '@/stores/conversation/watching';
import { showToast } from '@/stores/shared/toast';
import { ROW, space, TOUCH_TARGET, useTheme } from '@/theme';
import { AttachmentLink, type AttachmentLinkProps } from './AttachmentLink';
import { useLongPress } from './LongPress';

function formatLength(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${`${whole % 60}`.padStart(2, '0')}`;
}

export function VoiceNote(props: AttachmentLinkProps): ReactElement {
  const { attachment, kind, textColor } = props;
  const strings = useStrings(conversationStrings);
  const label = contentLabel(kind, useLanguage());
  const { colors } = useTheme();
  const onLongPress = useLongPress();
  const { state, position, toggle, ...loaded } = usePlayback(attachment.url);
  if (state === 'unplayable') return <AttachmentLink {...props} note={strings.cannotPlay} />;

  const seconds = attachment.seconds ?? loaded.seconds;
  const times = [state !== 'ended' && formatLength(position), seconds > 0 && formatLength(seconds)];
  const time = times.filter(Boolean).join(' / ');
  const played = seconds > 0 ? Math.min(1, position / seconds) : 0;
  const isPlaying = state === 'playing';
  const color = textColor === 'body' ? 'accentText' : textColor;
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
        <Text variant="caption" color={textColor}>
          {time ? `${label} · ${time}` : label}
        </Text>
      </View>
    </Touchable>
  );
}

const AT_START: PlaybackStatus = { state: 'ended', position: 0, seconds: 0 };

/** Pauses the recording that was started last, so that two never play at once. */
let pauseLatest: (() => void) | undefined;

function usePlayback(url: string): PlaybackStatus & { toggle: () => void } {
  const [status, setStatus] = useState(AT_START);
  const playback = useRef<Promise<Playback | undefined>>(null);

  const send = (command: keyof Playback): void =>
    void playback.current?.then((player) => player?.[command]());
  useEffect(() => {
    const held = playback;
    return () => {
      void held.current?.then((player) => player?.release());
      held.current = null;
    };
  }, []);

  function onStatus(latest: PlaybackStatus): void {
    if (latest.state === 'playing') noteFileOpened(url);
    const isOver = latest.state === 'ended' || latest.state === 'unplayable';
    setStatus(isOver ? { ...latest, position: 0 } : latest);
    if (!isOver) return;
    send('release');
    playback.current = null;
  }

  function pause(): void {
    send('pause');
    setStatus((before) => (before.state === 'playing' ? { ...before, state: 'paused' } : before));
  }

  function play(): void {
    pauseLatest?.();
    pauseLatest = pause;
    setStatus((before) => ({ ...before, state: 'playing' }));
    if (playback.current) return send('play');
    playback.current = startPlayback(url, onStatus).catch((error: unknown) => {
      onStatus(AT_START);
      showToast({ tone: 'error', title: describeProblem(error) });
      return undefined;
    });
  }

  return { ...status, toggle: status.state === 'playing' ? pause : play };
}

const styles = StyleSheet.create({
  player: { ...ROW, width: 220, maxWidth: '100%', minHeight: TOUCH_TARGET, gap: space.sm },
  track: { flex: 1, gap: 6, paddingTop: 6 },
  bar: { height: 4, flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
  rest: { opacity: 0.3 },
});
