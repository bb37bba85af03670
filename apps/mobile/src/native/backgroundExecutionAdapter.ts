import { noop, withTimeout } from 'es-toolkit';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { createSerialExecutor } from '../serialExecutor';
import type { BackgroundExecution, BackgroundTask } from './backgroundExecution';

// A recording never adds `dataSync`: Android 15 stops a service of that type after 6 hours.
const SERVICE_TYPES = { recording: 'microphone', upload: 'dataSync' } as const;
const NOTIFICATION_ICON = { name: 'ic_notification', type: 'drawable' };
const START_TIMEOUT_MS = 5000;

/** Android terminates the app if a microphone service starts in the background or unpermitted. */
async function canStartService(task: BackgroundTask): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const isPermitted =
    task.kind === 'upload' || (await PermissionsAndroid.check('android.permission.RECORD_AUDIO'));
  return isPermitted && AppState.currentState === 'active';
}

/** Waits until the service runs, because Android terminates an app that stops it any earlier. */
async function startService(task: BackgroundTask): Promise<void> {
  const started = new Promise<void>((resolve, reject) => {
    function runUntilStopped(): Promise<void> {
      resolve();
      return new Promise(noop);
    }
    BackgroundService.start(runUntilStopped, {
      taskName: task.kind,
      taskTitle: task.title,
      taskDesc: task.description,
      taskIcon: NOTIFICATION_ICON,
      foregroundServiceType: [SERVICE_TYPES[task.kind]],
    }).catch(reject);
  });
  await withTimeout(() => started, START_TIMEOUT_MS);
}

/** All tasks share the library's one Android foreground service, or its one iOS background task. */
export function createBackgroundExecution(): BackgroundExecution {
  const tasks = new Set<BackgroundTask>();
  const runSerially = createSerialExecutor();
  let serviceKind: BackgroundTask['kind'] | null = null;

  async function stopService(): Promise<void> {
    serviceKind = null;
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  }

  async function applyTasks(): Promise<void> {
    const activeTasks = [...tasks];
    const task = activeTasks.find(({ kind }) => kind === 'recording') ?? activeTasks[0];
    if (!task) {
      await stopService();
    } else if (task.kind !== serviceKind && (await canStartService(task))) {
      await stopService();
      await startService(task);
      serviceKind = task.kind;
    } else if (serviceKind) {
      await BackgroundService.updateNotification({
        taskTitle: task.title,
        taskDesc: task.description,
      });
    }
  }

  async function updateService(): Promise<void> {
    // After a refusal, the next return to the foreground tries again.
    await runSerially(applyTasks).catch(noop);
  }

  BackgroundService.on('expiration', () => {
    serviceKind = null;
  });
  AppState.addEventListener('change', state => {
    if (state === 'active') void updateService();
  });

  return {
    async beginTask(task) {
      // A copy, so that two calls with one object count as two tasks.
      const entry = { ...task };
      tasks.add(entry);
      await updateService();
      return async () => {
        tasks.delete(entry);
        await updateService();
      };
    },
  };
}
