export interface MicrophonePermission {
  /** Prompts if the system still allows a prompt. Returns whether the app may record. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}
