import { useEffect, useRef, useState } from 'react';
import { describeProblem } from '@/i18n';
import { startPlayback, type Playback, type PlaybackStatus } from '@/services/device/audio';
import { showToast } from '@/stores/shared/toast';

const AT_START: PlaybackStatus = { state: 'ended', position: 0, seconds: 0 };

/** Pauses the recording that was started last, so that two never play at once. */
let pauseLatest: (() => void) | undefined;

export function usePlayback(url: string): PlaybackStatus & { toggle: () => void } {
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
