// SCAFFOLD
export const recording = {};
export const recordingErrors = {};
