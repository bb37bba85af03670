import { uniq } from 'es-toolkit';

import type { Passage } from './passages';

/** The first character of a chat template's control token, such as `<|im_end|>` or `[INST]`. */
const CONTROL_TOKEN_START_PATTERN = /<|\[(?=[A-Z/])/g;

/** What the model is to report about a set of passages. */
export interface Query {
  instruction: string;
  question?: string;
  /** The prompt of the template that the query belongs to. */
  purpose?: string;
}

function formatPassage({ label, segment, text }: Passage): object {
  return { label, speaker: segment.speaker, text };
}

function escapeJsonCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Every user's text is a JSON string here, so none can end its field or the message. */
export function formatUserMessage(query: Query, passages: Passage[]): string {
  const files = uniq(passages.map(passage => passage.document)).map(document => ({
    title: document.title,
    recordedAt: document.recordedAt,
    segments: passages.filter(passage => passage.document === document).map(formatPassage),
  }));
  // With the files first, a server can reuse its prompt cache between a template's sections.
  const message = JSON.stringify({ files, ...query });
  return message.replace(CONTROL_TOKEN_START_PATTERN, escapeJsonCharacter);
}

export function getPassageSizeBytes(passage: Passage): number {
  return Buffer.byteLength(JSON.stringify(formatPassage(passage)));
}
