import { upperFirst } from 'es-toolkit';

// "Uh-huh" and "uh-uh" mean yes and no, and "ER" and "UM" are names, so none of them matches.
const FILLER_PATTERN =
  /(?:, )?(?<![\p{L}\p{N}'’-])(?:(?![Uu]h huh)[Uu][mh]+|[Ee]rm?|(?<![Mm]m )[Hh]m+|[Mm]m{2,})(?![\p{L}\p{N}'’-]),?/gu;
// Only words that grammar never doubles: "had had", "that that" and "twenty twenty" are meant.
const STUTTER_PATTERN =
  /\b(i|we|they|he|she|the|an|to|and|but|if|of|my|our|(?:i|it|we|that)['’]\w+)(?: \1(?![\w'’-]))+/gi;
const LEAD_IN_PATTERN = /^(?:(?:well|so|oh|anyway|you know|i mean), )+/i;

/** Returns `text` on one line, without fillers and stutters. */
export function removeDisfluencies(text: string): string {
  const fluentText = normalizeSpacing(normalizeSpacing(text).replace(FILLER_PATTERN, ' '))
    .replace(STUTTER_PATTERN, '$1')
    .replace(LEAD_IN_PATTERN, '');
  // A reply made only of such sounds, such as "Uh uh", is the answer itself.
  return upperFirst(/[\p{L}\p{N}]/u.test(fluentText) ? fluentText : normalizeSpacing(text));
}

function normalizeSpacing(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.?!;:](?: |$)|'(?:s|m|re|ve|ll|d)\b)/g, '')
    .trim();
}
