import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { AudioPlayer, PlaybackOptions } from '../../apps/mobile/src/native/audioPlayer';

interface Playback extends PlaybackOptions {
  path: string;
  durationMs: number;
  isPlaying: boolean;
}

/** Opens real files with ffprobe, and moves through them only when a test tells it to. */
export interface SimulatedAudioPlayer extends AudioPlayer {
  /** Null when no file is loaded. */
  playback: Playback | null;
  advanceTime(elapsedMs: number): void;
}

async function readDurationMs(path: string): Promise<number | null> {
  const probeArguments = [
    '-v',
    'error',
    '-show_entries',
    'format=duration',
    '-of',
    'csv=p=0',
    path,
  ];
  const { stdout } = await promisify(execFile)('ffprobe', probeArguments).catch(() => ({
    stdout: '',
  }));
  return Number(stdout) * 1000 || null;
}

export function createSimulatedAudioPlayer(): SimulatedAudioPlayer {
  async function updatePlayback(changes: Partial<Playback>): Promise<void> {
    if (!player.playback) throw new Error('No file is loaded');
    Object.assign(player.playback, changes);
  }

  const player: SimulatedAudioPlayer = {
    playback: null,
    readDurationMs,
    async startPlayback(path, options) {
      const durationMs = await readDurationMs(path);
      if (durationMs === null) throw new Error(`Cannot decode ${path}`);
      player.playback = { ...options, path, durationMs, isPlaying: true };
    },
    pausePlayback: () => updatePlayback({ isPlaying: false }),
    resumePlayback: () => updatePlayback({ isPlaying: true }),
    seekTo: positionMs => updatePlayback({ positionMs }),
    setSpeed: speed => updatePlayback({ speed }),
    async stopPlayback() {
      player.playback = null;
    },
    advanceTime(elapsedMs) {
      const { playback } = player;
      if (!playback?.isPlaying) return;
      playback.positionMs += elapsedMs * playback.speed;
      if (playback.positionMs < playback.durationMs) playback.onProgress(playback.positionMs);
      else playback.onEnd();
    },
  };
  return player;
}
