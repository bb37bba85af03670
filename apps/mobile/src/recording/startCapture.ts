import type { RecordingProgress } from '../native/audioRecorder';
import type { Player } from '../playback/player';
import type { FileDraft } from '../sync/fileDraft';
import type { SyncContext } from '../sync/syncContext';

/** Takes the audio session, the background task and the wake lock, and records until the returned function is called. */
export async function startCapture(
  { device, player, storage, t }: SyncContext & { player: Player },
  draft: FileDraft,
  onProgress: (progress: RecordingProgress) => void
): Promise<() => Promise<void>> {
  const resumePlayer = await player.suspend();
  const endBackgroundTask = await device.backgroundExecution.beginTask({
    kind: 'recording',
    title: t('recording.notificationTitle'),
    description: t('recording.notificationText'),
  });
  const releaseWakeLock = device.wakeLock.acquireLock();

  async function releaseResources(): Promise<void> {
    releaseWakeLock();
    resumePlayer();
    await endBackgroundTask();
  }

  try {
    await device.audioRecorder.startRecording(storage.resolveUri(draft.localUri), onProgress);
  } catch (error) {
    await releaseResources();
    throw error;
  }
  return () => device.audioRecorder.stopRecording().finally(releaseResources);
}
