export * from './createDocx';
export * from './createSafeFileName';
export * from './exportedTranscript';
export * from './plainText';
export * from './subtitles';
