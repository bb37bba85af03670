export const recording = {
  title: 'New recording',
  defaultTitle: 'Recording, {{date}}',
  minutesLeft_one: '{{count}} transcription minute left',
  minutesLeft_other: '{{count, number}} transcription minutes left',
  status: { recording: 'Recording', paused: 'Paused', interrupted: 'Interrupted' },
  level: 'Microphone level',
  savedContinuously: 'Saved on this phone as you record',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  bookmark: 'Bookmark',
  bookmarkCount_one: '{{count}} bookmark',
  bookmarkCount_other: '{{count}} bookmarks',
  notificationTitle: 'Quotepin is recording',
  notificationText: 'Tap to return to your recording.',
  interrupted: 'A call or another app has the microphone. Everything so far is saved.',
  silent: 'No sound is coming in. Check that the microphone is not covered.',
  storageLow:
    'This phone is almost out of storage. If it runs out, the recording stops and is kept.',
  overMinutes: 'You are past your transcription minutes. Recording goes on, and the audio is kept.',
  stopped: {
    storageFull: 'This phone ran out of storage, so the recording stopped. It is saved.',
    durationLimit: 'The recording reached 10 hours and stopped. It is saved.',
  },
  permission: {
    title: 'Quotepin needs the microphone',
    message:
      'It is used only while you record. Allow the microphone in your phone’s settings, then try again.',
    openSettings: 'Open settings',
  },
  failedTitle: 'Nothing was recorded',
  tryAgain: 'Try again',
  leave: {
    title: 'Stop recording?',
    message:
      'Leaving this screen ends the recording. You can lock the phone or use other apps while it runs.',
    confirm: 'Stop and save',
  },
  discard: {
    label: 'Discard recording',
    title: 'Discard this recording?',
    message: 'The audio is deleted for good. It does not go to the trash.',
  },
};

export const recordingErrors = {
  microphone_unavailable:
    'The microphone could not be started. End any call or other recording, then try again.',
  recording_empty: 'The recording ended before any audio came in.',
};
