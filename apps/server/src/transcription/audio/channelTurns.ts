import { countBy, range } from 'es-toolkit';

import type { ChannelTurn, TimeSpan } from '../../db/tables/transcriptionRuns';
import { getMeanLevel } from './frameLevels';

const WINDOW_DURATION_MS = 200;
/** A speaker's own microphone leads by at least this much; one side of a stereo pair does not. */
const MIN_LEAD_DB = 8;
/** Channels this close to the loudest are copies of it, as in a mono voice on a stereo track. */
const COPY_TOLERANCE_DB = 3;
const MIN_DOMINATED_WINDOW_FRACTION = 0.6;
const MIN_SPEAKER_WINDOW_FRACTION = 0.02;

function findDominantChannel(channelLevels: Uint8Array[], startMs: number): number | undefined {
  const window = { startMs, endMs: startMs + WINDOW_DURATION_MS };
  const meanLevels = channelLevels.map(levels => getMeanLevel(levels, window));
  const highestLevel = Math.max(...meanLevels);
  if (highestLevel - Math.min(...meanLevels) < MIN_LEAD_DB) return undefined;
  return meanLevels.findIndex(level => level >= highestLevel - COPY_TOLERANCE_DB);
}

/**
 * Returns the times at which another channel of a group becomes the loudest. Returns no turns unless
 * the channels are separate speakers' microphones.
 */
export function findChannelTurns(
  channelLevels: Uint8Array[],
  speechSpans: TimeSpan[]
): ChannelTurn[] {
  const windowStarts = speechSpans.flatMap(span =>
    range(span.startMs, span.endMs, WINDOW_DURATION_MS)
  );
  const dominatedWindows = windowStarts.flatMap(startMs => {
    const channelIndex = findDominantChannel(channelLevels, startMs);
    return channelIndex === undefined ? [] : [{ startMs, channelIndex }];
  });
  const speakerCount = Object.values(
    countBy(dominatedWindows, window => window.channelIndex)
  ).filter(windowCount => windowCount >= MIN_SPEAKER_WINDOW_FRACTION * windowStarts.length).length;
  const dominatedFraction = dominatedWindows.length / windowStarts.length;
  if (speakerCount < 2 || dominatedFraction < MIN_DOMINATED_WINDOW_FRACTION) return [];
  return dominatedWindows.filter(
    (window, index) => window.channelIndex !== dominatedWindows[index - 1]?.channelIndex
  );
}

/** Returns the turns that overlap `span`. The first turn also covers the time before it. */
export function selectChannelTurns(turns: ChannelTurn[], span: TimeSpan): ChannelTurn[] {
  const findTurnIndex = (timeMs: number): number =>
    Math.max(
      0,
      turns.findLastIndex(turn => turn.startMs <= timeMs)
    );
  return turns.slice(findTurnIndex(span.startMs), findTurnIndex(span.endMs) + 1);
}
