import { countBy, groupBy } from 'es-toolkit';

import type { RecognizedWord } from '../adapters/speech/speechRecognizer';
import type { ChunkRow } from '../db/tables/transcriptionRuns';
import { findTurnIndex } from './audio/channelTurns';
import { getMidpointMs } from './audio/timeSpans';
import { clusterSpeakers, type VoiceChunk } from './speakers';

/** Labels that put more of the words on one speaker have separated nobody. */
const MAX_SINGLE_LABEL_FRACTION = 0.98;

export type FinishedChunk = VoiceChunk & Pick<ChunkRow, 'groupIndex' | 'channelTurns'>;

/** `speaker` identifies a speaker within the file, and is not shown to the user. */
export type AttributedWord = Required<RecognizedWord>;

/** One label for each word of a group's chunks. */
type SpeakerLabels = (number | string | undefined)[];

function getChannelLabels({ words, channelTurns }: FinishedChunk): SpeakerLabels {
  return words.map(
    word => channelTurns[findTurnIndex(channelTurns, getMidpointMs(word))]?.channelIndex
  );
}

function areLabelsUsable(labels: SpeakerLabels, speakerCount: number | null): boolean {
  if (labels.includes(undefined)) return false;
  const wordCounts = Object.values(countBy(labels, String));
  return speakerCount === null
    ? Math.max(...wordCounts) <= MAX_SINGLE_LABEL_FRACTION * labels.length
    : wordCounts.length === speakerCount;
}

/** Prefers the microphones, then the engine's labels, then the voices. */
function labelGroup(chunks: FinishedChunk[], speakerCount: number | null): SpeakerLabels {
  const candidates = [
    chunks.flatMap(getChannelLabels),
    chunks.flatMap(chunk => chunk.words.map(word => word.speaker)),
  ];
  return (
    candidates.find(labels => areLabelsUsable(labels, speakerCount)) ??
    clusterSpeakers(chunks, speakerCount).flat()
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
