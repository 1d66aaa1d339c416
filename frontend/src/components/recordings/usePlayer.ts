import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { Player, PlayerStatus } from '../../services/audio';

export interface Playback extends PlayerStatus {
  playFrom(seconds: number): void;
  pause(): void;
}

/** Loads `url` at the first play, so that a renewed signature does not interrupt playback. */
export function usePlayer(url: string): Playback {
  const { audio } = useServices();
  const player = useRef<Player>(undefined);
  const [status, setStatus] = useState({ isPlaying: false, seconds: 0, hasFailed: false });
  useEffect(() => () => player.current?.release(), []);
  return {
    ...status,
    playFrom(seconds) {
      if (!player.current || status.hasFailed) {
        player.current?.release();
        player.current = audio.createPlayer(url, setStatus);
      }
      player.current.play(seconds);
      setStatus({ isPlaying: true, seconds, hasFailed: false });
    },
    pause: () => player.current?.pause(),
  };
}
