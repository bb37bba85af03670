import { AppState, PermissionsAndroid } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { beforeEach, expect, test, vi } from 'vitest';

import { createBackgroundExecution } from './backgroundExecutionAdapter';

vi.mock('react-native', () => ({
  AppState: {},
  PermissionsAndroid: {},
  Platform: { OS: 'android' },
}));
vi.mock('react-native-background-actions', () => ({ default: {} }));

const RECORDING = { kind: 'recording', title: 'Recording', description: '' };
const UPLOAD = { kind: 'upload', title: 'Uploading', description: '' };

let service;
let execution;

beforeEach(() => {
  service = null;
  PermissionsAndroid.check = async () => true;
  Object.assign(AppState, { currentState: 'active', addEventListener: vi.fn() });
  Object.assign(BackgroundService, {
    on: vi.fn(),
    isRunning: () => service !== null,
    // As on Android, the service starts after the call has resolved.
    start: vi.fn(async (runTask, options) => {
      setTimeout(() => {
        service = options;
        runTask();
      });
    }),
    stop: async () => (service = null),
    updateNotification: async notification => Object.assign(service, notification),
  });
  execution = createBackgroundExecution();
});

function setAppState(state) {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

test('a recording replaces the service of an upload with a microphone service', async () => {
  await execution.beginTask(UPLOAD);
  await execution.beginTask(RECORDING);

  expect(service.foregroundServiceType).toEqual(['microphone']);
});

test('an upload never restarts the service of a recording', async () => {
  await execution.beginTask(RECORDING);
  const endUpload = await execution.beginTask(UPLOAD);
  await endUpload();

  expect(BackgroundService.start).toHaveBeenCalledOnce();
  expect(service.taskTitle).toBe('Recording');
});

test.each([
  ['active', 'dataSync'],
  ['background', 'microphone'],
])('after a recording ends in the %s state, an upload has a %s service', async (state, type) => {
  const endRecording = await execution.beginTask(RECORDING);
  await execution.beginTask(UPLOAD);
  setAppState(state);

  await endRecording();

  expect(service).toMatchObject({ taskTitle: 'Uploading', foregroundServiceType: [type] });
});

test('the service stops with the last task', async () => {
  const [endFirst, endSecond] = await Promise.all([UPLOAD, UPLOAD].map(execution.beginTask));

  await endFirst();
  expect(service).not.toBeNull();

  await endSecond();
  expect(service).toBeNull();
});

test('a task that begins in the background gets its service in the foreground', async () => {
  setAppState('background');
  await execution.beginTask(RECORDING);
  expect(service).toBeNull();

  setAppState('active');

  await expect.poll(() => service?.taskTitle).toBe('Recording');
});

test('no microphone service starts without the permission', async () => {
  PermissionsAndroid.check = async () => false;

  await execution.beginTask(RECORDING);

  expect(BackgroundService.start).not.toHaveBeenCalled();
});

test('a refused start does not reject', async () => {
  BackgroundService.start.mockRejectedValue(new Error('startForegroundService() not allowed'));

  await expect(execution.beginTask(UPLOAD)).resolves.toBeTypeOf('function');
});

test('an expired task starts again in the foreground', async () => {
  await execution.beginTask(UPLOAD);
  const [, onExpiration] = BackgroundService.on.mock.lastCall;
  service = null;

  onExpiration();
  setAppState('active');

  await expect.poll(() => service?.taskTitle).toBe('Uploading');
});
