import { sortBy } from 'es-toolkit';

import type { ExportedTranscript } from './exportedTranscript';
import { type Caption, splitCaptions } from './splitCaptions';

const SRT_LABEL_SEPARATOR = ': ';
const WORD_JOINER = '\u2060';

/** Formats `timeMs`, which is under 24 hours, as HH:MM:SS.mmm. */
function formatCueTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice('YYYY-MM-DDT'.length, -'Z'.length);
}

function formatCueTiming({ startMs, endMs }: Caption): string {
  return `${formatCueTime(startMs)} --> ${formatCueTime(endMs)}`;
}

/** SRT has no escapes. An invisible character keeps text from being read as a tag or a timing. */
function escapeSrt(text: string): string {
  return text.replace(/<(?=[/a-z])|\{(?=\\)|--(?=>)/gi, `$&${WORD_JOINER}`);
}

/** Many players know only these entities, so quotes stay as they are. */
function escapeVtt(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function formatSrt({ segments }: Pick<ExportedTranscript, 'segments'>): string {
  const captions = segments.flatMap(segment =>
    splitCaptions(segment, segment.speaker.length + SRT_LABEL_SEPARATOR.length)
  );
  const cues = sortBy(captions, ['startMs']).map((caption, index) => {
    const timing = formatCueTiming(caption).replaceAll('.', ',');
    const text = escapeSrt(caption.speaker + SRT_LABEL_SEPARATOR + caption.lines.join('\n'));
    return `${index + 1}\n${timing}\n${text}\n`;
  });
  return cues.join('\n');
}

export function formatVtt({ segments }: Pick<ExportedTranscript, 'segments'>): string {
  const captions = segments.flatMap(segment => splitCaptions(segment, 0));
  const cues = sortBy(captions, ['startMs']).map(caption => {
    const text = escapeVtt(caption.lines.join('\n'));
    return `${formatCueTiming(caption)}\n<v ${escapeVtt(caption.speaker)}>${text}</v>\n`;
  });
  return ['WEBVTT\n', ...cues].join('\n');
}
