import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import webvtt from 'webvtt-parser';

import { ApiError } from '../http/apiError';

export interface Cue {
  startMs: number;
  endMs: number;
  text: string;
}

const MAX_CUE_COUNT = 50_000;
const MAX_CUE_LENGTH = 10_000;
/** A last cue may outlast the longest recording by a minute. */
const MAX_END_TIME_SEC = MAX_FILE_DURATION_SEC + 60;

const VTT_HEADER_LINES = ['WEBVTT', ''];
const TIMING_ARROW = '-->';
const TIMING_START_PATTERN = /^\d+:\d/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The parser's other errors are conformance warnings, after which it keeps the cue. */
const DROPPED_TEXT_ERROR_PATTERN =
  /^(Cue identifier|No timestamp|Timestamp must start|No time unit|No seconds|Must be exactly|No decimal|Milliseconds|You cannot have more than 59|No valid timestamp)/;

function createSubtitleError(message: string): ApiError {
  return new ApiError('invalid_subtitles', message);
}

function splitLines(content: string): string[] {
  // `trim` also removes a byte order mark.
  const lines = content
    .trim()
    .split(/\r\n|\r|\n/)
    .map(line => line.trim());
  const isDoubleSpaced = lines.every((line, index) => index % 2 === 0 || line === '');
  return isDoubleSpaced ? lines.filter((_, index) => index % 2 === 0) : lines;
}

function validateLines(lines: string[]): void {
  let cueLength = 0;
  for (const [index, line] of lines.entries()) {
    cueLength = line === '' || line.includes(TIMING_ARROW) ? line.length : cueLength + line.length;
    if (cueLength > MAX_CUE_LENGTH)
      throw createSubtitleError(`Line ${index + 1}: the cue exceeds ${MAX_CUE_LENGTH} characters`);
    if (line.includes(REPLACEMENT_CHARACTER))
      throw createSubtitleError(`Line ${index + 1}: the text is not UTF-8; save the file as UTF-8`);
  }
  const cueCount = lines.filter(line => line.includes(TIMING_ARROW)).length;
  if (cueCount > MAX_CUE_COUNT)
    throw createSubtitleError(`The content has ${cueCount} cues; the limit is ${MAX_CUE_COUNT}`);
}

/**
 * Returns the cues of WebVTT or SRT `content`, sorted by start, with their markup. SRT is read as
 * WebVTT, from which its cues differ only in the decimal comma.
 */
export function parseCues(content: string): Cue[] {
  const lines = splitLines(content);
  validateLines(lines);

  // What precedes the first cue is a header, metadata or styles.
  const firstCueIndex = lines.findIndex(line => TIMING_START_PATTERN.test(line));
  if (firstCueIndex === -1) throw createSubtitleError('The content has no WebVTT or SRT cue');
  const cueLines = lines
    .slice(firstCueIndex)
    .map(line => (line.includes(TIMING_ARROW) ? line.replaceAll(',', '.') : line));
  // In `metadata` mode the parser does not validate markup, which Zoom and SRT leave unescaped.
  const { cues, errors } = new webvtt.WebVTTParser().parse(
    [...VTT_HEADER_LINES, ...cueLines].join('\n'),
    'metadata'
  );

  const error = errors.find(({ message }) => DROPPED_TEXT_ERROR_PATTERN.test(message));
  if (error) {
    const lineNumber = error.line - VTT_HEADER_LINES.length + firstCueIndex;
    throw createSubtitleError(`Malformed cue near line ${lineNumber}: ${error.message}`);
  }
  return cues.map(({ startTime, endTime, text }) => {
    if (endTime < startTime)
      throw createSubtitleError(`The cue at ${startTime} s ends before it starts`);
    if (endTime > MAX_END_TIME_SEC)
      throw createSubtitleError(`A cue ends at ${endTime} s; the limit is ${MAX_END_TIME_SEC} s`);
    return { startMs: Math.round(startTime * 1000), endMs: Math.round(endTime * 1000), text };
  });
}
