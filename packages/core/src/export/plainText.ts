import { compact } from 'es-toolkit';

import { formatTimestamp } from '../formatTimestamp';
import type { ExportedTranscript } from './exportedTranscript';

export interface Quote {
  text: string;
  speaker: string;
  /** The title of the file. */
  title: string;
  startMs: number;
}

export function formatTxt({ title, details, segments }: ExportedTranscript): string {
  const heading = compact([title, details]).join('\n');
  const paragraphs = segments.map(
    ({ speaker, startMs, text }) => `${speaker} [${formatTimestamp(startMs)}]\n${text}`
  );
  return `${[heading, ...paragraphs].join('\n\n')}\n`;
}

export function formatQuote({ text, speaker, title, startMs }: Quote): string {
  return `“${text}”\n— ${compact([speaker, title, formatTimestamp(startMs)]).join(', ')}`;
}
