export interface RecordingProgress {
  /** Excludes pauses. */
  durationMs: number;
  /** dBFS, from -160 to 0. */
  levelDb: number;
}

/** Records mono AAC in ADTS, which stays readable while it grows and after the app is killed. */
export interface AudioRecorder {
  /** `onProgress` fires about 10 times a second. An interruption stops it with no other sign. */
  startRecording(path: string, onProgress: (progress: RecordingProgress) => void): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}
