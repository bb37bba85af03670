export { clusterSpeakers } from './clusterSpeakers';
export { createSpeakerTracker, type SpeakerTracker } from './speakerTracker';
export type { VoiceChunk } from './speechWindows';
export { extractVoiceFeatures } from './voiceFeatures';
