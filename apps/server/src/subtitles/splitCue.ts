import { sumBy } from 'es-toolkit';

import type { Cue } from './parseCues';

/** Divides the cue's time between `parts`, in proportion to the length of each one's text. */
export function splitCue<Part extends { text: string }>(cue: Cue, parts: Part[]): (Part & Cue)[] {
  const msPerCharacter = (cue.endMs - cue.startMs) / sumBy(parts, part => part.text.length);
  let offset = 0;
  return parts.map(part => {
    const startMs = cue.startMs + Math.round(offset * msPerCharacter);
    offset += part.text.length;
    return { ...part, startMs, endMs: cue.startMs + Math.round(offset * msPerCharacter) };
  });
}
