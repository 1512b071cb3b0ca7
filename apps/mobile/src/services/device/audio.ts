import { publicAddressOf } from './links';

const UPDATE_INTERVAL_MS = 250;

export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'ended' | 'unplayable';
  position: number;
  /** 0 when the file does not say. */
  seconds: number;
}

export interface Playback {
  play: () => void;
  pause: () => void;
  release: () => void;
}

/** Plays as soon as the recording has loaded. The audio library itself starts at the first call. */
export async function startPlayback(
  url: string,
  onStatus: (status: PlaybackStatus) => void,
): Promise<Playback> {
  const audio = require('expo-audio') as typeof import('expo-audio');
  const uri = await publicAddressOf(url);
  await audio.setAudioModeAsync({ playsInSilentMode: true });
  const player = audio.createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
  let isAwaitingLoad = true;

  const listening = player.addListener('playbackStatusUpdate', (status) => {
    const { error, isLoaded, isBuffering, playing, didJustFinish, currentTime, duration } = status;
    if (isAwaitingLoad && !error) {
      isAwaitingLoad = !isLoaded;
      return isLoaded ? player.play() : undefined;
    }
    onStatus({
      state: error ? 'unplayable' : didJustFinish ? 'ended' : playing || isBuffering ? 'playing' : 'paused',
      position: currentTime,
      seconds: Number.isFinite(duration) ? duration : 0,
    });
  });

  return {
    play: () => player.play(),
    pause() {
      isAwaitingLoad = false;
      player.pause();
    },
    release() {
      listening.remove();
      player.pause();
      player.release();
    },
  };
}
