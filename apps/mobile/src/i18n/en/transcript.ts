export const transcript = {
  playFrom: 'Plays from {{time}}',
  followPlayback: 'Back to the playing line',
  moreActions: 'More actions',
  orderReview: 'Order human review',
  export: 'Export',
  roughDraft: 'Rough draft from a basic speech engine. Check each quote against the audio.',
  noSpeechTitle: 'No speech found',
  noSpeechMessage: 'The recording is kept, and no minutes were used.',
  missingTitle: 'This recording is not here',
  missingMessage: 'It was deleted, or has not synced to this phone yet.',
};

export const transcriptErrors = {
  transcript_not_ready: 'The transcript is not ready yet.',
};
