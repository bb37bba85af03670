export { clusterSpeakers } from './clusterSpeakers';
export { createSpeakerTracker } from './speakerTracker';
export type { VoiceChunk } from './speechWindows';
export { extractVoiceFeatures } from './voiceFeatures';
