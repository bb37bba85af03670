import {
  createDocx,
  DOCX_MIME_TYPE,
  type ExportedTranscript,
  formatSrt,
  formatTxt,
  formatVtt,
} from '@quotepin/core';
import { fromByteArray } from 'base64-js';

interface FormatDefinition {
  mimeType: string;
  encoding: 'utf8' | 'base64';
  createContent(transcript: ExportedTranscript): string;
}

/** Each name is also the file extension. */
export const TRANSCRIPT_FORMAT_NAMES = ['docx', 'txt', 'srt', 'vtt'] as const;
export type TranscriptFormatName = (typeof TRANSCRIPT_FORMAT_NAMES)[number];

export const TRANSCRIPT_FORMATS: Record<TranscriptFormatName, FormatDefinition> = {
  docx: {
    mimeType: DOCX_MIME_TYPE,
    encoding: 'base64',
    createContent: transcript => fromByteArray(createDocx(transcript)),
  },
  txt: { mimeType: 'text/plain', encoding: 'utf8', createContent: formatTxt },
  srt: { mimeType: 'application/x-subrip', encoding: 'utf8', createContent: formatSrt },
  vtt: { mimeType: 'text/vtt', encoding: 'utf8', createContent: formatVtt },
};
