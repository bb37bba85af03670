export const playback = {
  play: 'Play',
  pause: 'Pause',
  skipBack: 'Back 10 seconds',
  skipForward: 'Forward 10 seconds',
  position: 'Playback position',
  positionValue: '{{position}} of {{duration}}',
  speed: '{{speed}}×',
  speedLabel: 'Playback speed {{speed}}×',
  download: 'Download the audio',
  percent: '{{percent}}%',
  downloading: 'Downloading audio {{percent}}%',
  remove: 'Remove the audio from this phone',
  removeDescription: 'It stays on the server',
  removed: 'The audio was removed from this phone.',
};

export const playbackErrors = {
  audio_not_downloaded: 'This audio is not on this phone. Connect to play it.',
  audio_not_ready: 'This audio can be played once the server has processed it.',
  recording_in_progress: 'Playback is off while you are recording.',
};
