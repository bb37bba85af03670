import type { AudioPlayer } from '../../apps/mobile/src/native/audioPlayer';
import { readBlob } from './browserFileSystem';

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());

  async function stopPlayback(): Promise<void> {
    audio.ontimeupdate = audio.onended = null;
    audio.pause();
    URL.revokeObjectURL(audio.src);
  }

  async function loadFile(path: string): Promise<void> {
    await stopPlayback();
    audio.src = URL.createObjectURL(await readBlob(path));
    await new Promise((resolve, reject) => {
      audio.onloadedmetadata = resolve;
      audio.onerror = () => reject(new Error(`Cannot decode ${path}`));
    });
  }

  return {
    stopPlayback,
    async startPlayback(path, { positionMs, speed, onProgress, onEnd }) {
      await loadFile(path);
      audio.currentTime = positionMs / 1000;
      audio.playbackRate = speed;
      audio.ontimeupdate = () => onProgress(Math.round(audio.currentTime * 1000));
      audio.onended = onEnd;
      await audio.play();
    },
    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),
    async seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async setSpeed(speed) {
      audio.playbackRate = speed;
    },
    readDurationMs: path =>
      loadFile(path).then(
        () => (Number.isFinite(audio.duration) ? audio.duration * 1000 : null),
        () => null
      ),
  };
}
