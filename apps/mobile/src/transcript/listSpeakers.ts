import type { Segment } from '@quotepin/contracts';
import { uniq } from 'es-toolkit';

export function listSpeakers(segments: Segment[]): string[] {
  return uniq(segments.map(segment => segment.speaker));
}
