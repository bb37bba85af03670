import { range } from 'es-toolkit';

import type { TimeSpan } from '../../db/tables/transcriptionRuns';

const BLOCK_DURATION_MS = 10_000;

export function getDurationMs(span: TimeSpan): number {
  return span.endMs - span.startMs;
}

export function getMidpointMs(span: TimeSpan): number {
  return (span.startMs + span.endMs) / 2;
}

/** Divides a recording into spans that are small enough to hold in memory. */
export function listBlocks(durationMs: number): TimeSpan[] {
  return range(0, durationMs, BLOCK_DURATION_MS).map(startMs => ({
    startMs,
    endMs: Math.min(durationMs, startMs + BLOCK_DURATION_MS),
  }));
}
