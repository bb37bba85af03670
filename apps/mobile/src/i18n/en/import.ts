export const importing = {
  title: 'Import',
  heading: 'Bring in a recording',
  limits: 'Audio or video, up to 4 GB and 10 hours. Your original is kept exactly as it is.',
  chooseFile: 'Choose a file',
  chooseVideo: 'Choose a video from your library',
  saveTitle: 'Name & Save',
  attachTranscript: 'Attach a transcript',
  attachDescription: 'A VTT from Zoom or Teams, or an SRT. Uses no minutes.',
  removeTranscript: 'Attached. Tap to remove it.',
  defaultTitle: 'Imported recording',
  size: '{{megabytes, number(maximumSignificantDigits: 2)}} MB',
  mediaType: { audio: 'Audio', video: 'Video' },
  discard: {
    imported: {
      title: 'Discard this import?',
      message: 'It will not be added to your Library. The original file stays where it is.',
    },
    recorded: {
      title: 'Discard these details?',
      message: 'The recording stays in your Library under its default title.',
    },
  },
};

export const importErrors = {
  file_too_large: 'This file is larger than 4 GB. Split it or export the audio only.',
  file_too_long: 'This recording is longer than 10 hours. Split it and import the parts.',
  file_empty: 'This file is empty.',
  not_media: 'This is not an audio or video file.',
  not_subtitles: 'Choose a VTT or SRT file of up to 4 MB.',
  subtitles_not_utf8: 'This transcript is not UTF-8 text. Save it as UTF-8 and attach it again.',
  invalid_subtitles: 'The attached transcript could not be read as VTT or SRT.',
  device_storage_full: 'This phone does not have enough free storage.',
  checksum_mismatch: 'It was damaged on the way to the server.',
  local_media_missing: 'The audio file is no longer on this phone.',
};
