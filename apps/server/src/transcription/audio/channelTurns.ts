import { medianBy, range } from 'es-toolkit';

import type { ChannelTurn, TimeSpan } from '../../db/tables/transcriptionRuns';
import { getMeanLevel } from './frameLevels';

const WINDOW_DURATION_MS = 200;
/** A speaker's own microphone leads by at least this much; one side of a stereo pair does not. */
const MIN_LEAD_DB = 7;
/** Channels this close to the loudest are copies of it, as in a mono voice on a stereo track. */
const COPY_TOLERANCE_DB = 3;

interface LevelWindow extends ChannelTurn {
  /** Of the loudest channel. */
  level: number;
  /** Of the loudest channel over the quietest. */
  leadDb: number;
}

function measureWindow(channelLevels: Uint8Array[], startMs: number): LevelWindow {
  const span = { startMs, endMs: startMs + WINDOW_DURATION_MS };
  const meanLevels = channelLevels.map(levels => getMeanLevel(levels, span));
  const level = Math.max(...meanLevels);
  const channelIndex = meanLevels.findIndex(meanLevel => meanLevel >= level - COPY_TOLERANCE_DB);
  return { startMs, channelIndex, level, leadDb: level - Math.min(...meanLevels) };
}

/** Judges the louder half of the windows, because the other half includes the pauses. */
function hasSeparateMicrophones(windows: LevelWindow[]): boolean {
  const medianLevel = medianBy(windows, window => window.level);
  const loudWindows = windows.filter(window => window.level >= medianLevel);
  return medianBy(loudWindows, window => window.leadDb) >= MIN_LEAD_DB;
}

/**
 * Returns the times at which another channel of a group becomes the loudest. Returns no turns for
 * channels that are copies of each other or a stereo pair.
 */
export function findChannelTurns(
  channelLevels: Uint8Array[],
  speechSpans: TimeSpan[]
): ChannelTurn[] {
  if (channelLevels.length === 1) return [];
  const windows = speechSpans
    .flatMap(span => range(span.startMs, span.endMs, WINDOW_DURATION_MS))
    .map(startMs => measureWindow(channelLevels, startMs));
  if (!hasSeparateMicrophones(windows)) return [];

  const turns: ChannelTurn[] = [];
  for (const { startMs, channelIndex, leadDb } of windows) {
    if (leadDb >= MIN_LEAD_DB && channelIndex !== turns.at(-1)?.channelIndex)
      turns.push({ startMs, channelIndex });
  }
  return turns;
}

/** The first turn also covers the time before it. */
export function findTurnIndex(turns: ChannelTurn[], timeMs: number): number {
  return Math.max(
    0,
    turns.findLastIndex(turn => turn.startMs <= timeMs)
  );
}

/** Returns the turns that overlap `span`. */
export function selectChannelTurns(turns: ChannelTurn[], span: TimeSpan): ChannelTurn[] {
  return turns.slice(findTurnIndex(turns, span.startMs), findTurnIndex(turns, span.endMs) + 1);
}
