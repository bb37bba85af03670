import { groupBy } from 'es-toolkit';

import type { RecognizedWord } from '../adapters/speech/speechRecognizer';
import type { ChunkRow } from '../db/tables/transcriptionRuns';
import { selectChannelTurns } from './audio/channelTurns';
import { clusterSpeakers, type VoiceChunk } from './speakers';

export type FinishedChunk = VoiceChunk & Pick<ChunkRow, 'groupIndex' | 'channelTurns'>;

/** `speaker` identifies a speaker within the file, and is not shown to the user. */
export type AttributedWord = Required<RecognizedWord>;

/** One label for each word of a group's chunks. */
type SpeakerLabels = (number | string | undefined)[];

function getChannelLabels({ words, channelTurns }: FinishedChunk): SpeakerLabels {
  return words.map(word => {
    const midpointMs = (word.startMs + word.endMs) / 2;
    return selectChannelTurns(channelTurns, { startMs: midpointMs, endMs: midpointMs })[0]
      ?.channelIndex;
  });
}

/** Prefers microphones, then the engine's labels, if they agree with `speakerCount`; else voices. */
function labelGroup(chunks: FinishedChunk[], speakerCount: number | null): SpeakerLabels {
  const channelLabels = chunks.flatMap(getChannelLabels);
  const engineLabels = chunks.flatMap(chunk => chunk.words.map(word => word.speaker));
  const isUsable = (labels: SpeakerLabels): boolean =>
    !labels.includes(undefined) && (speakerCount === null || new Set(labels).size === speakerCount);
  return (
    [channelLabels, engineLabels].find(isUsable) ?? clusterSpeakers(chunks, speakerCount).flat()
  );
}

/** The file's count does not say how several groups divide it, unless each has one speaker. */
function getSpeakerCountPerGroup(speakerCount: number | null, groupCount: number): number | null {
  if (speakerCount === null || groupCount === 1) return speakerCount;
  return speakerCount <= groupCount ? 1 : null;
}

/** Returns the words of each channel group, with their speakers. No two groups share a speaker. */
export function assignSpeakers(
  chunks: FinishedChunk[],
  speakerCount: number | null
): AttributedWord[][] {
  const spokenChunks = chunks.filter(chunk => chunk.words.length > 0);
  const groups = Object.values(groupBy(spokenChunks, chunk => chunk.groupIndex));
  return groups.map((groupChunks, groupIndex) => {
    const labels = labelGroup(groupChunks, getSpeakerCountPerGroup(speakerCount, groups.length));
    return groupChunks
      .flatMap(chunk => chunk.words)
      .map((word, wordIndex) => ({ ...word, speaker: `${groupIndex}:${labels[wordIndex]}` }));
  });
}
