import { appendFile } from 'node:fs/promises';

import type { ChunkRow } from '../../db/tables/transcriptionRuns';
import { type ChannelGroup, readMix } from './channelGroups';
import { findChannelTurns, selectChannelTurns } from './channelTurns';
import { packChunks } from './chunkSpans';
import { detectSpeech } from './detectSpeech';

export type NewChunk = Omit<ChunkRow, 'runId' | 'words' | 'voiceFeatures'>;

/** Returns the level of the loudest channel in each frame. */
function getGroupLevels(group: ChannelGroup): Uint8Array {
  return group
    .map(channel => channel.levels)
    .reduce((highest, levels) =>
      highest.map((level, index) => Math.max(level, levels[index] ?? 0))
    );
}

/** Writes the detected speech of each group to `outputPath` as PCM, one chunk after another. */
export async function writeChunks(
  groups: ChannelGroup[],
  outputPath: string,
  signal: AbortSignal
): Promise<NewChunk[]> {
  const chunks: NewChunk[] = [];
  let offsetBytes = 0;
  for (const [groupIndex, group] of groups.entries()) {
    const levels = getGroupLevels(group);
    const speechSpans = detectSpeech(levels);
    const turns = findChannelTurns(
      group.map(channel => channel.levels),
      speechSpans
    );
    for (const spans of packChunks(speechSpans, levels)) {
      signal.throwIfAborted();
      const spanSamples = await Promise.all(spans.map(span => readMix(group, span)));
      const bytes = Buffer.concat(spanSamples.map(samples => new Uint8Array(samples.buffer)));
      await appendFile(outputPath, bytes);
      const channelTurns = spans.flatMap(span => selectChannelTurns(turns, span));
      chunks.push({
        index: chunks.length,
        groupIndex,
        spans,
        channelTurns,
        offsetBytes,
        sizeBytes: bytes.length,
      });
      offsetBytes += bytes.length;
    }
  }
  return chunks;
}
