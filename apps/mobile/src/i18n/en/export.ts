export const exporting = {
  title: 'Export',
  formats: {
    docx: { label: 'Word document (DOCX)', description: 'With speakers and timestamps' },
    txt: { label: 'Plain text (TXT)', description: 'For notes, email or any other app' },
    srt: { label: 'Subtitles (SRT)', description: 'For video editors and players' },
    vtt: { label: 'Web captions (VTT)', description: 'For websites and research tools' },
  },
  noTranscript: 'There is no transcript to export.',
  transcriptNotPulled:
    'The transcript has not reached this phone yet. It downloads when you are online.',
  liveDraft: 'Live draft. The final transcript may differ.',
  audio: 'Audio',
  video: 'Video',
  original: 'The original file, unchanged',
  playbackCopy: 'A compressed copy (M4A)',
  playbackCopyToDownload: 'Downloads a compressed copy (M4A) first',
  noAudio: 'Not on this phone',
};
