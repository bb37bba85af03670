import { MAX_SPEAKER_NAME_LENGTH, type Subtitles } from '@quotepin/contracts';
import { decodeHTMLStrict } from 'entities';
import { truncate } from 'es-toolkit/compat';

import type { Cue } from './parseCues';
import { type LabeledText, parseLabel, parseNameLabel } from './speakerLabels';
import { splitCue } from './splitCue';

export interface SpeakerCue extends Cue {
  speaker: string;
}

const ONLY_SPEAKER = 'Speaker 1';
const UNKNOWN_SPEAKER = 'Unknown speaker';

/** Zoom and Teams label every cue whose speaker they know; captions label only a turn's first. */
const MIN_FULLY_LABELED_FRACTION = 0.9;
const MIN_FULLY_LABELED_CUE_COUNT = 3;

const VOICE_TAG_PATTERN = /<v(?:\.[\w.-]+)? ([^<>\n]{1,200})>/;
const VOICE_START_PATTERN = /(?=<v[. ])/;
/** Known tags only, so that speech such as "x < 5" or "<inaudible>" stays. */
const MARKUP_PATTERN =
  /<\/?(?:[bciuv]|font|lang|ruby|rt)(?:[. ][^<>\n]*)?>|<[\d:]+\.\d{3}>|\{\\[^{}]*\}/gi;

function removeMarkup(markup: string, format: Subtitles['format']): string {
  const text = markup.replace(MARKUP_PATTERN, '');
  return (format === 'vtt' ? decodeHTMLStrict(text) : text).trim();
}

function parseVoices(cue: Cue, format: Subtitles['format']): LabeledText[] {
  return cue.text.split(VOICE_START_PATTERN).map(markup => ({
    speaker: removeMarkup(VOICE_TAG_PATTERN.exec(markup)?.[1] ?? '', format),
    text: removeMarkup(markup, format),
  }));
}

/** In a fully labeled file only a cue's start holds a label, and it need not look like a name. */
function parseLabels(text: string, isFullyLabeled: boolean): LabeledText[] {
  return isFullyLabeled ? [parseLabel(text)] : text.split(/(?<=[.?!])\n/).map(parseNameLabel);
}

/** Returns plain-text cues, with speakers from `<v Name>` tags or else from "Name: " labels. */
export function assignCueSpeakers(cues: Cue[], format: Subtitles['format']): SpeakerCue[] {
  const voiceCount = cues.filter(cue => VOICE_TAG_PATTERN.test(cue.text)).length;
  const labeledCount =
    voiceCount || cues.filter(cue => parseLabel(removeMarkup(cue.text, format)).speaker).length;
  const isFullyLabeled =
    labeledCount >= Math.max(MIN_FULLY_LABELED_CUE_COUNT, cues.length * MIN_FULLY_LABELED_FRACTION);

  const labeledCues = cues.flatMap(cue => {
    const parts =
      voiceCount > 0
        ? parseVoices(cue, format)
        : parseLabels(removeMarkup(cue.text, format), isFullyLabeled);
    const spokenParts = parts.filter(part => part.text !== '');
    return splitCue(cue, spokenParts);
  });

  let speaker = labeledCues.some(cue => cue.speaker) ? UNKNOWN_SPEAKER : ONLY_SPEAKER;
  return labeledCues.map(cue => {
    speaker = cue.speaker || (isFullyLabeled ? UNKNOWN_SPEAKER : speaker);
    return { ...cue, speaker: truncate(speaker, { length: MAX_SPEAKER_NAME_LENGTH }) };
  });
}
