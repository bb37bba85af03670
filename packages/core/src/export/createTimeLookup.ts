import type { ExportedSegment } from './exportedTranscript';

interface TimedOffset {
  offset: number;
  timeMs: number;
}

function listWordBoundaries({ text, words }: ExportedSegment): TimedOffset[] {
  let end = 0;
  return words.flatMap(word => {
    const start = text.indexOf(word.text, end);
    end = start + word.text.length;
    return [
      { offset: start, timeMs: word.startMs },
      { offset: end, timeMs: word.endMs },
    ];
  });
}

/** Returns a function from an offset in `segment.text` to its time, interpolated between words. */
export function createTimeLookup(segment: ExportedSegment): (offset: number) => number {
  const first = { offset: 0, timeMs: segment.startMs };
  const last = { offset: segment.text.length, timeMs: segment.endMs };
  const boundaries = listWordBoundaries(segment);
  return offset => {
    if (offset === first.offset) return first.timeMs;
    if (offset === last.offset) return last.timeMs;
    const previous = boundaries.findLast(boundary => boundary.offset <= offset) ?? first;
    const next = boundaries.find(boundary => boundary.offset > offset) ?? last;
    const fraction = (offset - previous.offset) / (next.offset - previous.offset);
    return Math.round(previous.timeMs + fraction * (next.timeMs - previous.timeMs));
  };
}
