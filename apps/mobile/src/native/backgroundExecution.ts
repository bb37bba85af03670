export interface BackgroundTask {
  kind: 'recording' | 'upload';
  /** The text of the Android notification. */
  title: string;
  description: string;
}

export interface BackgroundExecution {
  /**
   * Keeps the app running under a locked screen, for as long as the platform allows, until the
   * returned function is called. A recording and an upload can overlap. Never rejects: when the
   * platform refuses, the work continues in the foreground.
   */
  beginTask(task: BackgroundTask): Promise<() => Promise<void>>;
}
