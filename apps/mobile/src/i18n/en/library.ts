export const library = {
  add: 'Add a recording',
  record: 'Record',
  recordDescription: 'Use this phone’s microphone',
  import: 'Import',
  importDescription: 'Audio or video, up to 4 GB and 10 hours',
  openTrash: 'Trash',
  emptyTitle: 'No recordings yet',
  emptyMessage:
    'Record a conversation or import one. You get a transcript that you can search, question and quote.',
  noMatchTitle: 'Nothing matches',
  noMatchMessage: 'No recording has this status and tag.',
  clearFilters: 'Show all recordings',
  titleLabel: 'Title',
  titleInvalid: 'Enter a title of up to 120 characters.',
  tagLabel: 'Tag (optional)',
  tagPlaceholder: 'A case, story or project',
  tagInvalid: 'A tag can have up to 40 characters.',
  language: 'Language',
  speakers: 'Number of speakers',
  speakersAutomatic: 'Detect automatically',
  speakerCount_one: '{{count}} speaker',
  speakerCount_other: '{{count}} speakers',
  rename: 'Edit title and tag',
  transcribeAgain: 'Transcribe again',
  transcribeAgainMessage:
    'This makes a new version. The current one is kept with your edits, and minutes already used for this file are not charged again.',
  startTranscription: 'Start',
  retryAll: 'Retry all',
  filters: {
    all: 'All',
    ready: 'Ready',
    inProgress: 'In progress',
    needsAttention: 'Needs attention',
  },
  status: {
    local: 'On this phone',
    remote: 'On another device',
    uploading: 'Uploading {{percent}}%',
    uploaded: 'Uploaded',
    transcribing: 'Transcribing {{percent}}%',
    outOfMinutes: 'Needs minutes',
    ready: 'Ready',
    uploadFailed: 'Failed',
    failed: 'Failed',
  },
  statusDetail: {
    local: 'Saved on this phone. It uploads by itself when the server can be reached.',
    remote: 'Another device has this recording and has not finished uploading it.',
    uploading:
      'You can leave this screen. If the connection drops, the upload continues where it stopped.',
    uploaded: 'Safe on the server, and in line for transcription.',
    transcribing: 'You can leave this screen. The transcript appears here when it is ready.',
    outOfMinutes:
      'This recording is safe. It will be transcribed when your plan has enough minutes.',
  },
  failure: {
    unsupported_media:
      'This file is not audio or video that Quotepin can read. No minutes were used.',
    unsupported_dictation_format:
      'This dictation format cannot be read. Export it as WAV or MP3 from the recorder’s software, then import that.',
    truncated_media:
      'This file was cut off before it was fully saved, so it cannot be read. Try the original copy. No minutes were used.',
    no_audio_track: 'This video has no sound. No minutes were used.',
    media_too_long: 'This recording is longer than 10 hours. Split it and import the parts.',
    unsupported_language: 'The server’s speech engine does not know this recording’s language.',
    no_speech_engine:
      'No speech engine is set up. Ask the server’s operator to add one, then retry.',
    speech_engine_failed:
      'The speech engine did not answer. Your recording is safe, and no minutes were used.',
    processing_failed:
      'The server could not finish this transcript. Your recording is safe, and no minutes were used.',
  },
  uploadFailure: 'The upload did not finish. {{reason}}',
  transcribeInstead: 'Transcribe it instead',
  seePlans: 'See plans',
  offline: 'You’re offline. Your work is saved on this phone and syncs when you reconnect.',
  unreachable: 'The server cannot be reached. Your work is saved on this phone.',
  failedChanges_one: '{{count}} change could not be sent.',
  failedChanges_other: '{{count}} changes could not be sent.',
  uploadNotificationTitle: 'Uploading',
  uploadNotificationText: 'Quotepin is sending a recording to your server.',
};
