export interface PlaybackOptions {
  positionMs: number;
  speed: number;
  onProgress(positionMs: number): void;
  onEnd(): void;
  /** A call or another app paused the playback. `resumePlayback` continues it. */
  onInterrupt(): void;
}

/** Plays one local file at a time. The caller awaits each call before it makes the next. */
export interface AudioPlayer {
  /** Replaces the current playback. Rejects when the device cannot decode the file. */
  startPlayback(path: string, options: PlaybackOptions): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  /** Called only during playback. */
  setSpeed(speed: number): Promise<void>;
  /** Releases the audio session. Safe to call when nothing plays. */
  stopPlayback(): Promise<void>;
  /** Returns null when the device cannot decode the file. Called only when nothing plays. */
  readDurationMs(path: string): Promise<number | null>;
}
